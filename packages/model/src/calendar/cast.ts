import { byName } from "../names.ts";
import type { FriendFace, MeetupMark } from "../views.ts";
import { isPlanned, type WallTime } from "../wall-time.ts";

export interface CastMember {
  friend: FriendFace;
  /** Meetups that have begun. */
  count: number;
  hasPlanned: boolean;
}

/** Everyone in the marks, the most met first; those who are only planned come last. */
export function castOf(marks: readonly MeetupMark[], now: WallTime): CastMember[] {
  const members = new Map<string, CastMember>();
  for (const { startAt, friends } of marks) {
    for (const friend of friends) {
      const member = members.get(friend.id) ?? { friend, count: 0, hasPlanned: false };
      if (isPlanned(startAt, now)) member.hasPlanned = true;
      else member.count += 1;
      members.set(friend.id, member);
    }
  }
  return [...members.values()].sort((a, b) => b.count - a.count || byName(a.friend, b.friend));
}

/** Puts a friend at the head of the cast, even one who is not in it. */
export function castLedBy(cast: readonly CastMember[], friend: FriendFace): CastMember[] {
  const lead = cast.find((member) => member.friend.id === friend.id);
  return [
    lead ?? { friend, count: 0, hasPlanned: false },
    ...cast.filter((member) => member !== lead),
  ];
}
