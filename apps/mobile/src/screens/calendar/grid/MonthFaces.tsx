import { GRID_ROWS, type GridDay } from "@meetup/model";
import type { ReactNode } from "react";
import { Text, type TextStyle } from "react-native";
import { useText } from "../../../text/catalogue";
import { themedStyles, useScheme } from "../../../theme/theme";
import { ArrivingFaces } from "./ArrivingFaces";
import { drawMonth, type Overflow, type Scene } from "./draw-month";
import { Drawing } from "./Drawing";

function overflowStyle({ x, y, size, count }: Overflow): TextStyle {
  const share = count < 10 ? 0.56 : count < 100 ? 0.46 : 0.38;
  // On the smallest phones, being legible matters more than staying inside the disc.
  const fontSize = Math.max(size, 17) * share;
  // Wider than its disc, so that no font makes it wrap.
  return { left: x - size / 2, top: y, width: size * 2, lineHeight: size, fontSize };
}

interface Props extends Scene {
  grid: readonly GridDay[];
}

export function MonthFaces({ grid, geometry, days, spotlightId, arrival }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const scheme = useScheme();
  const scene = { geometry, days, spotlightId, arrival };
  const { layers, overflows, arriving } = drawMonth(grid, scene, scheme);
  return (
    <>
      {layers.length > 0 && (
        <Drawing layers={layers} width={geometry.width} height={geometry.rowHeight * GRID_ROWS} />
      )}
      {overflows.map((overflow, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          style={[styles.overflow, overflow.isDimmed && styles.dimmed, overflowStyle(overflow)]}
        >
          {text.calendar.more(overflow.count)}
        </Text>
      ))}
      {arriving.length > 0 && <ArrivingFaces faces={arriving} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  overflow: { position: "absolute", textAlign: "center", fontWeight: "700", color: palette.text },
  dimmed: { fontWeight: "400", color: palette.secondary },
}));
