import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/controls/Text";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { Badge } from "./Badge";

/** For the eye only: a screen reader hears the position in the photo's own name. */
export function Position({ index, count }: { index: number; count: number }): ReactNode {
  const text = useText();
  return (
    <Badge style={styles.badge}>
      <Text kind="small" style={styles.figures}>
        {text.photos.position(index, count)}
      </Text>
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.m - 2, paddingVertical: SPACE.xs - 1 },
  figures: { fontVariant: ["tabular-nums"] },
});
