import { OTHER_PURPOSE_ID } from "../first-launch.ts";
import { groupBy } from "../group-by.ts";
import type { DiaryRecords } from "../records/diary-records.ts";
import type { Friend } from "../records/friend.ts";
import type { Purpose } from "../records/purpose.ts";
import { byId, type Difference, type Match, type WholeMeetup } from "./differences.ts";
import { differ } from "./differing-fields.ts";

export interface MeetupMatch {
  added: WholeMeetup[];
  /** Unedited since the backup, they get back a friend or a purpose that was deleted. */
  rejoined: WholeMeetup[];
  /** Newest first. */
  differences: Difference[];
}

function wholeMeetups(
  records: DiaryRecords,
  friends: ReadonlyMap<string, Friend>,
  purposes: ReadonlyMap<string, Purpose>,
): WholeMeetup[] {
  const links = groupBy(records.meetupFriends, ({ meetupId }) => meetupId);
  const photos = groupBy(records.photos, ({ meetupId }) => meetupId);
  return records.meetups.flatMap((meetup) => {
    const purpose = purposes.get(meetup.purposeId) ?? purposes.get(OTHER_PURPOSE_ID);
    if (!purpose) return [];
    const linked = (links.get(meetup.id) ?? []).flatMap((link) => friends.get(link.friendId) ?? []);
    return {
      meetup: { ...meetup, purposeId: purpose.id },
      purpose,
      // Two of the backup's friends may since have been merged.
      friends: [...new Set(linked)],
      photos: (photos.get(meetup.id) ?? []).sort((a, b) => a.order - b.order),
    };
  });
}

function samePhotos({ photos: a }: WholeMeetup, { photos: b }: WholeMeetup): boolean {
  return a.length === b.length && a.every(({ id }, place) => id === b[place]?.id);
}

export function matchMeetups(
  diary: DiaryRecords,
  backup: DiaryRecords,
  friends: Match<Friend>,
  purposes: Match<Purpose>,
): MeetupMatch {
  const ourMeetups = wholeMeetups(diary, byId(diary.friends), byId(diary.purposes));
  const ourById = new Map(ourMeetups.map((whole) => [whole.meetup.id, whole]));
  // A photo never moves from the meetup that has it here to another.
  const owners = new Map(diary.photos.map(({ id, meetupId }) => [id, meetupId]));
  const photos = backup.photos.filter(
    ({ id, meetupId }) => (owners.get(id) ?? meetupId) === meetupId,
  );

  function compare(ours: WholeMeetup, theirs: WholeMeetup): "same" | "lacksDeleted" | "different" {
    const lost = theirs.friends.filter((friend) => !ours.friends.includes(friend));
    const hasOthers = ours.friends.length + lost.length > theirs.friends.length;
    const withTheirPurpose = { ...ours.meetup, purposeId: theirs.purpose.id };
    if (hasOthers || differ(withTheirPurpose, theirs.meetup) || !samePhotos(ours, theirs)) {
      return "different";
    }
    const hasPurpose = ours.purpose === theirs.purpose;
    if (hasPurpose && lost.length === 0) return "same";
    const lacksOnlyDeleted =
      ours.meetup.updatedAt === theirs.meetup.updatedAt &&
      lost.every(({ id }) => friends.returning.has(id)) &&
      (hasPurpose ||
        (ours.purpose.id === OTHER_PURPOSE_ID && purposes.returning.has(theirs.purpose.id)));
    return lacksOnlyDeleted ? "lacksDeleted" : "different";
  }

  const match: MeetupMatch = { added: [], rejoined: [], differences: [] };
  for (const theirs of wholeMeetups({ ...backup, photos }, friends.resolved, purposes.resolved)) {
    const ours = ourById.get(theirs.meetup.id);
    const likeness = ours && compare(ours, theirs);
    if (!ours) match.added.push(theirs);
    else if (likeness === "lacksDeleted") match.rejoined.push(theirs);
    else if (likeness === "different") {
      const key = `meetup ${ours.meetup.id} ${ours.meetup.updatedAt}`;
      match.differences.push({
        kind: "meetup",
        key,
        diary: ours,
        backup: theirs,
        byDefault: "diary",
      });
    }
  }
  match.differences.reverse();
  return match;
}
