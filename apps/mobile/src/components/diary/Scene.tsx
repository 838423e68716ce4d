import type { Look } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { thingOf } from "../../theme/prop-art";
import { SPACE } from "../../theme/tokens";
import { useWash } from "../../theme/wash";
import { Prop } from "./Prop";
import { sceneLayout } from "./scene-layout";
import { SceneFigure, type Figure } from "./SceneFigure";

// As shares of a character's size.
const HORIZON = 0.88;
const HEADROOM = { oneRow: 0.45, more: 0.25 };

interface Props {
  /** At least one. */
  cast: readonly Figure[];
  purposeId: string;
  /** Whose colour the wash has. */
  tint: Look | null;
  width: number;
  /** The size of a character who stands alone. */
  largest: number;
  /** What each one's caption needs, from `roomForNames`. */
  nameWidth: number | null;
  /** On the floor, in front of them. */
  legend?: ReactNode;
  /** On the wash, above their heads. */
  children?: ReactNode;
}

/** Characters standing together around a purpose's thing. */
export function Scene({
  cast,
  purposeId,
  tint,
  width,
  largest,
  nameWidth,
  legend,
  children,
}: Props): ReactNode {
  const wash = { backgroundColor: useWash(tint) };
  // The first stand at the back, where a hat hides nobody.
  const hatsFirst = [...cast].sort(
    (a, b) => Number(b.wearsHat ?? false) - Number(a.wearsHat ?? false),
  );
  const { rows, size, place, thing } = sceneLayout(hatsFirst, {
    width,
    nameWidth: nameWidth ?? 0,
    largest,
  });
  const overhang = (size - place.height) / 2;
  const figures = rows.map(({ members }) =>
    members.map((figure, at) => <SceneFigure key={at} {...figure} size={size} place={place} />),
  );
  const front = figures.at(-1) ?? [];
  front.splice(
    Math.max(1, Math.floor(front.length / 2)),
    0,
    <View
      key="thing"
      style={[
        styles.thing,
        { width: thing.width, height: place.height, top: overhang + thing.forward },
      ]}
    >
      <Prop art={thingOf(purposeId)} size={thing.size} />
    </View>,
  );
  const marginTop = size * (rows.length > 1 ? HEADROOM.more : HEADROOM.oneRow);

  return (
    <View style={wash}>
      {children}
      <View style={[styles.floor, { marginTop }]}>
        <View style={[StyleSheet.absoluteFill, wash, { top: Math.round(size * HORIZON) }]} />
        <View style={{ paddingVertical: overhang, marginBottom: thing.forward / 2 }}>
          {rows.map(({ shift }, depth) => (
            <View key={depth} style={[styles.row, { left: shift }]}>
              {figures[depth]}
            </View>
          ))}
        </View>
        {legend}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  floor: { paddingBottom: SPACE.m },
  row: { flexDirection: "row", justifyContent: "center" },
  thing: { alignItems: "center", justifyContent: "flex-end" },
});
