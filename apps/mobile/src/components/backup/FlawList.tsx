import type { Flaw } from "@meetup/diary";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";
import { Button } from "../Button";
import { Text } from "../Text";

const AT_FIRST = 3;
const AT_A_TIME = 50;

/** Names each record that could not be carried as it was. */
export function FlawList({ flaws }: { flaws: readonly Flaw[] }): ReactNode {
  const text = useText();
  const formats = useFormats();
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(flaws.length - shown, AT_A_TIME);
  if (flaws.length === 0) return null;
  return (
    <View style={styles.list}>
      {flaws.slice(0, shown).map((flaw, place) => (
        <Text key={place} kind="small" tone="secondary">
          {text.flaws.named(flaw, flaw.startAt && formats.shortDate(flaw.startAt))}
        </Text>
      ))}
      {more > 0 && (
        <Button label={text.common.showMore(more)} onPress={() => setShown(shown + more)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { alignItems: "flex-start", gap: SPACE.xs } });
