import { dateKeyOf, daysBetween, type FriendFace, type MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FriendSummary } from "../../components/FriendSummary";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { useIsTextLarge } from "../../components/use-text-room";
import { useToday } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";
import { useOpenFriend } from "../friends/use-open-friend";

interface Props {
  friend: MetFriend;
  wordDays(days: number): string;
}

/** Days are counted to today. Somebody met again after a past period is never called unseen. */
export function MetFriendLine({ friend, wordDays }: Props): ReactNode {
  const text = useText();
  const today = useToday();
  const openFriend = useOpenFriend();
  const { id, name, lastMetAt, lastSeenAt } = friend;
  const date = useFormats().shortDate(lastMetAt);
  const isTextLarge = useIsTextLarge();
  const count = daysBetween(dateKeyOf(lastMetAt), today);
  const [detail, days] =
    lastSeenAt === lastMetAt
      ? [text.stats.lastMet(date), wordDays(count)]
      : [text.stats.metAgain(date), text.stats.daysAgo(count)];
  return (
    <Touch
      label={text.writing.series([name, detail, days])}
      onPress={() => openFriend(id)}
      style={styles.line}
    >
      <FriendSummary
        friend={friend}
        detail={isTextLarge ? text.writing.line([detail, days]) : detail}
      />
      {!isTextLarge && (
        <Text kind="caption" style={styles.days}>
          {days}
        </Text>
      )}
    </Touch>
  );
}

export function NewFriendLine({ friend }: { friend: FriendFace }): ReactNode {
  const openFriend = useOpenFriend();
  return (
    <Touch label={friend.name} onPress={() => openFriend(friend.id)} style={styles.line}>
      <FriendSummary friend={friend} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  days: { maxWidth: "35%", textAlign: "right" },
});
