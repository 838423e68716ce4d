import { yearOf, type Period } from "@meetup/model";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";

export function usePeriodName({ kind, first, last }: Period): string {
  const text = useText();
  const { monthTitle, shortMonth } = useFormats();
  switch (kind) {
    case "thisMonth":
      return monthTitle(last);
    case "lastThreeMonths":
      return text.stats.between(shortMonth(first), yearOf(first), shortMonth(last), yearOf(last));
    case "thisYear":
      return `${yearOf(last)}`;
    case "allTime":
      return text.stats.since(monthTitle(first));
  }
}
