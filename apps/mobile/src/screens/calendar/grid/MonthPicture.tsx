import { GRID_ROWS, monthGrid, type DateKey, type MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { Text, View, type TextStyle } from "react-native";
import { calendarText } from "../../../text/calendar";
import { useFormats } from "../../../text/formats";
import { themedStyles, usePalette } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";
import { ArrivingFaces } from "./ArrivingFaces";
import { DayNumbers } from "./DayNumbers";
import { drawMonth, type Overflow, type Scene } from "./draw-month";
import { Drawing } from "./Drawing";
import { badgeOf, cellCorner, type Square } from "./geometry";

interface Props extends Scene {
  month: MonthKey;
  today: DateKey;
  selectedDay: DateKey;
}

function overflowStyle({ x, y, size, count }: Overflow): TextStyle {
  const fontSize = size * (count < 10 ? 0.56 : count < 100 ? 0.46 : 0.38);
  // Wider than its disc, so that no font makes it wrap.
  return { left: x - size / 2, top: y, width: size * 2, lineHeight: size, fontSize };
}

const boxOf = ({ x, y, size }: Square): TextStyle => ({
  left: x,
  top: y,
  width: size,
  height: size,
});

/** What a month looks like. Touches and screen readers go to `DayButtons`, which lies over it. */
export function MonthPicture(props: Props): ReactNode {
  const { month, today, selectedDay, geometry, days, spotlightId, arrival } = props;
  const styles = useStyles();
  const palette = usePalette();
  const { firstWeekday } = useFormats().locale;
  const grid = monthGrid(month, firstWeekday);
  const drawn = drawMonth(grid, { geometry, days, spotlightId, arrival }, palette);
  const { width, cellWidth, rowHeight, numberSize } = geometry;
  const todayPlace = grid.find(({ day }) => day === today);
  const selectedPlace = grid.find(({ day }) => day === selectedDay && day !== today);
  const selected = selectedPlace && cellCorner(geometry, selectedPlace);

  return (
    <>
      {selected && (
        <View
          style={[
            styles.selected,
            { left: selected.x, top: selected.y + 1, width: cellWidth, height: rowHeight - 1 },
          ]}
        />
      )}
      <DayNumbers grid={grid} geometry={geometry} />
      {todayPlace && (
        <View style={[styles.today, boxOf(badgeOf(geometry, todayPlace))]}>
          <Text allowFontScaling={false} style={[styles.todayNumber, { fontSize: numberSize - 1 }]}>
            {todayPlace.number}
          </Text>
        </View>
      )}
      {drawn.layers.length > 0 && (
        <Drawing layers={drawn.layers} width={width} height={rowHeight * GRID_ROWS} />
      )}
      {drawn.overflows.map((overflow, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[styles.overflow, overflow.isDimmed && styles.dimmed, overflowStyle(overflow)]}
        >
          {calendarText.more(overflow.count)}
        </Text>
      ))}
      {drawn.arriving.length > 0 && <ArrivingFaces faces={drawn.arriving} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  selected: {
    position: "absolute",
    borderRadius: RADIUS.control,
    backgroundColor: palette.selection,
  },
  today: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
  todayNumber: { fontWeight: "700", color: palette.onAccent },
  overflow: { position: "absolute", textAlign: "center", fontWeight: "700", color: palette.text },
  dimmed: { fontWeight: "400", color: palette.secondary },
}));
