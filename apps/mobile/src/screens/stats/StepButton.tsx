import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Touch } from "../../components/Touch";

interface Props {
  label: string;
  icon: "left" | "right";
  isAtEnd: boolean;
  onPress(): void;
}

/** An arrow that fades where it can go no further. */
export function StepButton({ label, icon, isAtEnd, onPress }: Props): ReactNode {
  return (
    <Touch
      label={label}
      repeats
      disabled={isAtEnd}
      onPress={onPress}
      style={[styles.button, isAtEnd && styles.faded]}
    >
      <Icon name={icon} tone={isAtEnd ? "secondary" : "accent"} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  faded: { opacity: 0.4 },
});
