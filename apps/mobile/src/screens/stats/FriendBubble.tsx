import type { Bubble, MetFriend } from "@meetup/model";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { Character } from "../../components/Character";
import { artOf } from "../../theme/character-art";
import { Press } from "../../components/Press";
import { Text } from "../../components/Text";
import { useText } from "../../text/catalogue";
import { RADIUS } from "../../theme/tokens";
import { useOpenFriend } from "../friends/use-open-friend";

const ENTRANCE = { duration: 260, easing: Easing.out(Easing.cubic) };
const STAGGER_MS = 25;
const CORNER = 0.15;

// The least radius at which a bubble has room for each.
const NAME_FROM = 27;
const COUNT_FROM = 18;

/** Its size is its count alone, so a small one drops its name, and then its number. */
export function FriendBubble({
  bubble,
  rank,
}: {
  bubble: Bubble<MetFriend>;
  rank: number;
}): ReactNode {
  const text = useText();
  const { item: friend, x, y, radius } = bubble;
  const openFriend = useOpenFriend();
  const growth = useSharedValue(0);
  useEffect(
    () => growth.set(withDelay(rank * STAGGER_MS, withTiming(1, ENTRANCE))),
    [growth, rank],
  );
  const entrance = useAnimatedStyle(() => ({ transform: [{ scale: growth.get() }] }));

  const size = radius * 2;
  const lines = Number(radius >= NAME_FROM) + Number(radius >= COUNT_FROM);
  const fontSize = Math.min(Math.max(radius * 0.27, 10), 17);
  const line = { fontSize, lineHeight: fontSize * 1.25, maxWidth: radius * 1.7 };
  const faceSize = Math.min(radius * 1.68 - lines * line.lineHeight, radius * (lines ? 1 : 1.4));

  return (
    <Animated.View style={[styles.place, { left: x - radius, top: y - radius }, entrance]}>
      <Press
        role="img"
        aria-label={text.stats.ranked(rank, friend.name, friend.meetupCount)}
        tabIndex={-1}
        // A phone would take a tap on the square's corners, which lie over other bubbles.
        hitSlop={-radius * CORNER}
        onPress={() => openFriend(friend.id)}
        style={({ pressed }) => [
          styles.bubble,
          { width: size, height: size },
          pressed && styles.pressed,
        ]}
      >
        {/* On a phone the library cuts a size down to whole points, and the disc's edge with it. */}
        <Svg width={Math.ceil(size)} height={Math.ceil(size)} style={styles.disc} aria-hidden>
          <Circle
            cx={radius}
            cy={radius}
            r={radius}
            fill={artOf(friend).color.hex}
            fillOpacity={0.24}
          />
        </Svg>
        <Character look={friend} size={faceSize} />
        {radius >= NAME_FROM && (
          <Text kind="excerpt" numberOfLines={1} allowFontScaling={false} style={line}>
            {friend.name}
          </Text>
        )}
        {radius >= COUNT_FROM && (
          <Text kind="label" numberOfLines={1} allowFontScaling={false} style={line}>
            {friend.meetupCount}
          </Text>
        )}
      </Press>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", pointerEvents: "box-none" },
  bubble: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    pointerEvents: "box-only",
  },
  pressed: { opacity: 0.55 },
  disc: { position: "absolute", left: 0, top: 0, zIndex: -1 },
});
