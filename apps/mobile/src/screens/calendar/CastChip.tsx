import type { CastMember } from "@meetup/model";
import type { ReactNode } from "react";
import { FriendChip } from "../../components/diary/FriendChip";
import { useAppDispatch } from "../../state/hooks";
import { toggleSpotlight } from "../../state/slices/calendar";
import { useText } from "../../text/catalogue";

/** A friend and their count. It turns their spotlight on and off. */
export function CastChip({ member, isOn }: { member: CastMember; isOn: boolean }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { friend, count, hasPlanned } = member;
  const isOnlyPlanned = count === 0 && hasPlanned;
  return (
    <FriendChip
      friend={friend}
      count={isOnlyPlanned ? text.calendar.planned : count}
      label={text.calendar.castMember(member)}
      accessibilityHint={text.calendar.spotlightHint}
      isOn={isOn}
      isDashed={isOnlyPlanned}
      onPress={() => dispatch(toggleSpotlight(friend.id))}
    />
  );
}
