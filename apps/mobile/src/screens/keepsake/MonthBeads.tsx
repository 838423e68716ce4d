import type { Keepsake } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { usePalette } from "../../theme/theme";
import { RADIUS } from "../../theme/tokens";
import { Lettering } from "./Lettering";
import { inPoints } from "./units";

const LARGEST = 23;
const SMALLEST = 5;

/** The year as twelve beads, each as large as its month was full. */
export function MonthBeads({
  months,
  color,
}: {
  months: Keepsake["months"];
  color: string;
}): ReactNode {
  const text = useText();
  const { outline } = usePalette();
  const { monthTitle, monthLetter } = useFormats();
  const most = Math.max(2, ...months.map(({ count }) => count));
  const spoken = months.map(({ month, count }) => ({ name: monthTitle(month), count }));
  return (
    <View
      accessible
      role="img"
      aria-label={text.stats.graph(text.stats.byMonth, spoken)}
      style={styles.row}
    >
      {months.map(({ month, count }) => {
        const size = inPoints(SMALLEST + (LARGEST - SMALLEST) * Math.sqrt(count / most));
        const backgroundColor = count > 0 ? color : outline;
        return (
          <View key={month}>
            <View style={styles.place}>
              <View
                style={{ width: size, height: size, borderRadius: RADIUS.round, backgroundColor }}
              />
            </View>
            <Lettering kind="tab" tone="secondary" size={10} room={LARGEST}>
              {monthLetter(month)}
            </Lettering>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-evenly", paddingVertical: inPoints(6) },
  place: { height: inPoints(LARGEST + 6), alignItems: "center", justifyContent: "center" },
});
