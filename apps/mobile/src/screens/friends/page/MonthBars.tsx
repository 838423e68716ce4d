import type { Look, MonthCount } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { Section } from "../../../components/screen/Section";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { artOf } from "../../../theme/character-art";
import { themedStyles } from "../../../theme/theme";
import { BAR_TEXT_SCALE, SPACE } from "../../../theme/tokens";

const TALLEST = 44;
const SHORTEST = 5;

/** A glance at the year, in the friend's own colour. */
export function MonthBars({ months, look }: { months: MonthCount[]; look: Look }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { monthTitle, monthLetter } = useFormats();
  const backgroundColor = artOf(look).color.hex;
  const most = Math.max(...months.map(({ count }) => count));
  const spoken = months.map(({ month, count }) => ({ name: monthTitle(month), count }));
  return (
    <Section title={text.friendPage.months}>
      <View
        accessible
        role="img"
        aria-label={text.stats.graph(text.stats.byMonth, spoken)}
        style={styles.graph}
      >
        {months.map(({ month, count }) => (
          <View key={month} style={styles.month}>
            <View
              style={
                count === 0
                  ? styles.none
                  : [
                      styles.bar,
                      { backgroundColor, height: Math.max(SHORTEST, (count / most) * TALLEST) },
                    ]
              }
            />
            <Text
              kind="tab"
              tone="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.letter}
            >
              {monthLetter(month)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  graph: { flexDirection: "row", alignItems: "flex-end", gap: SPACE.xs + 1 },
  month: { flex: 1, gap: SPACE.xs },
  bar: { borderTopLeftRadius: 5, borderTopRightRadius: 5, borderRadius: 2 },
  none: { height: 2, borderRadius: 1, backgroundColor: palette.outline },
  letter: { marginHorizontal: -SPACE.xs, textAlign: "center" },
}));
