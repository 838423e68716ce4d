import { setImmediate as nextTurn } from "node:timers/promises";
import { blankMeetupDraft } from "@meetup/model";
import { expect, test } from "vitest";
import { openTestDiary } from "../../testing/index.ts";

/** A photo that is done when the test says so. Its width tells it from the others. */
function slowPhoto(width) {
  const { promise, resolve } = Promise.withResolvers();
  const photo = {
    name: `${width}.jpg`,
    takenAt: null,
    isStarted: false,
    releases: 0,
    shrink: () => ((photo.isStarted = true), promise),
    release: () => void photo.releases++,
    finish: async () => {
      resolve({ bytes: new Uint8Array([width]), format: "jpg", width, height: 1 });
      await nextTurn();
    },
  };
  return photo;
}

function openEditor({ diary }) {
  const blank = blankMeetupDraft(diary.newId(), "2027-01-12", "2027-01-21T12:00");
  const tray = diary.photoTray([]);
  return {
    tray,
    close: tray.open((photos) => diary.drafts.save({ ...blank, photos }).catch(() => undefined)),
    add: (...photos) => tray.addFrom(async () => photos).then(() => nextTurn()),
    idAt: (index) => tray.state().tiles[index].id,
    kept: async () => (await diary.drafts.get(blank.id)).photos.map((photo) => photo.width),
  };
}

test("photos keep their places when they finish in another order than they stand", async () => {
  const { tray, add, idAt, kept } = openEditor(await openTestDiary());
  const photos = [1, 2, 3].map(slowPhoto);
  await add(...photos);
  tray.move(idAt(2), 0);
  tray.move(idAt(1), 2);

  for (const photo of photos) await photo.finish();
  expect(await kept()).toEqual([3, 2, 1]);
});

test("one photo is decoded at a time, also across two editors", async () => {
  const world = await openTestDiary();
  const [first, second] = [1, 2].map(slowPhoto);
  await openEditor(world).add(first);
  await openEditor(world).add(second);
  expect([first.isStarted, second.isStarted]).toEqual([true, false]);

  await first.finish();
  expect(second.isStarted).toBe(true);
});

test("a tile removed while waiting, working, being written or done leaves no file or copy", async () => {
  const world = await openTestDiary();
  const { tray, add, idAt, kept } = openEditor(world);
  const photos = [1, 2, 3, 4].map(slowPhoto);
  await add(...photos);
  tray.remove(idAt(3));
  tray.remove(idAt(0));
  await photos[0].finish();
  await photos[1].finish();
  tray.remove(idAt(0));
  const { write } = world.photoFiles;
  world.photoFiles.write = (...file) => (tray.remove(idAt(0)), write(...file));
  await photos[2].finish();

  expect(await kept()).toEqual([]);
  expect(world.photoFiles.files.size).toBe(0);
  expect(photos.map((photo) => photo.releases)).toEqual([1, 1, 1, 1]);
  expect(photos[3].isStarted).toBe(false);
});

test("closing drops a file that no draft took, and whatever arrives afterwards", async () => {
  const world = await openTestDiary();
  const { tray, add, close, kept } = openEditor(world);
  const [taken, untaken, working, late] = [1, 2, 3, 4].map(slowPhoto);
  await add(taken, untaken, working);
  await taken.finish();
  const picker = Promise.withResolvers();
  const picking = tray.addFrom(() => picker.promise);
  await nextTurn();
  world.connection.failNextWrite();
  await untaken.finish();
  expect(world.photoFiles.files.size).toBe(2);

  await close();
  picker.resolve([late]);
  await Promise.all([picking, working.finish()]);
  expect(await kept()).toEqual([1]);
  expect([...world.photoFiles.files.values()].map(({ bytes }) => bytes[0])).toEqual([1]);
  expect([working.releases, late.releases]).toEqual([1, 1]);
});

test("it is ready only after the picker has handed over, and its photos are done", async () => {
  const { tray } = openEditor(await openTestDiary());
  const picker = Promise.withResolvers();
  const photo = slowPhoto(1);
  let isReady = false;
  void tray.addFrom(() => picker.promise);
  void tray.ready().then(() => (isReady = true));
  picker.resolve([photo]);
  await nextTurn();
  expect(isReady).toBe(false);

  await photo.finish();
  expect(isReady).toBe(true);
});
