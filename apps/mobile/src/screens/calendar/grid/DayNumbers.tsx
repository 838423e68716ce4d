import { GRID_COLUMNS, type GridDay } from "@meetup/model";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { themedStyles } from "../../../theme/theme";
import { COLUMN_WIDTH, DayFlow } from "./DayFlow";
import { numberMiddle, type Geometry } from "./geometry";

const MOST_LINES = 5;
// Android rounds a line's height up, so the least error in a float would add a pixel to each row.
const ROUNDING_MARGIN = 0.001;

/** Takes the place of one day, and hangs down over the weeks below it. */
function Column({ numbers, geometry }: { numbers: string; geometry: Geometry }): ReactNode {
  const styles = useStyles();
  const { rowHeight, numberSize } = geometry;
  const measures = {
    fontSize: numberSize,
    lineHeight: rowHeight - ROUNDING_MARGIN,
    height: rowHeight * (MOST_LINES + 0.5),
    marginBottom: -rowHeight * (MOST_LINES - 0.5),
  };
  // The geometry has already scaled the size.
  return (
    <Text allowFontScaling={false} style={[styles.column, measures]}>
      {numbers}
    </Text>
  );
}

/** The 1st, 8th, 15th, 22nd and 29th; then the 2nd, 9th, and so on. */
function columnsOf(grid: readonly GridDay[]): string[] {
  return grid
    .slice(0, GRID_COLUMNS)
    .map(({ column }) =>
      grid.flatMap((day) => (day.column === column ? [day.number] : [])).join("\n"),
    );
}

/** Seven texts in place of thirty-one, each with lines as high as a row. Most suit every month. */
export function DayNumbers({
  grid,
  geometry,
}: {
  grid: readonly GridDay[];
  geometry: Geometry;
}): ReactNode {
  return (
    <DayFlow grid={grid} geometry={geometry} top={numberMiddle(geometry) - geometry.rowHeight / 2}>
      {columnsOf(grid).map((numbers, index) => (
        <Column key={index} numbers={numbers} geometry={geometry} />
      ))}
    </DayFlow>
  );
}

const useStyles = themedStyles((palette) => ({
  column: { width: COLUMN_WIDTH, textAlign: "center", color: palette.text },
}));
