import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useText } from "../../text/catalogue";
import { cardStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import type { StepProps } from "./choices";
import { isMatchTicked, matchesIn, withMatchTicks, type MatchGroup } from "./match-groups";
import { TickRow } from "./TickRow";

interface Props extends StepProps {
  group: MatchGroup;
  onSeeEach(): void;
}

/** One tick for a whole group, and the way to its list. */
export function MatchCard({ group, plan, choices, onChange, onSeeEach }: Props): ReactNode {
  const styles = useStyles();
  const { importing, writing } = useText();
  const matches = matchesIn(plan, group);
  if (matches.length === 0) return null;
  const title = importing[group](matches.length);
  const tickCount = matches.filter((match) => isMatchTicked(choices, match)).length;
  const areAllTicked = tickCount === matches.length;
  const details = [importing[`${group}Note`]];
  if (group === "pairs" && !areAllTicked)
    details.push(importing.apartCount(matches.length - tickCount));
  else if (tickCount > 0 && !areAllTicked) details.push(importing.tickCount(tickCount));

  return (
    <View style={styles.card}>
      <TickRow
        isHead
        title={title}
        details={details}
        isTicked={areAllTicked}
        onTick={(isTicked) => onChange(withMatchTicks(group, matches, isTicked))}
      />
      <Touch
        label={writing.series([importing.seeEach, title])}
        onPress={onSeeEach}
        style={styles.each}
      >
        <Text kind="caption" tone="accent" style={styles.words}>
          {importing.seeEach}
        </Text>
        <Icon name="right" tone="secondary" size={18} />
      </Touch>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingHorizontal: SPACE.m, paddingTop: SPACE.xs, ...cardStyle(palette) },
  each: {
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  words: { flex: 1 },
}));
