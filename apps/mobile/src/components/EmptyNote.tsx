import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/tokens";
import { Button } from "./Button";
import { Text } from "./Text";

interface Props {
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyNote({ message, action }: Props): ReactNode {
  return (
    <View style={styles.note}>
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
    padding: SPACE.xl,
  },
  message: { textAlign: "center" },
});
