import { castLedBy, type CastMember } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useFriendIfAny } from "../../../state/queries/friends";
import { READING_WIDTH, SPACE } from "../../../theme/tokens";
import { CastChip } from "../CastChip";
import { useChipsInReach } from "../use-chips-in-reach";

interface Props {
  cast: readonly CastMember[];
  spotlightId: string | null;
}

/** The year's friends. Those out of view are drawn as the row is scrolled towards them. */
export function YearCast({ cast, spotlightId }: Props): ReactNode {
  const width = Math.min(useWindowDimensions().width, READING_WIDTH);
  const { count, onScroll } = useChipsInReach(width);
  // Whoever had the spotlight when the year opened comes first, so no tap moves a chip.
  const [leaderId] = useState(spotlightId);
  const leader = useFriendIfAny(leaderId);
  const members = leader ? castLedBy(cast, leader) : cast;
  if (members.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={onScroll}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {members.slice(0, count).map((member) => (
        <CastChip key={member.friend.id} member={member} isOn={member.friend.id === spotlightId} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACE.l, marginVertical: -SPACE.xs },
  chips: { gap: SPACE.s - 2, paddingHorizontal: SPACE.l },
});
