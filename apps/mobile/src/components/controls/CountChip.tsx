import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../text/catalogue";
import { chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { CHIP_TEXT_SCALE, RADIUS, SPACE } from "../../theme/tokens";
import type { PressProps } from "./Press";
import { Text } from "./Text";
import { Touch } from "./Touch";

export interface CountChipProps extends Pick<PressProps, "onPress" | "accessibilityHint"> {
  label: string;
  /** A word in its place is drawn smaller. */
  count?: number | string;
  /** Makes it a toggle. */
  isOn?: boolean;
  /** Makes the toggle a checkbox. */
  role?: "checkbox";
  isDashed?: boolean;
}

/** Its children and a count, in a pill. */
export function CountChip(props: CountChipProps & { children: ReactNode }): ReactNode {
  const { count, isOn, isDashed, children, ...touch } = props;
  const styles = useStyles();
  const text = useText();
  const state = touch.role
    ? { "aria-checked": isOn }
    : { "aria-pressed": isOn, accessibilityState: { selected: isOn } };
  return (
    <Touch {...touch} {...state} style={styles.target}>
      <View style={[styles.chip, isDashed && styles.dashed, isOn && styles.on]}>
        {children}
        {count !== undefined && (
          <Text
            kind={typeof count === "string" ? "small" : "caption"}
            tone="secondary"
            maxFontSizeMultiplier={CHIP_TEXT_SCALE}
          >
            {typeof count === "string" ? count : text.writing.figure(count)}
          </Text>
        )}
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s - 2,
    minHeight: 34,
    paddingLeft: SPACE.s - 1,
    paddingRight: SPACE.m,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
  dashed: { borderStyle: "dashed", borderColor: palette.secondary },
  on: chosenStyle(palette),
}));
