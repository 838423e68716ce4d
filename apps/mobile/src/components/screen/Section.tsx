import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme/tokens";
import { Text } from "../controls/Text";

interface Props {
  title: string;
  children: ReactNode;
}

/** A part of a page, under a small grey heading. */
export function Section({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} kind="label" tone="secondary">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.s - 2 } });
