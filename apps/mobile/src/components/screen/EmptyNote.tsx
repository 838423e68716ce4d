import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme/tokens";
import { Button } from "../controls/Button";
import { Text } from "../controls/Text";
import { FewFaces } from "../diary/FewFaces";

interface Props {
  message: string;
  action?: { label: string; onPress(): void };
  /** For a whole screen that has yet to be filled. */
  hasFaces?: boolean;
}

export function EmptyNote({ message, action, hasFaces }: Props): ReactNode {
  return (
    <View style={styles.note}>
      {hasFaces && <FewFaces />}
      <Text kind="body" tone="secondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button look="filled" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xl,
  },
  message: { textAlign: "center" },
});
