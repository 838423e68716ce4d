import type { ReactNode } from "react";
import { chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  label: string;
  onPress(): void;
  /** Makes it one of a group of radio buttons. */
  isChosen?: boolean;
  /** The usual answer: it looks chosen, and stays a button. */
  isLikely?: boolean;
  /** It makes one more chip, and so is dashed, with a "+". */
  adds?: boolean;
}

export function Chip({ label, onPress, isChosen, isLikely, adds }: Props): ReactNode {
  const styles = useStyles();
  const isLit = isChosen || isLikely;
  return (
    <Touch
      label={label}
      role={isChosen === undefined ? "button" : "radio"}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, isLit && styles.chosen, adds && styles.adding]}
    >
      {adds && <Icon name="plus" size={16} />}
      <Text kind="caption" tone={isLit || adds ? "accent" : "text"} numberOfLines={1}>
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.l - 2,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
  chosen: chosenStyle(palette),
  adding: {
    flexDirection: "row",
    gap: SPACE.xs,
    borderStyle: "dashed",
    borderColor: palette.accent,
  },
}));
