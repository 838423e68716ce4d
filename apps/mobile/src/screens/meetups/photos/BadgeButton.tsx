import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconName } from "../../../components/controls/Icon";
import type { PressProps } from "../../../components/controls/Press";
import { Touch } from "../../../components/controls/Touch";
import { Badge } from "./Badge";

interface Props extends Pick<PressProps, "repeats"> {
  label: string;
  icon: IconName;
  /** Of the visible disc. The target around it is always large enough for a thumb. */
  size: number;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function BadgeButton({ label, icon, size, isDisabled, style, ...press }: Props): ReactNode {
  return (
    <Touch
      label={label}
      disabled={isDisabled}
      {...press}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Badge style={{ width: size, height: size }}>
        <Icon name={icon} tone="text" size={size * 0.6} />
      </Badge>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.3 },
});
