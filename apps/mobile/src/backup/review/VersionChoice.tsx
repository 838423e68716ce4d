import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useText } from "../../text/catalogue";
import { cardStyle, chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";
import type { Detail } from "./describe";
import { DetailLine } from "./DetailLine";

interface Props {
  title: string;
  details: readonly Detail[];
  isPicked: boolean;
  onPick(): void;
}

export function VersionChoice({ title, details, isPicked, onPick }: Props): ReactNode {
  const styles = useStyles();
  const { review } = useText();
  const spoken = details.map(({ label, value }) => (label ? review.detail(label, value) : value));
  return (
    <Touch
      role="radio"
      label={review.version(title, spoken)}
      aria-checked={isPicked}
      onPress={onPick}
      style={[styles.version, isPicked && styles.picked]}
    >
      <View style={[styles.ring, isPicked && styles.pickedRing]} />
      <View style={styles.words}>
        <Text kind="label" tone={isPicked ? "accent" : "secondary"}>
          {title}
        </Text>
        {details.map((detail, place) => (
          <DetailLine key={place} {...detail} />
        ))}
      </View>
    </Touch>
  );
}

const RING = 18;

const useStyles = themedStyles((palette) => ({
  version: { flexDirection: "row", gap: SPACE.m, padding: SPACE.m, ...cardStyle(palette) },
  picked: chosenStyle(palette),
  ring: {
    width: RING,
    height: RING,
    borderWidth: 1.5,
    borderColor: palette.secondary,
    borderRadius: RADIUS.round,
  },
  pickedRing: { borderWidth: 6, borderColor: palette.accent },
  words: { flex: 1, gap: SPACE.xs + 2 },
}));
