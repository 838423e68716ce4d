import type { Look } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { thingOf } from "../../theme/prop-art";
import { roughWidth } from "../../theme/text-width";
import { CHIP_TEXT_SCALE, SPACE, TYPE } from "../../theme/tokens";
import { useWash } from "../../theme/wash";
import { Prop } from "./Prop";
import { sceneLayout } from "./scene-layout";
import { SceneFigure, type Figure } from "./SceneFigure";

const LEAST_PLACE = 58;
/** In a crowd, one long name doesn't push everybody further apart than this. */
const MOST_CROWD_PLACE = 72;
const CROWD_FROM = 4;

// As shares of a character's size.
const THING = 0.72;
const HORIZON = 0.88;
const HEADROOM = 0.45;

interface Props {
  /** At least one. */
  cast: readonly Figure[];
  purposeId: string;
  /** Whose colour the wash has. */
  tint: Look | null;
  width: number;
  /** The size of a character who stands alone. */
  largest: number;
  /** On the wash, above their heads. */
  children?: ReactNode;
}

function placeForNames(cast: readonly Figure[], textScale: number): number {
  const widths = cast.map(({ name = "" }) => roughWidth(name, TYPE.small.fontSize) + SPACE.s);
  const wanted = Math.max(LEAST_PLACE, Math.max(...widths) * textScale);
  return cast.length < CROWD_FROM ? wanted : Math.min(wanted, MOST_CROWD_PLACE * textScale);
}

/** Characters standing together around a purpose's thing. A crowd fills the floor in rows. */
export function Scene({ cast, purposeId, tint, width, largest, children }: Props): ReactNode {
  const wash = { backgroundColor: useWash(tint) };
  const textScale = Math.min(useWindowDimensions().fontScale, CHIP_TEXT_SCALE);
  const { rows, size, placeWidth } = sceneLayout(cast, {
    width: width - SPACE.m * 2,
    leastPlace: placeForNames(cast, textScale),
    largest,
  });
  const figures = rows.map((row) =>
    row.map((figure, place) => (
      <SceneFigure key={place} {...figure} size={size} width={placeWidth} />
    )),
  );
  const front = figures.at(-1) ?? [];
  const thingPlace = { height: size, width: Math.min(size * THING + SPACE.m, placeWidth) };
  front.splice(
    Math.max(1, Math.floor(front.length / 2)),
    0,
    <View key="thing" style={[styles.thing, thingPlace]}>
      <Prop art={thingOf(purposeId)} size={size * THING} />
    </View>,
  );

  return (
    <View style={wash}>
      {children}
      <View style={[styles.rows, { marginTop: size * HEADROOM }]}>
        <View style={[StyleSheet.absoluteFill, wash, { top: Math.round(size * HORIZON) }]} />
        {figures.map((row, depth) => (
          <View key={depth} style={styles.row}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.m, paddingBottom: SPACE.m },
  row: { flexDirection: "row", justifyContent: "center" },
  thing: { alignItems: "center", justifyContent: "flex-end" },
});
