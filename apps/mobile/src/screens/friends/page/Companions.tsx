import { COMPANION_MEETUPS } from "@meetup/model";
import type { ReactNode } from "react";
import { FriendChip } from "../../../components/diary/FriendChip";
import { ChipSection } from "../../../components/screen/ChipSection";
import { useCompanionsQuery } from "../../../state/queries/friends";
import { useText } from "../../../text/catalogue";
import { useOpenFriend } from "../use-open-friend";

interface Props {
  friendId: string;
  meetupCount: number;
}

/** Who is often there too. Read by itself, once the top of the page is drawn. */
export function Companions({ friendId, meetupCount }: Props): ReactNode {
  const text = useText();
  const openFriend = useOpenFriend();
  const { data: companions } = useCompanionsQuery(friendId);
  if (!companions?.length) return null;
  const title =
    meetupCount > COMPANION_MEETUPS
      ? text.friendPage.latestCompanions(COMPANION_MEETUPS)
      : text.friendPage.companions;
  return (
    <ChipSection title={title}>
      {companions.map((friend) => (
        <FriendChip
          key={friend.id}
          friend={friend}
          count={friend.sharedCount}
          label={text.friendPage.companion(friend.name, friend.sharedCount)}
          onPress={() => openFriend(friend.id)}
        />
      ))}
    </ChipSection>
  );
}
