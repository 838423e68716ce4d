import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Path, Svg } from "../../../components/controls/svg";
import type { Layer } from "./layers";

interface Props {
  layers: readonly Layer[];
  width: number;
  height: number;
}

// Opacity is set on the paint: on a group it would cost Android a bitmap of its own.
export function Drawing({ layers, width, height }: Props): ReactNode {
  return (
    <Svg
      width={width}
      height={height}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
      style={styles.drawing}
    >
      {layers.map((layer, index) =>
        layer.width === undefined ? (
          <Path key={index} d={layer.outline} fill={layer.color} fillOpacity={layer.opacity} />
        ) : (
          <Path
            key={index}
            d={layer.outline}
            fill="none"
            stroke={layer.color}
            strokeOpacity={layer.opacity}
            strokeWidth={layer.width}
            strokeDasharray={layer.isDashed ? "3 3" : undefined}
          />
        ),
      )}
    </Svg>
  );
}

// A browser would otherwise paint it beneath every positioned sibling.
const styles = StyleSheet.create({ drawing: { position: "relative" } });
