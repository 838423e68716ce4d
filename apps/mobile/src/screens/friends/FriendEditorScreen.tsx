import { newCharacter } from "@meetup/model";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "../../app/routes";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { useNow } from "../../state/clock";
import { useAppDispatch } from "../../state/hooks";
import { useFriendLinksQuery, useRecentFriendsQuery } from "../../state/reads";
import { saveFriend } from "../../state/writes";
import { friendText } from "../../text/friends";
import { askToDeleteFriend } from "./ask-to-delete-friend";
import { CharacterForm } from "./CharacterForm";

export function FriendEditorScreen({ navigation, route }: ScreenProps<"FriendEditor">): ReactNode {
  const { friendId, name = "" } = route.params;
  const dispatch = useAppDispatch();
  const [openedAt] = useState(useNow());
  const { data: everyone } = useRecentFriendsQuery(openedAt);
  const { data: links = 0 } = useFriendLinksQuery(friendId);
  if (!everyone) return <Screen header={<Header title="" leading={null} />} />;

  const friend = everyone.find(({ id }) => id === friendId);
  const others = everyone.filter((other) => other !== friend);
  const link = friend && links > 0 && (
    <Button
      label={friendText.seeMeetups(links)}
      onPress={() => navigation.navigate("FriendMeetups", { friendId, name: friend.name })}
    />
  );
  return (
    <CharacterForm
      key={friendId}
      title={friend ? friendText.editTitle : friendText.newTitle}
      start={friend ?? { ...newCharacter(others), name }}
      takenNames={others.map((other) => other.name)}
      onSave={(character) => dispatch(saveFriend({ ...character, id: friendId }))}
      onDelete={friend && (() => dispatch(askToDeleteFriend(friend)))}
      link={link}
    />
  );
}
