import { randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createRandom } from "@meetup/sample";
import { expect, onTestFinished, test } from "vitest";
import { stateOf } from "../testing/backup-helpers.ts";
import { openTestDiary, purposeId } from "../testing/index.ts";
import { CLIMB, CLIMBING, DRAFT, fillSmallDiary, LUNCH, MINA } from "../testing/small-diary.ts";
import { eraseClosedDiary, openDiary, WriteError } from "./index.ts";

async function smallDiary() {
  const phone = await openTestDiary();
  await fillSmallDiary(phone);
  return { ...phone, has: ({ photos }) => phone.photoFiles.files.has(photos[0].fileUri) };
}

test.each([
  ["meetups", CLIMB.id],
  ["friends", MINA.id],
  ["purposes", CLIMBING.id],
])("Undo brings back all of one of the %s", async (kind, id) => {
  const phone = await smallDiary();
  const draft = { ...DRAFT, id: CLIMB.id, friendIds: [MINA.id], photos: CLIMB.photos };
  await phone.diary.drafts.save(draft);
  const before = await stateOf(phone);

  const offer = await phone.diary[kind].delete(id);
  expect(await stateOf(phone)).not.toEqual(before);
  await Promise.all([offer.undo(), offer.undo()]);
  await offer.end();
  expect(await stateOf(phone)).toEqual(before);
  expect(await phone.diary.drafts.get(CLIMB.id)).toEqual(draft);
  expect(await phone.reminders.pending()).toMatchObject([{ meetupId: CLIMB.id }]);
});

test("the reminder stops at once, and the photos outlive a sweep until the offer ends", async () => {
  const { device, clock, reminders, has } = await smallDiary();
  clock.advanceMinutes(1);
  const diary = await openDiary(device);
  const offer = await diary.meetups.delete(CLIMB.id);
  await Promise.all([diary.sweep(), diary.reminders.settle()]);
  expect(await reminders.pending()).toEqual([]);
  expect(has(CLIMB)).toBe(true);

  await offer.end();
  expect(has(CLIMB)).toBe(false);
  await expect(offer.undo()).rejects.toThrow(WriteError);
});

test("the next deletion ends an offer, and so does closing the diary", async () => {
  const { diary, device, has } = await smallDiary();
  const first = await diary.meetups.delete(CLIMB.id);
  const second = await diary.meetups.delete(LUNCH.id);
  await first.end();
  await expect(first.undo()).rejects.toThrow(WriteError);
  expect([has(CLIMB), has(LUNCH)]).toEqual([false, true]);

  const closing = diary.close();
  await expect(second.undo()).rejects.toThrow(/abort/);
  await closing.then(() => eraseClosedDiary(device));
  expect(has(LUNCH)).toBe(false);
});

test("an Undo that fails can be tried again, and one at the last moment keeps its photos", async () => {
  const { diary, connection, has } = await smallDiary();
  const offer = await diary.meetups.delete(LUNCH.id);
  await diary.reminders.settle();
  connection.failNextWrite();
  await expect(offer.undo()).rejects.toThrow(WriteError);

  await Promise.all([offer.undo(), offer.end()]);
  expect(await diary.meetups.get(LUNCH.id)).toMatchObject({ photos: LUNCH.photos });
  expect(has(LUNCH)).toBe(true);
});

test("undoing a purpose's deletion respects what was done meanwhile", async () => {
  const { diary, addMeetup } = await smallDiary();
  const changed = await addMeetup("2027-01-02T10:00", [MINA], { purposeId: CLIMBING.id });
  const offer = await diary.purposes.delete(CLIMBING.id);
  await diary.meetups.save({ ...changed, purposeId: purposeId("Hobby") });
  await diary.purposes.save({ id: randomUUID(), label: "CLIMBING" });

  await offer.undo();
  expect((await diary.purposes.list()).slice(8)).toMatchObject([{ label: "CLIMBING" }]);
  expect(await diary.meetups.get(CLIMB.id)).toMatchObject({ purposeLabel: "CLIMBING" });
  expect(await diary.meetups.get(changed.id)).toMatchObject({ purposeLabel: "Hobby" });
});

test.each([
  ["the end of an offer", (offer, diary) => offer.end().then(() => diary)],
  [
    "the next launch",
    (_offer, _diary, device) => openDiary(device).then((next) => next.sweep().then(() => next)),
  ],
])(
  "%s only empties the log, and a scrub then leaves no deleted text in the files",
  async (_, finish) => {
    const folder = mkdtempSync(join(tmpdir(), "undo-"));
    const { diary, device, connection, addMeetup } = await openTestDiary({
      path: join(folder, "diary.db"),
    });
    onTestFinished(() => diary.close().then(() => rmSync(folder, { recursive: true })));
    await connection.exec("PRAGMA synchronous = OFF");

    // Memos that grow make rows move between pages, which leaves copies behind.
    const random = createRandom(1);
    const memo = (n) => `${n % 4 === 0 ? "kept" : "secret"} `.repeat(1 + random.below(120));
    const meetups = [];
    for (let n = 0; n < 200; n += 1)
      meetups.push(await addMeetup("2026-01-02T10:00", [], { memo: memo(n) }));
    for (const [n, meetup] of meetups.entries())
      await diary.meetups.save({ ...meetup, memo: memo(n) });
    let offer;
    for (const { id } of meetups.filter((_meetup, n) => n % 4 > 0))
      offer = await diary.meetups.delete(id);

    const bytes = () =>
      readdirSync(folder).map((name) => readFileSync(join(folder, name), "latin1"));
    expect(bytes().join().includes("secret")).toBe(true);
    const finished = await finish(offer, diary, device);
    expect(readFileSync(join(folder, "diary.db-wal"))).toHaveLength(0);
    expect(connection.log.map(({ statement }) => statement)).not.toContain("VACUUM");
    await finished.scrub();
    expect(bytes().join().includes("secret")).toBe(false);
  },
);
