import { monthsOfYear, type MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColumns } from "../../../components/use-columns";
import { useSpotlitFriend, useSteadyNow, useYearMarksQuery } from "../../../state/queries/calendar";
import { READING_WIDTH, SPACE } from "../../../theme/tokens";
import { CastChip } from "../CastChip";
import { SmallMonth } from "./SmallMonth";

interface Props {
  year: number;
  onChoose(month: MonthKey): void;
}

/** Twelve small months, under the chip of the friend in the spotlight. */
export function YearMonths({ year, onChoose }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Three across, or two where large text needs the room.
  const least = Math.min(window.width, READING_WIDTH) / (window.fontScale > 1.5 ? 3 : 4);
  const { width } = useColumns(least, SPACE.m);
  const { currentData: marks } = useYearMarksQuery(year);
  const now = useSteadyNow(marks);
  const friend = useSpotlitFriend();
  const spotlightId = friend?.id ?? null;
  const months = monthsOfYear(year, marks ?? [], now, spotlightId);
  const count = months.reduce((sum, month) => sum + month.count, 0);

  return (
    <ScrollView contentContainerStyle={[styles.page, { paddingBottom: bottom + SPACE.s }]}>
      {friend && (
        <View style={styles.spotlight}>
          <CastChip member={{ friend, count, hasPlanned: false }} isOn />
        </View>
      )}
      <View style={styles.months}>
        {months.map((month, index) => (
          <SmallMonth
            key={index}
            {...month}
            width={width}
            spotlightId={spotlightId}
            onPress={() => onChoose(month.month)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: READING_WIDTH,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.s,
  },
  spotlight: { flexDirection: "row" },
  months: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "space-around",
    columnGap: SPACE.m,
  },
});
