// What a user does to a diary between two imports.

import type { Friend, ValidMeetup } from "@meetup/model";
import { stateOf } from "./backup-helpers.ts";
import type { TestDiary } from "./test-diary.ts";

async function friendCalled(phone: TestDiary, name: string): Promise<Friend> {
  const friend = (await stateOf(phone)).friends.find((each) => each.name === name);
  if (!friend) throw new Error(`Nobody is called ${name}`);
  return friend;
}

export async function rename(phone: TestDiary, from: string, name: string): Promise<void> {
  await phone.diary.friends.save({ ...(await friendCalled(phone, from)), name });
}

export async function merge(phone: TestDiary, from: string, into: string): Promise<void> {
  const [gone, kept] = [await friendCalled(phone, from), await friendCalled(phone, into)];
  await phone.diary.friends.merge({ friendId: gone.id, intoId: kept.id, note: "" });
}

/** `position` counts from the earliest meetup. */
export async function editMeetup(
  phone: TestDiary,
  position: number,
  fields: Partial<ValidMeetup>,
): Promise<void> {
  const { meetups, meetupFriends, photos } = await stateOf(phone);
  const meetup = meetups[position];
  if (!meetup) throw new Error(`There is no meetup ${position}`);
  const isOwn = ({ meetupId }: { meetupId: string }): boolean => meetupId === meetup.id;
  const friendIds = meetupFriends.filter(isOwn).map(({ friendId }) => friendId);
  await phone.diary.meetups.save({ ...meetup, friendIds, photos: photos.filter(isOwn), ...fields });
}

/** Each meetup as "time | friends | purpose | place | memo", without empty ends, sorted. */
export async function linesOf(phone: TestDiary): Promise<string[]> {
  const { meetups, meetupFriends, friends, purposes } = await stateOf(phone);
  const names = new Map(friends.map(({ id, name }) => [id, name]));
  const lines = meetups.map(({ id, startAt, purposeId, place, memo }) => {
    const cast = meetupFriends
      .filter(({ meetupId }) => meetupId === id)
      .map(({ friendId }) => names.get(friendId) ?? "");
    const label = purposes.find((each) => each.id === purposeId)?.label;
    return [startAt, cast.sort().join(" + "), label, place, memo]
      .join(" | ")
      .replace(/( \| )+$/, "");
  });
  return lines.sort();
}
