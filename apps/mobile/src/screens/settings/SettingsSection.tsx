import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { SPACE } from "../../theme/tokens";

interface Props {
  title: string;
  /** A grey sentence under the rows. */
  note?: string;
  children: ReactNode;
}

export function SettingsSection({ title, note, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} kind="section">
        {title}
      </Text>
      {children}
      {note !== undefined && (
        <Text kind="small" tone="secondary" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.s },
  note: { paddingTop: SPACE.s },
});
