import type { MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { Character } from "../../components/diary/Character";
import { CountBadge } from "../../components/diary/CountBadge";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";

interface Props {
  friend: MetFriend;
  rank: number;
  onOpen(friendId: string): void;
}

/** Stands in for a bubble that is too small to read or to tap, and serves a keyboard. */
export function LegendEntry({ friend, rank, onOpen }: Props): ReactNode {
  const text = useText();
  const { id, name, meetupCount } = friend;
  return (
    <Touch
      label={text.friendPage.ranked(rank, name, meetupCount)}
      onPress={() => onOpen(id)}
      style={styles.entry}
    >
      <Text kind="small" tone="secondary" style={styles.rank}>
        {text.stats.rank(rank)}
      </Text>
      <Character look={friend} size={24} />
      <Text kind="excerpt" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <CountBadge count={meetupCount} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: SPACE.s - 2 },
  rank: { flexShrink: 0, minWidth: 19, textAlign: "right" },
  name: { flex: 1, minWidth: 0, textAlign: "left" },
});
