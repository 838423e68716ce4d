import {
  GRID_COLUMNS,
  GRID_ROWS,
  monthGrid,
  monthKeyOf,
  yearOf,
  type YearMonth,
} from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { useToday } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { usePalette } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";
import { Drawing } from "../grid/Drawing";
import { drawDots } from "./draw-dots";

interface Props extends YearMonth {
  width: number;
  spotlightId: string | null;
  onPress(): void;
}

export function SmallMonth({ month, count, days, width, spotlightId, onPress }: Props): ReactNode {
  const text = useText();
  const { locale, shortMonth } = useFormats();
  const palette = usePalette();
  const today = useToday();
  const pitch = width / GRID_COLUMNS;
  const grid = monthGrid(month, locale.firstWeekday);
  const layers = drawDots(grid, { days, today, spotlightId, pitch }, palette);
  return (
    <Touch
      label={text.year.month(shortMonth(month), yearOf(month), count)}
      onPress={onPress}
      style={{ width }}
    >
      <View style={styles.heading}>
        <Text
          kind="section"
          tone={month === monthKeyOf(today) ? "accent" : "text"}
          numberOfLines={1}
          style={styles.name}
        >
          {shortMonth(month)}
        </Text>
        {count > 0 && (
          <Text kind="small" tone="secondary">
            {count}
          </Text>
        )}
      </View>
      <Drawing layers={layers} width={width} height={pitch * GRID_ROWS} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "baseline", padding: SPACE.xs },
  name: { flex: 1 },
});
