import { columnDates, GRID_ROWS } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View, type LayoutChangeEvent } from "react-native";
import { Text } from "../../../components/controls/Text";
import { useFormats } from "../../../text/formats";
import { themedStyles } from "../../../theme/theme";
import { BAR_TEXT_SCALE, SPACE } from "../../../theme/tokens";
import { gridInset, leastGridHeight, measureGrid, type Geometry } from "./geometry";

const ROWS = Array.from({ length: GRID_ROWS }, (_, row) => row);

/** The weekday letters, and six ruled rows that fill whatever height is left. */
export function GridFrame({ children }: { children(geometry: Geometry): ReactNode }): ReactNode {
  const styles = useStyles();
  const { weekdayLetter, locale } = useFormats();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const margins = { marginHorizontal: gridInset(width || window.width) };

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In an older browser, a screen that is covered has no size.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return (
    <>
      <View aria-hidden style={[styles.weekdays, margins]}>
        {columnDates(locale.firstWeekday).map((date) => (
          <Text
            key={date}
            kind="label"
            tone="secondary"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.weekday}
          >
            {weekdayLetter(date)}
          </Text>
        ))}
      </View>
      <View
        onLayout={measure}
        style={[styles.grid, { minHeight: leastGridHeight(window.fontScale) }]}
      >
        {ROWS.map((row) => (
          <View key={row} style={[styles.row, margins]} />
        ))}
        {width > 0 && children(measureGrid(width, height, window.fontScale))}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  weekdays: { flexDirection: "row", paddingBottom: SPACE.xs },
  weekday: { flex: 1, textAlign: "center" },
  grid: { flex: 1 },
  row: { flex: 1, borderTopWidth: 1, borderTopColor: palette.divider },
}));
