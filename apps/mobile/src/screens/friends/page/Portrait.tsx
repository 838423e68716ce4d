import { isArchived, type FriendStory } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { Character } from "../../../components/diary/Character";
import { useTextRoom } from "../../../components/hooks/use-text-room";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { SPACE } from "../../../theme/tokens";
import { useWash } from "../../../theme/wash";

/** With less room than this, for the size of the text, the words go under the character. */
const SIDE_BY_SIDE_FROM = 260;

/** Their character on a wash of its colour, and how things stand between you. */
export function Portrait({ story }: { story: FriendStory }): ReactNode {
  const text = useText();
  const { birthday, monthTitle } = useFormats();
  const { friend, meetupCount, firstMetAt, rhythm } = story;
  const backgroundColor = useWash(friend);
  const isStacked = useTextRoom() < SIDE_BY_SIDE_FROM;
  const usualGap = isArchived(friend) ? null : (rhythm?.usualGap ?? null);
  return (
    <View style={[styles.band, !isStacked && styles.sideBySide, { backgroundColor }]}>
      <View>
        <Character look={friend} size={92} />
      </View>
      <View style={styles.lines}>
        <Text role="heading" kind="title" style={styles.name}>
          {friend.name}
        </Text>
        <Text kind="caption">
          {rhythm ? text.rhythm.lastMet(rhythm.daysUnseen) : text.friends.notMetYet}
        </Text>
        {usualGap !== null && <Text kind="caption">{text.rhythm.usualGap(usualGap)}</Text>}
        {firstMetAt !== null && (
          <Text kind="small" tone="secondary">
            {text.friendPage.since(meetupCount, monthTitle(firstMetAt))}
          </Text>
        )}
        {friend.birthday !== null && !isArchived(friend) && (
          <Text kind="small" tone="secondary">
            {text.friends.birthday.on(birthday(friend.birthday))}
          </Text>
        )}
        {isArchived(friend) && (
          <Text kind="label" tone="secondary">
            {text.friendPage.archived}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { gap: SPACE.l, padding: SPACE.l },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  lines: { flexShrink: 1, gap: 2 },
  name: { fontSize: 28, lineHeight: 36, textAlign: "left" },
});
