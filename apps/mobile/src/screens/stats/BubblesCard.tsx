import { packBubbles, type MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { FriendBubble } from "./FriendBubble";
import { LegendEntry } from "./LegendEntry";
import { StatsCard, useCardWidth } from "./StatsCard";

const ROOM = { maxHeight: 340, maxRadius: 88 };
const NARROWEST_COLUMN = 150;

export function BubblesCard({ friends }: { friends: readonly MetFriend[] }): ReactNode {
  const text = useText();
  const width = useCardWidth();
  const { fontScale } = useWindowDimensions();
  const { bubbles, height } = packBubbles(friends, ({ meetupCount }) => meetupCount, {
    ...ROOM,
    width,
  });
  const half = Math.ceil(friends.length / 2);
  const columnStarts = width >= NARROWEST_COLUMN * fontScale * 2 ? [0, half] : [0];

  return (
    <StatsCard title={text.stats.topFriends}>
      <View style={{ height }}>
        {bubbles.map((bubble, index) => (
          <FriendBubble key={bubble.item.id} bubble={bubble} rank={index + 1} />
        ))}
      </View>
      <View style={styles.legend}>
        {columnStarts.map((start, column) => (
          <View key={start} style={styles.column}>
            {friends.slice(start, columnStarts[column + 1]).map((friend, index) => (
              <LegendEntry key={friend.id} friend={friend} rank={start + index + 1} />
            ))}
          </View>
        ))}
      </View>
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", gap: SPACE.xl },
  column: { flex: 1 },
});
