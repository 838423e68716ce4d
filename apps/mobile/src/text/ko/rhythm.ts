import { roughAge, roughGap, type RoughSpan } from "@meetup/model";
import type { Catalogue } from "../en";

const UNITS = { day: "일", week: "주", month: "개월", year: "년" };
const EACH = { day: "매일", week: "매주", month: "매달", year: "매년" };

const span = ({ count, unit }: RoughSpan): string => `${count}${UNITS[unit]}`;

function howOften(gap: number): string {
  const rough = roughGap(gap);
  return rough.count === 1 ? EACH[rough.unit] : `${span(rough)}마다`;
}

export const rhythm: Catalogue["rhythm"] = {
  lastMet: (unseen) => `${["오늘", "어제"][unseen] ?? `${span(roughAge(unseen))} 전에`} 만났어요`,
  usualGap: (gap) => `보통 ${howOften(gap)} 만나요`,
  overdue: (unseen, gap) => `${span(roughAge(unseen))} 전 · 보통 ${howOften(gap)}`,
};
