import { expect, test } from "vitest";
import { openTestDiary } from "../testing/index.ts";

const NOW = "2027-01-21T12:00";
const names = (friends) => friends.map((friend) => friend.name);

test("friends sort by name, ignoring case and accents", async () => {
  const { diary, addFriend } = await openTestDiary();
  for (const name of ["Zoe", "adam", "Émile", "Eva"]) await addFriend(name);
  expect(names(await diary.friends.list(NOW))).toEqual(["adam", "Émile", "Eva", "Zoe"]);
});

test("a planned meetup counts only when deleting its friend", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const mina = await addFriend("Mina");
  await addMeetup(NOW, [mina]);
  await addMeetup("2027-01-21T12:01", [mina]);
  expect(await diary.friends.list(NOW)).toMatchObject([{ meetupCount: 1, lastMetAt: NOW }]);
  expect(await diary.friends.countLinks(mina.id)).toBe(2);
});

test("the editor's order is most recently met first, then the rest by name", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  await addMeetup("2027-02-01T10:00", [await addFriend("Planned")]);
  await addFriend("Never");
  await addMeetup("2027-01-02T10:00", [await addFriend("Earlier")]);
  await addMeetup("2027-01-03T10:00", [await addFriend("Later")]);
  expect(names(await diary.friends.listRecent(NOW))).toEqual([
    "Later",
    "Earlier",
    "Never",
    "Planned",
  ]);
});

test("editing a friend keeps their meetups and the day they were added", async () => {
  const { diary, clock, addFriend, addMeetup } = await openTestDiary();
  const mina = await addFriend("Mina");
  const { id } = await addMeetup(NOW, [mina]);
  const { createdAt } = await diary.friends.get(mina.id);
  clock.advanceMinutes(5);
  await diary.friends.save({ ...mina, name: "Minah" });
  expect(await diary.friends.get(mina.id)).toMatchObject({ name: "Minah", createdAt });
  expect(names((await diary.meetups.get(id)).friends)).toEqual(["Minah"]);
});

test("a deleted friend's meetups stay", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const [mina, joon] = [await addFriend("Mina"), await addFriend("Joon")];
  await addMeetup("2027-01-12T10:00", [mina]);
  await addMeetup("2027-01-12T11:00", [mina, joon]);
  await diary.friends.delete(mina.id);
  expect((await diary.meetups.onDay("2027-01-12")).map(({ friends }) => names(friends))).toEqual([
    [],
    ["Joon"],
  ]);
});
