import {
  FIRST_MONTH,
  monthBeside,
  monthKeyOf,
  periodAt,
  yearOf,
  yearsFrom,
  type MonthKey,
  type Period,
  type StatsPeriod,
  type WallTime,
} from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { MonthPicker, YearPicker } from "../../components/period/PeriodPickers";
import { useAppDispatch, useAppSelector, useToday } from "../../state/hooks";
import { periodChosen } from "../../state/slices/stats";
import { useText } from "../../text/catalogue";
import { capitalised } from "../../text/wording";
import { BAR_TEXT_SCALE, SPACE } from "../../theme/tokens";
import { usePeriodName } from "./use-period-name";

interface Props {
  /** The period of the cards beneath. */
  shown: Period;
  earliest: WallTime | null;
}

/** Names the period, and leads to any other. */
export function PeriodBar({ shown, earliest }: Props): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const today = useToday();
  const name = capitalised(usePeriodName(shown));
  const spoken = useAnnouncement(name, "changes");
  const [isPicking, setIsPicking] = useState(false);
  // Quick taps step on from the last choice, whether or not it has been read.
  const choice = useAppSelector((state) => state.statsPeriod);
  const period = periodAt(choice.kind, choice.month ?? monthKeyOf(today), today);
  const { kind } = period;

  function show(wanted: StatsPeriod, month: MonthKey, cameFrom?: MonthKey): void {
    const { isPast, last } = periodAt(wanted, month, today);
    dispatch(periodChosen({ kind: wanted, month: isPast ? last : undefined, cameFrom }));
    setIsPicking(false);
  }

  const firstYear = yearOf(earliest !== null && earliest < period.last ? earliest : period.last);
  const picker = {
    years: yearsFrom(firstYear, yearOf(today)),
    onClose: () => setIsPicking(false),
  };
  return (
    <View style={styles.bar}>
      {kind !== "allTime" && (
        <IconButton
          label={text.stats.earlier}
          icon="left"
          repeats
          isDisabled={period.first === FIRST_MONTH}
          onPress={() => show(kind, choice.cameFrom ?? monthBeside(period, -1))}
        />
      )}
      <Touch label={text.stats.choose(name)} onPress={() => setIsPicking(true)} style={styles.name}>
        <Text
          kind="section"
          {...spoken}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.words}
        >
          {name}
        </Text>
        <Icon name="down" size={18} />
      </Touch>
      {kind !== "allTime" && (
        <IconButton
          label={text.stats.later}
          icon="right"
          repeats
          isDisabled={!period.isPast}
          onPress={() => show(kind, monthBeside(period, 1), period.last)}
        />
      )}
      {isPicking &&
        (kind === "thisYear" || kind === "allTime" ? (
          <YearPicker
            {...picker}
            year={yearOf(period.last)}
            onChoose={(year) => show("thisYear", `${year}-01`)}
          />
        ) : (
          <MonthPicker
            {...picker}
            month={period.last}
            isOffered={(month) => month <= monthKeyOf(today)}
            onChoose={(month) => show(kind, month)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", marginVertical: -SPACE.s + 2 },
  name: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
  },
  words: { flexShrink: 1, textAlign: "center" },
});
