import type { DiaryContents } from "./contents.ts";
import { DEFAULT_PREFERENCES } from "./first-launch.ts";
import type { DiaryRecords } from "./records/diary-records.ts";
import type { Photo } from "./records/photo.ts";
import type { Profile } from "./records/profile.ts";
import type { Purpose } from "./records/purpose.ts";
import { caseless } from "./text.ts";

/** What another copy of a diary adds to this one. Nothing in it deletes or overwrites a record. */
export interface Merge {
  additions: DiaryRecords;
  /** The profile to store: the incoming one, if ours was never changed. */
  profile: Profile;
  changesProfile: boolean;
  /** Our own rows of the photos that both sides have. */
  sharedPhotos: Photo[];
  /** How many records both sides have in different versions. Ours stay. */
  differing: number;
}

const CHARACTER = ["name", "colorIndex", "faceIndex"] as const;
const PREFERENCES = [...CHARACTER, "reminderEnabled", "reminderDelayHours"] as const;
const MEETUP = ["startAt", "place", "purposeId", "memo"] as const;

function differ<Item>(a: Item, b: Item, fields: readonly (keyof Item)[]): boolean {
  return fields.some((field) => a[field] !== b[field]);
}

interface Comparison<Item> {
  added: Item[];
  shared: { ours: Item; theirs: Item }[];
}

function compareById<Item extends { id: string }>(
  ourItems: readonly Item[],
  theirItems: readonly Item[],
): Comparison<Item> {
  const byId = new Map(ourItems.map((item) => [item.id, item]));
  const comparison: Comparison<Item> = { added: [], shared: [] };
  for (const theirs of theirItems) {
    const ours = byId.get(theirs.id);
    if (ours) comparison.shared.push({ ours, theirs });
    else comparison.added.push(theirs);
  }
  return comparison;
}

/** New purposes go after ours. One whose label is taken becomes the purpose that has it. */
function placePurposes(
  ours: readonly Purpose[],
  unknown: readonly Purpose[],
): { added: Purpose[]; aliases: Map<string, string> } {
  const idsByLabel = new Map(ours.map(({ id, label }) => [caseless(label), id]));
  const added: Purpose[] = [];
  const aliases = new Map<string, string>();
  let sortOrder = ours.reduce((last, purpose) => Math.max(last, purpose.sortOrder), 0);
  for (const purpose of [...unknown].sort((a, b) => a.sortOrder - b.sortOrder)) {
    const twinId = idsByLabel.get(caseless(purpose.label));
    if (twinId !== undefined) {
      aliases.set(purpose.id, twinId);
      continue;
    }
    sortOrder = Math.max(sortOrder + 1, purpose.sortOrder);
    added.push({ ...purpose, builtIn: false, sortOrder });
    idsByLabel.set(caseless(purpose.label), purpose.id);
  }
  return { added, aliases };
}

/** The meetups that have a friend or a photo, or a photo's position, on one side only. */
function meetupsWithOtherParts(
  ...sides: Pick<DiaryRecords, "meetupFriends" | "photos">[]
): Set<string> {
  const unmatched = new Map<string, string>();
  function match(meetupId: string, part: string): void {
    if (!unmatched.delete(meetupId + part)) unmatched.set(meetupId + part, meetupId);
  }
  for (const { meetupFriends, photos } of sides) {
    for (const { meetupId, friendId } of meetupFriends) match(meetupId, friendId);
    for (const { meetupId, id, order } of photos) match(meetupId, `${id}@${order}`);
  }
  return new Set(unmatched.values());
}

/**
 * Adds by id. A meetup's friends and photos are part of its version, so what the user took off a
 * meetup stays off; but a friend who was deleted outright returns with their links.
 */
export function planMerge(current: DiaryContents, incoming: DiaryContents): Merge {
  const friends = compareById(current.friends, incoming.friends);
  const purposes = compareById(current.purposes, incoming.purposes);
  const { added: newPurposes, aliases } = placePurposes(current.purposes, purposes.added);
  const meetups = compareById(
    current.meetups,
    incoming.meetups.map((m) => ({ ...m, purposeId: aliases.get(m.purposeId) ?? m.purposeId })),
  );
  const photos = compareById(current.photos, incoming.photos);

  const newFriends = new Set(friends.added.map(({ id }) => id));
  const newMeetups = new Set(meetups.added.map(({ id }) => id));
  const additions: DiaryRecords = {
    friends: friends.added,
    friendMerges: incoming.friendMerges,
    purposes: newPurposes,
    meetups: meetups.added,
    meetupFriends: incoming.meetupFriends.filter(
      ({ meetupId, friendId }) => newMeetups.has(meetupId) || newFriends.has(friendId),
    ),
    photos: photos.added.filter(({ meetupId }) => newMeetups.has(meetupId)),
  };

  const reshaped = meetupsWithOtherParts(current, additions, incoming);
  const isProfileOurs = differ(DEFAULT_PREFERENCES, current.profile, PREFERENCES);
  const profilesDiffer = differ(current.profile, incoming.profile, PREFERENCES);
  const differences = [
    isProfileOurs && profilesDiffer,
    ...friends.shared.map(({ ours, theirs }) => differ(ours, theirs, CHARACTER)),
    ...purposes.shared.map(({ ours, theirs }) => ours.label !== theirs.label),
    ...meetups.shared.map(
      ({ ours, theirs }) => differ(ours, theirs, MEETUP) || reshaped.has(ours.id),
    ),
  ];

  return {
    additions,
    profile: isProfileOurs ? current.profile : incoming.profile,
    changesProfile: !isProfileOurs && profilesDiffer,
    sharedPhotos: photos.shared.map(({ ours }) => ours),
    differing: differences.filter(Boolean).length,
  };
}
