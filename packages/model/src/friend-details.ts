import { BLANK_FRIEND_DETAILS } from "./records/blanks.ts";
import type { FriendDetails } from "./records/friend.ts";

type Detail = keyof FriendDetails;

const DETAILS = Object.keys(BLANK_FRIEND_DETAILS).filter(
  (field): field is Detail => field in BLANK_FRIEND_DETAILS,
);

export function hasDetail(friend: Partial<FriendDetails>, detail: Detail): boolean {
  return friend[detail] !== undefined && friend[detail] !== BLANK_FRIEND_DETAILS[detail];
}

export function hasAnyDetail(friend: Partial<FriendDetails>): boolean {
  return DETAILS.some((detail) => hasDetail(friend, detail));
}

/** Takes each detail from the friend that `sourceOf` chooses for it. */
export function detailsFrom(sourceOf: (detail: Detail) => FriendDetails): FriendDetails {
  return DETAILS.reduce(
    (details, detail) => ({ ...details, [detail]: sourceOf(detail)[detail] }),
    BLANK_FRIEND_DETAILS,
  );
}
