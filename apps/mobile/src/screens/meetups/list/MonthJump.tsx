import { yearOf, type MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { MonthPicker } from "../../../components/period/PeriodPickers";
import { useMonthsQuery } from "../../../state/queries/browsing";

interface Props {
  search: string;
  month: MonthKey;
  onChoose(month: MonthKey): void;
  onClose(): void;
}

/** Offers the months that the list has rows in. */
export function MonthJump({ search, ...picker }: Props): ReactNode {
  const { currentData: months } = useMonthsQuery(search);
  if (!months) return null;
  return (
    <MonthPicker
      {...picker}
      years={[...new Set(months.map(yearOf))]}
      isOffered={(month) => months.includes(month)}
    />
  );
}
