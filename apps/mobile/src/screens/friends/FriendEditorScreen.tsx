import type { ReactNode } from "react";
import { NotReady } from "../../components/screen/NotReady";
import { useFriendStoryQuery, useRecentFriendsQuery } from "../../state/queries/friends";
import type { ScreenProps } from "../routes";
import { FriendForm } from "./FriendForm";

export function FriendEditorScreen({ route: { params } }: ScreenProps<"FriendEditor">): ReactNode {
  const { data: everyone } = useRecentFriendsQuery();
  const { currentData: story } = useFriendStoryQuery(params.friendId);
  if (!everyone || story === undefined) return <NotReady />;
  const others = everyone.filter(({ id }) => id !== params.friendId);
  return <FriendForm key={params.friendId} params={params} story={story} others={others} />;
}
