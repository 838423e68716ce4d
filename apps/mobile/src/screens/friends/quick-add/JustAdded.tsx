import type { FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Announcement } from "../../../components/controls/Announcement";
import { Text } from "../../../components/controls/Text";
import { Character } from "../../../components/diary/Character";
import { useIsTextLarge } from "../../../components/hooks/use-text-room";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";

const MOST_FACES = 4;

/** Under the name: how to add many, and then who has been added. */
export function JustAdded({ friends }: { friends: readonly FriendFace[] }): ReactNode {
  const text = useText();
  const isTextLarge = useIsTextLarge();
  const last = friends.at(-1);
  if (!last) {
    return (
      <Text kind="small" tone="secondary">
        {text.friends.addHint}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      {friends.slice(-MOST_FACES).map((friend) => (
        <Character key={friend.id} look={friend} size={24} />
      ))}
      <View style={isTextLarge ? styles.below : styles.beside}>
        <Announcement
          tone="secondary"
          message={text.friends.added(last.name, friends.length - 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 2 },
  beside: { flex: 1, paddingLeft: SPACE.xs },
  below: { width: "100%" },
});
