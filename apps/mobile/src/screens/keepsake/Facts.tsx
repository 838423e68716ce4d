import type { Keepsake } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { capitalised, purposeName } from "../../text/wording";
import { roughWidth } from "../../theme/text-width";
import { Lettering } from "./Lettering";
import { inPoints } from "./units";

const ROOM = 324;
const LABEL = 11;
const VALUE = 14;
/** A longer fact wraps, and leaves the others their room. */
const WIDEST = 150;

interface Fact {
  label: string;
  value: string;
}

const wantedWidth = ({ label, value }: Fact): number =>
  Math.min(WIDEST, Math.max(roughWidth(label, LABEL), roughWidth(value, VALUE)));

export function Facts({
  keepsake,
  isWithFriend,
}: {
  keepsake: Keepsake;
  isWithFriend: boolean;
}): ReactNode {
  const text = useText();
  const words = text.keepsake;
  const { monthName } = useFormats();
  const { purpose, place, busiestMonth } = keepsake;
  const facts: Fact[] = [];
  if (purpose) {
    const value = purposeName(text, purpose.purposeId, purpose.purposeLabel);
    facts.push({ label: purpose.isMajority ? words.mostly : words.mostOften, value });
  }
  if (place) facts.push({ label: isWithFriend ? words.ourPlace : words.usualPlace, value: place });
  if (busiestMonth)
    facts.push({ label: words.busiestMonth, value: capitalised(monthName(busiestMonth)) });
  if (facts.length === 0) return null;

  const stretch = ROOM / facts.reduce((sum, fact) => sum + wantedWidth(fact), 0);
  const even = ROOM / facts.length;
  const isRoomy = facts.every((fact) => wantedWidth(fact) <= even);
  const columns = facts.map((fact) => ({
    ...fact,
    room: isRoomy ? even : wantedWidth(fact) * stretch,
  }));
  return (
    <View style={styles.facts}>
      {columns.map(({ label, value, room }) => (
        <View key={label} accessible style={styles.fact}>
          <Lettering kind="small" tone="secondary" size={LABEL} room={room}>
            {label}
          </Lettering>
          <Lettering kind="section" size={VALUE} room={room}>
            {value}
          </Lettering>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", justifyContent: "space-around", paddingBottom: inPoints(2) },
  fact: { gap: inPoints(2) },
});
