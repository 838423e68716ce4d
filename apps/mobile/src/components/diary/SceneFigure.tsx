import type { Look } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HAT } from "../../theme/prop-art";
import { CHIP_TEXT_SCALE, SPACE } from "../../theme/tokens";
import { Text } from "../controls/Text";
import { Touch } from "../controls/Touch";
import { Character } from "./Character";
import { Prop } from "./Prop";

export interface Figure {
  look: Look | null;
  wearsHat?: boolean;
  /** Written under them. */
  name?: string;
  /** In place of `name`, for a scene with lettering of its own. */
  caption?(width: number): ReactNode;
  /** Makes them a button. */
  press?: { label: string; onPress(): void };
}

interface Props extends Figure {
  size: number;
  width: number;
}

/** One character of a `Scene`. */
export function SceneFigure({
  look,
  wearsHat,
  name,
  caption,
  press,
  size,
  width,
}: Props): ReactNode {
  const character = <Character look={look} size={size} />;
  const style = [styles.figure, { width }];
  const figure = (
    <>
      {wearsHat ? (
        <Prop art={HAT} size={size}>
          {character}
        </Prop>
      ) : (
        character
      )}
      {name !== undefined && (
        <Text
          kind="small"
          // One long word is cut short, not broken in two.
          numberOfLines={name.includes(" ") ? 2 : 1}
          maxFontSizeMultiplier={CHIP_TEXT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
      )}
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
  name: { maxWidth: "100%", paddingHorizontal: 2, textAlign: "center" },
});
