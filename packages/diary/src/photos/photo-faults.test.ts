// Each file and database step of a change fails in turn: once, or for good as in a killed app.
import { setImmediate as nextTurn } from "node:timers/promises";
import { blankMeetupDraft, checkMeetup, draftOfMeetup, photoFileUri } from "@meetup/model";
import { describe, expect, test } from "vitest";
import { openTestDiary, purposeId } from "../../testing/index.ts";
import { openDiary } from "../index.ts";

const EDITED = "00000000-0000-4000-8000-000000000001";
const ADDED = "00000000-0000-4000-8000-000000000002";

async function seed() {
  const world = await openTestDiary();
  const friend = await world.addFriend("Mina");
  const photos = [1, 2].map((width) => {
    const id = world.diary.newId();
    return { id, fileUri: photoFileUri(id, "jpg"), width, height: 1 };
  });
  for (const { fileUri, width } of photos)
    await world.photoFiles.write(fileUri, new Uint8Array([width]));
  await world.addMeetup("2027-01-12T18:00", [friend], { id: EDITED, photos });
  await world.diary.reminders.settle();
  const blank = blankMeetupDraft(ADDED, "2027-01-13", "2027-01-21T12:00");
  return {
    ...world,
    newDraft: { ...blank, friendIds: [friend.id], purposeId: purposeId("Meal") },
    editedDraft: draftOfMeetup(await world.diary.meetups.get(EDITED)),
  };
}

/** As the editor does it: takes out the first photo if there is one, adds two, and ends. */
async function edit({ diary }, start, step, end) {
  let draft = start;
  const tray = diary.photoTray(start.photos);
  const close = tray.open((photos) =>
    diary.drafts.save((draft = { ...draft, photos })).catch(() => undefined),
  );
  if (start.photos[0]) tray.remove(start.photos[0].id);
  await tray.addFrom(async () =>
    [3, 4].map((width) => ({
      name: `${width}`,
      takenAt: null,
      shrink: async () => (
        step("shrink"),
        { bytes: new Uint8Array([width]), format: "jpg", width, height: 1 }
      ),
      release: () => undefined,
    })),
  );
  await tray.ready();
  const { unreadable, unstored } = tray.state().problems;
  await end(draft).finally(close);
  return [...unreadable, ...unstored].map(Number);
}

const saveIn =
  ({ diary }) =>
  (draft) =>
    diary.meetups.save(checkMeetup(draft).value);

// Photos are told apart by their width. `after` is what the meetup holds if all goes well.
const CHANGES = {
  add: {
    id: ADDED,
    before: null,
    after: [3, 4],
    run: (world, step) => edit(world, world.newDraft, step, saveIn(world)),
  },
  replace: {
    id: EDITED,
    before: [1, 2],
    after: [2, 3, 4],
    run: (world, step) => edit(world, world.editedDraft, step, saveIn(world)),
  },
  discard: {
    id: EDITED,
    before: [1, 2],
    after: [1, 2],
    run: (world, step) =>
      edit(world, world.editedDraft, step, () => world.diary.drafts.discard(EDITED)),
  },
  delete: {
    id: EDITED,
    before: [1, 2],
    after: null,
    run: ({ diary }) =>
      diary.meetups
        .delete(EDITED)
        .then((offer) => offer.end())
        .then(() => []),
  },
};

async function attempt({ id, before, after, run }, failsAt) {
  const world = await seed();
  const { photoFiles, connection } = world;
  const { write, remove } = photoFiles;
  const steps = [];
  function step(name) {
    // SQLite undoes an unfinished transaction whatever becomes of the app.
    if (name !== "ROLLBACK" && failsAt(steps.push(name))) throw new Error(`${name} failed`);
  }
  connection.beforeStatement = step;
  photoFiles.write = async (...file) => (step("write"), write(...file));
  photoFiles.remove = async (fileUri) => (step("remove"), remove(fileUri));
  const reported = await run(world, step).catch(() => null);
  await nextTurn();

  Object.assign(photoFiles, { write, remove });
  connection.beforeStatement = () => undefined;
  world.clock.advanceMinutes(1);
  const diary = await openDiary(world.device);
  await diary.sweep();

  const where = `after ${steps.length} steps, failing ${steps.find((_, n) => failsAt(n + 1))}`;
  const widths = (await diary.meetups.get(id))?.photos.map((photo) => photo.width) ?? null;
  const expected = reported
    ? (after?.filter((width) => !reported.includes(width)) ?? null)
    : before;
  expect(widths, where).toEqual(expected);

  const owners = await Promise.all(
    [EDITED, ADDED].flatMap((each) => [diary.meetups.get(each), diary.drafts.get(each)]),
  );
  const owned = owners
    .flatMap((owner) => owner?.photos ?? [])
    .map(({ fileUri, width }) => [fileUri, width]);
  const stored = [...photoFiles.files].map(([fileUri, { bytes }]) => [fileUri, bytes[0]]);
  expect(new Map(stored), where).toEqual(new Map(owned));
  return steps;
}

describe.each(Object.entries(CHANGES))("%s", (_name, change) => {
  test.each([
    ["one step fails", (step, at) => step === at],
    ["the app dies at a step", (step, at) => step >= at],
  ])("when %s, every photo has its file and the sweep leaves no other", async (_how, fails) => {
    const steps = await attempt(change, () => false);
    expect(steps).toContain("COMMIT");
    expect(steps.some((name) => name === "write" || name === "remove")).toBe(true);
    for (let at = 1; at <= steps.length; at++) await attempt(change, (step) => fails(step, at));
  });
});
