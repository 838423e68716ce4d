import { randomUUID } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import { dirname, join } from "node:path";
import { NEW_MEETUP } from "@meetup/model";
import { paintScenes } from "@meetup/sample";
import { MIGRATIONS } from "@meetup/storage/testing";
import { unzipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { eraseClosedDiary, faultOf, openDiary, setDiaryAside } from "../../src/index.ts";
import { createMemorySink } from "../memory-backups.ts";
import { LUNCH, MINA } from "../small-diary.ts";
import { purposeId } from "../test-diary.ts";
import { fixture, LATEST, PAGE, phoneWith, repairAndRead } from "./damaged-phone.ts";

const NO_LOSSES = {
  meetups: 0,
  memos: 0,
  friendNames: 0,
  purposeLabels: 0,
  photos: 0,
  profile: false,
  unusedNames: false,
  isCutShort: false,
};

const meetupWith = (memo) => ({
  ...NEW_MEETUP,
  id: randomUUID(),
  startAt: "2027-01-02T10:00",
  friendIds: [MINA.id],
  purposeId: purposeId("Meal"),
  memo,
  photos: [],
});

describe.each(MIGRATIONS.map((_, index) => index + 1))("format %i", (format) => {
  test("with its header and schema gone, it is repaired whole, draft included", async () => {
    const sound = await phoneWith(fixture(format)).contents();
    const phone = phoneWith(fixture(format));
    phone.zeroPage(1);
    await expect(openDiary(phone.device)).rejects.toMatchObject({ reason: "damaged" });

    const diary = await phone.repair();
    expect(diary.repair).toMatchObject({ meetups: 2, photos: 3, flaws: [], losses: NO_LOSSES });
    expect(await diary.drafts.latestId()).not.toBeNull();
    await diary.close();
    expect(await phone.contents()).toEqual(sound);
  });

  test("whichever page is zeroed, every meetup keeps its time and its friends", async () => {
    const sound = await phoneWith(fixture(format)).contents();
    const times = ({ meetups }) => meetups.map(({ id, startAt }) => [id, startAt]);
    for (let page = 1; page <= statSync(join(fixture(format), "diary.db")).size / PAGE; page++) {
      const phone = phoneWith(fixture(format));
      phone.zeroPage(page);
      const repaired = await repairAndRead(phone);
      expect(times(repaired)).toEqual(times(sound));
      expect(repaired.meetupFriends).toEqual(sound.meetupFriends);
      expect(repaired.photos.map(({ id }) => id)).toEqual(sound.photos.map(({ id }) => id));
    }
  });
});

test("meetups whose page is lost come back from the indexes, without their memos", async () => {
  const phone = phoneWith(LATEST);
  const { meetups } = await phone.contents();
  phone.zeroPage(phone.rootOf("meetups"));
  expect(await repairAndRead(phone)).toMatchObject({
    meetups: meetups.map((meetup) => ({ ...meetup, memo: "", updatedAt: meetup.createdAt })),
    losses: { ...NO_LOSSES, memos: 2 },
  });
});

test("friends, purposes and a profile that are lost get stand-ins, and are counted", async () => {
  const phone = phoneWith(LATEST);
  ["friends", "purposes", "profile"].map(phone.rootOf).forEach(phone.zeroPage);
  const { friends, purposes, profile, losses } = await repairAndRead(phone);
  expect(friends.map(({ name }) => name).sort()).toEqual(["? 1", "? 2"]);
  expect(purposes.filter(({ builtIn }) => !builtIn)).toMatchObject([{ label: "? 1" }]);
  expect(profile.name).toBe("Me");
  expect(losses).toEqual({
    ...NO_LOSSES,
    friendNames: 2,
    purposeLabels: 1,
    profile: true,
    unusedNames: true,
  });
});

test("saves that are only in the log are repaired, and deleted meetups stay deleted", async () => {
  const running = phoneWith(LATEST);
  const diary = await openDiary(running.device);
  const meetups = Array.from({ length: 40 }, (_, n) =>
    meetupWith(`기억 ${n} `.repeat(n * 8).trim()),
  );
  for (const meetup of meetups) await diary.meetups.save(meetup);
  for (const { id } of meetups.slice(10, 30)) await diary.meetups.delete(id);
  await diary.meetups.save(meetupWith("The latest"));
  const killed = phoneWith(dirname(running.path));
  await diary.close();

  expect(statSync(`${killed.path}-wal`).size).toBeGreaterThan(0);
  expect(await repairAndRead(killed)).toEqual({
    ...(await running.contents()),
    flaws: [],
    losses: NO_LOSSES,
  });
});

test("a long memo keeps the part before its lost page", async () => {
  const phone = phoneWith(LATEST);
  const diary = await openDiary(phone.device);
  const meetup = meetupWith(`${"🙂".repeat(1990)}The End`);
  await diary.meetups.save(meetup);
  await diary.close();
  phone.zeroPage(Math.ceil(readFileSync(phone.path).indexOf("The End") / PAGE));

  const { meetups, losses } = await repairAndRead(phone);
  expect(meetups.find(({ id }) => id === meetup.id).memo).toMatch(/^(🙂){500,1989}\uFFFD?$/u);
  expect(losses.memos).toBe(1);
});

test.each(["photos", "photosByMeetup", "meetupsInOrder", "friends"])(
  "a flipped bit that hides a row of %s from every query is found by a backup",
  async (name) => {
    const phone = phoneWith(LATEST);
    const cellCount = (phone.rootOf(name) - 1) * PAGE + 4;
    phone.spoil((bytes) => bytes.fill(bytes[cellCount] - 1, cellCount, cellCount + 1));
    const diary = await openDiary(phone.device);
    const report = await diary.backups.backUp(createMemorySink()).finally(diary.close);
    expect(report).toMatchObject({ friends: 2, meetups: 2, photos: 3, losses: { meetups: 0 } });
  },
);

test("a header that forbids writing is damage, and is repaired", async () => {
  const phone = phoneWith(LATEST);
  const sound = await phone.contents();
  phone.spoil((bytes) => bytes.fill(3, 18, 19));
  const diary = await openDiary(phone.device);
  expect(await diary.friends.save(MINA).catch(faultOf).finally(diary.close)).toBe("damaged");
  expect(await repairAndRead(phone)).toEqual({ ...sound, flaws: [], losses: NO_LOSSES });
});

test("photos whose records are lost get their size back from their files", async () => {
  const phone = phoneWith(LATEST);
  const [jpeg, png] = LUNCH.photos;
  const segments = "ffd8 ffe1 0006 ffc0 0000 ffc2 0011 08 04b0 0640";
  const header = Buffer.from(segments.replaceAll(" ", ""), "hex");
  await phone.device.photoFiles.write(jpeg.fileUri, Buffer.concat([header], 99));
  await phone.device.photoFiles.write(png.fileUri, paintScenes()[0]);
  phone.zeroPage(phone.rootOf("photos"));
  const { photos } = await repairAndRead(phone);
  expect(photos.map(({ width, height }) => `${width}x${height}`)).toEqual([
    "1600x1200",
    "480x360",
    "1x1",
  ]);
});

test("the log of a repair that failed does not undo what was saved since", async () => {
  const phone = phoneWith(LATEST);
  const diary = await openDiary(phone.device);
  await diary.friends.save({ ...MINA, name: "Earlier" });
  await phone.device.setAsideFiles.write("1/diary.db-wal", readFileSync(`${phone.path}-wal`));
  await diary.friends.save({ ...MINA, name: "Later" });
  await diary.close();
  expect((await repairAndRead(phone)).friends[0].name).toBe("Later");
});

test("once the diary set aside is deleted, a sweep takes the photos of a deleted meetup", async () => {
  const phone = phoneWith(LATEST);
  const killed = await phone.repair();
  await killed.setAside.delete();
  await killed.meetups.delete(LUNCH.id);
  await killed.close();
  const diary = await openDiary(phone.device);
  await diary.sweep().finally(diary.close);
  expect(await phone.device.photoFiles.read(LUNCH.photos[0].fileUri)).toBeNull();
});

test("a file of random bytes leads to a new diary", async () => {
  const phone = phoneWith(LATEST);
  phone.spoil((bytes) => bytes.map((_, at) => (at % PAGE ? (at * 7919) % 251 : 13)));
  expect(await repairAndRead(phone)).toMatchObject({ meetups: [], profile: { name: "Me" } });
});

test("a file that is cut short gives what it has, and says that more may be missing", async () => {
  const phone = phoneWith(LATEST);
  const end = phone.rootOf("meetups") * PAGE + 99;
  phone.spoil((bytes) => bytes.subarray(0, end));
  const { meetups, losses } = await repairAndRead(phone);
  expect(meetups).toHaveLength(2);
  expect(losses.isCutShort).toBe(true);
});

test("meetups that are lost with their indexes are counted from their links", async () => {
  const phone = phoneWith(LATEST);
  ["meetups", "meetupsByTime", "meetupsInOrder"].map(phone.rootOf).forEach(phone.zeroPage);
  expect(await repairAndRead(phone)).toMatchObject({
    meetups: [],
    losses: { meetups: 2, photos: 3 },
  });
});

test.each([
  ["copying it", "setAsideFiles", "create"],
  ["marking it unfinished", "setAsideFiles", "write"],
  ["removing it", "databaseFiles", "remove"],
  ["reading the copy", "photoFiles", "list"],
  ["marking the repair done", "setAsideFiles", "remove"],
])("a repair that stops while %s loses nothing", async (_, port, method) => {
  const phone = phoneWith(LATEST);
  const sound = await phone.contents();
  phone.zeroPage(1);
  const stop = () => Promise.reject(new Error("No space left on device"));
  const failing = { ...phone.device, [port]: { ...phone.device[port], [method]: stop } };
  await expect(setDiaryAside(failing).then(() => openDiary(failing))).rejects.toThrow();

  const diary = await openDiary(phone.device).catch(phone.repair);
  expect(diary.repair.meetups).toBe(2);
  await diary.close();
  expect(await phone.contents()).toEqual(sound);
  const next = await openDiary(phone.device);
  expect(next.repair).toBeNull();
  await next.close();
});

test("a diary set aside is exported as it was, with the photos that lost their meetup", async () => {
  const phone = phoneWith(LATEST);
  const { photos } = await phone.contents();
  // That an earlier one was deleted says nothing about this one.
  const earlier = await phone.repair();
  await earlier.setAside.delete().finally(earlier.close);
  ["photos", "photosByMeetup"].map(phone.rootOf).forEach(phone.zeroPage);
  const damaged = new Uint8Array(readFileSync(phone.path));
  const diary = await phone.repair();
  expect(diary.repair.losses.photos).toBe(3);
  await diary.sweep();

  const sink = createMemorySink();
  await diary.setAside.exportTo(sink);
  const { "1/diary.db": database, ...others } = unzipSync(sink.bytes());
  expect(Buffer.compare(database, damaged)).toBe(0);
  expect(Object.keys(others).sort()).toEqual(photos.map(({ fileUri }) => fileUri).sort());

  await diary.setAside.delete();
  expect(await diary.setAside.exists()).toBe(false);
  // The draft's.
  expect(await phone.device.photoFiles.list()).toHaveLength(1);
  await diary.close();
});

describe("Delete all data", () => {
  async function expectFirstLaunch(phone) {
    expect(await phone.contents()).toMatchObject({
      friends: [],
      meetups: [],
      profile: { name: "Me" },
    });
    expect(await phone.device.photoFiles.list()).toEqual([]);
    expect(await phone.device.setAsideFiles.list()).toEqual([]);
    expect(readFileSync(phone.path).includes("Mina")).toBe(false);
  }

  test("works whichever page is zeroed, and removes a diary set aside", async () => {
    for (let page = 1; page <= statSync(join(LATEST, "diary.db")).size / PAGE; page++) {
      const phone = phoneWith(LATEST);
      await phone.device.setAsideFiles.write("1/diary.db", Uint8Array.of(1));
      phone.zeroPage(page);
      const diary = await openDiary(phone.device).catch(() => null);
      await diary?.close();
      await eraseClosedDiary(phone.device);
      await expectFirstLaunch(phone);
    }
  });

  test("of a repaired diary is finished by the next launch, if it stops among the photos", async () => {
    const phone = phoneWith(LATEST);
    await (await phone.repair()).close();
    const remove = () => Promise.reject(new Error("Stopped"));
    const photoFiles = { ...phone.device.photoFiles, remove };
    await expect(eraseClosedDiary({ ...phone.device, photoFiles })).rejects.toThrow("Stopped");
    const next = await openDiary(phone.device);
    await next.sweep().finally(next.close);
    await expectFirstLaunch(phone);
  });
});
