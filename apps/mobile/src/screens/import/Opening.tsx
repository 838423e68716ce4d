import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { FewFaces } from "../../components/diary/FewFaces";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";

const KINDS = ["daylio", "calendar", "spreadsheet"] as const;

/** What can be imported, and how to get each file. */
export function Opening(): ReactNode {
  const { importing } = useText();
  return (
    <>
      <FewFaces />
      <Text kind="body">{importing.opening}</Text>
      {KINDS.map((kind) => (
        <View key={kind} style={styles.source}>
          <Text role="heading" aria-level={2} kind="section">
            {importing.kinds[kind]}
          </Text>
          <Text kind="caption" tone="secondary">
            {importing.howToGet[kind]}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ source: { gap: SPACE.xs } });
