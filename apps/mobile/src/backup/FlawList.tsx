import type { Flaw } from "@meetup/backup";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../components/controls/Text";
import { SomeOf } from "../components/lists/SomeOf";
import { useText } from "../text/catalogue";
import { useFormats } from "../text/formats";
import { SPACE } from "../theme/tokens";

/** Names each record that could not be carried as it was. */
export function FlawList({ flaws }: { flaws: readonly Flaw[] }): ReactNode {
  const text = useText();
  const formats = useFormats();
  if (flaws.length === 0) return null;
  return (
    <View style={styles.list}>
      <SomeOf items={flaws} atFirst={3}>
        {(flaw, place) => (
          <Text key={place} kind="small" tone="secondary">
            {text.flaws.named(flaw, flaw.startAt && formats.shortDate(flaw.startAt))}
          </Text>
        )}
      </SomeOf>
    </View>
  );
}

const styles = StyleSheet.create({ list: { alignItems: "flex-start", gap: SPACE.xs } });
