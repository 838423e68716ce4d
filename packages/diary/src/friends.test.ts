import { addDays, FRIEND_ORDERS, orderFriends } from "@meetup/model";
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

test("the list has each friend's next plan, and three orders", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const [ava, bo, cy] = [await addFriend("Ava"), await addFriend("Bo"), await addFriend("Cy")];
  await addFriend("Al");
  for (const day of ["01-02", "01-03", "03-01", "02-01"])
    await addMeetup(`2027-${day}T10:00`, [cy]);
  await addMeetup("2027-01-04T10:00", [ava]);
  await addMeetup("2027-01-05T10:00", [bo]);
  const list = await diary.friends.list(NOW);
  expect(list.map(({ nextPlanAt }) => nextPlanAt)).toEqual([null, null, null, "2027-02-01T10:00"]);
  expect(FRIEND_ORDERS.map((order) => names(orderFriends(list, order)).join())).toEqual([
    "Al,Ava,Bo,Cy",
    "Bo,Ava,Cy,Al",
    "Cy,Bo,Ava,Al",
  ]);
});

test("a friend is overdue by their last eleven days, unless planned, rested or archived", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const overdue = async (now = NOW) => names(await diary.friends.overdue(now));
  const [theo, yuki] = [await addFriend("Theo"), await addFriend("Yuki")];
  for (let week = 0; week < 11; week += 1) {
    const day = addDays("2027-01-07", -7 * week);
    await addMeetup(`${day}T10:00`, [theo, yuki]);
    await addMeetup(`${day}T20:00`, [yuki]);
  }
  for (let year = 2000; year < 2020; year += 1) await addMeetup(`${year}-01-01T10:00`, [theo]);
  expect(await overdue("2027-01-20T23:59")).toEqual([]);
  expect(await diary.friends.overdue(NOW)).toMatchObject([
    { name: "Yuki", daysUnseen: 14, usualGap: 7, yearCount: 22 },
    { name: "Theo", daysUnseen: 14, usualGap: 7, yearCount: 11 },
  ]);

  await addMeetup("2027-01-21T12:01", [theo]);
  await diary.friends.rest(yuki.id);
  expect(await overdue()).toEqual([]);
  expect(await overdue("2027-02-19T23:59")).toEqual(["Theo"]);
  expect(await overdue("2027-02-20T00:00")).toEqual(["Yuki", "Theo"]);
  await diary.friends.archive(yuki);
  expect(await overdue("2027-02-20T00:00")).toEqual(["Theo"]);
});

test("an archived friend keeps their counts, and leaves the unseen lists", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const cast = await Promise.all(["Earlier", "First", "Last", "Never"].map((it) => addFriend(it)));
  for (const [index, day] of ["2026-05-01", "2027-01-02", "2027-01-03"].entries())
    await addMeetup(`${day}T10:00`, [cast[index]]);
  for (const index of [0, 1, 3]) await diary.friends.archive(cast[index]);
  expect(await diary.stats("thisMonth", NOW)).toMatchObject({
    topFriends: [{ name: "Last" }, { name: "First" }],
    longestUnseen: [{ name: "Last" }],
    unseenLonger: [],
    neverMet: [],
  });
});

test("a list of friends is added whole or not at all, and undone", async () => {
  const { diary } = await openTestDiary();
  const list = (...all) =>
    all.map((name) => ({ id: diary.newId(), name, colorIndex: 0, faceIndex: 0 }));
  await expect(diary.friends.addAll(list("Ava", "x".repeat(21)))).rejects.toThrow();
  const offer = await diary.friends.addAll(list("Ava", "Bo"));
  expect(names(await diary.friends.list(NOW))).toEqual(["Ava", "Bo"]);
  await offer.undo();
  expect(await diary.friends.list(NOW)).toEqual([]);
});

test("a circle is whoever came twice, with those who join all of the chosen first", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const [ava, bo, cy, di, eve] = await Promise.all([..."ABCDE"].map((name) => addFriend(name)));
  for (const day of [1, 2]) await addMeetup(`2020-01-0${day}T10:00`, [ava, bo, cy]);
  for (const day of [1, 2, 3, 4, 5]) await addMeetup(`2026-01-0${day}T10:00`, [ava, di]);
  for (const year of [2026, 2028]) await addMeetup(`${year}-02-01T10:00`, [ava, eve]);
  expect(await diary.friends.circle([ava.id], NOW)).toEqual([di.id, ...[bo.id, cy.id].sort()]);
  expect(await diary.friends.circle([ava.id, bo.id], NOW)).toEqual([cy.id, di.id]);
});
