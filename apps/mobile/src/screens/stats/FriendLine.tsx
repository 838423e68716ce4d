import type { FriendFace, MetFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FriendSummary } from "../../components/FriendSummary";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";
import { useOpenFriend } from "../friends/use-open-friend";

export function MetFriendLine({ friend, days }: { friend: MetFriend; days: string }): ReactNode {
  const text = useText();
  const { id, name, lastMetAt } = friend;
  const openFriend = useOpenFriend();
  const lastMet = text.stats.lastMet(useFormats().shortDate(lastMetAt));
  return (
    <Touch
      label={`${name}, ${lastMet}, ${days}`}
      onPress={() => openFriend(id)}
      style={styles.line}
    >
      <FriendSummary friend={friend} detail={lastMet} />
      <Text kind="caption" style={styles.days}>
        {days}
      </Text>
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
