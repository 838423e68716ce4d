import type { FriendFace, MetFriend } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FriendSummary } from "../../components/FriendSummary";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";

/** Leads to that friend's meetups. */
export function MetFriendLine({ friend, days }: { friend: MetFriend; days: string }): ReactNode {
  const text = useText();
  const { id: friendId, name, lastMetAt } = friend;
  const navigation = useNavigation();
  const lastMet = text.stats.lastMet(useFormats().shortDate(lastMetAt));
  return (
    <Touch
      label={`${name}, ${lastMet}, ${days}`}
      onPress={() => navigation.navigate("FriendMeetups", { friendId })}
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
  return (
    <View style={styles.line}>
      <FriendSummary friend={friend} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  days: { maxWidth: "35%", textAlign: "right" },
});
