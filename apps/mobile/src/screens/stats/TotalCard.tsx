import { addMonths, countByYear, type MonthCount, type Stats } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { themedStyles } from "../../theme/theme";
import { SPACE, TOUCH } from "../../theme/tokens";
import { BarGraph } from "./BarGraph";
import { StatsCard } from "./StatsCard";

const MONTHS_IN_YEAR = 12;

export function TotalCard({ stats: { period, total, months } }: { stats: Stats }): ReactNode {
  const text = useText();
  return (
    <StatsCard title={text.stats.total} aside={<Text kind="title">{total}</Text>}>
      {months.length > MONTHS_IN_YEAR ? (
        <Years months={months} />
      ) : (
        <Months
          months={months}
          year={period === "thisYear" ? countByYear(months)[0]?.year : undefined}
        />
      )}
    </StatsCard>
  );
}

/** With a `year`, its twelve months, of which those outside the diary stay blank. */
function Months({ months, year }: { months: readonly MonthCount[]; year?: number }): ReactNode {
  const text = useText();
  const { monthTitle, shortMonth } = useFormats();
  const shown =
    year === undefined
      ? months.map(({ month }) => month)
      : Array.from({ length: MONTHS_IN_YEAR }, (_, index) => addMonths(`${year}-01`, index));
  const bars = shown.map((month) => ({
    name: monthTitle(month),
    tick: shortMonth(month),
    count: months.find((counted) => counted.month === month)?.count ?? null,
  }));
  return <BarGraph title={text.stats.byMonth} bars={bars} />;
}

/** A long diary gets a bar for each year, and the months of one year at a time. */
function Years({ months }: { months: readonly MonthCount[] }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const years = countByYear(months);
  const [wanted, setWanted] = useState(Infinity);
  const chosen = Math.min(wanted, years.length - 1);
  const year = years[chosen]?.year ?? 0;
  const bars = years.map((bar) => ({ name: `${bar.year}`, tick: `${bar.year}`, count: bar.count }));

  return (
    <>
      <BarGraph title={text.stats.byYear} bars={bars} chosen={chosen} />
      <View style={styles.stepper}>
        <IconButton
          label={text.stats.earlierYear}
          icon="left"
          tone={chosen === 0 ? "secondary" : "accent"}
          onPress={() => setWanted(Math.max(chosen - 1, 0))}
        />
        <Text kind="label" tone="secondary" aria-live="polite" style={styles.year}>
          {text.stats.monthsOf(year)}
        </Text>
        <IconButton
          label={text.stats.laterYear}
          icon="right"
          tone={chosen === years.length - 1 ? "secondary" : "accent"}
          onPress={() => setWanted(chosen + 1)}
        />
      </View>
      <Months months={months} year={year} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH,
    marginBottom: -SPACE.s,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  year: { flex: 1, textAlign: "center" },
}));
