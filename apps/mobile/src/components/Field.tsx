import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/tokens";
import { Announcement } from "./Announcement";
import { Text } from "./Text";

interface Props {
  label: string;
  /** A counter, across from the label. */
  aside?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, aside, error, children }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text kind="label" tone={error ? "danger" : "secondary"}>
          {label}
        </Text>
        {aside !== undefined && (
          <Text kind="small" tone="secondary">
            {aside}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && <Announcement message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s - 2 },
  labels: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.s },
});
