import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme/tokens";

/** Chips that wrap, of which one is chosen. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
});
