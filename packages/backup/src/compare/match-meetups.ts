import {
  groupBy,
  OTHER_PURPOSE_ID,
  type DiaryHere,
  type DiaryRecords,
  type Friend,
  type OriginIndex,
  type Purpose,
} from "@meetup/model";
import { compareMeetup } from "./compare-meetup.ts";
import { byId, type Difference, type Match, type WholeMeetup } from "./differences.ts";
import { findSameMeetups } from "./same-meetups.ts";

export interface MeetupMatch {
  added: WholeMeetup[];
  /** Unedited since the backup, they get back a friend or a purpose that was deleted. */
  rejoined: WholeMeetup[];
  /** Newest first. */
  differences: Difference[];
  /** For the backup's meetups that the diary has under another id, that id. */
  idsHere: Map<string, string>;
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
  origins: OriginIndex,
): MeetupMatch {
  const theirMeetups = wholeMeetups(backup, friends.resolved, purposes.resolved);
  const ourMeetups = wholeMeetups(diary, byId(diary.friends), byId(diary.purposes));
  const ourVersions = findSameMeetups(
    { records: diary, meetups: ourMeetups },
    { records: backup, meetups: theirMeetups },
    origins,
  );
  const returning = new Set([...friends.returning, ...purposes.returning]);

  const owners = new Map(diary.photos.map(({ id, meetupId }) => [id, meetupId]));
  function storedAs(whole: WholeMeetup, { id, createdAt }: WholeMeetup["meetup"]): WholeMeetup {
    // A photo never moves from the meetup that has it here to another.
    const photos = whole.photos.filter((photo) => (owners.get(photo.id) ?? id) === id);
    if (id === whole.meetup.id) return { ...whole, photos };
    const meetup = { ...whole.meetup, id, createdAt };
    return { ...whole, meetup, photos: photos.map((photo) => ({ ...photo, meetupId: id })) };
  }

  const match: MeetupMatch = { added: [], rejoined: [], differences: [], idsHere: new Map() };
  for (const whole of theirMeetups) {
    const ours = ourVersions.get(whole);
    const theirs = storedAs(whole, (ours ?? whole).meetup);
    const isPair = theirs.meetup.id !== whole.meetup.id;
    if (isPair) match.idsHere.set(whole.meetup.id, theirs.meetup.id);
    const both = isPair ? storedAs(whole, whole.meetup) : undefined;
    // A repair keeps ids, so what a pair lacks was not lost in one.
    const wasRepaired = diary.wasRepaired && !isPair;
    const result = ours ? compareMeetup(ours, theirs, { returning, wasRepaired }) : "added";
    if (typeof result === "object") match.differences.push({ ...result, both });
    else if (result !== "same") match[result].push(theirs);
  }
  match.differences.reverse();
  return match;
}
