import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme/tokens";
import { Section } from "./Section";

/** A section of friends' chips, which wrap. */
export function ChipSection({ title, children }: ComponentProps<typeof Section>): ReactNode {
  return (
    <Section title={title}>
      <View style={styles.chips}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.s - 2,
    marginVertical: -SPACE.xs,
  },
});
