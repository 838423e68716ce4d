import { newCharacter } from "@meetup/model";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { NotReady } from "../../components/NotReady";
import { useAppDispatch, useDiary } from "../../state/hooks";
import {
  saveFriend,
  useFriendStoryQuery,
  useRecentFriendsQuery,
} from "../../state/queries/friends";
import { useText } from "../../text/catalogue";
import type { ScreenProps } from "../routes";
import { askToDeleteFriend } from "./ask-to-delete-friend";
import { CharacterForm } from "./CharacterForm";
import { useOpenFriend } from "./use-open-friend";

export function FriendEditorScreen({ route }: ScreenProps<"FriendEditor">): ReactNode {
  const text = useText();
  const { friendId, name = "", meetup, draft } = route.params;
  const dispatch = useAppDispatch();
  const openFriend = useOpenFriend();
  const { drafts } = useDiary();
  const { data: everyone } = useRecentFriendsQuery();
  const { currentData: story } = useFriendStoryQuery(friendId);
  if (!everyone || story === undefined) return <NotReady />;

  const friend = story?.friend;
  const others = everyone.filter(({ id }) => id !== friendId);
  const { colorIndex, faceIndex } = friend ?? newCharacter(others);
  const link = story && (
    <Button
      label={text.friendPage.open(story.friend.name, story.meetupCount)}
      onPress={() => openFriend(friendId)}
    />
  );
  return (
    <CharacterForm
      key={friendId}
      title={friend ? text.friends.editTitle : text.friends.newTitle}
      start={{ name: friend?.name ?? name, colorIndex, faceIndex, note: friend?.note ?? "" }}
      kept={draft}
      place={{
        save: (form) => drafts.saveFriend({ id: friendId, form, meetup }),
        discard: () => drafts.discard(friendId),
      }}
      takenNames={others.map((other) => other.name)}
      onSave={(character) => dispatch(saveFriend({ ...character, id: friendId }))}
      onDelete={friend && (() => dispatch(askToDeleteFriend(friend, text)))}
      link={link}
    />
  );
}
