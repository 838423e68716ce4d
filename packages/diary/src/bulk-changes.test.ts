import { draftOfMeetup } from "@meetup/model";
import { expect, test } from "vitest";
import { stateOf } from "../testing/backup-helpers.ts";
import { openTestDiary, purposeId } from "../testing/index.ts";
import { CLIMB, DRAFT, fillSmallDiary, LUNCH, MINA } from "../testing/small-diary.ts";
import { WriteError } from "./index.ts";

async function smallDiary() {
  const phone = await openTestDiary();
  await fillSmallDiary(phone);
  const zoe = await phone.addFriend("Zoe");
  await phone.addMeetup("2026-05-01T10:00", [MINA, zoe]);
  await phone.addMeetup("2026-05-02T10:00", []);
  await phone.diary.reminders.settle();
  phone.clock.advanceMinutes(1);
  return { ...phone, zoe, ids: await phone.diary.meetups.ids({}) };
}

async function climbers() {
  const phone = await openTestDiary();
  const [joon, sam] = [await phone.addFriend("Joon"), await phone.addFriend("Sam")];
  const alone = await phone.addMeetup("2026-12-01T19:00", [joon], { place: "the wall" });
  const both = await phone.addMeetup("2026-12-08T19:00", [joon, sam], { place: "Wall gym" });
  phone.clock.advanceMinutes(1);
  const { meetups } = phone.diary;
  const namesAt = async ({ id }) => (await meetups.get(id)).friends.map(({ name }) => name);
  return { ...phone, meetups, joon, sam, alone, both, ids: [alone.id, both.id], namesAt };
}

test.each(["purpose", "place", "addFriends", "removeFriends", "delete"])(
  "%s is all or nothing, and Undo leaves no trace of it",
  async (kind) => {
    const phone = await smallDiary();
    const { diary, ids } = phone;
    const change = { kind, purposeId: purposeId("Other"), place: "Pier", friendIds: [MINA.id] };
    const act = () =>
      kind === "delete" ? diary.meetups.deleteAll(ids) : diary.meetups.changeAll(ids, change);
    const before = await stateOf(phone);

    phone.connection.failNextWrite();
    await expect(act()).rejects.toThrow(WriteError);
    expect(await stateOf(phone)).toEqual(before);

    const offer = await act();
    expect(await stateOf(phone)).not.toEqual(before);
    await offer.undo();
    await offer.end();
    expect(await stateOf(phone)).toEqual(before);
  },
);

test("deleting many stops their reminders, and takes their drafts and then their photos", async () => {
  const { diary, reminders, photoFiles, ids } = await smallDiary();
  await diary.drafts.save({ ...DRAFT, id: LUNCH.id, photos: [] });
  const kept = () => [LUNCH, CLIMB].map(({ photos }) => photoFiles.files.has(photos[0].fileUri));
  const offer = await diary.meetups.deleteAll(ids);
  await diary.reminders.settle();
  expect(await reminders.pending()).toEqual([]);
  expect(await diary.drafts.get(LUNCH.id)).toBeNull();
  expect(kept()).toEqual([true, true]);
  await offer.end();
  expect(kept()).toEqual([false, false]);
});

test("a new place is cleaned, found by a search and named in the reminder", async () => {
  const { diary, reminders, ids } = await smallDiary();
  await diary.meetups.changeAll(ids, { kind: "place", place: "  Écluse  9 " });
  expect((await diary.meetups.contentsOf(ids)).places).toMatchObject([{ place: "Écluse 9" }]);
  expect(await diary.meetups.ids({ search: "ecluse" })).toHaveLength(ids.length);
  await expect.poll(async () => JSON.stringify(await reminders.pending())).toContain("Écluse 9");
  const tooLong = { kind: "place", place: "x".repeat(500) };
  await expect(diary.meetups.changeAll(ids, tooLong)).rejects.toThrow(WriteError);
});

test("a meetup that is already right doesn't count as edited", async () => {
  const { meetups, ids, alone, both } = await climbers();
  const { updatedAt } = await meetups.get(alone.id);
  const outcome = await meetups.changeAll(ids, { kind: "place", place: "the wall" });
  expect(outcome.changedCount).toBe(1);
  expect((await meetups.get(alone.id)).updatedAt).toBe(updatedAt);
  expect((await meetups.get(both.id)).updatedAt).not.toBe(updatedAt);
});

test("removing friends never leaves a meetup with nobody", async () => {
  const { meetups, ids, joon, sam, alone, both, namesAt } = await climbers();
  const remove = (...friendIds) => meetups.changeAll(ids, { kind: "removeFriends", friendIds });
  expect(await remove(joon.id, sam.id)).toMatchObject({ changedCount: 0, sparedCount: 2 });
  expect(await remove(joon.id)).toMatchObject({ changedCount: 1, sparedCount: 1 });
  expect([await namesAt(alone), await namesAt(both)]).toEqual([["Joon"], ["Sam"]]);
});

test("Undo keeps a later edit, and takes back the rest", async () => {
  const { meetups, clock, ids, alone, both } = await climbers();
  const offer = await meetups.changeAll(ids, { kind: "place", place: "The Wall" });
  clock.advanceMinutes(1);
  await meetups.save({ ...alone, place: "Crag" });
  await meetups.save({ ...both, place: "The Wall", memo: "Sent it" });
  const { updatedAt } = await meetups.get(both.id);
  await offer.undo();
  expect(await meetups.get(alone.id)).toMatchObject({ place: "Crag", updatedAt });
  expect(await meetups.get(both.id)).toMatchObject({
    place: "Wall gym",
    memo: "Sent it",
    updatedAt,
  });
});

test("Undo keeps an added friend who was there before, or has become the only one", async () => {
  const { meetups, ids, sam, alone, both, namesAt } = await climbers();
  const offer = await meetups.changeAll(ids, { kind: "addFriends", friendIds: [sam.id] });
  await meetups.save({ ...alone, friendIds: [sam.id] });
  await offer.undo();
  expect([await namesAt(alone), await namesAt(both)]).toEqual([["Sam"], ["Joon", "Sam"]]);
});

test("saving a form that was opened earlier reverses nothing", async () => {
  const { meetups, ids, sam, alone, namesAt } = await climbers();
  const base = draftOfMeetup(await meetups.get(alone.id));
  await meetups.changeAll(ids, { kind: "place", place: "The Wall" });
  await meetups.changeAll(ids, { kind: "addFriends", friendIds: [sam.id] });
  await meetups.save({ ...alone, memo: "Sent it" }, base);
  expect(await meetups.get(alone.id)).toMatchObject({ place: "The Wall", memo: "Sent it" });
  expect(await namesAt(alone)).toEqual(["Joon", "Sam"]);
});
