import type { ReactNode } from "react";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE, TOUCH } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import type { PressProps } from "./Press";
import { Text, type Tone } from "./Text";
import { Touch } from "./Touch";

type Look = "filled" | "plain" | "strong" | "danger";

interface Props extends Pick<PressProps, "repeats" | "onPressIn"> {
  label: string;
  onPress(): void;
  look?: Look;
  icon?: IconName;
  /** Caps the growth of large text, where a bar has no room for more. */
  maxTextScale?: number;
}

const TONES: Record<Look, Tone> = {
  filled: "onAccent",
  plain: "accent",
  strong: "accent",
  danger: "danger",
};

export function Button({ label, look = "plain", icon, maxTextScale, ...press }: Props): ReactNode {
  const styles = useStyles();
  const isBold = look === "filled" || look === "strong";
  return (
    <Touch label={label} {...press} style={[styles.button, look === "filled" && styles.filled]}>
      {icon && <Icon name={icon} tone={TONES[look]} size={20} />}
      <Text
        kind={isBold ? "strong" : "control"}
        tone={TONES[look]}
        maxFontSizeMultiplier={maxTextScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s - 2,
  },
  filled: {
    minHeight: TOUCH + 4,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
  label: { flexShrink: 1, textAlign: "center" },
}));
