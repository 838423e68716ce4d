import { GRID_COLUMNS, type GridDay } from "@meetup/model";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { themedStyles } from "../../../theme/theme";
import { numberMiddle, type Geometry } from "./geometry";

interface Props {
  grid: readonly GridDay[];
  geometry: Geometry;
}

function columnsOf(grid: readonly GridDay[]): string[] {
  const columns = Array.from({ length: GRID_COLUMNS }, () => "");
  for (const { number, row, column } of grid)
    columns[column] = row === 0 ? `${number}` : `${columns[column]}\n${number}`;
  return columns;
}

/** Seven texts in place of thirty-one: each is a column, whose lines are as high as a row. */
export function DayNumbers({ grid, geometry }: Props): ReactNode {
  const styles = useStyles();
  const { inset, rowHeight, numberSize } = geometry;
  const top = numberMiddle(geometry) - rowHeight / 2;
  // The geometry has already scaled the size.
  const style = [styles.column, { fontSize: numberSize, lineHeight: rowHeight }];
  return (
    <View style={[styles.columns, { top, left: inset, right: inset }]}>
      {columnsOf(grid).map((numbers, column) => (
        <Text key={column} allowFontScaling={false} style={style}>
          {numbers}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  columns: { position: "absolute", flexDirection: "row", alignItems: "flex-start" },
  column: { flex: 1, textAlign: "center", color: palette.text },
}));
