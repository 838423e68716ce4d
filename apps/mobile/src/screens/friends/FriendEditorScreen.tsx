import type { ReactNode } from "react";
import { NotReady } from "../../components/screen/NotReady";
import { useFriendListQuery, useFriendStoryQuery } from "../../state/queries/friends";
import type { ScreenProps } from "../routes";
import { FriendForm } from "./FriendForm";

export function FriendEditorScreen({ route: { params } }: ScreenProps<"FriendEditor">): ReactNode {
  const { data: list } = useFriendListQuery();
  const { currentData: story } = useFriendStoryQuery(params.friendId);
  if (!list || story === undefined) return <NotReady />;
  const others = list.friends.filter(({ id }) => id !== params.friendId);
  return (
    <FriendForm
      key={params.friendId}
      params={params}
      story={story}
      others={others}
      owner={list.owner}
    />
  );
}
