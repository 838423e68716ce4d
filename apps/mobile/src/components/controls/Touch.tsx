import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { TOUCH } from "../../theme/tokens";
import { Press, type PressProps } from "./Press";

interface Props extends Omit<PressProps, "style" | "aria-label"> {
  /** What a screen reader calls it. No control goes without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, large enough for a thumb, and dimmed while pressed. */
export function Touch({ label, role = "button", style, ...rest }: Props): ReactNode {
  return (
    <Press
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.55 },
});
