import { GRID_ROWS, type GridDay } from "@meetup/model";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { useText } from "../../../text/catalogue";
import { themedStyles, usePalette } from "../../../theme/theme";
import { ArrivingFaces } from "./ArrivingFaces";
import { drawMonth, type Overflow, type Scene } from "./draw-month";
import { Drawing } from "./Drawing";

function OverflowCount({ x, y, size, count, fontSize, isDimmed }: Overflow): ReactNode {
  const styles = useStyles();
  const text = useText();
  // Wider than its disc, so that no font makes it wrap.
  const place = { left: x - size / 2, top: y, width: size * 2, lineHeight: size, fontSize };
  return (
    <Text allowFontScaling={false} style={[styles.overflow, isDimmed && styles.dimmed, place]}>
      {text.calendar.more(count)}
    </Text>
  );
}

interface Props {
  scene: Scene;
  grid: readonly GridDay[];
}

export function MonthFaces({ grid, scene }: Props): ReactNode {
  const palette = usePalette();
  const { geometry } = scene;
  const { layers, overflows, arriving } = drawMonth(grid, scene, palette);
  return (
    <>
      {layers.length > 0 && (
        <Drawing layers={layers} width={geometry.width} height={geometry.rowHeight * GRID_ROWS} />
      )}
      {overflows.map((overflow, index) => (
        <OverflowCount key={index} {...overflow} />
      ))}
      {arriving.length > 0 && <ArrivingFaces faces={arriving} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  overflow: { position: "absolute", textAlign: "center", fontWeight: "700", color: palette.text },
  dimmed: { fontWeight: "400", color: palette.secondary },
}));
