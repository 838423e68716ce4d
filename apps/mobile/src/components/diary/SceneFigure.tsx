import type { Look } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HAT } from "../../theme/prop-art";
import { SPACE } from "../../theme/tokens";
import { Touch } from "../controls/Touch";
import { Character } from "./Character";
import { Prop } from "./Prop";

export interface Figure {
  look: Look | null;
  wearsHat?: boolean;
  /** Written under them. */
  caption?(width: number): ReactNode;
  /** Makes them a button. */
  press?: { label: string; onPress(): void };
}

interface Props extends Figure {
  size: number;
  place: { width: number; height: number };
}

/** One character of a `Scene`. */
export function SceneFigure({
  look,
  wearsHat,
  caption,
  press,
  size,
  place: { width, height },
}: Props): ReactNode {
  const character = <Character look={look} size={size} />;
  const style = [styles.figure, { width }];
  const figure = (
    <>
      <View style={[styles.place, { height }]}>
        <View>
          {wearsHat ? (
            <Prop art={HAT} size={size}>
              {character}
            </Prop>
          ) : (
            character
          )}
        </View>
      </View>
      {caption?.(width)}
    </>
  );
  if (!press) return <View style={style}>{figure}</View>;
  return (
    <Touch {...press} style={style}>
      {figure}
    </Touch>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "center", gap: SPACE.xs },
  place: { justifyContent: "center", pointerEvents: "none" },
});
