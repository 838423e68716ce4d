import { latestFirst } from "@meetup/import";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RowList } from "../../components/lists/RowList";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import type { StepProps } from "./choices";
import { isMatchTicked, matchesIn, withMatchTicks, type MatchGroup } from "./match-groups";
import { MatchRow } from "./MatchRow";
import { Question } from "./Question";

export function MatchList({
  group,
  plan,
  choices,
  onChange,
}: StepProps & { group: MatchGroup }): ReactNode {
  const { importing } = useText();
  const matches = useMemo(() => [...matchesIn(plan, group)].sort(latestFirst), [plan, group]);
  return (
    <RowList
      items={matches}
      keyOf={({ entry }) => entry.identity}
      rowHeight={group === "deleted" ? 61 : 97}
      header={
        <View style={styles.header}>
          <Question title={importing[group](matches.length)} hint={importing[`${group}Note`]} />
        </View>
      }
      renderItem={(match) => (
        <View style={styles.row}>
          <MatchRow
            match={match}
            isTicked={isMatchTicked(choices, match)}
            onTick={(isTicked) => onChange(withMatchTicks(group, [match], isTicked))}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.l, paddingBottom: SPACE.s },
  row: { paddingHorizontal: SPACE.l },
});
