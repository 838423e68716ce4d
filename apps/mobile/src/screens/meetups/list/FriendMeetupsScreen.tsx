import type { ReactNode } from "react";
import { EmptyNote } from "../../../components/EmptyNote";
import { BackButton, Header } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { useFriendQuery } from "../../../state/queries/friends";
import { useText } from "../../../text/catalogue";
import type { ScreenProps } from "../../routes";
import { MeetupList } from "./MeetupList";

/** By id, so that a namesake's meetups stay out. */
export function FriendMeetupsScreen({ route }: ScreenProps<"Friend">): ReactNode {
  const text = useText();
  const { friendId } = route.params;
  const { currentData: friend } = useFriendQuery(friendId);
  return (
    <Screen
      header={
        <Header title={friend ? text.list.withFriend(friend.name) : ""} leading={<BackButton />} />
      }
    >
      <MeetupList
        filter={{ order: "newest", friendId }}
        whenEmpty={<EmptyNote message={text.list.empty} />}
      />
    </Screen>
  );
}
