import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { Tone } from "./Text";
import { Touch } from "./Touch";

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

export function IconButton({ label, icon, tone, onPress }: Props): ReactNode {
  return (
    <Touch label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
