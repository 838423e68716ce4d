import type { FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { FriendChip } from "../../../components/diary/FriendChip";
import { SomeOf } from "../../../components/lists/SomeOf";
import { ChipSection } from "../../../components/screen/ChipSection";
import { useText } from "../../../text/catalogue";
import { useOpenFriend } from "../../friends/use-open-friend";

export function Newcomers({ friends }: { friends: readonly FriendFace[] }): ReactNode {
  const text = useText();
  const openFriend = useOpenFriend();
  return (
    <ChipSection title={text.year.newcomers}>
      <SomeOf items={friends} atFirst={8}>
        {(friend) => (
          <FriendChip
            key={friend.id}
            friend={friend}
            label={friend.name}
            onPress={() => openFriend(friend.id)}
          />
        )}
      </SomeOf>
    </ChipSection>
  );
}
