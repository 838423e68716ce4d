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
import { Text } from "../../components/Text";
import { useText } from "../../text/catalogue";

const ENTRANCE = { duration: 260, easing: Easing.out(Easing.cubic) };
const STAGGER_MS = 25;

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
    <Animated.View
      accessible
      role="img"
      aria-label={text.stats.ranked(rank, friend.name, friend.meetupCount)}
      style={[
        styles.bubble,
        { left: x - radius, top: y - radius, width: size, height: size },
        entrance,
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: { position: "absolute", alignItems: "center", justifyContent: "center" },
  disc: { position: "absolute", left: 0, top: 0, zIndex: -1 },
});
