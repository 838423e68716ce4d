import { addMonths, monthKeyOf, type MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { useAppSelector } from "../../state/hooks";
import { useMonthMarks, useMonthQuery } from "../../state/queries/calendar";

const AROUND = [1, -1];

function Kept({ month }: { month: MonthKey }): null {
  useMonthMarks(month);
  return null;
}

/** Keeps the month in view read, then those around it and today's. It draws nothing. */
export function MonthLoader(): ReactNode {
  const month = useAppSelector(({ calendar }) => calendar.month);
  const home = useAppSelector(({ calendar }) => monthKeyOf(calendar.today));
  const isRead = useMonthQuery(month).currentData !== undefined;
  const others = isRead ? [...AROUND.map((step) => addMonths(month, step)), home] : [];
  return [...new Set([month, ...others])].map((kept) => <Kept key={kept} month={kept} />);
}
