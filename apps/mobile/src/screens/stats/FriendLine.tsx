import {
  dateKeyOf,
  daysBetween,
  type DateKey,
  type FriendFace,
  type MetFriend,
} from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { FriendSummary } from "../../components/diary/FriendSummary";
import { useIsTextLarge } from "../../components/hooks/use-text-room";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";
import { useOpenFriend } from "../friends/use-open-friend";

interface Props {
  friend: MetFriend;
  /** The day to which the days are counted. */
  asOf: DateKey;
  wordDays(days: number): string;
}

export function MetFriendLine({ friend, asOf, wordDays }: Props): ReactNode {
  const text = useText();
  const openFriend = useOpenFriend();
  const { id, name, lastMetAt } = friend;
  const detail = text.stats.lastMet(useFormats().shortDate(lastMetAt));
  const isTextLarge = useIsTextLarge();
  const days = wordDays(daysBetween(dateKeyOf(lastMetAt), asOf));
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
