import { yearOf, type DateKey } from "@meetup/model";
import { DAY_ORDERS, type DayOrder, type WrittenDate } from "./dates.ts";

/** For the user, when a file can't settle its order. */
export interface DayOrderQuestion {
  /** A date as the file has it. */
  cell: string;
  answers: { order: DayOrder; day: DateKey }[];
}

function yearsSpanned(dates: readonly WrittenDate[], order: DayOrder): number {
  const years = new Set(dates.map(({ days }) => yearOf(days[order] ?? "")).filter(Boolean));
  return Math.max(...years) - Math.min(...years);
}

/** The orders under which every date is a real day. */
function possibleOrders(dates: readonly WrittenDate[]): DayOrder[] {
  const orders = DAY_ORDERS.filter((order) => dates.every(({ days }) => days[order]));
  const [usual] = orders;
  // The file contradicts itself.
  if (!usual) return ["dayFirst", "monthFirst"];
  // 24/03/05 can nearly always be read year first. That is likely only if it spans fewer years.
  return orders.filter(
    (order) =>
      order !== "yearFirst" ||
      order === usual ||
      yearsSpanned(dates, order) < yearsSpanned(dates, usual),
  );
}

/** The likeliest order, and a question unless every possible order gives the same days. */
export function settleDayOrder(dates: ReadonlyMap<string, WrittenDate>): {
  order: DayOrder;
  question: DayOrderQuestion | null;
} {
  const orders = possibleOrders([...dates.values()]);
  const [order = "dayFirst"] = orders;
  let question: DayOrderQuestion | null = null;
  let mostDays = 1;
  for (const [cell, { days }] of dates) {
    if (mostDays === orders.length) break;
    const answers = orders.flatMap((each) => (days[each] ? { order: each, day: days[each] } : []));
    const distinct = new Set(answers.map(({ day }) => day)).size;
    if (distinct > mostDays) [question, mostDays] = [{ cell, answers }, distinct];
  }
  return { order, question };
}
