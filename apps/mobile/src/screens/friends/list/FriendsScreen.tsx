import type { FriendOrder } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { AddButton } from "../../../components/controls/AddButton";
import { Header } from "../../../components/screen/Header";
import { Screen } from "../../../components/screen/Screen";
import { useDiary } from "../../../state/hooks";
import { useFriendListQuery } from "../../../state/queries/friends";
import { useText } from "../../../text/catalogue";
import { FirstFriends } from "../quick-add/FirstFriends";
import { FriendList } from "./FriendList";
import { SortButton } from "./SortButton";

export function FriendsScreen(): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const diary = useDiary();
  const { data: list } = useFriendListQuery();
  const [order, setOrder] = useState<FriendOrder>("name");
  const [isAddingFirst, setIsAddingFirst] = useState(false);
  useEffect(() => navigation.addListener("blur", () => setIsAddingFirst(false)), [navigation]);

  const friends = list?.friends ?? [];
  const canSort = friends.length > 1 && friends.some(({ meetupCount }) => meetupCount > 0);
  const openEditor = (name?: string): void =>
    navigation.navigate("FriendEditor", { friendId: diary.newId(), name });
  const intro = list && (friends.length === 0 || isAddingFirst) && (
    <FirstFriends
      everyone={friends}
      owner={list.owner}
      onUse={() => setIsAddingFirst(true)}
      onOpenEditor={openEditor}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={text.common.tabs.Friends}
          trailing={canSort && <SortButton order={order} onChange={setOrder} />}
        />
      }
    >
      {list && <FriendList friends={friends} overdue={list.overdue} order={order} intro={intro} />}
      {friends.length > 0 && <AddButton label={text.friends.add} onPress={() => openEditor()} />}
    </Screen>
  );
}
