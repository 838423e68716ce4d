import { firstKeepsakeYear, yearOf, type YearScope } from "@meetup/model";
import { BRIEFLY, defineRead } from "../cache/define-read";

/** Without a year, it chooses one. `years` are all those that have a keepsake. */
export const useKeepsakeQuery = defineRead(
  ["meetups", "friends", "purposes", "clock"],
  async ({ keepsakes }, { year: wanted, friendId }: Partial<YearScope>, now) => {
    const years = await keepsakes.years(friendId, now);
    const year = wanted ?? firstKeepsakeYear(years, now) ?? yearOf(now);
    return { years, keepsake: await keepsakes.get({ year, friendId }, now) };
  },
  BRIEFLY,
).use;
