import type { StatsPeriod } from "@meetup/model";
import { defineRead } from "../read";

export const useStatsQuery = defineRead(
  "stats",
  ["meetups", "friends", "purposes", "clock"],
  (diary, period: StatsPeriod, now) => diary.stats(period, now),
).use;
