import { countByWeek, yearOf, type Stats } from "@meetup/model";
import type { ReactNode } from "react";
import { Text } from "../../components/controls/Text";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { BarGraph } from "./BarGraph";
import { MonthGraph } from "./MonthGraph";
import { StatsCard } from "./StatsCard";
import { YearGraphs } from "./YearGraphs";

function WeekGraph({ period, days }: Pick<Stats, "period" | "days">): ReactNode {
  const text = useText();
  const weeks = countByWeek(period.first, days, useFormats().locale.firstWeekday);
  const bars = weeks.map(({ first, last, count }) => ({
    name: text.stats.weekName(first, last),
    tick: text.stats.weekTick(first, last),
    count,
  }));
  return <BarGraph title={text.stats.byWeek} bars={bars} />;
}

function Graph({ stats: { period, months, days } }: { stats: Stats }): ReactNode {
  if (months.length === 1 && period.kind !== "thisYear")
    return <WeekGraph period={period} days={days} />;
  if (months.length > 12) return <YearGraphs months={months} />;
  const year = period.kind === "thisYear" ? yearOf(period.first) : undefined;
  return <MonthGraph months={months} year={year} />;
}

export function TotalCard({ stats }: { stats: Stats }): ReactNode {
  const text = useText();
  return (
    <StatsCard
      title={text.stats.total}
      aside={<Text kind="title">{text.writing.figure(stats.total)}</Text>}
    >
      <Graph stats={stats} />
    </StatsCard>
  );
}
