import type { ReactNode } from "react";
import { cardStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { SPACE, TOUCH } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** One line in a card, which leads to another screen. */
export function LinkCard({ icon, label, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touch label={label} onPress={onPress} style={styles.card}>
      <Icon name={icon} size={22} />
      <Text kind="caption" style={styles.line}>
        {label}
      </Text>
      <Icon name="right" tone="secondary" size={18} />
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m - 2,
    minHeight: TOUCH + 4,
    paddingHorizontal: SPACE.m + 2,
    paddingVertical: SPACE.s,
    ...cardStyle(palette),
  },
  line: { flex: 1 },
}));
