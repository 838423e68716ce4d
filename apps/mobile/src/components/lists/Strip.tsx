import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../../theme/tokens";

/** A row of choices in a `Page`, which scrolls sideways from edge to edge. */
export function Strip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.choices}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.l },
  choices: { gap: SPACE.s, paddingHorizontal: SPACE.l },
});
