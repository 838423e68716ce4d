import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { PressProps } from "./Press";
import type { Tone } from "./Text";
import { Touch } from "./Touch";

interface Props extends Pick<PressProps, "repeats"> {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

export function IconButton({ label, icon, tone, ...press }: Props): ReactNode {
  return (
    <Touch label={label} {...press} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
