import type { PurposeWord } from "@meetup/import";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useText } from "../../text/catalogue";
import { chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";
import { choiceName } from "./choices";

export function PurposeWordRow({
  word,
  onPress,
}: {
  word: PurposeWord;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { written, meetupCount, purpose } = word;
  const [count, name] = [text.importing.meetupCount(meetupCount), choiceName(text, purpose)];
  const tone = purpose ? "accent" : "text";
  return (
    <Touch label={text.writing.series([written, count, name])} onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text kind="body">{written}</Text>
        <Text kind="small" tone="secondary">
          {count}
        </Text>
      </View>
      <View style={[styles.chip, purpose && styles.chosen]}>
        <Text kind="caption" tone={tone} style={styles.name}>
          {name}
        </Text>
        <Icon name="down" tone={tone} size={16} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.s,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  words: { flexGrow: 1, maxWidth: "100%" },
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.s + 1,
    paddingLeft: SPACE.l - 2,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
  chosen: chosenStyle(palette),
  name: { flexShrink: 1 },
}));
