import * as fc from "fast-check";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";
import { anyActions, perform } from "../any-actions.ts";
import { stateOf } from "../backup-helpers.ts";
import { editMeetup, linesOf } from "../edits.ts";
import { importInto } from "../imports.ts";
import { backupOf, openTestDiary, restoreInto } from "../index.ts";
import { fillSmallDiary, fixedId, JOON, LUNCH, MINA } from "../small-diary.ts";

const RUNS = { seed: 23, numRuns: Number(process.env.PROPERTY_RUNS ?? 12) };

/** It has a namesake and two meetups at one time, and then any renames, merges and edits. */
async function backedUpAfter(actions) {
  const phone = await openTestDiary();
  await fillSmallDiary(phone);
  const namesake = await phone.addFriend(MINA.name, { id: fixedId(20) });
  await phone.addMeetup(LUNCH.startAt, [namesake], { id: fixedId(21) });
  await perform(phone, actions, 100);
  // A table with no rows is refused.
  fc.pre((await linesOf(phone)).length > 0);
  const zip = await backupOf(phone.diary);
  return { phone, zip, table: unzipSync(zip)["meetups.csv"] };
}

async function contentsOf(phone) {
  const { friends, purposes } = await stateOf(phone);
  return {
    meetups: await linesOf(phone),
    friends: friends.map(({ name }) => name).sort(),
    purposes: purposes.map(({ label }) => label).sort(),
  };
}

const nth = (items, n) => items[n % items.length];

const CHANGES = {
  rename: ({ diary }, { friends }, n) =>
    friends.length > 0 && diary.friends.save({ ...nth(friends, n), name: `Renamed ${n}` }),
  merge: ({ diary }, { friends }, n) =>
    friends.length > 1 &&
    diary.friends.merge({ friendId: nth(friends, n).id, intoId: nth(friends, n + 1).id, note: "" }),
  relabel: ({ diary }, { purposes }, n) =>
    !purposes.at(-1).builtIn && diary.purposes.save({ ...purposes.at(-1), label: `Label ${n}` }),
  write: (phone, { meetups }, n) => editMeetup(phone, n % meetups.length, { memo: `Memo ${n}` }),
  move: (phone, { meetups }, n) =>
    editMeetup(phone, n % meetups.length, { startAt: "2020-05-05T10:00", place: `Place ${n}` }),
};

const anyOf = (...kinds) =>
  fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(9)), { maxLength: 4 });

async function change(phone, changes) {
  for (const [kind, n] of changes) {
    phone.clock.advanceMinutes(1);
    await CHANGES[kind](phone, await stateOf(phone), n);
  }
}

/** Its ids are in order, so that a failure can be repeated. */
async function newPhone() {
  let id = 5000;
  return openTestDiary({ now: "2027-03-01T09:00", newId: () => fixedId((id += 1)) });
}

test("a backup's table and its ZIP, in either order, give the ZIP's meetups and friends, each once", async () => {
  const property = fc.asyncProperty(anyActions, async (actions) => {
    const { phone, zip, table } = await backedUpAfter(actions);
    const steps = [(diary) => importInto(diary, table), (diary) => restoreInto(diary, zip)];
    for (const order of [steps, steps.toReversed()]) {
      const next = await newPhone();
      for (const step of order) await step(next.diary);
      expect(await contentsOf(next)).toEqual(await contentsOf(phone));
    }
  });
  await fc.assert(property, RUNS);
});

test("the table adds nothing to its ZIP after renames, merges and new memos", async () => {
  const between = anyOf("rename", "merge", "relabel", "write");
  const property = fc.asyncProperty(anyActions, between, async (actions, changes) => {
    const [{ zip, table }, next] = [await backedUpAfter(actions), await newPhone()];
    await restoreInto(next.diary, zip);
    await change(next, changes);
    const { meetups, ...names } = await contentsOf(next);
    await importInto(next.diary, table);
    expect(await contentsOf(next)).toMatchObject(names);
    expect(await linesOf(next)).toHaveLength(meetups.length);
  });
  await fc.assert(property, RUNS);
});

test("the ZIP adds only what its table lacks, after renames, merges and any edits", async () => {
  const between = anyOf(...Object.keys(CHANGES));
  const property = fc.asyncProperty(anyActions, between, async (actions, changes) => {
    const [{ phone, zip, table }, next] = [await backedUpAfter(actions), await newPhone()];
    await importInto(next.diary, table);
    const [whole, imported] = [await contentsOf(phone), await contentsOf(next)];
    await change(next, changes);
    const before = await linesOf(next);
    expect(await restoreInto(next.diary, zip)).toMatchObject({
      friends: whole.friends.length - imported.friends.length,
      purposes: whole.purposes.length - imported.purposes.length,
    });
    expect(await linesOf(next)).toEqual(before);
  });
  await fc.assert(property, RUNS);
});

test("a row of another sheet, at the same time with other people, hides no meetup", async () => {
  const [{ zip }, next] = [await backedUpAfter([]), await newPhone()];
  await importInto(next.diary, "Date,Time,Who\n2026-12-24,12:30,Ava");
  expect(await restoreInto(next.diary, zip)).toMatchObject({ meetups: 3 });
});

test("nor does one with the same people that says something else", async () => {
  const [mine, next] = [await openTestDiary(), await newPhone()];
  await fillSmallDiary(mine);
  const sheet = `Date,Time,Who,Where,Notes\n2026-12-24,12:30,${MINA.name} & ${JOON.name},Noma,oysters`;
  await importInto(next.diary, sheet);
  expect(await restoreInto(next.diary, await backupOf(mine.diary))).toMatchObject({ meetups: 2 });
});

test("the ZIP gives friends the details that they lack, and changes nothing that the user chose", async () => {
  const [old, next] = [await openTestDiary(), await newPhone()];
  const details = { birthday: "02-03", note: "No nuts" };
  const [look, chosen] = [
    { colorIndex: 7, faceIndex: 5 },
    { colorIndex: 1, faceIndex: 1 },
  ];
  for (const name of ["Edited", "Imported", "Typed"]) {
    await old.addMeetup("2026-12-24T12:30", [await old.addFriend(name, { ...details, ...look })]);
  }
  const zip = await backupOf(old.diary);
  const friends = async () =>
    (await stateOf(next)).friends.toSorted((a, b) => a.name.localeCompare(b.name));
  await next.addFriend("Typed", chosen);
  next.clock.advanceMinutes(1);
  await importInto(next.diary, unzipSync(zip)["meetups.csv"]);
  next.clock.advanceMinutes(1);
  await next.diary.friends.save({ ...(await friends())[0], ...chosen });

  await restoreInto(next.diary, zip);
  const after = await friends();
  expect(after).toMatchObject([
    { ...chosen, birthday: null, note: "" },
    { ...look, ...details },
    { ...chosen, ...details },
  ]);
  await restoreInto(next.diary, zip);
  expect(await friends()).toEqual(after);
});

test("what was imported is still known on the next phone, however it was edited", async () => {
  const [phone, next] = [await openTestDiary(), await newPhone()];
  const sheet = "Date,Who\n2026-12-24,Ava";
  await importInto(phone.diary, sheet);
  await change(phone, [
    ["rename", 0],
    ["move", 0],
  ]);
  await restoreInto(next.diary, await backupOf(phone.diary));
  await importInto(next.diary, sheet);
  expect(await contentsOf(next)).toEqual(await contentsOf(phone));
});
