import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { SPACE } from "../../theme/tokens";

/** A step's heading. It is spoken, as "Next" stays where it is while the page above it changes. */
export function Question({ title, hint }: { title: string; hint?: string }): ReactNode {
  useAnnouncement(title, "appears");
  return (
    <View style={styles.lines}>
      <Text role="heading" aria-level={2} kind="title">
        {title}
      </Text>
      {hint !== undefined && (
        <Text kind="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACE.xs } });
