import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: SPACE.s, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  done: {
    height: SPACE.s,
    minWidth: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
}));
