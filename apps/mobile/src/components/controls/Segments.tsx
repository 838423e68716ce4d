import type { ReactNode } from "react";
import { View } from "react-native";
import { chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";
import { useIsTextLarge } from "../hooks/use-text-room";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option | null;
  labelOf(option: Option): string;
  onChoose(option: Option): void;
}

/** One choice among a few, side by side. Large text sets them two to a row. */
export function Segments<Option extends string | number>({
  label,
  options,
  chosen,
  labelOf,
  onChoose,
}: Props<Option>): ReactNode {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isTextLarge && styles.rows]}>
      {options.map((option) => (
        <Touch
          key={option}
          role="radio"
          label={labelOf(option)}
          aria-checked={option === chosen}
          onPress={() => onChoose(option)}
          style={[styles.segment, isTextLarge && styles.half, option === chosen && styles.chosen]}
        >
          <Text kind="label" tone={option === chosen ? "accent" : "secondary"} style={styles.label}>
            {labelOf(option)}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADIUS.control + 4,
    backgroundColor: palette.bar,
  },
  rows: { flexWrap: "wrap" },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.control + 4,
  },
  half: { flexBasis: "50%" },
  chosen: chosenStyle(palette),
  label: { textAlign: "center" },
}));
