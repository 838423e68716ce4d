import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { NO_CHOICES } from "@meetup/import";
import { calendarOf, eventOf } from "@meetup/import/testing";
import { expect, test } from "vitest";
import { originsOf, stateOf } from "../../testing/backup-helpers.ts";
import { editMeetup, linesOf, merge, rename } from "../../testing/edits.ts";
import { daylioBackup, importInto, openFile, ticking } from "../../testing/imports.ts";
import { backupOf, openTestDiary, restoreInto } from "../../testing/index.ts";

const sheet = (...rows) => ["Date,Who,Purpose,Where,Notes", ...rows].join("\n");
const event = (uid, start, title, ...lines) =>
  eventOf(`UID:${uid}`, `DTSTART:${start}`, `SUMMARY:${title}`, ...lines);
const planOf = async (phone, file, choices = NO_CHOICES) =>
  (await openFile(phone.diary, file)).plan(choices);
const answering = (question, items, answer) => ({
  ...NO_CHOICES,
  [question]: new Map(items.map(({ entry }) => [entry.identity, answer])),
});
const lastImport = (phone) =>
  Promise.all(
    ["added", "changed"].map(
      async (each) => (await phone.diary.meetups.ids({ lastImport: each })).length,
    ),
  );
const NOTHING = { meetups: [], updates: [], friends: [], newPurposes: [] };

const DAYLIO = `full_date,time,activities,note
2024-03-05,22:10,Mina | dinner,So good
2024-03-06,23:00,Mina | Joon,`;
const CALENDAR = calendarOf([
  event(1, "20240305T190000", "Dinner with Mina", "LOCATION:Luigi's", "DESCRIPTION:Table 4"),
  event(2, "20240306T100000", "Coffee with Mina and Joon"),
  event(3, "20240307T100000", "Porto with Joon"),
  eventOf("DTSTART;VALUE=DATE:19940203", "RRULE:FREQ=YEARLY", "SUMMARY:Mina's birthday"),
]);

async function afterDaylio() {
  const phone = await openTestDiary();
  await importInto(phone.diary, DAYLIO, ticking("mina", "joon"));
  phone.clock.advanceMinutes(60);
  return phone;
}

test("a calendar gives Daylio's meetups what they lack, and Undo takes all of it back", async () => {
  const phone = await afterDaylio();
  const before = [await stateOf(phone), await originsOf(phone), [2, 0]];
  const { offer } = await importInto(phone.diary, CALENDAR);
  expect(await linesOf(phone)).toEqual([
    "2024-03-05T19:00 | Mina | Meal | Luigi's | So good\nTable 4",
    "2024-03-06T10:00 | Joon + Mina | Coffee",
    "2024-03-07T10:00 | Joon | Other |  | Porto with Joon",
  ]);
  const { friends } = await stateOf(phone);
  expect(friends.filter(({ birthday }) => birthday)).toMatchObject([
    { name: "Mina", birthday: "02-03" },
  ]);
  expect(await lastImport(phone)).toEqual([1, 2]);
  expect(await planOf(phone, CALENDAR)).toMatchObject(NOTHING);

  await offer.undo();
  expect([await stateOf(phone), await originsOf(phone), await lastImport(phone)]).toEqual(before);
});

test("an edited meetup keeps its time, and one that only gained a friend doesn't", async () => {
  const phone = await openTestDiary();
  await importInto(phone.diary, DAYLIO, ticking("mina"));
  phone.clock.advanceMinutes(60);
  await editMeetup(phone, 0, { memo: "Mine" });
  await importInto(phone.diary, DAYLIO, ticking("joon"));
  await importInto(phone.diary, CALENDAR);
  expect((await linesOf(phone)).slice(0, 2)).toEqual([
    "2024-03-05T22:10 | Mina | Meal | Luigi's | Mine\nTable 4",
    "2024-03-06T10:00 | Joon + Mina | Coffee",
  ]);
});

test("an all-day event gives no time", async () => {
  const phone = await afterDaylio();
  const allDay = calendarOf([eventOf("DTSTART;VALUE=DATE:20240305", "SUMMARY:Dinner with Mina")]);
  expect(await planOf(phone, allDay)).toMatchObject({ ...NOTHING, pairs: [{ isPaired: true }] });
});

test("a friend who was taken off a meetup stays off, wherever it was moved", async () => {
  const phone = await afterDaylio();
  const { friends } = await stateOf(phone);
  await editMeetup(phone, 1, { startAt: "2019-01-01T10:00", friendIds: [friends[0].id] });
  expect(await planOf(phone, DAYLIO)).toMatchObject(NOTHING);
});

test("a new entry finds the friend and the purpose that were renamed, also after a restore", async () => {
  const phone = await openTestDiary();
  await importInto(
    phone.diary,
    sheet("2024-03-05,Ana Paz & 민아 & Christopher Alexander Smith,Darts"),
  );
  await rename(phone, "Ana Paz", "Anita");
  await rename(phone, "민아", "Mina");
  await rename(phone, "Christopher Alexande", "Chris");
  await phone.diary.purposes.save({
    id: (await stateOf(phone)).purposes.at(-1).id,
    label: "Arrows",
  });
  const next = await openTestDiary();
  await restoreInto(next.diary, await backupOf(phone.diary));
  await importInto(next.diary, sheet("2024-04-01,Christopher Alexander Smith,darts"));
  await importInto(
    next.diary,
    calendarOf([
      event(1, "20240402T130000", "Lunch with Ana Paz"),
      event(2, "20240403T190000", "민아랑 저녁"),
    ]),
  );
  expect((await linesOf(next)).slice(1)).toEqual([
    "2024-04-01T18:00 | Chris | Arrows",
    "2024-04-02T13:00 | Anita | Meal |  | Lunch with Ana Paz",
    "2024-04-03T19:00 | Mina | Meal |  | 민아랑 저녁",
  ]);
});

test("somebody new who takes over a name gets none of its earlier meetups", async () => {
  const phone = await openTestDiary();
  await importInto(phone.diary, sheet("2024-03-05,Kat"));
  await rename(phone, "Kat", "Katherine");
  await phone.addFriend("Kat");
  const longer = sheet("2024-03-05,Kat", "2024-03-06,Kat");
  await importInto(phone.diary, longer);
  await importInto(phone.diary, longer);
  expect(await linesOf(phone)).toEqual([
    "2024-03-05T18:00 | Katherine | Other",
    "2024-03-06T18:00 | Kat | Other",
  ]);
});

test("a second meetup on a day comes in, and so does another sheet's row with other people", async () => {
  const phone = await openTestDiary();
  await phone.addMeetup("2024-03-05T18:00", [await phone.addFriend("Mina")]);
  await importInto(phone.diary, sheet("2024-03-05,Mina,,,A walk", "2024-03-05,Mina,Meal,Home"));
  await importInto(phone.diary, sheet("2024-03-05,Joon"));
  expect(await linesOf(phone)).toEqual([
    "2024-03-05T18:00 | Joon | Other",
    "2024-03-05T18:00 | Mina | Meal | Home",
    "2024-03-05T18:00 | Mina | Other |  | A walk",
  ]);
});

test("a pair can be kept apart, and those who share only some friends can be paired", async () => {
  const phone = await afterDaylio();
  const file = sheet("2024-03-05,Mina,,Home", "2024-03-06,Mina & Ava,Darts");
  const { pairs } = await planOf(phone, file);
  expect(pairs).toMatchObject([
    { sharesAll: true, isPaired: true },
    { sharesAll: false, isPaired: false },
  ]);
  const before = await stateOf(phone);
  const pairings = new Map(pairs.map(({ entry, isPaired }) => [entry.identity, !isPaired]));
  const { offer } = await importInto(phone.diary, file, { ...NO_CHOICES, pairings });
  expect(await linesOf(phone)).toEqual([
    "2024-03-05T18:00 | Mina | Other | Home",
    "2024-03-05T22:10 | Mina | Meal |  | So good",
    "2024-03-06T23:00 | Ava + Joon + Mina | Darts",
  ]);
  expect(await planOf(phone, file)).toMatchObject({ ...NOTHING, pairs: [] });
  await offer.undo();
  expect(await stateOf(phone)).toEqual(before);
});

test("words that won't fit the diary's memo come in as a meetup of their own", async () => {
  const phone = await afterDaylio();
  const plan = await planOf(phone, sheet(`2024-03-05,Mina,,,${"a".repeat(1999)}`));
  expect(plan).toMatchObject({ meetups: [{}], pairs: [] });
});

test("an entry whose meetup was deleted stays out until it is ticked", async () => {
  const phone = await afterDaylio();
  const before = await linesOf(phone);
  await phone.diary.meetups.delete((await stateOf(phone)).meetups[0].id);
  const plan = await planOf(phone, DAYLIO);
  expect(plan).toMatchObject({ ...NOTHING, deleted: [{ isTicked: false }] });
  await importInto(phone.diary, DAYLIO, answering("returns", plan.deleted, true));
  expect(await linesOf(phone)).toEqual(before);
  expect(await planOf(phone, DAYLIO)).toMatchObject({ ...NOTHING, deleted: [] });
});

test("Daylio's backup brings the photos that its CSV lacked, once", async () => {
  const phone = await afterDaylio();
  const days = [{ at: "2024-03-05T22:10", activities: ["Mina"], photos: ["a"] }];
  const backup = daylioBackup(days, {}, { a: Uint8Array.of(1) });
  const before = await stateOf(phone);
  await (await importInto(phone.diary, backup)).offer.undo();
  expect(await stateOf(phone)).toEqual(before);

  await importInto(phone.diary, backup);
  expect((await stateOf(phone)).photos).toMatchObject([{ meetupId: before.meetups[0].id }]);
  await editMeetup(phone, 0, { photos: [] });
  expect(await planOf(phone, backup)).toMatchObject(NOTHING);
});

const samples = process.env.PUBLIC_IMPORTS ?? "";

test.skipIf(!existsSync(samples))("six years of Daylio, and the calendar beside it", async () => {
  const [daylio, calendar] = ["csv", "ics"].map((end) =>
    readFileSync(join(samples, `six-years.${end}`)),
  );
  const phone = await openTestDiary();
  const names = (await planOf(phone, daylio)).people.filter(({ name }) => /^\p{Lu}/u.test(name));
  await importInto(phone.diary, daylio, ticking(...names.map(({ key }) => key)));
  const purposes = (await linesOf(phone)).map((line) => line.split(" | ")[2]);
  const countOf = (label) => purposes.filter((each) => each === label).length;
  expect(purposes).toHaveLength(1079);
  expect(["Meal", "Climbing", "Drinks", "Coffee"].map(countOf)).toEqual([384, 257, 139, 120]);
  expect(countOf("Other")).toBeLessThan(1079 * 0.15);

  const { meetups, updates, birthdays } = await planOf(phone, calendar);
  expect(meetups).toHaveLength(2);
  expect(updates.filter(({ fields }) => fields.startAt && fields.place)).toHaveLength(143);
  expect([...birthdays.keys()].map(({ name }) => name)).toEqual(["Mina", "Mum"]);
  await importInto(phone.diary, calendar);

  await merge(phone, "Joonho", "Joon");
  await rename(phone, "Kat", "Katherine");
  for (const file of [daylio, calendar]) expect(await planOf(phone, file)).toMatchObject(NOTHING);
});
