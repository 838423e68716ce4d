import { dateKeyOf } from "@meetup/model";
import { BRIEFLY, defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";

/** What heads the Meetups list. `plans` is null in an empty diary. */
export const useListHeadQuery = defineRead(
  ["meetups", "friends", "purposes", "profile", "clock"],
  async (diary, _arg, now) => ({
    plans: await diary.meetups.plans(now),
    memory: await diary.meetups.memory(dateKeyOf(now)),
  }),
).use;

export const useMonthsQuery = defineRead(
  ["meetups", "friends", "purposes"],
  (diary, search: string) => diary.meetups.months(search),
  BRIEFLY,
).use;

export const useMatchCountQuery = defineRead(
  ["meetups", "friends", "purposes"],
  (diary, search: string) => diary.meetups.countMatches(search),
  BRIEFLY,
).use;

export const useUnmatchedWordsQuery = defineRead(
  ["meetups", "friends", "purposes"],
  (diary, search: string) => diary.meetups.unmatchedWords(search),
  BRIEFLY,
).use;

export const useIsHiddenQuery = defineRead(
  ["meetups", "friends", "purposes"],
  (diary, { search, id }: { search: string; id: string }) => diary.meetups.isHiddenBy(search, id),
  BRIEFLY,
).use;

export const hideMemory = (): Write => write(["profile"], (diary) => diary.meetups.hideMemory());
