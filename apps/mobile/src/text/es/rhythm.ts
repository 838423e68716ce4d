import { roughAge, roughGap, type RoughSpan } from "@meetup/model";
import type { Catalogue } from "../en";
import { counted, plural } from "./grammar";

const ONE = { day: "día", week: "semana", month: "mes", year: "año" };
const MANY = { day: "días", week: "semanas", month: "meses", year: "años" };

const span = ({ count, unit }: RoughSpan): string => counted(count, ONE[unit], MANY[unit]);

function howOften(gap: number): string {
  const rough = roughGap(gap);
  return `cada ${plural(rough.count, ONE[rough.unit], span(rough))}`;
}

export const rhythm: Catalogue["rhythm"] = {
  lastMet: (unseen) => `Última vez: ${["hoy", "ayer"][unseen] ?? `hace ${span(roughAge(unseen))}`}`,
  usualGap: (gap) => `Normalmente, ${howOften(gap)}`,
  overdue: (unseen, gap) => `${span(roughAge(unseen))} · antes, ${howOften(gap)}`,
};
