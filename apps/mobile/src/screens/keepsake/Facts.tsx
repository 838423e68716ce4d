import type { Keepsake } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { capitalised, purposeName } from "../../text/wording";
import { factsLayout, TEXT_ROOM, type Fact } from "./fitting";
import { Lettering } from "./Lettering";
import { inPoints } from "./units";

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

  const { labelSize, valueSize, columns } = factsLayout(facts);
  return (
    <View style={styles.facts}>
      {columns.map(({ label, value, room }) => (
        <View key={label} accessible style={styles.fact}>
          <Lettering kind="small" tone="secondary" size={labelSize} room={room}>
            {label}
          </Lettering>
          <Lettering kind="section" size={valueSize} room={room}>
            {value}
          </Lettering>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    justifyContent: "space-between",
    alignSelf: "center",
    width: inPoints(TEXT_ROOM),
    paddingBottom: inPoints(2),
  },
  fact: { gap: inPoints(2) },
});
