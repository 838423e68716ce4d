import type { Stats } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useIsTextLarge } from "../../components/hooks/use-text-room";
import { useText } from "../../text/catalogue";
import { purposeName } from "../../text/wording";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE, TOUCH } from "../../theme/tokens";
import { StatsCard } from "./StatsCard";

export function PurposesCard({ stats: { purposes, period, span } }: { stats: Stats }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <StatsCard title={text.stats.purposes}>
      <View>
        {purposes.map(({ id, label, count, percent }, index) => (
          <Touch
            key={index}
            label={text.stats.rankedPurpose(
              index + 1,
              purposeName(text, id, label),
              count,
              percent,
            )}
            onPress={() => navigation.navigate("PurposeMeetups", { purposeId: id, period, span })}
            style={styles.row}
          >
            <Text kind="excerpt" style={isTextLarge ? styles.labelAbove : styles.label}>
              {purposeName(text, id, label)}
            </Text>
            <Text kind="small" tone="accent">
              {text.stats.count(count)}
            </Text>
            <Text kind="label" style={styles.percent}>
              {text.stats.percent(percent)}
            </Text>
            <View style={styles.track}>
              <View style={[styles.share, { width: `${percent}%` }]} />
            </View>
          </Touch>
        ))}
      </View>
    </StatsCard>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: SPACE.xs,
    paddingBottom: SPACE.m,
  },
  label: { flex: 1, minWidth: 0, textAlign: "left" },
  labelAbove: { width: "100%", textAlign: "left" },
  percent: { minWidth: TOUCH - SPACE.xs, textAlign: "right" },
  track: { width: "100%", borderRadius: RADIUS.round, backgroundColor: palette.selection },
  share: { height: 6, minWidth: 6, borderRadius: RADIUS.round, backgroundColor: palette.accent },
}));
