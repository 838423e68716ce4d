import { GRID_ROWS, type GridDay } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Geometry } from "./geometry";

// Just short of a seventh, so that rounding never wraps a row early.
const COLUMN_PERCENT = 14.28;
export const COLUMN_WIDTH = `${COLUMN_PERCENT}%` as const;

interface Props {
  grid: readonly GridDay[];
  geometry: Geometry;
  top?: number;
  children: ReactNode;
}

/** Flows its children as days, from the 1st's weekday on. A new month moves them without a render. */
export function DayFlow({ grid, geometry, top = 0, children }: Props): ReactNode {
  const { inset, rowHeight } = geometry;
  return (
    <View style={[styles.flow, { top, left: inset, right: inset, height: rowHeight * GRID_ROWS }]}>
      <View style={{ width: `${(grid[0]?.column ?? 0) * COLUMN_PERCENT}%` }} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  flow: {
    position: "absolute",
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
  },
});
