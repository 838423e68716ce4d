import { BRIEFLY, defineRead } from "../cache/define-read";
import type { PeriodChoice } from "../slices/stats";

export const useStatsQuery = defineRead(
  ["meetups", "friends", "purposes", "clock"],
  (diary, { kind, month }: PeriodChoice, now) => diary.stats(kind, now, month),
).use;

export const useYearQuery = defineRead(
  ["meetups", "friends", "clock"],
  (diary, year: number, now) => diary.year(year, now),
  BRIEFLY,
).use;
