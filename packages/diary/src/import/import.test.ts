import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { NO_CHOICES } from "@meetup/import";
import { calendarOf, eventOf } from "@meetup/import/testing";
import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";
import { smallDiaryWithBackup, stateOf } from "../../testing/backup-helpers.ts";
import { daylioBackup, IMPORT_AIDS, importInto, openFile, ticking } from "../../testing/imports.ts";
import { backupOf, memorySource, openTestDiary, restoreInto } from "../../testing/index.ts";
import { WriteError } from "../index.ts";

const SHEET = `Date,Time,Who,Where,Purpose,Notes
2024-03-05,19:00,"mina, Theo",Park,Walk,First
2024-03-05,19:00,"mina, Theo",Home,Meal,Second
2027-01-22,19:00,Theo,,,`;

const photo = (byte) => new Uint8Array(100).fill(byte);
const DAYLIO = daylioBackup(
  [
    {
      at: "2024-03-06T09:05",
      activities: ["Theo", "coffee"],
      title: "Hi",
      note: "a<br>b",
      photos: ["b", "a"],
    },
    { at: "2024-01-05", activities: ["Ava"], photos: ["broken", "absent"] },
    { at: "2024-01-04T10:00", activities: ["work"], photos: ["c"] },
  ],
  { People: ["Theo", "Ava"] },
  { a: photo(1), b: photo(2), c: photo(3), broken: photo(0) },
);

const eventWith = (uid, ...lines) =>
  eventOf(`UID:${uid}`, `DTSTART:2024030${uid}T190000`, ...lines);
const quiz = eventWith(1, "SUMMARY:Quiz", "ATTENDEE;CN=Theo:mailto:theo@example.com");
const GOOGLE = zipSync({
  "Takeout/Calendar/me.ics": strToU8(calendarOf([quiz, eventWith(2, "SUMMARY:Drinks with Theo")])),
  "Takeout/Calendar/club.ics": strToU8(calendarOf([quiz])),
  "__MACOSX/._me.ics": Uint8Array.of(0, 255),
});

test("a spreadsheet adds friends, purposes and meetups in its own order, and asks to remind", async () => {
  const phone = await openTestDiary();
  phone.reminders.state.permission = "undetermined";
  const mina = await phone.addFriend("Mína");
  await importInto(phone.diary, SHEET);
  const { friends, purposes, meetups, meetupFriends } = await stateOf(phone);
  expect(friends.map(({ name }) => name).sort()).toEqual(["Mína", "Theo"]);
  expect(purposes.at(-1)).toMatchObject({ label: "Walk", builtIn: false, sortOrder: 8 });
  expect(meetups.map(({ memo }) => memo)).toEqual(["First", "Second", ""]);
  expect(meetupFriends.filter(({ friendId }) => friendId === mina.id)).toHaveLength(2);
  await expect.poll(phone.reminders.pending).toMatchObject([{ meetupId: meetups[2].id }]);
});

test("a friend whose name reads as a list is not split", async () => {
  const phone = await openTestDiary();
  await phone.addFriend("Tom and Ann");
  await importInto(phone.diary, "Date,Who\n2024-03-05,Bo and Tom and Ann");
  const { friends } = await stateOf(phone);
  expect(friends.map(({ name }) => name).sort()).toEqual(["Bo", "Tom and Ann"]);
});

test("Daylio's backup brings its groups, and the resized photos of the chosen entries", async () => {
  const phone = await openTestDiary();
  const opened = await openFile(phone.diary, DAYLIO);
  const choices = ticking("theo", "ava");
  const { people, remarks } = opened.plan(choices);
  expect(people.filter(({ group }) => group === "People")).toHaveLength(2);
  expect(remarks.get("missingPhoto")).toMatchObject([{ startAt: "2024-01-05T18:00" }]);

  expect(await opened.write(choices)).toMatchObject({ meetups: 2, unreadPhotos: 1 });
  const { meetups, photos, files } = await stateOf(phone);
  expect(await phone.diary.meetups.get(meetups[1].id)).toMatchObject({
    startAt: "2024-03-06T09:05",
    purposeLabel: "Coffee",
    memo: "Hi\na\nb",
  });
  expect(photos.map(({ fileUri }) => [...files[fileUri]])).toEqual([
    [2, 2, 2, 2],
    [1, 1, 1, 1],
  ]);
  expect(Object.keys(files)).toHaveLength(2);
});

const KINDS = [
  ["a spreadsheet", SHEET, 3],
  ["Daylio's backup", DAYLIO, 1],
  ["Google's ZIP", GOOGLE, 2],
];

test.each(KINDS)("%s imported twice, even at once, comes in once", async (_, file, count) => {
  const phone = await openTestDiary();
  const opened = await openFile(phone.diary, file);
  const reports = await Promise.all([opened.write(ticking("theo")), opened.write(ticking("theo"))]);
  expect(reports.map(({ meetups }) => meetups)).toEqual([count, 0]);
  const once = await stateOf(phone);
  await importInto(phone.diary, file);
  expect(await stateOf(phone)).toEqual(once);
  const other = await openTestDiary();
  expect(await restoreInto(other.diary, await backupOf(phone.diary))).toMatchObject({
    meetups: count,
  });
});

test.each(KINDS)("Undo takes all of %s back", async (_, file) => {
  const phone = await smallDiaryWithBackup();
  const before = await stateOf(phone);
  const pending = await phone.reminders.pending();
  const { offer } = await importInto(phone.diary, file, ticking("theo"));
  await offer.undo();
  await offer.end();
  expect(await stateOf(phone)).toEqual(before);
  expect(await phone.reminders.pending()).toEqual(pending);
});

test("Undo keeps a friend and a purpose that a meetup of the user's own has taken up", async () => {
  const phone = await openTestDiary();
  const { offer } = await importInto(phone.diary, SHEET);
  const { friends, purposes } = await stateOf(phone);
  await phone.addMeetup("2027-01-02T10:00", [friends[0]], { purposeId: purposes[8].id });
  await offer.undo();
  expect(await stateOf(phone)).toMatchObject({ friends: [friends[0]], purposes, meetups: [{}] });
});

test("cancelling at any step, or a failed write, leaves no row and no file", async () => {
  const phone = await smallDiaryWithBackup();
  const before = await stateOf(phone);
  const steps = [];
  const { offer } = await importInto(phone.diary, DAYLIO, ticking("theo"), {
    onProgress: (done) => steps.push(done),
  });
  await offer.undo();
  expect(steps).toEqual(steps.toSorted());
  expect(steps.at(-1)).toBe(1);

  for (const step of steps) {
    const controller = new AbortController();
    const task = {
      signal: controller.signal,
      onProgress: (done) => done === step && controller.abort(),
    };
    await expect(importInto(phone.diary, DAYLIO, ticking("theo"), task)).rejects.toMatchObject({
      name: "AbortError",
    });
    expect(await stateOf(phone)).toEqual(before);
  }
  phone.connection.failNextWrite();
  await expect(importInto(phone.diary, DAYLIO, ticking("theo"))).rejects.toThrow(WriteError);
  expect(await stateOf(phone)).toEqual(before);
});

test("a purpose is also known by the name that the app shows", async () => {
  const { diary } = await openTestDiary();
  const aids = { ...IMPORT_AIDS, purposeName: ({ label }) => (label === "Meal" ? "식사" : label) };
  const { newPurposes } = (
    await openFile(diary, "날짜,친구,목적\n2024-03-05,민아,식사", aids)
  ).plan(NO_CHOICES);
  expect(newPurposes).toEqual([]);
});

test("one of our own backups is left to the restore", async () => {
  const { diary, backup } = await smallDiaryWithBackup();
  expect(await diary.openImport(memorySource(backup), IMPORT_AIDS)).toBeNull();
});

test.each([
  ["an Excel workbook", () => zipSync({ "xl/workbook.xml": photo(1) }), "workbook"],
  ["some other ZIP", () => zipSync({ "a.txt": photo(1) }), "unknown"],
  ["a ZIP that was cut short", () => DAYLIO.slice(0, -40), "damaged"],
  ["a Daylio backup of nonsense", () => zipSync({ "backup.daylio": strToU8("e30=") }), "damaged"],
])("%s is refused", async (_, make, cause) => {
  const { diary } = await openTestDiary();
  await expect(openFile(diary, make())).rejects.toMatchObject({ problem: { cause } });
});

test("more than 50 MB is refused before it is read or unpacked", async () => {
  const { diary } = await openTestDiary();
  const tooLarge = { problem: { cause: "tooLarge" } };
  const start = memorySource(strToU8("Date"));
  await expect(diary.openImport({ ...start, size: 50_000_001 }, IMPORT_AIDS)).rejects.toMatchObject(
    tooLarge,
  );

  const zip = Buffer.from(zipSync({ "me.ics": photo(1) }));
  zip.writeUInt32LE(50_000_001, zip.indexOf("PK\x01\x02") + 24);
  await expect(openFile(diary, zip)).rejects.toMatchObject(tooLarge);
});

const samples = process.env.PUBLIC_IMPORTS ?? "";

test.skipIf(!existsSync(samples)).each([
  ["daylio-2021.csv", ticking("music"), ["2021-09-27T23:00", "2021-09-28T22:00"]],
  ["daylio-2026.csv", ticking("pondering"), ["2026-03-30T20:18"]],
  ["english.daylio", ticking("menage"), ["2023-01-04T20:00", "2023-01-24T09:59"]],
  [
    "google-moved-event.ics",
    { ...NO_CHOICES, added: ["Karaoke"] },
    ["2021-11-26T21:30", "2021-12-17T21:30", "2022-01-28T21:30"],
  ],
])("the public sample %s", async (name, choices, firstStarts) => {
  const phone = await openTestDiary();
  await importInto(phone.diary, readFileSync(join(samples, name)), choices);
  const { meetups } = await stateOf(phone);
  expect(meetups.slice(0, 3).map(({ startAt }) => startAt)).toEqual(firstStarts);
});
