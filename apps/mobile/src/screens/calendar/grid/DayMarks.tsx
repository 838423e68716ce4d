import type { DateKey, GridDay } from "@meetup/model";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { themedStyles } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";
import { badgeOf, cellCorner, pillOf, type Geometry } from "./geometry";

// Each draws nothing if its day is in another month.
interface Props {
  day: DateKey;
  grid: readonly GridDay[];
  geometry: Geometry;
}

/** A tint behind the whole cell. */
export function SelectedMark({ day, grid, geometry }: Props): ReactNode {
  const styles = useStyles();
  const place = grid.find((other) => other.day === day);
  if (!place) return null;
  const { x, y } = cellCorner(geometry, place);
  const box = { left: x, top: y + 1, width: geometry.cellWidth, height: geometry.rowHeight - 1 };
  return <View testID="selected-mark" style={[styles.selected, box]} />;
}

/** A filled disc over the day's number. */
export function TodayMark({
  day,
  grid,
  geometry,
  hasCake,
}: Props & { hasCake: boolean }): ReactNode {
  const styles = useStyles();
  const place = grid.find((other) => other.day === day);
  if (!place) return null;
  const { x, y, size } = badgeOf(geometry, place);
  const pill = pillOf(geometry, hasCake);
  return (
    <View
      testID="today-mark"
      style={[styles.today, pill, { left: x + (size - pill.width) / 2, top: y, height: size }]}
    >
      <Text allowFontScaling={false} style={[styles.number, { fontSize: geometry.numberSize - 1 }]}>
        {place.number}
      </Text>
    </View>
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
  number: { fontWeight: "700", color: palette.onAccent },
}));
