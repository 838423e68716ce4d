import { roughAge, roughGap, type RoughSpan } from "@meetup/model";
import { plural } from "./grammar";

const EACH = { day: "daily", week: "weekly", month: "monthly", year: "yearly" };

const span = ({ count, unit }: RoughSpan): string =>
  plural(count, `1 ${unit}`, `${count} ${unit}s`);

function howOften(gap: number): string {
  const rough = roughGap(gap);
  return plural(rough.count, EACH[rough.unit], `every ${span(rough)}`);
}

// Each number is of days.
export const rhythm = {
  lastMet: (unseen: number): string =>
    `Last met ${["today", "yesterday"][unseen] ?? `${span(roughAge(unseen))} ago`}`,
  usualGap: (gap: number): string => `Usually ${howOften(gap)}`,
  overdue: (unseen: number, gap: number): string =>
    `${span(roughAge(unseen))} · usually ${howOften(gap)}`,
};
