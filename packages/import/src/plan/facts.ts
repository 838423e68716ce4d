import type { Friend, FriendMerge, KnownMeetup, OriginIndex, TakenLook } from "@meetup/model";
import type { KnownPurpose } from "./purpose-words.ts";

/** What planning needs to know of the diary. */
export interface DiaryFacts {
  friends: readonly Friend[];
  friendMerges: readonly FriendMerge[];
  /** The characters of the owner and the friends, with how often each friend was met. */
  takenLooks?: readonly TakenLook[];
  purposes: readonly KnownPurpose[];
  meetups: readonly KnownMeetup[];
  origins: OriginIndex;
}
