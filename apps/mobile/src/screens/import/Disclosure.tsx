import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";

interface Props {
  title: string;
  detail?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A line that unfolds. */
export function Disclosure({ title, detail, startsOpen = false, children }: Props): ReactNode {
  const { writing } = useText();
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View>
      <Touch
        label={detail ? writing.series([title, detail]) : title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.line}
      >
        <View style={styles.words}>
          <Text kind="caption" tone="accent">
            {title}
          </Text>
          {Boolean(detail) && (
            <Text kind="small" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? "down" : "right"} tone="secondary" size={18} />
      </Touch>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.s, paddingVertical: SPACE.xs },
  words: { flex: 1 },
  content: { gap: SPACE.xs, paddingLeft: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.s },
});
