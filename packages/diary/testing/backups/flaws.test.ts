import { mendContents } from "@meetup/backup";
import { createRandom } from "@meetup/sample";
import { expect, test } from "vitest";
import { smallDiaryWithBackup, stateOf, withJson } from "../backup-helpers.ts";
import { createMemorySink, memorySource, openTestDiary, restoreInto } from "../index.ts";
import { CLIMB, CLIMBING, fixedId, LUNCH, photoFile } from "../small-diary.ts";

const COVER = LUNCH.photos[0];
const named = (kind, fate, name) => ({ kind, fate, name, startAt: null });
const atLunch = (kind, fate) => ({ kind, fate, name: LUNCH.place, startAt: LUNCH.startAt });
// As the first release stored half an emoji.
const BROKEN_LABEL = "Board gamenite\ufffd\ufffd\ufffd";

test.each([
  [
    "a label of 14 letters and half an emoji",
    (j) =>
      Object.assign(j, { format: 1 }).purposes.splice(8, 1, {
        ...j.purposes[8],
        label: BROKEN_LABEL,
      }),
    [named("purposes", "repaired", BROKEN_LABEL.slice(0, 15))],
  ],
  [
    "a colour that doesn't exist",
    (j) => (j.friends[0].colorIndex = 12),
    [named("friends", "repaired", "Mina")],
  ],
  ["no name", (j) => (j.friends[0].name = " "), [named("friends", "repaired", "?")]],
  [
    "a timestamp in words",
    (j) => (j.friends[0].createdAt = "today"),
    [named("friends", "repaired", "Mina")],
  ],
  ["a null for a friend", (j) => j.friends.push(null), [named("friends", "leftOut", "")]],
  [
    "an id used twice",
    (j) => j.friends.push({ ...j.friends[0], name: "Twin" }),
    [named("friends", "leftOut", "Twin")],
  ],
  [
    "a delay that doesn't exist",
    (j) => (j.profile.reminderDelayHours = 2),
    [named("profile", "repaired", "Sol")],
  ],
  [
    "too long a memo",
    (j) => (j.meetups[0].memo = "x".repeat(2001)),
    [atLunch("meetups", "repaired")],
  ],
  [
    "two dates that disagree",
    (j) => (j.meetups[0].dateKey = "2026-12-25"),
    [atLunch("meetups", "repaired")],
  ],
  [
    "30 February",
    (j) => (j.meetups[0].startAt = "2027-02-30T10:00"),
    [{ ...atLunch("meetups", "repaired"), startAt: "2026-12-24T18:00" }],
  ],
  [
    "a missing purpose",
    (j) => (j.meetups[0].purposeId = fixedId(99)),
    [atLunch("meetups", "repaired")],
  ],
  ["a missing friend", (j) => j.friends.pop(), [atLunch("meetupFriends", "leftOut")]],
  [
    "a path of its own",
    (j) => (j.photos[0].fileUri = "../diary.db"),
    [atLunch("photos", "repaired")],
  ],
  [
    "a photo of no meetup",
    (j) => j.photos.push({ ...photoFile(50), meetupId: fixedId(99), order: 0 }),
    [named("photos", "leftOut", "")],
  ],
])("a backup with %s names the record, and restores the rest", async (_, edit, expected) => {
  const original = await smallDiaryWithBackup();
  const phone = await openTestDiary();
  const { flaws, restore } = await phone.diary.backups.check(
    memorySource(withJson(original.backup, edit)),
  );
  expect(flaws).toEqual(expected);
  expect(await restore()).toMatchObject({ meetups: 2, purposes: 1, photos: 3 });
  expect((await stateOf(phone)).files).toEqual((await stateOf(original)).files);
});

test("photos past a meetup's limit are named, and a bad id keeps its links", async () => {
  const { backup } = await smallDiaryWithBackup();
  const edited = withJson(backup, (json) => {
    const more = Array.from({ length: 9 }, (_, n) => ({ ...json.photos[1], ...photoFile(50 + n) }));
    json.photos.push(...more);
    Object.assign(json, JSON.parse(JSON.stringify(json).replaceAll(LUNCH.id, "../../x")));
  });
  const phone = await openTestDiary();
  const { flaws, restore } = await phone.diary.backups.check(memorySource(edited));
  expect(flaws.filter(({ fate }) => fate === "leftOut")).toEqual([atLunch("photos", "leftOut")]);
  expect(await restore()).toMatchObject({ meetups: 2, photos: 11 });
  expect((await stateOf(phone)).meetupFriends).toHaveLength(3);
  expect(await restoreInto(phone.diary, edited)).toMatchObject({ meetups: 0, kept: 0 });
});

test("a stored record that breaks the rules is repaired in the backup, and reported", async () => {
  const { diary, connection } = await smallDiaryWithBackup();
  await connection.run("UPDATE purposes SET label = ? WHERE id = ?", [BROKEN_LABEL, CLIMBING.id]);
  const sink = createMemorySink();
  expect((await diary.backups.backUp(sink)).flaws).toMatchObject([
    { kind: "purposes", fate: "repaired" },
  ]);

  const next = await openTestDiary();
  const { flaws, restore } = await next.diary.backups.check(memorySource(sink.bytes()));
  expect(flaws).toEqual([]);
  await restore();
  expect((await next.diary.meetups.get(CLIMB.id)).purposeId).toBe(CLIMBING.id);
});

test("whichever bit of a record flips, what is mended restores, with every meetup", async () => {
  const { files: _, ...whole } = await stateOf(await smallDiaryWithBackup());
  const { backup } = await smallDiaryWithBackup();
  const random = createRandom(11);
  for (let trial = 0; trial < 200; trial += 1) {
    const raw = { ...structuredClone(whole), origins: [] };
    const records = Object.values(raw).flat();
    const record = records[random.below(records.length)];
    const field = Object.keys(record)[random.below(Object.keys(record).length)];
    const bytes = Buffer.from(String(record[field]) || " ");
    bytes[random.below(bytes.length)] ^= 1 << random.below(8);
    record[field] =
      typeof record[field] === "number" ? record[field] ^ (1 << random.below(8)) : bytes.toString();

    const { contents } = mendContents(raw, whole.profile.createdAt);
    expect(mendContents(contents, whole.profile.createdAt)).toEqual({ contents, flaws: [] });
    const phone = await openTestDiary();
    const restored = await restoreInto(
      phone.diary,
      withJson(backup, (json) => Object.assign(json, contents)),
    );
    expect(restored.meetups, JSON.stringify(record)).toBe(2);
  }
});

test.each([
  ["zeroed", (jpeg) => jpeg.fill(0), "missing", 2],
  ["cut short", (jpeg) => jpeg.subarray(0, 500), "damaged", 3],
  ["zeroed at its end", (jpeg) => jpeg.fill(0, 512), "damaged", 3],
  ["zeroed in its middle", (jpeg) => jpeg.fill(0, 4096, 3 * 4096), "damaged", 3],
])(
  "a photo that was %s is reported, and a good backup refills it",
  async (_, wear, fate, photos) => {
    const { diary, photoFiles } = await smallDiaryWithBackup();
    const jpeg = new Uint8Array([0xff, 0xd8, 0xff, ...Array(30_000).fill(7), 0xff, 0xd9]);
    // A plain area of the picture.
    jpeg.fill(0, 16_000, 26_000);
    const [good, bad] = [createMemorySink(), createMemorySink()];
    await photoFiles.write(COVER.fileUri, jpeg);
    expect((await diary.backups.backUp(good)).flaws).toEqual([]);
    await photoFiles.write(COVER.fileUri, wear(jpeg.slice()));

    expect(await diary.backups.backUp(bad)).toMatchObject({
      photos,
      flaws: [atLunch("photos", fate)],
    });
    expect(await restoreInto(diary, good.bytes())).toMatchObject({ refilledPhotos: 1 });
    expect(await restoreInto(diary, bad.bytes())).toMatchObject({ refilledPhotos: 0 });
    expect(await photoFiles.read(COVER.fileUri)).toEqual(jpeg);
  },
);
