import { countByYear, type MonthCount } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { BarGraph } from "./BarGraph";
import { MonthGraph } from "./MonthGraph";

/** A long diary gets a bar for each year, and the months of one year at a time. */
export function YearGraphs({ months }: { months: readonly MonthCount[] }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const years = countByYear(months);
  const [wanted, setWanted] = useState<number>();
  // In January this year is a single bar, so the year before has more to show.
  const atFirst = years.length - (months.at(-1)?.month.endsWith("-01") ? 2 : 1);
  const chosen = Math.min(wanted ?? atFirst, years.length - 1);
  const year = years[chosen]?.year ?? 0;
  const spoken = useAnnouncement(text.stats.monthsOf(year), "changes");
  const bars = years.map((bar) => ({ name: `${bar.year}`, tick: `${bar.year}`, count: bar.count }));

  return (
    <>
      <BarGraph
        title={text.stats.byYear}
        bars={bars}
        briefOf={(index) => text.stats.yearTick(years[index]?.year ?? 0)}
        chosen={chosen}
      />
      <View style={styles.stepper}>
        <IconButton
          label={text.stats.earlierYear}
          icon="left"
          repeats
          isDisabled={chosen === 0}
          onPress={() => setWanted(chosen - 1)}
        />
        <Text kind="label" tone="secondary" {...spoken} style={styles.year}>
          {text.stats.monthsOf(year)}
        </Text>
        <IconButton
          label={text.stats.laterYear}
          icon="right"
          repeats
          isDisabled={chosen === years.length - 1}
          onPress={() => setWanted(chosen + 1)}
        />
      </View>
      <MonthGraph months={months} year={year} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: -SPACE.s,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  year: { flex: 1, textAlign: "center" },
}));
