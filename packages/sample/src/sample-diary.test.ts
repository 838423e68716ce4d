import { friendSchema, isArchived, meetupSchema, overdueFriends, photoSchema } from "@meetup/model";
import { expect, test } from "vitest";
import { paintScenes, sampleDiary } from "./index.ts";

const options = { seed: 7, size: 300, today: "2027-01-21" };

test("a seed decides the diary, and a larger size only adds older meetups", () => {
  expect(sampleDiary(options)).toEqual(sampleDiary(options));
  expect(sampleDiary({ ...options, seed: 8 }).meetups).not.toEqual(sampleDiary(options).meetups);
  expect(sampleDiary({ ...options, size: 900 }).meetups.slice(0, 300)).toEqual(
    sampleDiary(options).meetups,
  );
});

test("there is a different picture for each of the demo's photos", () => {
  const { photos } = sampleDiary({ ...options, seed: 1, size: 600 });
  expect(new Set(paintScenes().map(String)).size).toBeGreaterThanOrEqual(photos.length);
});

test("the extreme shapes are valid diaries", () => {
  const { friends, meetups, meetupFriends, photos } = sampleDiary({
    ...options,
    friendCount: 1000,
    crowdedDay: 30,
    crowdedMeetup: 50,
    memoLength: 2000,
  });
  expect(friends.map((it) => friendSchema.parse(it))).toHaveLength(1000);
  expect(meetups.map((it) => meetupSchema.parse(it))[0].memo).toHaveLength(2000);
  expect(photos.map((it) => photoSchema.parse(it)).length).toBeGreaterThan(0);
  expect(meetups.filter(({ dateKey }) => dateKey === "2027-01-20").length).toBeGreaterThanOrEqual(
    30,
  );
  expect(
    meetupFriends.filter(({ meetupId }) => meetupId === meetups[0].id).length,
  ).toBeGreaterThanOrEqual(50);
});

test("a long diary has notes, overdue friends, an archived one and a merge", () => {
  const { friends, friendMerges, meetups, meetupFriends } = sampleDiary({ ...options, size: 600 });
  const days = new Map(meetups.map(({ id, dateKey }) => [id, dateKey]));
  const histories = friends.map((friend) => {
    const links = meetupFriends.filter(({ friendId }) => friendId === friend.id);
    const daysMet = links.map(({ meetupId }) => days.get(meetupId));
    const hasPlan = daysMet.some((day) => day > options.today);
    return { ...friend, daysMet, hasPlan, yearCount: links.length };
  });
  expect(overdueFriends(histories, options.today).map(({ name }) => name)).toContain("Theo");
  expect(friends.filter(isArchived)).toMatchObject([{ name: "Omar", note: "Moved to Lisbon." }]);
  expect(friendMerges).toHaveLength(1);
});

test.each(["2027-01-01", "2027-01-21", "2028-02-29"])(
  "on %s, the month has a friend who is met on their birthday",
  (today) => {
    const { friends, meetups, meetupFriends } = sampleDiary({ ...options, today });
    const months = meetupFriends.flatMap(({ meetupId, friendId }) => {
      const { dateKey } = meetups.find(({ id }) => id === meetupId);
      const { birthday } = friends.find(({ id }) => id === friendId);
      return dateKey.slice(5) === birthday ? dateKey.slice(0, 7) : [];
    });
    expect(months).toContain(today.slice(0, 7));
  },
);
