import { monthsIn, type MonthCount } from "@meetup/model";
import type { ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { BarGraph } from "./BarGraph";

interface Props {
  months: readonly MonthCount[];
  /** Draws that year's twelve months, of which those that weren't counted stay blank. */
  year?: number;
}

export function MonthGraph({ months, year }: Props): ReactNode {
  const text = useText();
  const { monthTitle, shortMonth, monthLetter } = useFormats();
  const shown = year === undefined ? months.map(({ month }) => month) : monthsIn(year);
  const bars = shown.map((month) => ({
    name: monthTitle(month),
    tick: shortMonth(month),
    count: months.find((counted) => counted.month === month)?.count ?? null,
  }));
  return (
    <BarGraph
      title={text.stats.byMonth}
      bars={bars}
      briefOf={(index) => monthLetter(shown[index] ?? "")}
    />
  );
}
