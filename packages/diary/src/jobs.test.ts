import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createQueue } from "@meetup/model";
import { createRandom } from "@meetup/sample";
import { connectToSqlite } from "@meetup/storage/testing";
import { expect, onTestFinished, test, vi } from "vitest";
import { beforeEachCall } from "../testing/before-each-call.ts";
import { daylioBackup, openFile, ticking } from "../testing/imports.ts";
import {
  backupOf,
  createMemorySink,
  memorySource,
  openTestDiary,
  restoreInto,
} from "../testing/index.ts";
import {
  CLIMB,
  DRAFT,
  fillSmallDiary,
  fixedId,
  LUNCH,
  photoFile,
  saveWithFiles,
} from "../testing/small-diary.ts";
import { eraseClosedDiary, openDiary, setDiaryAside } from "./index.ts";
import { createJobs } from "./jobs.ts";

const SEEDS = Number(process.env.JOB_SEEDS ?? 2);
const JOBS = ["backup", "restore", "import", "undo", "scrub", "repair", "erase"];

const RESTORED = {
  ...LUNCH,
  id: fixedId(50),
  startAt: "2025-05-05T10:00",
  photos: [51, 52].map((n) => photoFile(n)),
};
const IMPORTED = { startAt: "2024-03-06T09:05", photos: ["a", "b"] };
const TYPED = { ...LUNCH, id: DRAFT.id, startAt: "2027-01-20T08:00", photos: DRAFT.photos };
const AFTER_ERASE = {
  ...LUNCH,
  id: fixedId(60),
  startAt: "2027-01-21T08:00",
  friendIds: [],
  photos: [photoFile(61)],
};

const DAYLIO = daylioBackup(
  [{ at: IMPORTED.startAt, activities: ["Ava"], photos: IMPORTED.photos }],
  {},
  { a: Uint8Array.of(1), b: Uint8Array.of(2) },
);
const otherPhone = await openTestDiary();
await saveWithFiles(otherPhone, { ...RESTORED, friendIds: [] });
const BACKUP = await backupOf(otherPhone.diary);

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

/** A small diary with an editor's draft. Every call takes a random time, and a file's write longest. */
async function slowPhone(pause: (most: number) => Promise<void>) {
  const folder = mkdtempSync(join(tmpdir(), "jobs-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "diary.db");
  const phone = await openTestDiary({ path });
  await phone.connection.exec("PRAGMA synchronous = OFF");
  await fillSmallDiary(phone);
  await phone.photoFiles.write(DRAFT.photos[0].fileUri, Uint8Array.of(1));
  await phone.diary.drafts.save(DRAFT);
  await phone.diary.close();
  const connect = async () => connectToSqlite(path);
  return {
    ...phone,
    device: beforeEachCall({ ...phone.device, connect }, (call) =>
      pause(call === "write" ? 200 : 4),
    ),
  };
}

async function race(names: string[], seed: number) {
  const random = createRandom(seed);
  async function pause(most: number) {
    for (let turns = random.below(most); turns > 0; turns -= 1) await new Promise(setImmediate);
  }
  const { device, clock, photoFiles, reminders } = await slowPhone(pause);
  const diary = await openDiary(device);
  const checked = await diary.backups.check(memorySource(BACKUP));
  const file = await openFile(diary, DAYLIO);
  const offer = await diary.meetups.delete(LUNCH.id);

  let current = diary;
  const inTurn = createQueue();
  async function relaunch(whileClosed) {
    await current.close();
    await whileClosed(device);
    current = await openDiary(device);
  }
  const start = {
    backup: async () => {
      const sink = createMemorySink();
      const report = await diary.backups.backUp(sink).catch(() => null);
      expect(sink.state).toBe(report ? "finished" : "discarded");
      if (!report) return false;
      expect(report.flaws).toEqual([]);
      const restored = await restoreInto((await openTestDiary()).diary, sink.bytes());
      expect(restored).toMatchObject({ meetups: report.meetups, photos: report.photos });
      return true;
    },
    restore: () => succeeds(checked.restore()),
    import: () => succeeds(file.write(ticking("ava"))),
    undo: () => succeeds(offer.undo()),
    scrub: () => succeeds(diary.scrub()),
    repair: () => inTurn(() => relaunch(setDiaryAside)).then(() => true),
    erase: () =>
      inTurn(async () => {
        await relaunch(eraseClosedDiary);
        await saveWithFiles({ diary: current, photoFiles }, AFTER_ERASE);
        return true;
      }),
  };

  // A late tap reaches the first diary, even while it closes or after it has been replaced.
  const soon = () => pause(2 ** random.below(9));
  const [isSaved, ...results] = await Promise.all([
    random.below(2) === 1 && soon().then(() => succeeds(diary.meetups.save(TYPED))),
    start[names[0]](),
    soon().then(start[names[1]]),
  ]);
  const did = (job) => names.some((name, at) => name === job && results[at]);
  const isErased = did("erase");
  // Only closing stops a job, and only the import's own offer ends the Undo.
  for (const name of isErased || did("repair") ? [] : names)
    expect(did(name) || (name === "undo" && did("import")), name).toBe(true);
  if (isErased) expect([...photoFiles.files.keys()]).toEqual([AFTER_ERASE.photos[0].fileUri]);

  await relaunch(() => clock.advanceMinutes(1));
  await Promise.all([current.sweep(), current.reminders.settle()]);
  const acknowledged = isErased
    ? [AFTER_ERASE]
    : [
        CLIMB,
        isSaved && TYPED,
        did("undo") && LUNCH,
        did("restore") && RESTORED,
        did("import") && IMPORTED,
      ].filter(Boolean);
  const listed = await current.meetups.list({ order: "newest" }, null);
  const meetups = await Promise.all(listed.map(({ id }) => current.meetups.get(id)));
  const outline = ({ startAt, photos }) => [startAt, photos.length];
  expect(meetups.map(outline), `seed ${seed}`).toEqual(acknowledged.map(outline));

  const draft = await current.drafts.get(DRAFT.id);
  expect(draft?.place).toBe(isErased || isSaved ? undefined : DRAFT.place);
  const owned = [...meetups, draft].flatMap((owner) => owner?.photos ?? []);
  expect(new Set(photoFiles.files.keys())).toEqual(new Set(owned.map(({ fileUri }) => fileUri)));
  expect(await reminders.pending()).toHaveLength(isErased ? 0 : 1);
  await current.close();
}

test.each(
  JOBS.flatMap((first) => JOBS.map((second) => [first, second])).map((pair, at) => [...pair, at]),
)(
  "%s and then %s, with a form open, leave nothing lost, revived or stuck",
  async (first, second, pair) => {
    for (let seed = 0; seed < SEEDS; seed += 1) await race([first, second], pair * 1000 + seed);
  },
  SEEDS * 10_000,
);

test("closing the diary cancels a running backup, and waits until its file is gone", async () => {
  const phone = await openTestDiary();
  await fillSmallDiary(phone);
  const sink = createMemorySink();
  let stateOnceClosed;
  sink.write = async () => {
    stateOnceClosed ??= phone.diary.close().then(() => sink.state);
    await new Promise(setImmediate);
  };
  await expect(phone.diary.backups.backUp(sink)).rejects.toThrow(/abort/);
  expect(await stateOnceClosed).toBe("discarded");
});

test("a job that is cancelled while it waits never starts, and an Undo waits for no job", async () => {
  const jobs = createJobs();
  const long = Promise.withResolvers();
  const waiting = new AbortController();
  const work = vi.fn();
  void jobs.run({}, () => long.promise);
  const second = jobs.run({ signal: waiting.signal }, work);
  expect(await jobs.runAtOnce(async () => "undone")).toBe("undone");
  waiting.abort();
  long.resolve();
  await expect(second).rejects.toBe(waiting.signal.reason);
  expect(work).not.toHaveBeenCalled();
});
