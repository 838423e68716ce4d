import type { Difference, Side } from "@meetup/backup";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";
import { detailsOf, headingOf } from "./describe";
import { VersionChoice } from "./VersionChoice";

const SIDES = ["diary", "combined", "backup", "both"] as const;

interface Props {
  difference: Difference;
  picked: Side;
  onPick(differences: readonly Difference[], side: Side): void;
}

/** One record by name, with its versions to pick from. */
export function DifferenceChoice({ difference, picked, onPick }: Props): ReactNode {
  const text = useText();
  const wording = { text, formats: useFormats() };
  const [kind, title] = headingOf(wording, difference);
  const sides = {
    ...text.review.sides,
    ...(difference.kind === "namesake" && text.review.namesake.sides),
  };
  return (
    <View style={styles.difference}>
      <View>
        <Text kind="small" tone="secondary">
          {kind}
        </Text>
        <Text role="heading" aria-level={3} kind="section" style={styles.title}>
          {title}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} style={styles.versions}>
        {SIDES.filter((side) => difference[side]).map((side) => (
          <VersionChoice
            key={side}
            title={sides[side]}
            details={detailsOf(wording, difference, side)}
            isPicked={side === picked}
            onPick={() => onPick([difference], side)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { gap: SPACE.s, paddingBottom: SPACE.xl },
  title: { textAlign: "left" },
  versions: { gap: SPACE.s },
});
