import type { ReactNode } from "react";
import { Switch } from "react-native";
import { usePalette } from "../../theme/theme";
import { PALETTES, SPACE } from "../../theme/tokens";

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The platform's switch, in the app's colours. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const { accent, secondary } = usePalette();
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      accessibilityState={{ checked: isOn }}
      value={isOn}
      onValueChange={onChange}
      thumbColor={PALETTES.light.card}
      trackColor={{ true: accent, false: secondary }}
      hitSlop={SPACE.s}
    />
  );
}
