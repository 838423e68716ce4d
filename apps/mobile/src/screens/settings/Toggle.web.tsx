import type { ReactNode } from "react";
import { View } from "react-native";
import { Touch } from "../../components/controls/Touch";
import { themedStyles } from "../../theme/theme";
import { RADIUS } from "../../theme/tokens";
import type { ToggleProps } from "./Toggle";

/** React Native Web's switch is too small for a thumb. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { justifyContent: "center" },
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.secondary },
  on: { alignItems: "flex-end", backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: palette.onAccent },
}));
