import { listCopies } from "@meetup/backup";
import { expect, test } from "vitest";
import { eraseClosedDiary, openDiary } from "../../src/index.ts";
import { stateOf } from "../backup-helpers.ts";
import { createMemoryCard } from "../memory-card.ts";
import { filesOn, openCopyingPhone, restoredFrom } from "./copying-phone.ts";

/** Each is three records. */
async function logAndCopy(phone, count) {
  const meetups = [];
  while (meetups.length < count) meetups.push(await phone.log(1));
  await phone.update();
  return meetups;
}

async function removeInSteps(phone, meetups, steps) {
  for (const count of steps) {
    for (const meetup of meetups.splice(0, count)) await phone.remove(meetup);
    await phone.update();
  }
}

const nothing = () => undefined;

test.each([
  ["on the copy's first day", [2, 2, 2, 2], nothing],
  ["of which the last is large by itself", [2, 10], nothing],
  [
    "after a small one and an import",
    [2, 2, 2, 2],
    async (phone) => removeInSteps(phone, await logAndCopy(phone, 10), [1]),
  ],
  [
    "in a folder that never held the fuller diary",
    [2, 2, 2, 2],
    nothing,
    async (phone, meetups) => {
      await removeInSteps(phone, meetups, [1]);
      phone.card = createMemoryCard();
      await phone.diary.backups.copy.keepIn(phone.copyStore.pick(phone.card.root));
      await phone.update();
    },
  ],
])(
  "a large deletion in steps, %s, keeps the copy from before",
  async (_, steps, first, then = nothing) => {
    const phone = await openCopyingPhone();
    await first(phone);
    const meetups = await logAndCopy(phone, 30);
    await then(phone, meetups);
    const before = await stateOf(phone);
    await removeInSteps(phone, meetups, steps);
    await phone.live(29);
    expect(await restoredFrom(phone.card, -1)).toEqual(before);
    await phone.live(2);
    expect(filesOn(phone.card, ".json")).toHaveLength(7);
  },
);

test("what can still be undone stays in the folder, even if the diary has grown", async () => {
  const phone = await openCopyingPhone();
  const [picnic] = await logAndCopy(phone, 10);
  const before = await stateOf(phone);
  await phone.diary.meetups.delete(picnic.id);
  await logAndCopy(phone, 2);
  await logAndCopy(phone, 1);
  expect(await restoredFrom(phone.card, -1)).toEqual(before);

  phone.clock.advanceMinutes(60);
  await phone.update();
  expect(filesOn(phone.card, ".json")).toHaveLength(1);
  expect(filesOn(phone.card, ".jpg")).toHaveLength(12);
});

test("small deletions don't pile up copies", async () => {
  const phone = await openCopyingPhone();
  await removeInSteps(phone, await logAndCopy(phone, 30), [1, 1, 1, 1, 1, 1]);
  expect(filesOn(phone.card, ".json")).toHaveLength(3);
  await phone.live(7);
  expect(filesOn(phone.card, ".json")).toHaveLength(7);
  expect(filesOn(phone.card, ".jpg")).toHaveLength(24);
});

test("an erased diary's copy is told from the new diary's, which never removes it", async () => {
  const phone = await openCopyingPhone();
  await logAndCopy(phone, 3);
  const erased = await stateOf(phone);
  await eraseClosedDiary(phone.device);
  const next = await openCopyingPhone(phone.card);
  // The new diary gets whatever notes the erasing left.
  next.diary = await openDiary({ ...next.device, copyStore: phone.copyStore });
  await next.diary.backups.copy.keepIn(phone.copyStore.pick(phone.card.root));
  next.clock.advanceMinutes(1);
  await next.update();
  expect(await next.diary.backups.copy.listIn(phone.card.root)).toMatchObject([
    { isOwn: true, counts: { meetups: 0, friends: 1, photos: 0 } },
    { isOwn: false, counts: { meetups: 3, friends: 1, photos: 3 } },
  ]);
  await next.live(45);
  expect(await listCopies(phone.card.root)).toHaveLength(7 + 1);
  expect(await restoredFrom(phone.card, -1)).toEqual(erased);
});
