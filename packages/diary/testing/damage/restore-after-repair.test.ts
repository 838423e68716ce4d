import { readFileSync } from "node:fs";
import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import { MIGRATIONS } from "@meetup/storage/testing";
import { expect, test } from "vitest";
import { openDiary } from "../../src/index.ts";
import { smallDiaryWithBackup } from "../backup-helpers.ts";
import { backupOf, restoreInto } from "../memory-backups.ts";
import { CLIMB, JOON, LUNCH, MINA } from "../small-diary.ts";
import { PAGE, phoneWith } from "./damaged-phone.ts";

const LATEST = join(import.meta.dirname, "../upgrades/fixtures", `format-${MIGRATIONS.length}`);

/** `before` and `after` change the diary on either side of its backup. */
async function backedUpPhone({ before, after } = {}) {
  const phone = phoneWith(LATEST);
  let now = Date.parse("2027-03-01T10:00Z");
  phone.device.clock = () => (now += 1000);
  const diary = await openDiary(phone.device);
  await before?.(diary);
  const backup = await backupOf(diary);
  await after?.(diary);
  await diary.close();
  const lose = (...tables) => tables.map(phone.rootOf).forEach(phone.zeroPage);
  return { ...phone, backup, lose, sound: await phone.contents() };
}

async function repairAndRestore(phone, afterRepair) {
  const diary = await phone.repair();
  await afterRepair?.(diary);
  await restoreInto(diary, phone.backup).finally(diary.close);
  return phone.contents();
}

test.each([
  ["friends"],
  ["purposes"],
  ["profile"],
  ["meetups"],
  ["meetups", "meetupsByPlace", "meetupsByPurpose"],
  ["meetupFriends", "meetupFriendsByFriend"],
  ["photos", "photosByMeetup"],
  ["profile", "friends", "purposes", "meetups"],
])("what is lost with the page of %s comes back without a pick (%#)", async (...tables) => {
  const phone = await backedUpPhone({
    before: (diary) => diary.meetups.save({ ...CLIMB, memo: "Written later" }),
  });
  phone.lose(...tables);
  const purposes = phone.sound.purposes.map((one) => ({ ...one, sortOrder: expect.any(Number) }));
  expect(await repairAndRestore(phone)).toEqual({ ...phone.sound, purposes });
});

test.each(["The End", "the end"])("a memo cut before “%s” comes back whole", async (lost) => {
  const memo = `Émile ${"🙂".repeat(1980)}The End`;
  const phone = await backedUpPhone({ before: (diary) => diary.meetups.save({ ...CLIMB, memo }) });
  phone.zeroPage(Math.ceil(readFileSync(phone.path).indexOf(lost) / PAGE));
  expect(await repairAndRestore(phone)).toEqual(phone.sound);
});

test("a memo comes back after the diary that was set aside is deleted", async () => {
  const phone = await backedUpPhone();
  phone.lose("meetups");
  expect(await repairAndRestore(phone, (diary) => diary.setAside.delete())).toEqual(phone.sound);
});

test("a memo comes back in a diary whose repair left no milestone", async () => {
  const phone = await backedUpPhone();
  phone.lose("meetups");
  await (await phone.repair()).close();
  const database = new DatabaseSync(phone.path);
  database.exec("DELETE FROM milestones WHERE name = 'repaired'");
  database.close();
  const diary = await openDiary(phone.device);
  await restoreInto(diary, phone.backup).finally(diary.close);
  expect(await phone.contents()).toEqual(phone.sound);
});

test("an edit that outlived the damage stays, beside the backup's memo", async () => {
  const edit = { place: "Elsewhere", friendIds: [JOON.id] };
  const phone = await backedUpPhone({
    after: (diary) => diary.meetups.save({ ...LUNCH, ...edit }),
  });
  phone.lose("meetups");
  const { meetups, meetupFriends } = await repairAndRestore(phone);
  expect(meetups[0]).toMatchObject({ place: "Elsewhere", memo: LUNCH.memo });
  expect(meetupFriends).toEqual(phone.sound.meetupFriends);
});

test("what the user wrote after the repair stays, and only the rest is filled in", async () => {
  const phone = await backedUpPhone({
    before: (diary) => diary.friends.save({ ...MINA, note: "Likes tea" }),
  });
  phone.lose("friends", "meetups");
  const { friends, meetups } = await repairAndRestore(phone, async (diary) => {
    await diary.friends.save({ ...MINA, name: "Mina K" });
    await diary.friends.save({ ...(await diary.friends.get(JOON.id)), note: "Who is this?" });
    await diary.meetups.save({ ...LUNCH, memo: "She said" });
  });
  expect(friends).toContainEqual(expect.objectContaining({ name: "Mina K", note: "Likes tea" }));
  expect(friends).toContainEqual(expect.objectContaining({ ...JOON, note: "Who is this?" }));
  expect(meetups[0].memo).toBe("She said");
});

test("in a diary that was never repaired, a blank memo stays by default", async () => {
  const [phone, other] = [await smallDiaryWithBackup(), await smallDiaryWithBackup()];
  await other.diary.meetups.save({ ...CLIMB, memo: "From the other phone" });
  await restoreInto(phone.diary, await backupOf(other.diary));
  expect(await phone.diary.meetups.get(CLIMB.id)).toMatchObject({ memo: "" });
});
