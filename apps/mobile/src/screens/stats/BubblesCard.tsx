import { packBubbles, type MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useText } from "../../text/catalogue";
import { roughWidth } from "../../theme/text-width";
import { SPACE, TYPE } from "../../theme/tokens";
import { useOpenFriend } from "../friends/use-open-friend";
import { FriendBubble } from "./FriendBubble";
import { LegendEntry } from "./LegendEntry";
import { StatsCard, useCardWidth } from "./StatsCard";

const ROOM = { maxHeight: 340, maxRadius: 88 };
/** What a line of the legend needs beside its name. */
const LEGEND_ROOM = 88;

// Keyframes run without JavaScript, unlike an animated value.
const ENTRANCE = {
  animationName: { from: { transform: [{ scale: 0.85 }], opacity: 0 } },
  animationDuration: 220,
  animationTimingFunction: "ease-out",
} as const;

export function BubblesCard({ friends }: { friends: readonly MetFriend[] }): ReactNode {
  const text = useText();
  const openFriend = useOpenFriend();
  const width = useCardWidth();
  const isStill = useReducedMotion();
  const { fontScale } = useWindowDimensions();
  const { bubbles, height } = packBubbles(friends, ({ meetupCount }) => meetupCount, {
    ...ROOM,
    width,
  });
  const widest = Math.max(...friends.map(({ name }) => roughWidth(name, TYPE.excerpt.fontSize)));
  const hasColumns = (widest + LEGEND_ROOM) * fontScale * 2 + SPACE.l <= width;
  const columnStarts = hasColumns ? [0, Math.ceil(friends.length / 2)] : [0];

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
