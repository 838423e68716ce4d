import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AddButton } from "../../components/AddButton";
import { EmptyNote } from "../../components/EmptyNote";
import { Header } from "../../components/Header";
import { RowList } from "../../components/RowList";
import { Screen } from "../../components/Screen";
import { useDiary } from "../../state/hooks";
import { useFriendsQuery } from "../../state/queries/friends";
import { useText } from "../../text/catalogue";
import { FriendRow } from "./FriendRow";

export function FriendsScreen(): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const diary = useDiary();
  const { data: friends } = useFriendsQuery();
  const add = {
    label: text.friends.add,
    onPress: () => navigation.navigate("FriendEditor", { friendId: diary.newId() }),
  };
  return (
    <Screen header={<Header title={text.common.tabs.Friends} />}>
      {friends?.length === 0 && <EmptyNote message={text.friends.empty} action={add} />}
      {friends && friends.length > 0 && (
        <>
          <RowList
            items={friends}
            keyOf={(friend) => friend.id}
            renderItem={(friend) => <FriendRow friend={friend} />}
          />
          <AddButton {...add} />
        </>
      )}
    </Screen>
  );
}
