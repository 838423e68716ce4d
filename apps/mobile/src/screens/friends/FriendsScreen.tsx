import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AddButton } from "../../components/AddButton";
import { EmptyNote } from "../../components/EmptyNote";
import { Header } from "../../components/Header";
import { RowList } from "../../components/RowList";
import { Screen } from "../../components/Screen";
import { useNow } from "../../state/clock";
import { useDiary } from "../../state/hooks";
import { useFriendsQuery } from "../../state/reads";
import { commonText } from "../../text/common";
import { friendText } from "../../text/friends";
import { FriendRow } from "./FriendRow";

export function FriendsScreen(): ReactNode {
  const navigation = useNavigation();
  const diary = useDiary();
  const { data: friends } = useFriendsQuery(useNow());
  const add = {
    label: friendText.add,
    onPress: () => navigation.navigate("FriendEditor", { friendId: diary.newId() }),
  };
  return (
    <Screen header={<Header title={commonText.tabs.Friends} />}>
      {friends?.length === 0 && <EmptyNote message={friendText.empty} action={add} />}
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
