import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/Text";
import { photoText } from "../../../text/photos";
import { SPACE } from "../../../theme/tokens";
import { Badge } from "./Badge";

/** For the eye only: a screen reader hears the position in the photo's own name. */
export function Position({ index, count }: { index: number; count: number }): ReactNode {
  return (
    <Badge style={styles.badge}>
      <Text kind="small" style={styles.figures}>
        {photoText.position(index, count)}
      </Text>
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.m - 2, paddingVertical: SPACE.xs - 1 },
  figures: { fontVariant: ["tabular-nums"] },
});
