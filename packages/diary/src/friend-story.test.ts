import { addDays, dateKeyOf, groupBy, rhythmOf } from "@meetup/model";
import { outlinedDiary, sampleDiary } from "@meetup/sample";
import { expect, test } from "vitest";
import { openTestDiary } from "../testing/index.ts";

const NOW = "2027-01-21T12:00";

async function diaryOf(records) {
  const { diary } = await openTestDiary({ now: NOW });
  await diary.addRecords(records);
  return diary;
}

test("every friend's story, companions and photos equal a plain count", async () => {
  const records = sampleDiary({ seed: 3, size: 400, today: dateKeyOf(NOW), crowdedDay: 30 });
  const diary = await diaryOf(records);
  const links = groupBy(records.meetupFriends, ({ meetupId }) => meetupId);
  const isIn = (meetup, id) => links.get(meetup.id).some(({ friendId }) => friendId === id);
  const key = ({ startAt, createdAt, id }) => startAt + createdAt + id;
  const newestFirst = [...records.meetups].sort((a, b) => (key(a) < key(b) ? 1 : -1));

  async function expectAlbum(album, meetups) {
    const ids = meetups.flatMap(({ id }) =>
      records.photos.filter(({ meetupId }) => meetupId === id).map((photo) => photo.id),
    );
    const read = [];
    for (let offset = 0; offset <= ids.length; offset += 7)
      read.push(...(await diary.albums.photos(album, offset, 7, NOW)));
    expect(read.map(({ id }) => id)).toEqual(ids);
    expect(await diary.albums.count(album, NOW)).toBe(ids.length);
  }

  for (const { id } of records.friends) {
    const theirs = newestFirst.filter((meetup) => isIn(meetup, id));
    const past = theirs.filter(({ startAt }) => startAt <= NOW);
    for (const year of [2026, 2027]) {
      const inYear = past.filter(({ startAt }) => startAt.startsWith(year));
      await expectAlbum({ year, friendId: id }, inYear);
    }
    const story = await diary.friends.story(id, NOW);
    expect(story.meetupCount).toBe(past.length);
    expect(story.firstMetAt).toBe(past.at(-1)?.startAt ?? null);
    expect(story.rhythm).toEqual(
      rhythmOf(
        past.map(({ dateKey }) => dateKey),
        dateKeyOf(NOW),
      ),
    );
    expect(story.lastMemo?.id).toBe(past.find(({ memo }) => memo)?.id);
    expect(story.nextPlan?.id).toBe(theirs.findLast(({ startAt }) => startAt > NOW)?.id);
    for (const { month, count } of story.months)
      expect(count).toBe(past.filter(({ startAt }) => startAt.startsWith(month)).length);

    const shared = records.friends
      .filter((other) => other.id !== id)
      .map((other) => past.filter((meetup) => isIn(meetup, other.id)).length)
      .filter((count) => count > 1)
      .sort((a, b) => b - a);
    const companions = await diary.friends.companions(id, NOW);
    expect(companions.map(({ sharedCount }) => sharedCount)).toEqual(shared.slice(0, 3));
    await expectAlbum({ friendId: id }, theirs);
  }
  for (const year of [2026, 2027])
    await expectAlbum(
      { year },
      newestFirst.filter(({ startAt }) => startAt.startsWith(`${year}`)),
    );
});

test("companions are counted in the latest 500 meetups", async () => {
  const meetups = Array.from({ length: 520 }, (_, at) => ({
    startAt: `${addDays("2027-01-20", -at)}T12:00`,
    friends: ["Mina", at < 500 ? "Joon" : "Ava"],
  }));
  const records = outlinedDiary({ meetups });
  const diary = await diaryOf(records);
  expect(await diary.friends.companions(records.friends[0].id, NOW)).toMatchObject([
    { name: "Joon", sharedCount: 500 },
  ]);
});

test("a plan later today is not yet a day met, nor its memo the last", async () => {
  const records = outlinedDiary({
    meetups: [{ startAt: "2027-01-21T12:01", friends: ["Mina"], memo: "Bring cake" }],
  });
  const diary = await diaryOf(records);
  const { id } = records.friends[0];
  expect(await diary.friends.story(id, NOW)).toMatchObject({
    meetupCount: 0,
    rhythm: null,
    lastMemo: null,
    nextPlan: { purposeLabel: "Coffee" },
  });
  expect(await diary.friends.story(id, "2027-01-21T12:01")).toMatchObject({
    rhythm: { daysUnseen: 0 },
    lastMemo: { memo: "Bring cake" },
    nextPlan: null,
  });
  expect(await diary.friends.story("nobody", NOW)).toBeNull();
});

test("a plan's photos join the year once it has begun", async () => {
  const meetups = [
    { startAt: "2027-01-02T10:00", friends: ["Mina"], photos: 1 },
    { startAt: "2027-01-21T18:00", friends: ["Mina"], photos: 2 },
  ];
  const { albums } = await diaryOf(outlinedDiary({ meetups }));
  expect(await albums.count({ year: 2027 }, NOW)).toBe(1);
  expect(await albums.count({ year: 2027 }, "2027-01-21T18:00")).toBe(3);
});
