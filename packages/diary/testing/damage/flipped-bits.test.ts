// DAMAGE_TRIALS=1000 runs the full set, of which the default trials are the first.
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createRandom, sampleDiary } from "@meetup/sample";
import { afterAll, beforeAll, expect, test } from "vitest";
import { openDiary } from "../../src/index.ts";
import { databaseIn, diskDevice } from "../disk-diary.ts";
import { PAGE, phoneWith, repairAndRead } from "./damaged-phone.ts";

const random = createRandom(5);
const TRIALS = Array.from({ length: Number(process.env.DAMAGE_TRIALS ?? 10) }, () =>
  random.below(2 ** 30),
);

const source = mkdtempSync(join(tmpdir(), "diary-sound-"));
const sample = sampleDiary({ seed: 1, size: 40, today: "2027-01-21" });
const notMet = Array.from({ length: 60 }, (_, n) => ({
  ...sample.friends[0],
  id: random.id(),
  name: `Not met ${n}`,
}));
const climbing = { id: random.id(), label: "Bouldering", builtIn: false, sortOrder: 50 };
const [first, ...others] = sample.meetups;
const records = {
  ...sample,
  friends: [...sample.friends, ...notMet],
  purposes: [...sample.purposes, climbing],
  meetups: [{ ...first, purposeId: climbing.id }, ...others],
};

beforeAll(async () => {
  const diary = await openDiary(diskDevice(source));
  await diary.addRecords(records).finally(diary.close);
});
afterAll(() => rmSync(source, { recursive: true }));

function repairFlipped(at, bit) {
  const phone = phoneWith(source);
  phone.spoil((bytes) => bytes.fill(bytes[at] ^ (1 << bit), at, at + 1));
  return repairAndRead(phone);
}

function expectNoFriendMadeUpOrHidden({ friends, losses, flaws }) {
  expect(friends.length).toBeLessThanOrEqual(records.friends.length);
  const isReported = losses.unusedNames || flaws.some(({ kind }) => kind === "friends");
  if (!isReported) expect(friends).toHaveLength(records.friends.length);
}

test.each([
  ["friend", sample.meetupFriends[0].friendId],
  ["purpose", climbing.id],
  ["meetup", first.id],
])("a flipped bit in one copy of a %s's id changes nothing", async (_, id) => {
  const sound = await repairAndRead(phoneWith(source));
  const copies = [...readFileSync(databaseIn(source), "latin1").matchAll(new RegExp(id, "g"))];
  const oneOnEachPage = new Map(copies.map(({ index }) => [Math.floor(index / PAGE), index]));
  expect(oneOnEachPage.size).toBeGreaterThan(2);
  for (const [page, at] of oneOnEachPage) {
    expect(await repairFlipped(at + (page % 36), page % 8)).toEqual(sound);
  }
});

test.each(TRIALS)("a flipped bit neither makes up a friend nor hides one (seed %i)", async (n) => {
  const { length } = readFileSync(databaseIn(source));
  expectNoFriendMadeUpOrHidden(await repairFlipped((n >> 3) % length, n % 8));
});

test("a repair says when friends with no meetups may be lost", async () => {
  expect((await repairAndRead(phoneWith(source))).losses.unusedNames).toBe(false);
  const phone = phoneWith(source);
  const root = phone.rootOf("friends");
  const lastLeaf = readFileSync(phone.path).readUint32BE((root - 1) * PAGE + 8);
  phone.zeroPage(lastLeaf);
  const { friends, losses } = await repairAndRead(phone);
  expect(friends.length).toBeLessThan(records.friends.length);
  expect(losses.unusedNames).toBe(true);

  // The page's header and its first pointers.
  for (let at = 0; at < 12; at++) {
    expectNoFriendMadeUpOrHidden(await repairFlipped((lastLeaf - 1) * PAGE + at, at % 3));
  }
});
