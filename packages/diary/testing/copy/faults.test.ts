import { isDeepStrictEqual } from "node:util";
import { expect, test } from "vitest";
import { createRandom } from "../../../sample/src/index.ts";
import { openDiary } from "../../src/index.ts";
import { stateOf } from "../backup-helpers.ts";
import { createMemoryCard } from "../memory-card.ts";
import { filesOn, openCopyingPhone, restoredFrom } from "./copying-phone.ts";

/** Launches the app, which dies at this step of its update. False if the update ended first. */
async function killAt(phone, fatalStep) {
  const { promise: died, resolve: die } = Promise.withResolvers();
  let steps = 0;
  const step = () => (steps++ === fatalStep ? new Promise(() => die(true)) : Promise.resolve());
  const { copyStore } = phone;
  const write = (...note) => step().then(() => copyStore.write(...note));
  const diary = await openDiary({ ...phone.device, copyStore: { ...copyStore, write } });
  phone.card.beforeStep = step;
  const wasKilled = await Promise.race([died, diary.backups.copy.update().then(() => false)]);
  phone.card.beforeStep = () => undefined;
  return wasKilled;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  "20 kills each leave a folder that restores to a state the diary had (seed %i)",
  async (seed) => {
    const random = createRandom(seed);
    const below = (limit) => Number.parseInt(random.id().slice(0, 6), 16) % limit;
    const phone = await openCopyingPhone();
    const meetups = [await phone.log([random.id()])];
    await phone.update();
    const states = [await stateOf(phone)];
    let reached = 0;
    for (let kills = 0; kills < 20;) {
      phone.clock.advanceMinutes([1, 1440, 20 * 1440][below(3)]);
      meetups.push(await phone.log(Array.from({ length: below(2) }, () => random.id())));
      if (below(2)) await phone.remove(meetups.splice(below(meetups.length), 1)[0]);
      states.push(await stateOf(phone));
      if (!(await killAt(phone, below(36)))) continue;
      kills += 1;
      const newest = await restoredFrom(phone.card);
      const at = states.findLastIndex((state) => isDeepStrictEqual(state, newest));
      expect(at).toBeGreaterThanOrEqual(reached);
      reached = at;
      expect(states).toContainEqual(await restoredFrom(phone.card, -1));
    }
    await phone.update();
    expect(await restoredFrom(phone.card)).toEqual(states.at(-1));
  },
  30_000,
);

test("a card that fills at any point keeps the last good copy, and catches up once there is room", async () => {
  const phone = await openCopyingPhone();
  for (const room of [0, 100, 400, 720, 1500]) {
    await phone.live(1);
    const before = await stateOf(phone);
    await phone.log(2);
    phone.card.room = room;
    await phone.update();
    expect(await phone.diary.backups.copy.status()).toMatchObject({ problem: "full" });
    expect(await restoredFrom(phone.card)).toEqual(before);
    phone.card.room = Infinity;
  }
});

test("a permission that is revoked at any step leaves the copy from before or after", async () => {
  const phone = await openCopyingPhone();
  for (let allowed = 0, outcome = "failed"; outcome === "failed"; allowed += 1) {
    await phone.update();
    const before = await stateOf(phone);
    await phone.log(1);
    let steps = 0;
    phone.card.beforeStep = () => {
      if (steps++ >= allowed) throw new Error("Permission Denial");
    };
    outcome = await phone.update();
    phone.card.beforeStep = () => undefined;
    const { problem } = await phone.diary.backups.copy.status();
    expect(problem).toBe(steps > allowed ? "unreachable" : null);
    expect([before, await stateOf(phone)]).toContainEqual(await restoredFrom(phone.card));
  }
});

test("records that a sync cut short or changed give way to the day before's, and are written again", async () => {
  const phone = await openCopyingPhone();
  const damages = [(bytes) => bytes.slice(0, 500), (bytes) => bytes.with(bytes.indexOf(77), 78)];
  for (const damage of damages) {
    await phone.live(1);
    const yesterday = await stateOf(phone);
    await phone.live(1);
    const newest = filesOn(phone.card, ".json").at(-1);
    phone.card.entries.set(newest, damage(phone.card.entries.get(newest)));
    expect(await restoredFrom(phone.card)).toEqual(yesterday);
    await phone.update();
    expect(await restoredFrom(phone.card)).toEqual(await stateOf(phone));
  }
});

test("a folder without a copy is refused", async () => {
  await expect(restoredFrom(createMemoryCard())).rejects.toMatchObject({
    problem: { cause: "noCopy" },
  });
});

test("a write that is refused leaves no empty file to be listed as the newest copy", async () => {
  const phone = await openCopyingPhone();
  await phone.live(1);
  const before = filesOn(phone.card, ".json");
  phone.card.beforeStep = (step) => {
    if (step.startsWith("write")) throw new Error("Quota exceeded");
  };
  await phone.live(1);
  expect(filesOn(phone.card, ".json")).toEqual(before);
});
