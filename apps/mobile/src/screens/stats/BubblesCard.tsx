import { packBubbles, type MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Character } from "../../components/Character";
import { Text } from "../../components/Text";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { FriendBubble } from "./FriendBubble";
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
      {/* For bubbles too small to read. A screen reader has heard all this from them. */}
      <View aria-hidden style={styles.legend}>
        {columnStarts.map((start, column) => (
          <View key={start} style={styles.column}>
            {friends.slice(start, columnStarts[column + 1]).map((friend, index) => (
              <View key={friend.id} style={styles.entry}>
                <Text kind="small" tone="secondary" style={styles.rank}>
                  {start + index + 1}
                </Text>
                <Character look={friend} size={24} />
                <Text kind="excerpt" style={styles.name}>
                  {friend.name}
                </Text>
                <Text kind="small" tone="secondary">
                  {friend.meetupCount}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", gap: SPACE.xl },
  column: { flex: 1, gap: SPACE.s },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACE.s - 2 },
  rank: { minWidth: SPACE.l, textAlign: "right" },
  name: { flex: 1, textAlign: "left" },
});
