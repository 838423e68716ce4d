import type { ReactNode } from "react";
import type { ScreenProps } from "../../../app/routes";
import { EmptyNote } from "../../../components/EmptyNote";
import { BackButton, Header } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { listText } from "../../../text/meetups";
import { MeetupList } from "./MeetupList";

/** By id, so that a namesake's meetups stay out. */
export function FriendMeetupsScreen({ route }: ScreenProps<"FriendMeetups">): ReactNode {
  const { friendId, name } = route.params;
  return (
    <Screen header={<Header title={listText.withFriend(name)} leading={<BackButton />} />}>
      <MeetupList
        filter={{ order: "newest", friendId }}
        whenEmpty={<EmptyNote message={listText.empty} />}
      />
    </Screen>
  );
}
