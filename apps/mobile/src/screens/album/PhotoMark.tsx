import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { themedStyles } from "../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../theme/tokens";

export interface Mark {
  label: string;
  isChosen?: boolean;
  /** It can't be picked. */
  isRefused?: boolean;
}

/** Lies over a thumbnail: a frame for the chosen one, and a veil for any other. */
export function PhotoMark({ label, isChosen }: Mark): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.mark, isChosen ? styles.frame : styles.veil]}>
      <View style={[styles.tag, isChosen && styles.chosenTag]}>
        <Text
          kind="label"
          tone={isChosen ? "onAccent" : "text"}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  mark: { alignItems: "flex-start", justifyContent: "flex-end", padding: SPACE.xs, borderWidth: 4 },
  frame: { borderColor: palette.accent },
  veil: { borderColor: "transparent", backgroundColor: `${palette.page}66` },
  tag: {
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    backgroundColor: palette.page,
  },
  chosenTag: { backgroundColor: palette.accent },
}));
