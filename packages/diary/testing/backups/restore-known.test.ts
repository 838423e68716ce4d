import { openRepository } from "@meetup/storage";
import { describe, expect, test } from "vitest";
import { originsOf, smallDiaryWithBackup, stateOf } from "../backup-helpers.ts";
import { backupOf, memorySource, openTestDiary, restoreInto } from "../index.ts";
import { bytesOf, CLIMB, CLIMBING, fixedId, JOON, LUNCH, MINA } from "../small-diary.ts";
import { purposeId } from "../test-diary.ts";

const ADDS_NOTHING = { friends: 0, purposes: 0, meetups: 0, photos: 0 };
const MY_MINA = { ...MINA, id: fixedId(90) };
const MY_JOON = { ...JOON, id: fixedId(91) };
const MY_CLIMBING = { ...CLIMBING, id: fixedId(92) };
const MY_LUNCH = {
  ...LUNCH,
  id: fixedId(93),
  startAt: "2026-12-24T13:00",
  memo: "From memory",
  friendIds: [MY_MINA.id, MY_JOON.id],
  photos: [],
};

/** A new phone, on which part of the old one's diary was typed in again. */
async function typedAgain(lunch) {
  const old = await smallDiaryWithBackup();
  const phone = await openTestDiary({ now: "2027-01-25T09:00" });
  for (const friend of [MY_MINA, MY_JOON]) await phone.diary.friends.save(friend);
  await phone.diary.purposes.save(MY_CLIMBING);
  await phone.diary.meetups.save({ ...MY_LUNCH, ...lunch });
  const restore = (side) =>
    restoreInto(phone.diary, old.backup, ({ kind }) => (kind === "namesake" ? undefined : side));
  return { ...phone, old, restore };
}

async function pairsOf({ diary, old }) {
  const { differences } = (await diary.backups.check(memorySource(old.backup))).review();
  return differences.filter(({ both }) => both);
}

describe("a meetup that was logged again by hand", () => {
  test("is a difference, and the diary's stays by default, also in a repaired diary", async () => {
    const phone = await typedAgain();
    const now = new Date(phone.clock.now()).toISOString();
    await (await openRepository(phone.connection, now)).milestones.save("repaired", now);
    const before = await phone.diary.meetups.get(MY_LUNCH.id);
    expect(await pairsOf(phone)).toMatchObject([{ byDefault: "diary", combined: undefined }]);
    expect(await phone.restore()).toMatchObject({ meetups: 1, photos: 1 });
    expect(await phone.diary.meetups.get(MY_LUNCH.id)).toEqual(before);
    expect([...phone.photoFiles.files.keys()]).toEqual([CLIMB.photos[0].fileUri]);
  });

  test.each([
    ["backup", MY_LUNCH.id, [LUNCH.memo, ""]],
    ["both", LUNCH.id, [LUNCH.memo, MY_LUNCH.memo, ""]],
  ])("picking %s brings in the backup's with its photos, once", async (side, id, memos) => {
    const phone = await typedAgain();
    expect(await phone.restore(side)).toMatchObject({ meetups: memos.length - 1 });
    const after = await stateOf(phone);
    expect(after.meetups.map(({ memo }) => memo)).toEqual(memos);
    const { startAt, photos } = LUNCH;
    expect(await phone.diary.meetups.get(id)).toMatchObject({ startAt, photos });
    for (const photo of photos) expect(after.files[photo.fileUri]).toEqual(bytesOf(photo));

    const origins = await originsOf(phone);
    expect(await pairsOf(phone)).toEqual([]);
    expect(await phone.restore(side)).toMatchObject(ADDS_NOTHING);
    expect([await stateOf(phone), await originsOf(phone)]).toEqual([after, origins]);
  });

  test.each([
    ["three hours later", { startAt: "2026-12-24T15:30" }, 1],
    ["a minute more", { startAt: "2026-12-24T15:31" }, 0],
    ["with no place or purpose", { place: "", purposeId: purposeId("Other") }, 1],
    ["with part of the place", { place: "unye" }, 1],
    ["at another place", { place: "Home" }, 0],
    ["for another purpose", { purposeId: purposeId("Coffee") }, 0],
    ["with one friend fewer", { friendIds: [MY_MINA.id] }, 0],
  ])("%s", async (_, fields, pairs) => {
    const phone = await typedAgain(fields);
    expect(await pairsOf(phone)).toHaveLength(pairs);
    expect(await phone.restore()).toMatchObject({ meetups: 2 - pairs });
  });

  test("is paired with the most alike, so a second one that day still comes in", async () => {
    const phone = await typedAgain();
    const second = { ...LUNCH, id: fixedId(7), startAt: MY_LUNCH.startAt, place: "", photos: [] };
    await phone.old.diary.meetups.save(second);
    const backup = await backupOf(phone.old.diary);
    await restoreInto(phone.diary, backup);
    const { meetups } = await stateOf(phone);
    expect(meetups.map(({ id }) => id)).toEqual([second.id, MY_LUNCH.id, CLIMB.id]);

    // Nor is a deleted meetup mistaken for another that the backup has too.
    await phone.old.diary.meetups.delete(second.id);
    expect(await restoreInto(phone.old.diary, backup)).toMatchObject({ meetups: 1, kept: 0 });
  });

  test("stays paired however it is edited, until both are kept", async () => {
    const phone = await typedAgain();
    await phone.restore();
    await phone.diary.meetups.save({ ...MY_LUNCH, startAt: "2026-11-01T08:00", place: "Home" });
    expect(await phone.restore()).toMatchObject(ADDS_NOTHING);
    expect(await phone.restore("both")).toMatchObject({ meetups: 1 });
    await phone.diary.meetups.delete(LUNCH.id);
    expect(await pairsOf(phone)).toEqual([]);
  });

  test("gives way to the backup's once it is deleted", async () => {
    const phone = await typedAgain();
    await phone.restore("backup");
    await (await phone.diary.meetups.delete(MY_LUNCH.id)).end();
    expect(await phone.restore()).toMatchObject({ meetups: 1, photos: 2, photosWithoutFile: 0 });
  });
});

describe("the same person, and the same purpose", () => {
  async function restoredAndRenamed() {
    const phone = await typedAgain();
    await phone.restore();
    phone.clock.advanceMinutes(5);
    await phone.diary.friends.save({ ...MY_MINA, name: "Minnie" });
    await phone.diary.purposes.save({ ...MY_CLIMBING, label: "Bouldering" });
    return phone;
  }

  test("are remembered after a rename, even if others have the old names now", async () => {
    const phone = await restoredAndRenamed();
    expect(await phone.restore()).toMatchObject(ADDS_NOTHING);
    await phone.addFriend(MINA.name);
    await phone.diary.purposes.save({ ...CLIMBING, id: fixedId(94) });
    await phone.diary.meetups.delete(CLIMB.id);
    expect(await phone.restore()).toMatchObject({ friends: 0, purposes: 0, meetups: 1 });
    expect(await phone.diary.meetups.get(CLIMB.id)).toMatchObject({
      purposeId: MY_CLIMBING.id,
      friends: [{ name: "Minnie" }],
    });
  });

  test.each([
    ["one who is in the backup", MY_JOON],
    ["one who is not", { ...MINA, id: fixedId(95), name: "Ava" }],
  ])("are remembered after a merge into %s, who keeps their name", async (_, kept) => {
    const phone = await restoredAndRenamed();
    await phone.diary.friends.save(kept);
    await phone.diary.friends.merge({ friendId: MY_MINA.id, intoId: kept.id, note: "" });
    expect(await phone.restore("backup")).toMatchObject(ADDS_NOTHING);
    const { friends } = await phone.diary.meetups.get(CLIMB.id);
    expect(friends).toMatchObject([{ id: kept.id, name: kept.name }]);
  });

  test("can still be told apart later", async () => {
    const { diary, old, restore } = await restoredAndRenamed();
    const apart = ({ key }) => (key === `namesake ${MINA.id}` ? "backup" : undefined);
    expect(await restoreInto(diary, old.backup, apart)).toMatchObject({ friends: 1, meetups: 0 });
    expect(await restore()).toMatchObject(ADDS_NOTHING);
  });

  test("are remembered on the next phone, and back on the old one", async () => {
    const phone = await restoredAndRenamed();
    await phone.diary.meetups.save({ ...MY_LUNCH, startAt: "2026-11-01T08:00" });
    const [later, next] = [await backupOf(phone.diary), await openTestDiary()];
    await restoreInto(next.diary, later);
    expect(await restoreInto(next.diary, phone.old.backup)).toMatchObject(ADDS_NOTHING);
    expect(await restoreInto(phone.old.diary, later)).toMatchObject(ADDS_NOTHING);
    expect(await restoreInto(phone.diary, await backupOf(phone.old.diary))).toMatchObject(
      ADDS_NOTHING,
    );
  });

  test.each([
    ["friends", MY_MINA.id],
    ["purposes", MY_CLIMBING.id],
  ])("are forgotten with deleted %s, unless that is undone", async (kind, id) => {
    const phone = await restoredAndRenamed();
    const before = await originsOf(phone);
    expect(JSON.stringify(before)).not.toMatch(/mina|joon|climb/i);
    expect(before.map(({ recordId }) => recordId)).toContain(id);
    await (await phone.diary[kind].delete(id)).undo();
    expect(await originsOf(phone)).toEqual(before);

    await (await phone.diary[kind].delete(id)).end();
    expect(await originsOf(phone)).toEqual(before.filter(({ recordId }) => recordId !== id));
    expect(await phone.restore()).toMatchObject({ ...ADDS_NOTHING, [kind]: 1 });
  });
});
