import type { FriendFace, MetFriend } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Character } from "../../components/Character";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";

const FACE = 40;

/** Leads to that friend's meetups. */
export function MetFriendLine({ friend, days }: { friend: MetFriend; days: string }): ReactNode {
  const text = useText();
  const { id: friendId, name, lastMetAt } = friend;
  const navigation = useNavigation();
  const lastMet = text.stats.lastMet(useFormats().shortDate(lastMetAt));
  return (
    <Touch
      label={`${name}, ${lastMet}, ${days}`}
      onPress={() => navigation.navigate("FriendMeetups", { friendId, name })}
      style={styles.line}
    >
      <Character look={friend} size={FACE} />
      <View style={styles.words}>
        <Text kind="body" style={styles.name}>
          {name}
        </Text>
        <Text kind="small" tone="secondary">
          {lastMet}
        </Text>
      </View>
      <Text kind="caption" style={styles.days}>
        {days}
      </Text>
    </Touch>
  );
}

export function NewFriendLine({ friend }: { friend: FriendFace }): ReactNode {
  return (
    <View style={styles.line}>
      <Character look={friend} size={FACE} />
      <Text kind="body" style={[styles.words, styles.name]}>
        {friend.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
  words: { flex: 1 },
  name: { textAlign: "left" },
  days: { maxWidth: "35%", textAlign: "right" },
});
