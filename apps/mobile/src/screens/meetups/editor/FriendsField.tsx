import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { ScreenProps } from "../../routes";
import { FriendPicker, type FriendPickerProps } from "./FriendPicker";
import { useAwaited } from "./use-awaited";

/** The editor's friends. One who is made on the way comes back ticked. */
export function FriendsField(picker: Omit<FriendPickerProps, "onNew">): ReactNode {
  const navigation = useNavigation();
  const { newFriendId, ...meetup } = useRoute<ScreenProps<"MeetupEditor">["route"]>().params;
  const awaitFriend = useAwaited(
    picker.friends,
    (id) => picker.change(({ friendIds }) => ({ friendIds: [...friendIds, id] })),
    newFriendId,
  );
  const makeFriend = (name: string): void =>
    navigation.navigate("FriendEditor", { friendId: awaitFriend(), name, meetup });
  return <FriendPicker {...picker} onNew={makeFriend} />;
}
