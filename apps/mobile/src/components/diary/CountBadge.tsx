import type { ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { CHIP_TEXT_SCALE, RADIUS, SPACE } from "../../theme/tokens";
import { Text } from "../controls/Text";

/** A count on a disc, so that it can't be read as part of the name, date or rank beside it. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  const text = useText();
  return (
    <Text kind="tab" maxFontSizeMultiplier={CHIP_TEXT_SCALE} style={styles.badge}>
      {text.writing.figure(count)}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    flexShrink: 0,
    minWidth: 22,
    padding: SPACE.xs,
    paddingHorizontal: SPACE.xs + 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: `${palette.outline}A0`,
    fontWeight: "600",
    textAlign: "center",
  },
}));
