import {
  BUILT_IN_PURPOSES,
  COLOR_COUNT,
  dateKeyOf,
  FACE_COUNT,
  NEW_FRIEND,
  NEW_MEETUP,
  photoFileUri,
  type DiaryRecords,
  type Friend,
  type Meetup,
  type MeetupFriend,
  type Photo,
  type Purpose,
} from "@meetup/model";
import { loggedAfter } from "./logged-after.ts";
import { createRandom } from "./random.ts";
import { SCENE_SIZE } from "./scenes.ts";

interface MeetupOutline extends Partial<typeof NEW_MEETUP> {
  startAt: string;
  /** Names. One that the outline's own `friends` lack makes a new friend. */
  friends: string[];
  /** A label. One that isn't built in makes a custom purpose. The default is "Coffee". */
  purpose?: string;
  /** How many. Only the demo edition writes their files. */
  photos?: number;
  /** It was saved on 1 January 2027, and asks whether it happened once it has passed. */
  isPlan?: boolean;
}

/** A diary in the few words that a test cares about. */
export interface DiaryOutline {
  friends?: (string | (Partial<Friend> & { name: string }))[];
  /** In the order logged. */
  meetups?: MeetupOutline[];
}

const FIRST_LOGGED = Date.parse("2027-01-01T00:00:00.000Z");

/** Fills in the rest. The nth friend to be named has the nth colour and face. */
export function outlinedDiary(outline: DiaryOutline): DiaryRecords {
  const random = createRandom(0);
  const friends: Friend[] = [];
  const purposes: Purpose[] = [];
  const meetups: Meetup[] = [];
  const meetupFriends: MeetupFriend[] = [];
  const photos: Photo[] = [];

  function stamps(index: number): { id: string; createdAt: string; updatedAt: string } {
    const createdAt = new Date(FIRST_LOGGED + index).toISOString();
    return { id: random.id(), createdAt, updatedAt: createdAt };
  }

  function addFriend(fields: Partial<Friend> & { name: string }): Friend {
    const index = friends.length;
    const look = { colorIndex: index % COLOR_COUNT, faceIndex: index % FACE_COUNT };
    const friend = { ...NEW_FRIEND, ...stamps(index), ...look, ...fields };
    friends.push(friend);
    return friend;
  }

  function purposeIdOf(label: string): string {
    const known = [...BUILT_IN_PURPOSES, ...purposes];
    const found = known.find((purpose) => purpose.label === label);
    if (found) return found.id;
    const id = random.id();
    purposes.push({ id, label, builtIn: false, sortOrder: known.length });
    return id;
  }

  for (const friend of outline.friends ?? [])
    addFriend(typeof friend === "string" ? { name: friend } : friend);
  for (const {
    friends: names,
    purpose = "Coffee",
    photos: photoCount = 0,
    isPlan,
    ...fields
  } of outline.meetups ?? []) {
    const rest = { dateKey: dateKeyOf(fields.startAt), purposeId: purposeIdOf(purpose) };
    const meetup = { ...NEW_MEETUP, ...stamps(meetups.length), ...rest, ...fields };
    const begunAt = loggedAfter(meetup.startAt);
    if (!isPlan && meetup.updatedAt < begunAt) meetup.updatedAt = begunAt;
    meetups.push(meetup);
    for (let order = 0; order < photoCount; order += 1) {
      const id = random.id();
      photos.push({
        id,
        meetupId: meetup.id,
        fileUri: photoFileUri(id, "png"),
        order,
        ...SCENE_SIZE,
      });
    }
    for (const name of names) {
      const friend = friends.find((known) => known.name === name) ?? addFriend({ name });
      meetupFriends.push({ meetupId: meetup.id, friendId: friend.id });
    }
  }
  return { friends, friendMerges: [], purposes, meetups, meetupFriends, photos, origins: [] };
}
