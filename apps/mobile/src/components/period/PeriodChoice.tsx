import type { ReactNode } from "react";
import { themedStyles } from "../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS } from "../../theme/tokens";
import { Text } from "../controls/Text";
import { Touch } from "../controls/Touch";

export const CHOICE_HEIGHT = 48;

interface Props {
  title: string;
  label: string;
  columns: number;
  isChosen: boolean;
  /** Today falls in it. */
  isPresent: boolean;
  isOffered?: boolean;
  onPress(): void;
}

/** One cell of a grid of years or months. */
export function PeriodChoice({
  title,
  label,
  columns,
  isChosen,
  isPresent,
  isOffered = true,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touch
      label={label}
      aria-current={isChosen}
      accessibilityState={{ selected: isChosen }}
      disabled={!isOffered}
      onPress={onPress}
      style={[
        styles.choice,
        { width: `${99.9 / columns}%` },
        isChosen && styles.chosen,
        !isOffered && styles.absent,
      ]}
    >
      <Text
        kind={isPresent ? "strong" : "control"}
        tone={isPresent || isChosen ? "accent" : "text"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  choice: {
    alignItems: "center",
    justifyContent: "center",
    height: CHOICE_HEIGHT,
    borderRadius: RADIUS.card,
  },
  // The hook of a J would be cut off.
  title: { paddingHorizontal: 2 },
  chosen: { backgroundColor: palette.selection },
  absent: { opacity: 0.3 },
}));
