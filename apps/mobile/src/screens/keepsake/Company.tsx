import type { Look } from "@meetup/model";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Character } from "../../components/diary/Character";
import { Prop } from "../../components/diary/Prop";
import { thingOf } from "../../theme/prop-art";
import { Lettering } from "./Lettering";
import { inPoints } from "./units";

const ROOM = 336;
const GAP = 8;
/** The width of the purpose's thing, as a share of a character's. */
const THING = 0.66;
/** More characters than this leave no room for it. */
const MOST_BESIDE_THING = 3;

interface Props {
  /** From left to right. */
  members: readonly (Look & { name: string })[];
  hasNames: boolean;
  purposeId: string;
  /** The size of a character that has room, in the picture's units. */
  largest: number;
  groundColor: string;
}

/** The characters side by side on the ground, with their usual purpose's thing after the first. */
export function Company({ members, hasNames, purposeId, largest, groundColor }: Props): ReactNode {
  const hasThing = members.length <= MOST_BESIDE_THING;
  const size = Math.min(largest, ROOM / (members.length + (hasThing ? THING : 0)) - GAP);
  const ground = { top: inPoints(size * 0.95), backgroundColor: groundColor };
  return (
    <View style={[styles.row, { paddingBottom: inPoints(hasNames ? 8 : size / 6) }]}>
      <View style={[StyleSheet.absoluteFill, ground]} />
      {members.map((member, index) => (
        <Fragment key={index}>
          <View style={[styles.member, { width: inPoints(size + GAP) }]}>
            <Character look={member} size={inPoints(size)} />
            {hasNames && (
              <Lettering kind="small" size={12} room={size + GAP / 2}>
                {member.name}
              </Lettering>
            )}
          </View>
          {index === 0 && hasThing && (
            <View style={{ paddingTop: inPoints(size * (1 - THING)) }}>
              <Prop art={thingOf(purposeId)} size={inPoints(size * THING)} />
            </View>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  member: { alignItems: "center", gap: inPoints(3) },
});
