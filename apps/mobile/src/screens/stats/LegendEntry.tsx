import type { MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Character } from "../../components/Character";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { useOpenFriend } from "../friends/use-open-friend";

/** Stands in for a bubble that is too small to read or to tap, and serves a keyboard. */
export function LegendEntry({ friend, rank }: { friend: MetFriend; rank: number }): ReactNode {
  const text = useText();
  const openFriend = useOpenFriend();
  const { id, name, meetupCount } = friend;
  return (
    <Touch
      label={text.friendPage.ranked(rank, name, meetupCount)}
      onPress={() => openFriend(id)}
      style={styles.entry}
    >
      <Text kind="small" tone="secondary" style={styles.rank}>
        {rank}
      </Text>
      <Character look={friend} size={24} />
      <Text kind="excerpt" style={styles.name}>
        {name}
      </Text>
      <Text kind="small" tone="secondary">
        {meetupCount}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: SPACE.s - 2 },
  rank: { minWidth: SPACE.l, textAlign: "right" },
  name: { flex: 1, textAlign: "left" },
});
