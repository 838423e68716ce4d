// What each optional field holds until it is set. The tables take their columns from here, and not
// from the schemas, because a launch reads the tables and must not wait for zod to load.

import type { FriendDetails, FriendStatus } from "./friend.ts";
import type { OptionalMeetupFields } from "./meetup.ts";

export const BLANK_FRIEND_DETAILS: FriendDetails = { note: "", birthday: null };

/** What a new friend has besides their character. */
export const NEW_FRIEND: FriendDetails & FriendStatus = {
  ...BLANK_FRIEND_DETAILS,
  archivedAt: null,
  restedOn: null,
};

/** What a new meetup has besides its time and its purpose. */
export const NEW_MEETUP: OptionalMeetupFields = { place: "", memo: "" };
