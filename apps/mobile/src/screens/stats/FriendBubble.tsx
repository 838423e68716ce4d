import type { Bubble, MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Press } from "../../components/controls/Press";
import { Text } from "../../components/controls/Text";
import { Character } from "../../components/diary/Character";
import { useText } from "../../text/catalogue";
import { artOf } from "../../theme/character-art";
import { RADIUS } from "../../theme/tokens";

const CORNER = 0.15;
/** The alpha of the disc, in hex. */
const TINT = "3D";

// The least radius at which a bubble has room for each.
const NAME_FROM = 27;
const COUNT_FROM = 18;

interface Props {
  bubble: Bubble<MetFriend>;
  rank: number;
  onOpen(friendId: string): void;
}

/** Its size is its count alone, so a small one drops its name, and then its number. */
export function FriendBubble({ bubble, rank, onOpen }: Props): ReactNode {
  const text = useText();
  const { item: friend, x, y, radius } = bubble;
  const disc = {
    left: x - radius,
    top: y - radius,
    width: radius * 2,
    height: radius * 2,
    backgroundColor: artOf(friend).color.hex + TINT,
  };
  const lines = Number(radius >= NAME_FROM) + Number(radius >= COUNT_FROM);
  const fontSize = Math.min(Math.max(radius * 0.27, 10), 17);
  const line = { fontSize, lineHeight: fontSize * 1.25, maxWidth: radius * 1.7 };
  const faceSize = Math.min(radius * 1.68 - lines * line.lineHeight, radius * (lines ? 1 : 1.4));

  return (
    <Press
      role="img"
      aria-label={text.stats.ranked(rank, friend.name, friend.meetupCount)}
      tabIndex={-1}
      // A phone would take a tap on the square's corners, which lie over other bubbles.
      hitSlop={-radius * CORNER}
      onPress={() => onOpen(friend.id)}
      style={({ pressed }) => [styles.bubble, disc, pressed && styles.pressed]}
    >
      <Character look={friend} size={faceSize} />
      {radius >= NAME_FROM && (
        <Text kind="excerpt" numberOfLines={1} allowFontScaling={false} style={line}>
          {friend.name}
        </Text>
      )}
      {radius >= COUNT_FROM && (
        <Text kind="label" numberOfLines={1} allowFontScaling={false} style={line}>
          {text.writing.figure(friend.meetupCount)}
        </Text>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    pointerEvents: "box-only",
  },
  pressed: { opacity: 0.55 },
});
