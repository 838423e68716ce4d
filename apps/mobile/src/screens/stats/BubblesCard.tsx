import type { MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { useOpenFriend } from "../friends/use-open-friend";
import { FriendBubble } from "./FriendBubble";
import { LegendEntry } from "./LegendEntry";
import { StatsCard } from "./StatsCard";
import { useBubbleLayout } from "./use-bubble-layout";

// Keyframes run without JavaScript, unlike an animated value.
const ENTRANCE = {
  animationName: { from: { transform: [{ scale: 0.85 }], opacity: 0 } },
  animationDuration: 220,
  animationTimingFunction: "ease-out",
} as const;

export function BubblesCard({ friends }: { friends: readonly MetFriend[] }): ReactNode {
  const text = useText();
  const openFriend = useOpenFriend();
  const isStill = useReducedMotion();
  const { bubbles, height, columnStarts } = useBubbleLayout(friends);

  // Keyed by rank, so that another period changes these elements and makes no new ones.
  return (
    <StatsCard title={text.stats.topFriends}>
      <Animated.View style={[{ height }, !isStill && ENTRANCE]}>
        {bubbles.map((bubble, index) => (
          <FriendBubble key={index} bubble={bubble} rank={index + 1} onOpen={openFriend} />
        ))}
      </Animated.View>
      <View style={styles.legend}>
        {columnStarts.map((start, column) => (
          <View key={column} style={styles.column}>
            {friends.slice(start, columnStarts[column + 1]).map((friend, index) => (
              <LegendEntry
                key={index}
                friend={friend}
                rank={start + index + 1}
                onOpen={openFriend}
              />
            ))}
          </View>
        ))}
      </View>
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", gap: SPACE.l },
  column: { flex: 1 },
});
