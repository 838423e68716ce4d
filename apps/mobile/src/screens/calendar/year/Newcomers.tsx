import type { FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FriendChip } from "../../../components/FriendChip";
import { Section } from "../../../components/Section";
import { SomeOf } from "../../../components/SomeOf";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { useOpenFriend } from "../../friends/use-open-friend";

export function Newcomers({ friends }: { friends: readonly FriendFace[] }): ReactNode {
  const text = useText();
  const openFriend = useOpenFriend();
  return (
    <Section title={text.year.newcomers}>
      <View style={styles.chips}>
        <SomeOf items={friends} atFirst={8}>
          {(friend) => (
            <FriendChip
              key={friend.id}
              friend={friend}
              label={friend.name}
              onPress={() => openFriend(friend.id)}
            />
          )}
        </SomeOf>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.s - 2,
    marginVertical: -SPACE.xs,
  },
});
