import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { eraseClosedDiary, openDiary } from "../../src/index.ts";
import { stateOf } from "../backup-helpers.ts";
import { backupOf } from "../memory-backups.ts";
import { createMemoryCard } from "../memory-card.ts";
import { fillSmallDiary } from "../small-diary.ts";
import { openTestDiary } from "../test-diary.ts";
import { filesOn, openCopyingPhone, restoredFrom, secondPhoneOn } from "./copying-phone.ts";

const DAY = 24 * 60;

async function stepsOf(phone) {
  const steps = [];
  phone.card.beforeStep = (step) => void steps.push(step);
  expect(await phone.update()).toBe("current");
  phone.card.beforeStep = () => undefined;
  return steps;
}

const writesOf = async (phone) => (await stepsOf(phone)).filter((step) => step.startsWith("write"));

test("a copy restores the whole diary, and hides only its own folder from galleries", async () => {
  const phone = await openCopyingPhone();
  await fillSmallDiary(phone);
  await phone.update();
  expect(await restoredFrom(phone.card)).toEqual(await stateOf(phone));
  expect(filesOn(phone.card, ".nomedia")).toEqual(["Card/Friend Meetup Log/.nomedia"]);
  expect([...filesOn(phone.card, ".html"), ...filesOn(phone.card, ".csv")]).toEqual([]);
  expect(await writesOf(phone)).toEqual([]);
});

test("an update makes as many calls to the folder at 1,200 photos as at 12", async () => {
  const idAt = () => `ab${randomUUID().slice(2)}`;
  async function callsAt(photos) {
    const phone = await openCopyingPhone();
    for (let count = 0; count < photos; count += 6) await phone.log(6);
    await phone.log([idAt()]);
    await phone.update();
    await phone.log([idAt()]);
    return (await stepsOf(phone)).map((step) => step.split(" ")[0]);
  }
  const few = await callsAt(12);
  expect(await callsAt(1200)).toEqual(few);
  expect(few.filter((verb) => verb === "write")).toHaveLength(2);
});

test("the last seven days with a change stay, and a deleted photo goes with the last that names it", async () => {
  const phone = await openCopyingPhone();
  for (let count = 0; count < 10; count += 1) await phone.log();
  const picnic = await phone.log(1);
  await phone.update();
  const withPicnic = await stateOf(phone);
  await phone.remove(picnic);
  phone.clock.advanceMinutes(90 * DAY);
  await phone.live(6);
  await phone.log();
  await phone.update();
  expect(filesOn(phone.card, ".json")).toHaveLength(7);
  expect(await restoredFrom(phone.card, -1)).toEqual(withPicnic);

  await phone.live(1);
  expect(filesOn(phone.card, ".json")).toHaveLength(7);
  expect(filesOn(phone.card, ".jpg")).toEqual([]);
});

test.each([
  [
    "a large deletion, made one meetup at a time",
    async (phone, meetups) => {
      phone.clock.advanceMinutes(DAY);
      for (const meetup of meetups.slice(0, 8)) {
        await phone.remove(meetup);
        await phone.update();
      }
    },
  ],
  [
    "a repair, which makes a new database",
    async (phone, [lost]) => {
      await phone.connection.run("UPDATE milestones SET at = '2027-01-22' WHERE name = 'created'");
      await phone.remove(lost);
      await phone.update();
    },
  ],
])("the copy from before %s stays for 30 days", async (_, lose) => {
  const phone = await openCopyingPhone();
  const meetups = [];
  for (let count = 0; count < 30; count += 1) meetups.push(await phone.log(1));
  await phone.update();
  const before = await stateOf(phone);
  await lose(phone, meetups);
  await phone.live(29);
  expect(await restoredFrom(phone.card, -1)).toEqual(before);
  await phone.live(2);
  expect(filesOn(phone.card, ".json")).toHaveLength(7);
});

test("a second phone writes no photo again, and the first removes nothing that it needs", async () => {
  const first = await openCopyingPhone();
  const picnic = await first.log(3);
  await first.update();
  const second = await secondPhoneOn(first.card);
  expect(await writesOf(second)).toEqual([expect.stringMatching(/\.json$/)]);

  await first.remove(picnic);
  await first.live(45);
  expect(await restoredFrom(first.card)).toEqual(await stateOf(first));
  expect(await restoredFrom(first.card, -1)).toEqual(await stateOf(second));

  const ofFirst = filesOn(first.card, ".jpg");
  await second.remove(picnic);
  await second.live(45);
  expect(filesOn(first.card, ".jpg")).toEqual(ofFirst);
  await first.live(8);
  expect(filesOn(first.card, ".jpg")).toEqual([]);
});

test("photos are written again when the old phone's folder is deleted, or another folder is picked", async () => {
  const first = await openCopyingPhone();
  await first.log(3);
  await first.update();
  const ofFirst = filesOn(first.card, "").filter((path) => path.includes("/device-"));
  const second = await secondPhoneOn(first.card);
  await second.update();
  for (const path of ofFirst) first.card.entries.delete(path);
  await second.update();
  expect(await restoredFrom(first.card)).toEqual(await stateOf(second));

  const other = createMemoryCard();
  await second.diary.backups.copy.keepIn(second.copyStore.pick(other.root));
  await second.update();
  expect(await restoredFrom(other)).toEqual(await stateOf(second));
});

test("a damaged diary writes nothing, and neither does an erased one", async () => {
  const phone = await openCopyingPhone();
  await phone.live(1);
  const before = new Map(phone.card.entries);
  await phone.log(1);
  phone.connection.beforeStatement = (statement) => {
    if (statement.includes("integrity_check")) throw new Error("database disk image is malformed");
  };
  await phone.update();
  expect(await phone.diary.backups.copy.status()).toMatchObject({ problem: "damaged" });

  phone.connection.beforeStatement = () => undefined;
  await eraseClosedDiary(phone.device);
  expect(await (await openDiary(phone.device)).backups.copy.update()).toBe("off");
  expect(phone.card.entries).toEqual(before);
});

test("the copy gives way to a backup, never holds up a save, and carries on where it stopped", async () => {
  const phone = await openCopyingPhone();
  await phone.log(5);
  let backingUp;
  phone.card.beforeStep = async (step) => {
    if (!/^write .*jpg$/.test(step)) return;
    await phone.log();
    backingUp = backupOf(phone.diary);
  };
  expect(await phone.update()).toBe("interrupted");
  await backingUp;
  expect(filesOn(phone.card, ".jpg")).toHaveLength(1);
  expect(await writesOf(phone)).toHaveLength(4 + 1);
});

test("the calendar's warning comes sooner at risk, rests for 30 days, and ends with a fresh copy", async () => {
  const { diary, clock, addFriend, addMeetup, copyStore } = await openTestDiary();
  const { nudge, restNudge, copy } = diary.backups;
  const mina = await addFriend("Mina");
  async function nudgesAfter(meetups) {
    for (let count = 0; count < meetups; count += 1) await addMeetup("2027-01-10T18:00", [mina]);
    return [await nudge(false), await nudge(true)];
  }
  expect(await nudgesAfter(4)).toEqual([0, 0]);
  expect(await nudgesAfter(1)).toEqual([0, 5]);
  expect(await nudgesAfter(15)).toEqual([20, 20]);
  await restNudge();
  clock.advanceMinutes(29 * DAY);
  expect(await nudgesAfter(0)).toEqual([0, 0]);
  clock.advanceMinutes(DAY);
  await copy.keepIn(copyStore.pick(createMemoryCard().root));
  expect(await nudgesAfter(0)).toEqual([20, 20]);
  await copy.update();
  expect(await nudgesAfter(0)).toEqual([0, 0]);
});
