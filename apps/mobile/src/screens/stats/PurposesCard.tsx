import type { Stats } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/Text";
import { useText } from "../../text/catalogue";
import { purposeName } from "../../text/wording";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE, TOUCH } from "../../theme/tokens";
import { StatsCard } from "./StatsCard";

export function PurposesCard({ purposes }: Pick<Stats, "purposes">): ReactNode {
  const styles = useStyles();
  const text = useText();
  return (
    <StatsCard title={text.stats.purposes}>
      <View role="list" style={styles.list}>
        {purposes.map(({ id, label, count, percent }, index) => (
          <View
            key={id}
            accessible
            role="listitem"
            aria-label={`${text.stats.ranked(index + 1, purposeName(text, id, label), count)}, ${text.stats.percent(percent)}`}
          >
            <View style={styles.words}>
              <Text kind="excerpt" style={styles.label}>
                {purposeName(text, id, label)}
              </Text>
              <Text kind="small" tone="secondary">
                {count}
              </Text>
              <Text kind="label" style={styles.percent}>
                {text.stats.percent(percent)}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={[styles.share, { width: `${percent}%` }]} />
            </View>
          </View>
        ))}
      </View>
    </StatsCard>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { gap: SPACE.m },
  words: { flexDirection: "row", alignItems: "baseline", gap: SPACE.xs },
  label: { flex: 1, textAlign: "left" },
  percent: { minWidth: TOUCH, textAlign: "right" },
  track: { marginTop: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: palette.selection },
  share: { height: 6, minWidth: 6, borderRadius: RADIUS.round, backgroundColor: palette.accent },
}));
