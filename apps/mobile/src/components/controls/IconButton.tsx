import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { PressProps } from "./Press";
import type { Tone } from "./Text";
import { Touch } from "./Touch";

interface Props extends Pick<PressProps, "repeats"> {
  label: string;
  icon: IconName;
  tone?: Tone;
  size?: number;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, tone, size, isDisabled, style, ...touch }: Props): ReactNode {
  return (
    <Touch
      {...touch}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.faded, style]}
    >
      <Icon name={icon} tone={isDisabled ? "secondary" : tone} size={size} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  faded: { opacity: 0.4 },
});
