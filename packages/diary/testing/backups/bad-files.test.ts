import { BackupError } from "@meetup/backup";
import { strToU8, unzipSync, zipSync } from "fflate";
import { beforeAll, expect, test, vi } from "vitest";
import { rezip, smallDiaryWithBackup, stateOf, withJson, withJsonText } from "../backup-helpers.ts";
import { backupOf, memorySource, openTestDiary, restoreInto } from "../index.ts";
import { bytesOf, LUNCH, photoFile, saveWithFiles } from "../small-diary.ts";

const COVER = LUNCH.photos[0];
let original;
let backup;
beforeAll(async () => {
  original = await smallDiaryWithBackup();
  backup = Buffer.from(original.backup);
});

/** Why the file was refused, having checked that nothing changed. */
async function problemOf(source) {
  const phone = await openTestDiary();
  const before = await stateOf(phone);
  const error = await phone.diary.backups.check(source).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(BackupError);
  expect(await stateOf(phone)).toEqual(before);
  return error.problem;
}

/** Edits an entry's header in the table of contents, and the same field in its local header. */
function patched(zip, name, centralOffset, bytes, value) {
  const copy = Buffer.from(zip);
  const central = copy.lastIndexOf(name) - 46;
  copy.writeUIntLE(value, central + centralOffset, bytes);
  copy.writeUIntLE(value, copy.readUInt32LE(central + 42) + centralOffset - 2, bytes);
  return copy;
}
const declaringSize = (zip, name, size) => patched(zip, name, 24, 4, size);

function flipped(at) {
  const copy = Buffer.from(backup);
  copy[at] ^= 0x10;
  return copy;
}

test.each([
  ["a photo", () => bytesOf(COVER), { cause: "notZip" }],
  ["a bare diary.json", () => unzipSync(backup)["diary.json"], { cause: "notZip" }],
  ["an empty file", () => new Uint8Array(), { cause: "cutShort" }],
  ["half a backup", () => backup.subarray(0, backup.length / 2), { cause: "cutShort" }],
  ["a backup without its last byte", () => backup.subarray(0, -1), { cause: "cutShort" }],
  ["an empty ZIP", () => zipSync({}), { cause: "notDiary" }],
  ["a ZIP of other things", () => zipSync({ "cv.txt": strToU8("Hi") }), { cause: "notDiary" }],
  [
    "another app's diary.json",
    () => withJsonText(backup, () => '{"days":[]}'),
    { cause: "notDiary" },
  ],
  ["broken JSON", () => withJsonText(backup, (text) => text.slice(0, 99)), { cause: "notJson" }],
  [
    "JSON saved as Latin-1",
    () => rezip(backup, () => ({ "diary.json": Buffer.from('{"format":1,"a":"é"}', "latin1") })),
    { cause: "notJson" },
  ],
  ["a newer format", () => withJsonText(backup, () => '{"format":99}'), { cause: "newer" }],
  [
    "two backups in one ZIP",
    () => zipSync({ a: unzipSync(backup), b: unzipSync(backup) }),
    { cause: "severalDiaries" },
  ],
  [
    "a changed byte in a photo",
    () => flipped(backup.indexOf(Buffer.from(bytesOf(COVER))) + 5),
    { cause: "damaged", entry: COVER.fileUri },
  ],
  ["a changed byte in diary.json", () => flipped(200), { cause: "damaged", entry: "diary.json" }],
  ["a password", () => patched(backup, "diary.json", 8, 2, 1), { cause: "locked" }],
  [
    "a compression that few tools know",
    () => patched(backup, "diary.json", 10, 2, 14),
    { cause: "unsupportedMethod", entry: "diary.json" },
  ],
  [
    "too much JSON",
    () => declaringSize(backup, "diary.json", 200_000_001),
    { cause: "entryTooLarge", entry: "diary.json", limit: 200_000_000 },
  ],
  [
    "too large a photo",
    () => declaringSize(backup, COVER.fileUri, 50_000_001),
    { cause: "entryTooLarge", entry: COVER.fileUri, limit: 50_000_000 },
  ],
])("%s is refused with its cause", async (_, make, problem) => {
  expect(await problemOf(memorySource(make()))).toEqual(problem);
});

test.each([
  ["its format as text", (json) => (json.format = "1"), "format"],
  ["no meetups list", (json) => delete json.meetups, "meetups"],
])("a diary.json with %s is refused, naming the section", async (_, edit, section) => {
  const problem = await problemOf(memorySource(withJson(backup, edit)));
  expect(problem).toEqual({ cause: "missingSection", section });
});

test("a file that can't be read is not called damaged", async () => {
  const source = { ...memorySource(backup), read: () => Promise.reject(new Error("Offline")) };
  expect(await problemOf(source)).toEqual({ cause: "unreadable" });
});

test("a photo that unpacks to more than it declares is stopped early", async () => {
  const large = new Uint8Array(12_000_000);
  const files = { ...unzipSync(backup), [COVER.fileUri]: large };
  const bomb = declaringSize(zipSync(files, { level: 0 }), COVER.fileUri, 1000);
  const source = memorySource(bomb);
  const read = vi.spyOn(source, "read");

  expect(await problemOf(source)).toEqual({ cause: "damaged", entry: COVER.fileUri });
  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(
    bomb.length / 3,
  );
});

test("a small file whose photos would fill the disk is refused before any is unpacked", async () => {
  const phone = await smallDiaryWithBackup();
  const photos = Array.from({ length: 5 }, (_, n) => photoFile(50 + n));
  await saveWithFiles(phone, { ...LUNCH, photos });
  const bomb = photos.reduce(
    (zip, { fileUri }) => declaringSize(zip, fileUri, 50_000_000),
    await backupOf(phone.diary),
  );
  expect(await problemOf(memorySource(bomb))).toEqual({ cause: "archiveTooLarge" });
});

test("whichever byte of the table of contents changes, a backup is refused or restores whole", async () => {
  const whole = await stateOf(original);
  const directoryStart = backup.readUInt32LE(backup.length - 6);
  for (let at = directoryStart; at < backup.length; at += 1) {
    const phone = await openTestDiary();
    const outcome = await restoreInto(phone.diary, flipped(at)).then(
      () => stateOf(phone),
      (error) => (error instanceof BackupError ? whole : error),
    );
    expect(outcome, `byte ${at}`).toEqual(whole);
  }
});
