import {
  addDays,
  BUILT_IN_PURPOSES,
  COLOR_COUNT,
  FACE_COUNT,
  NEW_FRIEND,
  NEW_MEETUP,
  OTHER_PURPOSE_ID,
  photoFileUri,
  type DateKey,
  type DiaryRecords,
  type Friend,
  type Meetup,
  type MeetupFriend,
  type Photo,
  type Purpose,
} from "@meetup/model";
import { withBirthdays } from "./birthdays.ts";
import { withStories } from "./friend-stories.ts";
import { loggedAfter } from "./logged-after.ts";
import { createRandom, type Random } from "./random.ts";
import { SCENE_SIZE } from "./scenes.ts";
import { FIRST_NAMES, OCCASIONS } from "./vocabulary.ts";

export interface SampleOptions {
  seed: number;
  /** The number of meetups. More make a longer diary, not a denser one. */
  size: number;
  today: DateKey;
  friendCount?: number;
  meetupsPerYear?: number;
  /** Between them, these take a tenth of the meetups. */
  customPurposes?: number;
  /** Extremes: so many meetups on the day before today, so many friends in the first of them. */
  crowdedDay?: number;
  crowdedMeetup?: number;
  /** Pads every memo to this many characters. */
  memoLength?: number;
  /** Puts the first friend in every meetup, and spreads this many photos evenly over them. */
  bestFriendPhotos?: number;
}

const PLANNED_DAYS = 12;
const RECENT_MEETUPS = 150;
/** In a shorter diary, nobody has had the time to drift. */
const STORIES_FROM = 250;
const PARTY_SIZES = [1, 1, 1, 1, 1, 2, 2, 2, 3, 3, 4, 6];

function sampleFriend(random: Random, index: number, createdAt: string): Friend {
  const round = Math.floor(index / FIRST_NAMES.length);
  const initial = round === 0 ? "" : ` ${String.fromCharCode(65 + ((round - 1) % 26))}.`;
  return {
    ...NEW_FRIEND,
    id: random.id(),
    name: `${FIRST_NAMES[index % FIRST_NAMES.length]}${initial}`,
    // Strides that share no factor with the counts, so that close friends all look different.
    colorIndex: (3 + index * 5 + round) % COLOR_COUNT,
    faceIndex: (5 + index * 3) % FACE_COUNT,
    createdAt,
    updatedAt: createdAt,
  };
}

function sampleMeetup(
  random: Random,
  dateKey: DateKey,
  { today, memoLength }: SampleOptions,
): Meetup {
  const { purpose, hours, places, memos } = random.favourite(OCCASIONS);
  const hour = String(random.pick(hours)).padStart(2, "0");
  const startAt = `${dateKey}T${hour}:${random.pick(["00", "00", "30"])}`;
  const memo = dateKey < today && random.chance(0.7) ? random.pick(memos) : "";
  return {
    ...NEW_MEETUP,
    id: random.id(),
    startAt,
    dateKey,
    place: random.pick(places),
    purposeId: BUILT_IN_PURPOSES.find(({ label }) => label === purpose)?.id ?? OTHER_PURPOSE_ID,
    memo: memoLength ? memo.padEnd(memoLength, ` ${random.pick(memos)}`) : memo,
    createdAt: `${startAt}:00.000Z`,
    updatedAt: loggedAfter(startAt),
  };
}

function samplePurpose(random: Random, index: number): Purpose {
  const sortOrder = BUILT_IN_PURPOSES.length + index;
  return { id: random.id(), label: `Club ${index + 1}`, builtIn: false, sortOrder };
}

function samplePhoto(random: Random, meetupId: string, order: number): Photo {
  const id = random.id();
  return { id, meetupId, fileUri: photoFileUri(id, "png"), order, ...SCENE_SIZE };
}

/**
 * A believable diary that runs back from a few planned days ahead. The same options give the same
 * diary, and a larger size only adds older meetups.
 */
export function sampleDiary(options: SampleOptions): DiaryRecords {
  const { seed, size, today, friendCount = 14, meetupsPerYear = 260 } = options;
  const { crowdedDay = 0, crowdedMeetup = 0, customPurposes = 0, bestFriendPhotos } = options;
  const random = createRandom(seed);
  const friends = Array.from({ length: friendCount }, (_, index) =>
    sampleFriend(random, index, `${today}T00:00:00.000Z`),
  );
  const purposes = Array.from({ length: customPurposes }, (_, index) =>
    samplePurpose(random, index),
  );
  const meetups: Meetup[] = [];
  const meetupFriends: MeetupFriend[] = [];
  const photos: Photo[] = [];

  const daysPerMeetup = 365 / meetupsPerYear;
  const plannedDays = Math.min(PLANNED_DAYS, Math.floor((size * daysPerMeetup) / 5));
  for (let index = 0; index < size; index += 1) {
    const daysBack = Math.floor(Math.max(0, index - crowdedDay) * daysPerMeetup) + random.below(3);
    const day = addDays(today, index < crowdedDay ? -1 : plannedDays - daysBack);
    const meetup = sampleMeetup(random, day, options);
    if (purposes.length > 0 && random.chance(0.1)) meetup.purposeId = random.pick(purposes).id;
    meetups.push(meetup);

    const party = new Set(index === 0 ? friends.slice(0, crowdedMeetup) : []);
    if (bestFriendPhotos !== undefined && friends[0]) party.add(friends[0]);
    for (let n = random.pick(PARTY_SIZES); n > 0; n -= 1) party.add(random.favourite(friends));
    for (const friend of party) meetupFriends.push({ meetupId: meetup.id, friendId: friend.id });

    const hasPhotos = day < today && index < RECENT_MEETUPS && random.chance(1 / 3);
    const usualCount = hasPhotos ? 1 + random.below(3) : 0;
    const photoCount =
      bestFriendPhotos === undefined
        ? usualCount
        : Math.ceil(((index + 1) * bestFriendPhotos) / size) - photos.length;
    for (let order = 0; order < photoCount; order += 1)
      photos.push(samplePhoto(random, meetup.id, order));
  }
  const records = {
    friends,
    friendMerges: [],
    purposes,
    meetups,
    meetupFriends,
    photos,
    origins: [],
  };
  return withBirthdays(size < STORIES_FROM ? records : withStories(records, random, today), today);
}
