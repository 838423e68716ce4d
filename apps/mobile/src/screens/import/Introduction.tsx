import type { ImportFile } from "@meetup/import";
import { yearOf } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";

export function Introduction({ file }: { file: ImportFile }): ReactNode {
  const { importing } = useText();
  const { kind, entries, leftOut, span } = file;
  const years = span ? [...new Set([yearOf(span.from), yearOf(span.to)])] : [];
  return (
    <View style={styles.lines}>
      <Text kind="small" tone="secondary">
        {importing.source(kind, entries.length + leftOut.length, years)}
      </Text>
      <Text role="heading" aria-level={2} kind="title">
        {importing.questions[kind]}
      </Text>
      <Text kind="caption" tone="secondary">
        {importing.hints[kind]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACE.xs } });
