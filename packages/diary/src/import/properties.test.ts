// Random lives, crowded into a few days so that their entries resemble each other.
import { calendarOf, eventOf } from "@meetup/import/testing";
import { createRandom } from "@meetup/sample";
import { expect, test } from "vitest";
import { stateOf } from "../../testing/backup-helpers.ts";
import { editMeetup, linesOf, merge, rename } from "../../testing/edits.ts";
import { daylioBackup, importInto, openFile, ticking } from "../../testing/imports.ts";
import { openTestDiary } from "../../testing/index.ts";

const NAMES = ["Mina", "Joon", "Joonho", "Ana Paz", "Mum", "Christopher Alexander Smith"];
const ACTIVITIES = ["dinner", "coffee", "climbing", "climbing", "errands"];
const ROWS = 24;

/** Each row has a word and a photo of its own, numbered from `first`. */
function lifeOf(random, first = 1) {
  return Array.from({ length: ROWS }, (_, at) => ({
    number: first + at,
    day: `2024-03-0${1 + random.below(6)}`,
    time: random.pick(["", "12:30", "18:00", "21:00"]),
    names: [...new Set([random.favourite(NAMES), random.favourite(NAMES)])],
    activity: random.pick(ACTIVITIES),
    place: random.pick(["", "Home", "The Wall"]),
    note: `word${first + at}.${random.chance(0.1) ? " la".repeat(500) : ""}`,
  }));
}

const FORMATS = {
  sheet: (rows) =>
    [
      "Date,Time,Who,Purpose,Where,Notes",
      ...rows.map((row) =>
        [row.day, row.time, row.names.join(" & "), row.activity, row.place, row.note].join(),
      ),
    ].join("\n"),
  daylio: (rows) =>
    daylioBackup(
      rows.flatMap(({ number, day, time, names, activity, note }) => [
        {
          at: time ? `${day}T${time}` : day,
          activities: [...names, activity],
          note,
          photos: [`p${number}`],
        },
        { at: `${day}T09:00`, activities: ["work", "errands"] },
      ]),
      {},
      Object.fromEntries(rows.map(({ number }) => [`p${number}`, Uint8Array.of(number)])),
    ),
  calendar: (rows) =>
    calendarOf(
      rows.map(({ number, day, time, names, activity, place, note }) =>
        eventOf(
          `UID:${number}`,
          (time
            ? `DTSTART:${day}T${time.replace(":", "")}00`
            : `DTSTART;VALUE=DATE:${day}`
          ).replaceAll("-", ""),
          `SUMMARY:${activity} with ${names.join(" and ")}`,
          `LOCATION:${place}`,
          `DESCRIPTION:${note}`,
        ),
      ),
    ),
};
const CASES = Object.keys(FORMATS).flatMap((format, at) =>
  Array.from({ length: 8 }, (_, seed) => [format, seed * 3 + at]),
);

const choosing = (names) => ({
  ...ticking(),
  ticks: new Map(NAMES.map((name) => [name.toLowerCase(), names.includes(name)])),
  added: names,
});

async function tidy(phone, random) {
  for (let step = 0; step < 6; step += 1) {
    phone.clock.advanceMinutes(1);
    const { friends, meetups, purposes } = await stateOf(phone);
    const [one, another, purpose] = [random.pick(friends), random.pick(friends), purposes.at(-1)];
    const position = random.below(meetups.length);
    const fresh = `N${random.below(1e9)}`;
    await random.pick([
      () => rename(phone, one.name, fresh),
      () => one !== another && merge(phone, one.name, another.name),
      () => !purpose.builtIn && phone.diary.purposes.save({ id: purpose.id, label: fresh }),
      () =>
        editMeetup(phone, position, { friendIds: [one.id], purposeId: random.pick(purposes).id }),
      () => editMeetup(phone, position, { startAt: "2023-01-01T10:00", memo: "", photos: [] }),
      () => phone.diary.meetups.delete(meetups[position].id),
    ])();
  }
}

test.each(CASES)(
  "a %s and its twin in another format add nothing the second time (seed %i)",
  async (format, seed) => {
    const random = createRandom(seed);
    const phone = await openTestDiary();
    const life = lifeOf(random);
    const files = [FORMATS[format](life), random.pick(Object.values(FORMATS))(life)];
    for (const file of files) {
      await importInto(phone.diary, file, choosing(NAMES));
      await tidy(phone, random);
    }
    const { files: _, ...before } = await stateOf(phone);
    for (const file of files) {
      await importInto(phone.diary, file);
      await importInto(phone.diary, file, choosing(NAMES));
    }
    expect(await stateOf(phone)).toMatchObject(before);
  },
);

test.each(CASES)(
  "a %s's people ticked in two goes give what one go gives (seed %i)",
  async (format, seed) => {
    const random = createRandom(seed);
    const file = FORMATS[format](lifeOf(random));
    const [once, twice] = [await openTestDiary(), await openTestDiary()];
    await importInto(once.diary, file, choosing(NAMES));
    await importInto(twice.diary, file, choosing(NAMES.filter(() => random.chance(0.5))));
    await importInto(twice.diary, file, choosing(NAMES));
    expect(await linesOf(once)).toHaveLength(ROWS);
    expect(await linesOf(twice)).toEqual(await linesOf(once));
  },
);

test.each(CASES)("no word or photo of a %s is lost unlisted (seed %i)", async (format, seed) => {
  const random = createRandom(seed);
  const phone = await openTestDiary();
  await importInto(
    phone.diary,
    random.pick(Object.values(FORMATS))(lifeOf(random)),
    choosing(NAMES),
  );
  await tidy(phone, random);
  const life = lifeOf(random, 100);
  const opened = await openFile(phone.diary, FORMATS[format](life));
  const { pairs } = opened.plan(choosing(NAMES));
  const pairings = new Map(pairs.map(({ entry }) => [entry.identity, random.chance(0.8)]));
  const choices = { ...choosing(NAMES), pairings };
  const { remarks, deleted } = opened.plan(choices);
  await opened.write(choices);

  const memosOf = (items) => items.map(({ memo }) => memo).join("\n");
  const listed = memosOf([...remarks.values(), deleted.map(({ entry }) => entry)].flat());
  const { meetups, photos, files } = await stateOf(phone);
  const pictures = photos.map(({ fileUri }) => files[fileUri][0]);
  const cameIn = ({ number, note }) =>
    memosOf(meetups).includes(note) && (format !== "daylio" || pictures.includes(number));
  expect(life.filter((row) => !cameIn(row) && !listed.includes(row.note))).toEqual([]);
});

const SEEDS = Array.from({ length: 8 }, (_, seed) => seed);
const WITHOUT_IDS = CASES.filter(([format]) => format !== "calendar");

const shuffled = (random, rows) =>
  rows
    .map((row) => [random.below(1e9), row])
    .sort(([a], [b]) => a - b)
    .map(([, row]) => row);

async function phoneAfter(...files) {
  const phone = await openTestDiary();
  for (const file of files) await importInto(phone.diary, file, choosing(NAMES));
  return phone;
}

test.each(WITHOUT_IDS)(
  "entries put anywhere into a %s give what one import gives (seed %i)",
  async (format, seed) => {
    const random = createRandom(seed);
    // Whether another activity is offered as a purpose depends on how many entries have it.
    const life = lifeOf(random).map((row) => ({
      ...row,
      activity: random.pick(["dinner", "coffee"]),
    }));
    const [part, whole] = [life.slice(0, ROWS / 2), shuffled(random, life)].map(FORMATS[format]);
    expect(await linesOf(await phoneAfter(part, whole))).toEqual(
      await linesOf(await phoneAfter(whole)),
    );
  },
);

test.each(SEEDS)(
  "two sheets about other places give the meetups of both (seed %i)",
  async (seed) => {
    const random = createRandom(seed);
    const [one, another] = ["Park", "Pub"].map((place, at) =>
      FORMATS.sheet(lifeOf(random, at * 100).map((row) => ({ ...row, place }))),
    );
    const apart = [await linesOf(await phoneAfter(one)), await linesOf(await phoneAfter(another))];
    expect(await linesOf(await phoneAfter(one, another, one, another))).toEqual(
      apart.flat().sort(),
    );
  },
);

test.each(WITHOUT_IDS)(
  "a %s that was sorted, and had its notes edited, adds nothing (seed %i)",
  async (format, seed) => {
    const random = createRandom(seed);
    const life = lifeOf(random);
    const phone = await phoneAfter(FORMATS[format](life));
    await tidy(phone, random);
    const { files: _, ...before } = await stateOf(phone);
    const edited = life.map((row) => ({ ...row, note: row.note + random.pick(["", " So good"]) }));
    await importInto(phone.diary, FORMATS[format](shuffled(random, edited)), choosing(NAMES));
    expect(await stateOf(phone)).toMatchObject(before);
  },
);
