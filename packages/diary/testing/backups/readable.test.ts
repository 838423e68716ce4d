import { randomUUID } from "node:crypto";
import { cleanLine } from "@meetup/model";
import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync } from "fflate";
import { expect, test } from "vitest";
import { rezip, smallDiaryWithBackup, stateOf } from "../backup-helpers.ts";
import { importInto } from "../imports.ts";
import { backupOf, openTestDiary, restoreInto } from "../index.ts";

const fileOf = async ({ diary }, name) => unzipSync(await backupOf(diary))[name];

/** All that a row of the CSV says, for each meetup. */
async function meetupsOf(phone) {
  const { meetups } = await stateOf(phone);
  const details = await Promise.all(meetups.map(({ id }) => phone.diary.meetups.get(id)));
  return details.map(({ startAt, place, memo, purposeLabel, friends }) => [
    startAt,
    place,
    memo,
    purposeLabel,
    friends.map(({ name }) => name).sort(),
  ]);
}

const awkward = fc
  .array(
    fc.constantFrom(..."=+-@'\",;|&\t\n <>", "<b>", "&amp;", "민", "ש", "é", "👨‍👩‍👧", "a", "(—)"),
    { maxLength: 2 },
  )
  .chain((start) => fc.constantFrom("", "x", " y", "=1").map((end) => start.join("") + end));
const line = awkward.map(cleanLine).filter(Boolean);

test("meetups.csv imports again to the same meetups, and no cell starts a formula", async () => {
  const diaries = fc.record({
    names: fc.array(fc.oneof(line, fc.constantFrom("Mina", "Mína", "-")), { maxLength: 3 }),
    label: line,
    texts: fc.array(fc.record({ place: awkward, memo: awkward }), { minLength: 1, maxLength: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(diaries, async ({ names, label, texts }) => {
      const [phone, other] = [await openTestDiary(), await openTestDiary()];
      const friends = await Promise.all(names.map((name) => phone.addFriend(name)));
      const purposeId = randomUUID();
      await phone.diary.purposes.save({ id: purposeId, label });
      for (const [index, text] of texts.entries()) {
        await phone.addMeetup("2026-03-04T00:00", friends.slice(index), { ...text, purposeId });
      }
      const csv = await fileOf(phone, "meetups.csv");
      await importInto(other.diary, csv);
      expect(await meetupsOf(other)).toEqual(await meetupsOf(phone));
      expect(await importInto(phone.diary, csv)).toMatchObject({ meetups: 0 });

      expect(csv.slice(0, 3)).toEqual(Uint8Array.of(0xef, 0xbb, 0xbf));
      const cells = strFromU8(csv).match(/"(?:[^"]|"")*"/g);
      expect(cells.filter((cell) => /^"\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test("no text becomes a formula in a spreadsheet that splits at another separator", async () => {
  const [phone, other] = [await openTestDiary(), await openTestDiary()];
  const friend = await phone.addFriend("b;=2");
  for (const text of ["a;=1+1", "a; +1", 'a;"=1', "a;'=1", "a|@b", "a\t=1", "a\n\n- b", ";;＝1"]) {
    await phone.addMeetup("2026-03-04T10:00", [friend], { place: text, memo: text });
  }
  const csv = await fileOf(phone, "meetups.csv");
  const cells = strFromU8(csv).split(/[;|\t\n]/);
  expect(cells.filter((cell) => /^[\s"]*[=+\-@＝]/.test(cell))).toEqual([]);
  await importInto(other.diary, csv);
  expect(await meetupsOf(other)).toEqual(await meetupsOf(phone));
});

test("namesakes stay two people through meetups.csv, also in a later import", async () => {
  const [phone, other] = [await openTestDiary(), await openTestDiary()];
  const first = await phone.addFriend("Mina");
  phone.clock.advanceMinutes(1);
  const second = await phone.addFriend("Mina");
  await phone.addMeetup("2026-03-04T10:00", [second]);
  await phone.addMeetup("2026-03-05T10:00", [first]);
  await importInto(other.diary, await fileOf(phone, "meetups.csv"));
  await phone.addMeetup("2026-03-06T10:00", [second]);
  await importInto(other.diary, await fileOf(phone, "meetups.csv"));

  const { friends, meetupFriends } = await stateOf(other);
  const [a, b] = friends.map(({ id }) => id);
  expect(friends.map(({ name }) => name)).toEqual(["Mina", "Mina"]);
  expect(meetupFriends.map(({ friendId }) => friendId)).toEqual([b, a, b]);
});

test("the book has a section for each year, shows the user's text as text, and only photos that it has", async () => {
  const phone = await smallDiaryWithBackup();
  const attack = '"><script>alert(1)</script>';
  const friend = await phone.addFriend("<i>", { note: attack });
  await phone.diary.profile.save({ name: "</title><i>" });
  await phone.addMeetup("2019-05-01T10:00", [friend], { place: attack, memo: `${attack}&amp;` });
  const [lost] = phone.photoFiles.files.keys();
  phone.photoFiles.files.delete(lost);

  const files = unzipSync(await backupOf(phone.diary));
  const book = strFromU8(files["index.html"]);
  expect(book).not.toMatch(/<script|<i>|https?:/);
  expect(book).toContain("&quot;>&lt;script>alert(1)&lt;/script>&amp;amp;");
  const { meetups } = await stateOf(phone);
  const years = [...new Set(meetups.map(({ startAt }) => startAt.slice(0, 4)))];
  expect(book.match(/(?<=<h2>)\d+/g)).toEqual(years);
  expect(book.match(/<article>/g)).toHaveLength(meetups.length);
  const photos = Object.keys(files).filter((name) => name.startsWith("photos/"));
  expect(book.match(/(?<= src=")[^"]+/g).sort()).toEqual(photos.sort());
});

test("a restore ignores both files", async () => {
  const phone = await smallDiaryWithBackup();
  const [junk, other] = [strToU8("Date,Who\n2020-01-01,Stranger"), await openTestDiary()];
  await restoreInto(
    other.diary,
    rezip(phone.backup, (files) => ({ ...files, "index.html": junk, "meetups.csv": junk })),
  );
  expect(await meetupsOf(other)).toEqual(await meetupsOf(phone));
});

test("the book gives birthdays, and a hat to whoever is met on theirs", async () => {
  const phone = await openTestDiary();
  const mina = await phone.addFriend("Mina", { birthday: "02-29" });
  const archivedAt = "2026-06-01T00:00:00.000Z";
  const omar = await phone.addFriend("Omar", { birthday: "03-01", archivedAt });
  await phone.addMeetup("2026-02-28T10:00", [mina, omar]);
  await phone.addMeetup("2026-03-01T10:00", [mina, omar]);
  const [cover, party, dayAfter] = strFromU8(await fileOf(phone, "index.html")).split("<article>");
  expect(cover).toMatch(/Mina<em>.*02-29/);
  expect(cover).not.toContain("03-01");
  expect(party.match(/#hat|Birthday|Mina|Omar/g)).toEqual(["#hat", "Mina", "Birthday", "Omar"]);
  expect(dayAfter).not.toMatch(/#hat|Birthday/);
});
