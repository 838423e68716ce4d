import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { useColumns } from "../../components/hooks/use-columns";
import { CARD_BORDER, cardStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { READING_WIDTH, SPACE } from "../../theme/tokens";

/** The width that a drawing has inside a card, known before any layout. */
export function useCardWidth(): number {
  return useColumns(READING_WIDTH, 0).width - (SPACE.l + CARD_BORDER) * 2;
}

interface Props {
  title: string;
  /** Across from the title. */
  aside?: ReactNode;
  children: ReactNode;
}

export function StatsCard({ title, aside, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={styles.card}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} kind="section">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.m, padding: SPACE.l, ...cardStyle(palette) },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.m,
  },
}));
