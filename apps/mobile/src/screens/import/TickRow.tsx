import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { TickBox } from "../../components/controls/TickBox";
import { Touch } from "../../components/controls/Touch";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";

interface Props {
  title: string;
  details: readonly string[];
  isTicked: boolean;
  /** It heads a card, and stands for all the rows in it. */
  isHead?: boolean;
  onTick(isTicked: boolean): void;
}

export function TickRow({ title, details, isTicked, isHead, onTick }: Props): ReactNode {
  const styles = useStyles();
  const { writing } = useText();
  return (
    <Touch
      role="checkbox"
      label={writing.series([title, ...details])}
      aria-checked={isTicked}
      onPress={() => onTick(!isTicked)}
      style={[styles.row, !isHead && styles.ruled]}
    >
      <TickBox isTicked={isTicked} />
      <View style={styles.words}>
        <Text kind={isHead ? "caption" : "body"} numberOfLines={isHead ? undefined : 2}>
          {title}
        </Text>
        <Text kind="small" tone="secondary">
          {details.join("\n")}
        </Text>
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.m, paddingVertical: SPACE.s },
  ruled: { borderBottomWidth: 1, borderBottomColor: palette.divider },
  words: { flex: 1 },
}));
