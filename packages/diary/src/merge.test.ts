import { joinNotes } from "@meetup/model";
import { WriteError } from "@meetup/storage";
import { expect, test } from "vitest";
import { stateOf } from "../testing/backup-helpers.ts";
import { backupOf, openTestDiary, restoreInto } from "../testing/index.ts";
import { reopenDraft } from "../testing/reopen-draft.ts";
import { DRAFT } from "../testing/small-diary.ts";

const NOW = "2027-01-21T12:00";
const counts = async ({ friends }) =>
  (await friends.list(NOW)).map(({ name, meetupCount }) => `${name} ${meetupCount}`);

/** One meetup each, one together, and a plan with the double. */
async function twoMinas() {
  const phone = await openTestDiary();
  const mina = await phone.addFriend("Mina", { note: "No coriander" });
  const double = await phone.addFriend("Mina K", { note: "Has my tent" });
  const joon = await phone.addFriend("Joon");
  await phone.addMeetup("2027-01-02T10:00", [mina]);
  const own = await phone.addMeetup("2027-01-03T10:00", [double, joon]);
  const shared = await phone.addMeetup("2027-01-04T10:00", [mina, double]);
  await phone.addMeetup("2027-02-01T10:00", [double]);
  phone.clock.advanceMinutes(1);
  const merge = (friend, kept, note = joinNotes(kept.note ?? "", friend.note)) =>
    phone.diary.friends.merge({ friendId: friend.id, intoId: kept.id, note });
  return { ...phone, mina, double, joon, own, shared, merge };
}

test("a merge gives what its preview said, with a shared meetup once and both notes", async () => {
  const { diary, mina, double, merge } = await twoMinas();
  const preview = await diary.friends.previewMerge(double.id, mina.id, NOW);
  expect(preview).toEqual({ meetupCount: 4, plannedCount: 1, sharedCount: 1 });
  await merge(double, mina);
  expect(await counts(diary)).toEqual(["Joon 1", "Mina 3"]);
  expect(await diary.friends.countLinks(mina.id)).toBe(4);
  expect((await diary.friends.get(mina.id)).note).toBe("No coriander\n\nHas my tent");
});

test("drafts and earlier merges follow, and Undo puts back every row", async () => {
  const phone = await twoMinas();
  const { diary, mina, double, joon, merge } = phone;
  const oldest = await phone.addFriend("M", { note: "" });
  await diary.drafts.save({ ...DRAFT, photos: [], friendIds: [oldest.id, joon.id, double.id] });
  const ticked = async () => (await reopenDraft(diary, DRAFT.id)).friendIds;
  await merge(oldest, double);
  const before = await stateOf(phone);

  phone.clock.advanceMinutes(1);
  const offer = await merge(double, mina);
  expect(await ticked()).toEqual([mina.id, joon.id]);
  expect((await stateOf(phone)).friendMerges.map(({ intoId }) => intoId)).toEqual([
    mina.id,
    mina.id,
  ]);
  await offer.undo();
  expect(await stateOf(phone)).toEqual(before);
  expect(await ticked()).toEqual([double.id, joon.id]);
});

test("Undo keeps what was edited since the merge", async () => {
  const { diary, mina, double, joon, own, merge } = await twoMinas();
  const offer = await merge(double, mina);
  await diary.friends.save({ ...mina, note: "Newer" });
  await diary.meetups.save({ ...own, friendIds: [joon.id] });
  await offer.undo();
  expect(await counts(diary)).toEqual(["Joon 1", "Mina 2", "Mina K 1"]);
  expect((await diary.friends.get(mina.id)).note).toBe("Newer");
});

test("Undo leaves a shared meetup alone once the merged friend has been taken off it", async () => {
  const { diary, mina, double, joon, shared, merge } = await twoMinas();
  const offer = await merge(double, mina);
  await diary.meetups.save({ ...shared, friendIds: [joon.id] });
  await offer.undo();
  expect((await diary.meetups.get(shared.id)).friends).toMatchObject([{ name: "Joon" }]);
});

test("a merge that can't be whole changes nothing", async () => {
  const phone = await twoMinas();
  const { diary, connection, mina, double, merge } = phone;
  const before = await stateOf(phone);
  await expect(merge(mina, mina)).rejects.toThrow(WriteError);
  await expect(merge(double, { id: diary.newId() })).rejects.toThrow(WriteError);
  await expect(merge(double, mina, "x".repeat(501))).rejects.toThrow(WriteError);
  connection.failNextWrite(/INTO friendMerges/);
  await expect(merge(double, mina)).rejects.toThrow(WriteError);
  expect(await stateOf(phone)).toEqual(before);
});

test("notes, archiving and merges travel in a backup, and no older one undoes the merge", async () => {
  const phone = await twoMinas();
  const { diary, mina, double, joon, merge } = phone;
  const older = await backupOf(diary);
  await merge(double, mina);
  await diary.friends.archive(joon);
  const merged = await stateOf(phone);

  const next = await openTestDiary();
  await restoreInto(next.diary, await backupOf(diary));
  for (const each of [phone, next]) {
    await restoreInto(each.diary, older);
    expect(await stateOf(each)).toEqual(merged);
  }
});
