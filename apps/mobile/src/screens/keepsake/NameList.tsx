import type { FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Character } from "../../components/diary/Character";
import { Lettering } from "./Lettering";
import { inPoints } from "./units";

export const NAME_SIZE = 12;

/** For names too long to stand under their characters. Each stays whole, beside its face. */
export function NameList({ friends }: { friends: readonly FriendFace[] }): ReactNode {
  return (
    <View style={styles.list}>
      {friends.map((friend) => (
        <View key={friend.id} style={styles.name}>
          <Character look={friend} size={inPoints(15)} />
          <Lettering kind="small" size={NAME_SIZE}>
            {friend.name}
          </Lettering>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: inPoints(14),
    rowGap: inPoints(3),
    paddingTop: inPoints(8),
    paddingHorizontal: inPoints(18),
  },
  name: { flexDirection: "row", alignItems: "center", gap: inPoints(4) },
});
