import {
  groupBy,
  OTHER_PURPOSE_ID,
  type DiaryHere,
  type DiaryRecords,
  type Friend,
  type Purpose,
} from "@meetup/model";
import { compareMeetup } from "./compare-meetup.ts";
import { byId, type Difference, type Match, type WholeMeetup } from "./differences.ts";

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

export function matchMeetups(
  diary: DiaryHere,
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
  const circumstances = {
    returning: new Set([...friends.returning, ...purposes.returning]),
    wasRepaired: diary.wasRepaired,
  };

  const match: MeetupMatch = { added: [], rejoined: [], differences: [] };
  for (const theirs of wholeMeetups({ ...backup, photos }, friends.resolved, purposes.resolved)) {
    const ours = ourById.get(theirs.meetup.id);
    const result = ours ? compareMeetup(ours, theirs, circumstances) : "added";
    if (typeof result === "object") match.differences.push(result);
    else if (result !== "same") match[result].push(theirs);
  }
  match.differences.reverse();
  return match;
}
