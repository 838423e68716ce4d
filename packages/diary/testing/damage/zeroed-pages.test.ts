// DAMAGE_TRIALS=60 runs the full set, of which the default trials are the first.
import { mkdtempSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { createRandom, sampleDiary } from "@meetup/sample";
import { afterAll, beforeAll, expect, test } from "vitest";
import { openDiary } from "../../src/index.ts";
import { stateOf } from "../backup-helpers.ts";
import { diskDevice } from "../disk-diary.ts";
import { createMemorySink, restoreInto } from "../memory-backups.ts";
import { bytesOf } from "../small-diary.ts";
import { openTestDiary } from "../test-diary.ts";
import { PAGE, phoneWith } from "./damaged-phone.ts";

const MEETUPS = 2000;
const random = createRandom(11);
const TRIALS = Array.from({ length: Number(process.env.DAMAGE_TRIALS ?? 3) }, () =>
  random.below(1_000_000),
);

const source = mkdtempSync(join(tmpdir(), "diary-sound-"));
const records = sampleDiary({ seed: 1, size: MEETUPS, today: "2027-01-21" });
const originals = new Map(records.meetups.map((meetup) => [meetup.id, meetup]));
const tally = { trials: 0, wouldNotOpen: 0, saved: 0, whole: 0, leastWhole: MEETUPS };

beforeAll(async () => {
  const device = diskDevice(source);
  const diary = await openDiary(device);
  await diary.addRecords(records);
  for (const photo of records.photos) await device.photoFiles.write(photo.fileUri, bytesOf(photo));
  await diary.close();
});

afterAll(() => {
  rmSync(source, { recursive: true });
  if (process.env.DAMAGE_TRIALS) console.log({ ...tally, of: tally.trials * MEETUPS });
});

const hasItsMemo = ({ id, memo }) => memo === originals.get(id).memo;

/** The least that a report may say is that no more is lost than it counts. */
function expectReported({ meetups, photos, meetupFriends }, { losses, flaws }) {
  const repaired = flaws.filter(({ kind }) => kind === "meetups").length;
  expect(meetups.length + (losses?.meetups ?? 0)).toBe(MEETUPS);
  expect(meetups.filter((meetup) => !hasItsMemo(meetup)).length).toBeLessThanOrEqual(
    (losses?.memos ?? 0) + repaired,
  );
  expect(photos.length + (losses?.photos ?? 0)).toBe(records.photos.length);
  expect(meetupFriends).toHaveLength(records.meetupFriends.length);
}

test.each(TRIALS)("a zeroed page ends in a backup and a sound diary (seed %i)", async (choice) => {
  const phone = phoneWith(source);
  phone.zeroPage(1 + (choice % (statSync(phone.path).size / PAGE)));

  const opened = await openDiary(phone.device).catch((error) => {
    expect(error.reason).toBe("damaged");
    tally.wouldNotOpen += 1;
  });
  const diary = opened ?? (await phone.repair());
  const sink = createMemorySink();
  const report = await diary.backups.backUp(sink);
  await diary.close();
  const elsewhere = await openTestDiary();
  await restoreInto(elsewhere.diary, sink.bytes());
  expectReported(await stateOf(elsewhere), diary.repair ?? report);

  const repaired = opened ? await phone.repair() : diary;
  if (opened) await repaired.close();
  const contents = await phone.contents();
  expectReported(contents, repaired.repair);

  const whole = contents.meetups.filter((m) => isDeepStrictEqual(m, originals.get(m.id))).length;
  tally.trials += 1;
  tally.saved += contents.meetups.length;
  tally.whole += whole;
  tally.leastWhole = Math.min(tally.leastWhole, whole);
});
