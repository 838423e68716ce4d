import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { Text } from "../../../components/controls/Text";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";

interface Props {
  /** Moves the chosen photo. Null while none is chosen. */
  onStep: ((step: -1 | 1) => void) | null;
}

/** Reordering for a keyboard, a switch, or a hand that would rather not drag. */
export function ArrangeBar({ onStep }: Props): ReactNode {
  const text = useText();
  if (!onStep) {
    return (
      <Text kind="small" tone="secondary" style={styles.hint}>
        {text.photos.arrangeHint}
      </Text>
    );
  }
  return (
    <View style={styles.steps}>
      <Button icon="left" repeats label={text.photos.moveEarlier} onPress={() => onStep(-1)} />
      <Button icon="right" repeats label={text.photos.moveLater} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: SPACE.s - 2 },
  steps: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xl },
});
