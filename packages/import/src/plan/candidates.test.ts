import { expect, test } from "vitest";
import { calendarOf, eventOf } from "../../testing/index.ts";
import { friendCalled, preview } from "../../testing/preview.ts";

const friends = "Mina,Sam,Will,May,Ana,Rosa,민아,지훈,하늘,Hùng,Hưng".split(",").map(friendCalled);
const titled = (title, ...lines) =>
  eventOf(`SUMMARY:${title}`, "DTSTART:20240614T130000", ...lines);
const read = (events, options) => preview(calendarOf(events), { friends, ...options });
const GUEST = "ATTENDEE;CN=Sam:mailto:sam@example.com";

// The titles are model-labelled.
test.each([
  ["Porto with Mina & Sam", "Mina Sam"],
  ["Mina and Sam", "Mina Sam"],
  ["pottery w/ will", "Will"],
  ["Lunch with Theo, May and Will", "May Will"],
  ["Will & Mina pub", "Will Mina"],
  ["Dinner at May's", "May"],
  ["Mina's birthday party", "Mina"],
  ["Book club with Sam", "Sam"],
  ["Coffee with Mina about Sam", "Mina"],
  ["Walk With Mina In May", "Mina"],
  ["Lunch with Mina, will be late", "Mina"],
  ["Dinner with Mina (Sam can't come)", "Mina"],
  ["Dinner with Mina, Sam can't come", "Mina"],
  ["Lunch with Mina (plan Sam's gift)", "Mina"],
  ["Lunch with Mina (and Sam)", "Mina Sam"],
  ["Lunch with Mina (Sam's sister) and Ana", "Mina Ana"],
  ["Dinner (Mina's place)", "Mina"],
  ["Dinner with Mina Friday", "Mina"],
  ["Gift shopping with Rosa", "Rosa"],
  ["Pub - Will", "Will"],
  ["Will - brunch", "Will"],
  ["☕ Will", "Will"],
  ["Lunch", "Sam", GUEST],
  ["Lunch", "Sam", GUEST, "LOCATION:Canteen", "DESCRIPTION:https://meet.google.com/abc"],
  ["Phở with Hưng", "Hưng"],
  ["Phở with Hùng", "Hùng"],
  ["Cena con Ana y Rosa", "Ana Rosa"],
  ["Ver a Ana", "Ana"],
  ["Comida en casa de Ana", "Ana"],
  ["민아와의 점심", "민아"],
  ["민아네 집들이", "민아"],
  ["지훈이 만나기", "지훈"],
  ["하늘이랑 도서관", "하늘"],
  ["민아 생일파티", "민아"],
])("%s is a meetup with %s", async (title, names, ...lines) => {
  const { meetups } = await read([titled(title, ...lines)]);
  expect(meetups.map((each) => each.friends.map(({ name }) => name).join(" "))).toEqual([names]);
});

test.each([
  ["Call with Mina", "call"],
  ["Catch up with Mina", "call", "LOCATION:Zoom"],
  ["Catch up", "call", GUEST, "DESCRIPTION:https://example.zoom.us/j/1"],
  ["Llamar a Ana", "call"],
  ["민아랑 영상통화", "call"],
  ["Pay rent to Sam", "errand"],
  ["Buy present for Mina", "errand"],
  ["Book a table for dinner with Sam", "errand"],
  ["Comprar vino para Ana", "errand"],
  ["민아 생일선물", "errand"],
  ["Reschedule lunch with Mina", "errand"],
  ["Aplazar cena con Ana", "errand"],
  ["민아랑 약속 변경", "errand"],
  ["Gift shopping for Mina", "errand"],
  ["Lunch with Mina (Sam cancelled)", "cancelled"],
  ["Meeting with Dr Rosa", "unsure"],
  ["Dinner with Sam Thompson", "unsure"],
  ["Book club - May", "commonWord"],
  ["Solicitor - Will", "commonWord"],
  ["Plumber will come", "commonWord"],
  ["May bank holiday", "commonWord"],
  ["Lunch may be late", "commonWord"],
  ["Fiesta rosa", "commonWord"],
  ["하늘 공원 산책", "commonWord"],
  ["Dinner with Mina POSTPONED", "cancelled"],
  ["민아 약속 취소", "cancelled"],
  ["Mina's birthday", "birthday"],
  ["Mina in Paris", "unsure"],
  ["Sam's exam", "unsure"],
  ["Tea with Mina's aunt", "unsure"],
  ["1:1 with Sam", "unsure"],
  ["Budget review", "unsure", GUEST],
])("%s is listed unticked: %s", async (title, doubt, ...lines) => {
  const { candidates, counts, meetups } = await read([titled(title, ...lines)]);
  expect(candidates).toMatchObject([{ doubt, isTicked: false }]);
  expect([meetups, counts]).toEqual([[], {}]);
});

test("names that titles often say you were with are offered, unticked", async () => {
  const often = [
    "Pints with Grace at The Crown",
    "Lunch w/ Tom B & Mary-Jo",
    "Walk With Grace In May",
    "Café con José y Lucía",
    "지훈이랑 저녁",
    "민지와의 점심",
    "Dinner with Friends",
    "Tea with Al's aunt",
    "Help with taxes",
    "피부과 예약",
    "운동하고 저녁",
  ];
  const events = [...often, ...often, "Tea with Once"].map((title) => titled(title));
  const { people, meetups } = await read(events, { friends: [] });
  expect(people.map(({ name }) => name).join()).toBe("Grace,Tom B,Mary-Jo,José,Lucía,지훈,민지");
  expect(meetups).toEqual([]);
  expect((await read(events, { friends: [], tick: ["grace"] })).meetups).toHaveLength(4);
});

const WEEKLY = ["UID:w", "DTSTART;TZID=Asia/Seoul:20240603T080000", "RRULE:FREQ=WEEKLY;COUNT=3"];
const MOVED = ["UID:w", "RECURRENCE-ID:20240609T230000Z", "DTSTART:20240612T120000"];

test("one tick takes in a whole series, with its moved occurrence, or leaves out an event", async () => {
  const events = [
    eventOf("SUMMARY:Call Sam", ...WEEKLY),
    eventOf("SUMMARY:Call Sam", ...MOVED),
    titled("Tea with Mina"),
  ];
  const { candidates } = await read(events);
  const entryTicks = new Map(candidates.map(({ key, isTicked }) => [key, !isTicked]));
  expect(entryTicks.size).toBe(2);
  const { meetups } = await read(events, { entryTicks });
  expect(meetups.map(({ entry }) => entry.title)).toEqual(Array(3).fill("Call Sam"));
});

const identitiesIn = async (text) =>
  (await preview(text)).file.entries.map(({ identity }) => identity).sort();

test("an event keeps its identity when it is moved or retitled", async () => {
  const before = await identitiesIn(calendarOf([eventOf(...WEEKLY), titled("Tea", "UID:t")]));
  const after = [eventOf("UID:t", "DTSTART:20250101"), eventOf(...MOVED), eventOf(...WEEKLY)];
  expect(new Set(before).size).toBe(4);
  expect(await identitiesIn(calendarOf(after))).toEqual(before);
});

test("a row keeps its identity when it is edited, and when other days are added", async () => {
  const before = await identitiesIn("Date,Who\n2024-03-05,Mina\n2024-03-05,Mina");
  const after = await identitiesIn("Date,Who\n2024-03-09,Sam\n2024-03-05,Min\n2024-03-05,Sam");
  expect(new Set(after).size).toBe(3);
  expect(after.slice(0, 2)).toEqual(before);
});

test("a yearly birthday is never a meetup, and is the friend's if it can only be theirs", async () => {
  const yearly = (title, day, rule = "") =>
    eventOf(`SUMMARY:${title}`, `DTSTART;VALUE=DATE:${day}`, `RRULE:${rule}FREQ=YEARLY`);
  const { birthdays, candidates, counts } = await read([
    yearly("Mina’s Birthday 🎉", "19920229"),
    yearly("Will's 30th birthday", "16040711"),
    yearly("Cumpleaños de Ana", "20271102"),
    yearly("지훈이 생일", "20200405"),
    yearly("Sam's dad's birthday", "20200101"),
    yearly("민아 생일", "20200815", "RSCALE=CHINESE;"),
  ]);
  expect([...birthdays].map(([{ name }, day]) => `${name} ${day}`)).toEqual([
    "Mina 02-29",
    "Will 07-11",
    "Ana 11-02",
    "지훈 04-05",
  ]);
  expect([candidates, counts]).toEqual([[], { birthday: 6 }]);
});
