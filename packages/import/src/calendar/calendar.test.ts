import { expect, test } from "vitest";
import { calendarOf, eventOf } from "../../testing/index.ts";
import { friendCalled, preview } from "../../testing/preview.ts";

const friends = [friendCalled("Mina")];
const withMina = (...lines) => eventOf("UID:1", "SUMMARY:Mina", ...lines);

async function startsOf(...parts) {
  const { meetups } = await preview(calendarOf(parts), { friends });
  return meetups.map(({ entry }) => entry.startAt).sort();
}

test.each([
  ["DTSTART;TZID=Asia/Seoul:20240305T190000", "2024-03-05T19:00"],
  ["DTSTART:20240305T190000", "2024-03-05T19:00"],
  ["DTSTART:20240305T030000Z", "2024-03-04T19:00"],
  ["DTSTART:20240310T110000Z", "2024-03-10T04:00"],
  ["DTSTART;TZID=Etc/UTC:20240705T030000", "2024-07-04T20:00"],
  ["DTSTART;VALUE=DATE:20240305", "2024-03-05T18:00"],
  ["DTSTART:20280305T190000", "2028-03-05T19:00"],
])("%s starts at %s", async (line, startAt) => {
  expect(await startsOf(withMina(line))).toEqual([startAt]);
});

test("a repeating event yields its days up to today, less the removed, moved and cancelled", async () => {
  expect(
    await startsOf(
      withMina("RECURRENCE-ID;TZID=Europe/Berlin:20261224T213000", "DTSTART:20261222T120000"),
      withMina(
        "DTSTART;TZID=Europe/Berlin:20261210T213000",
        "RRULE:FREQ=WEEKLY",
        "EXDATE:20261217T203000Z",
        "EXDATE;VALUE=DATE:20270107",
        "RDATE;VALUE=DATE:20270102",
      ),
      withMina("RECURRENCE-ID:20261231T203000Z", "STATUS:CANCELLED"),
      withMina("RECURRENCE-ID:20270114T203000Z", "DTSTART:20270125T120000"),
    ),
  ).toEqual(["2026-12-10T21:30", "2026-12-22T12:00", "2027-01-02T21:30", "2027-01-21T21:30"]);
});

test("a change to an occurrence and all that follow moves, retitles or cancels each of them", async () => {
  const onward = (day) => `RECURRENCE-ID;RANGE=THISANDFUTURE:${day}T190000`;
  const { rows } = await preview(
    calendarOf([
      withMina("DTSTART:20240304T190000", "RRULE:FREQ=WEEKLY"),
      withMina(onward("20240401"), "STATUS:CANCELLED"),
      eventOf("UID:1", "SUMMARY:Late with Mina", onward("20240318"), "DTSTART:20240319T203000"),
    ]),
    { friends },
  );
  expect(rows.sort()).toEqual([
    "2024-03-04T19:00 | Mina | Other |  | Mina",
    "2024-03-11T19:00 | Mina | Other |  | Mina",
    "2024-03-19T20:30 | Mina | Other |  | Late with Mina",
    "2024-03-26T20:30 | Mina | Other |  | Late with Mina",
  ]);
});

test("an invitation that the calendar's owner declined is listed, and is no meetup", async () => {
  const answered = (day, answer) =>
    withMina(`DTSTART:${day}T190000`, `ATTENDEE;PARTSTAT=${answer}:mailto:me@example.com`);
  const { rows, counts } = await preview(
    calendarOf([
      "X-WR-CALNAME:me@example.com",
      answered("20240304", "DECLINED"),
      answered("20240305", "NEEDS-ACTION"),
    ]),
    { friends },
  );
  expect(rows).toEqual(["2024-03-05T19:00 | Mina | Other |  | Mina"]);
  expect(counts).toEqual({ declined: 1 });
});

const OUTLOOK_ZONE = `BEGIN:VTIMEZONE
TZID:Korea Standard Time
BEGIN:STANDARD
DTSTART:16010101T000000
TZOFFSETFROM:+0900
TZOFFSETTO:+0900
END:STANDARD
END:VTIMEZONE`;

test.each(["Asia/Seoul", "Korea Standard Time"])(
  "a rule in %s that ends in UTC keeps its last day",
  async (zone) => {
    const rule = "RRULE:FREQ=DAILY;UNTIL=20240306T100000Z";
    const starts = await startsOf(
      OUTLOOK_ZONE,
      withMina(`DTSTART;TZID=${zone}:20240305T190000`, rule),
    );
    expect(starts).toEqual(["2024-03-05T19:00", "2024-03-06T19:00"]);
  },
);

test.each([
  ["20200229", "FREQ=YEARLY", ["2020-02-29", "2024-02-29"]],
  ["20261031", "FREQ=MONTHLY", ["2026-10-31", "2026-12-31"]],
  ["20261127", "FREQ=MONTHLY;BYDAY=-1FR", ["2026-11-27", "2026-12-25"]],
  ["20260105", "FREQ=WEEKLY;BYDAY=MO,TH;COUNT=3", ["2026-01-05", "2026-01-08", "2026-01-12"]],
  ["20260105", "FREQ=WEEKLY;INTERVAL=2;UNTIL=20260119", ["2026-01-05", "2026-01-19"]],
  ["20260105", "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", ["2026-01-05"]],
])("from %s, %s", async (start, rule, days) => {
  const starts = await startsOf(withMina(`DTSTART:${start}T190000`, `RRULE:${rule}`));
  expect(starts).toEqual(days.map((day) => `${day}T19:00`));
});

test("more repeats than an import can take are refused as they are expanded", async () => {
  const daily = (uid) => eventOf(`UID:${uid}`, "DTSTART:19200101T190000", "RRULE:FREQ=DAILY");
  await expect(startsOf(...[1, 2, 3].map(daily))).rejects.toMatchObject({
    problem: { cause: "tooManyEntries" },
  });
});

const PEOPLE = calendarOf([
  "X-WR-CALNAME:me@example.com",
  eventOf("DTSTART:20240301T190000", "SUMMARY:Coffee at MÍNA's"),
  eventOf("DTSTART:20240302T190000", "SUMMARY:Seminar with Theo"),
  eventOf(
    "DTSTART:20240303T190000",
    "SUMMARY:Quiz",
    "ORGANIZER;CN=Ava:mailto:ava@example.com",
    "ATTENDEE;CN=Me:mailto:me@example.com",
    "ATTENDEE:mailto:joon.park@example.com",
    "ATTENDEE;CN=Sam;PARTSTAT=DECLINED:mailto:sam@example.com",
    "ATTENDEE;CN=Room 4;CUTYPE=ROOM:mailto:room@example.com",
    "BEGIN:VALARM\r\nDESCRIPTION:Alarm\r\nATTENDEE:mailto:alarm@example.com\r\nEND:VALARM",
  ),
  eventOf(
    "DTSTART:20240304T190000",
    "SUMMARY:Gym",
    "ATTENDEE;CN=ava@example.com:mailto:Ava@example.com",
  ),
]);

test("people are attendees, and friends whose names are whole words in a title", async () => {
  const { people, rows } = await preview(PEOPLE, { friends });
  expect(people.map(({ name, entryCount, isTicked }) => [name, entryCount, isTicked])).toEqual([
    ["Ava", 2, false],
    ["Mina", 1, true],
    ["Joon Park", 1, false],
  ]);
  expect(rows).toEqual(["2024-03-01T19:00 | Mina | Coffee |  | Coffee at MÍNA's"]);
});

test("an added name is ticked and looked for in the titles", async () => {
  const { rows } = await preview(PEOPLE, { added: ["theo"] });
  expect(rows).toEqual(["2024-03-02T19:00 | theo | Other |  | Seminar with Theo"]);
});

test("a name is found in a Korean title with its particle attached", async () => {
  const titles = ["민아랑 커피", "지훈이하고 Theo와 등산", "민아네 동네 치과"];
  const events = titles.map((title, day) =>
    eventOf(`UID:${day}`, `SUMMARY:${title}`, `DTSTART:2024030${day + 1}T190000`),
  );
  const { rows } = await preview(calendarOf(events), { added: ["민아", "지훈", "Theo"] });
  expect(
    rows.map((row) =>
      row
        .split(" | ")[1]
        .split(/\P{L}+/u)
        .sort(),
    ),
  ).toEqual([["민아"], ["Theo", "지훈"]]);
});

test("folded lines, escapes and HTML become plain text, and a long address goes into the memo", async () => {
  const address = "The Old Crown, 188 High Street, Deritend, Birmingham B12 0LD, United Kingdom";
  const text = calendarOf([
    withMina(
      "DTSTART:20240305T190000",
      `LOCATION:${address.replaceAll(",", "\\,")}`,
      'DESCRIPTION:<b>Bring</b> cake &amp\\; a <a href="https://example.com/m">map</a><ul><li>café</li></ul>Ask <sam@example.com>',
    ),
  ]);
  const bytes = Buffer.from(text);
  const insideAccent = bytes.indexOf("é") + 1;
  const folded = Buffer.concat([
    bytes.subarray(0, insideAccent),
    Buffer.from("\r\n "),
    bytes.subarray(insideAccent),
  ]);
  const { meetups, counts } = await preview(folded, { friends });
  expect(meetups[0].entry).toMatchObject({
    place: "The Old Crown",
    memo: `Mina\nBring cake & a map (https://example.com/m)\n• café\nAsk <sam@example.com>\n${address}`,
  });
  expect(counts).toEqual({ longPlace: 1 });
});

test("events that can't be used are listed, and spoil no others", async () => {
  const { rows, counts } = await preview(
    calendarOf([
      eventOf("DTSTART:20240301T190000", "SUMMARY:Mina", "STATUS:CANCELLED"),
      eventOf("DTSTART:20240302T190000", "SUMMARY:Mina", "no colon here"),
      eventOf("DTSTART:20240230T190000", "SUMMARY:Mina"),
      eventOf("DTSTART:20280301T190000", "SUMMARY:Mina", "RRULE:FREQ=DAILY"),
      withMina("DTSTART:20240305T190000", 'X-APPLE-STRUCTURED-LOCATION;X-TITLE="Home'),
      withMina("DTSTART:20240305T190000", "DTEND:20240305T200000"),
    ]),
    { friends },
  );
  expect(rows).toHaveLength(1);
  expect(counts).toEqual({ cancelled: 1, unreadable: 1, noDate: 1, notYetBegun: 1 });
});

test("a calendar that was cut short is refused", async () => {
  await expect(preview(PEOPLE.slice(0, -40))).rejects.toMatchObject({
    problem: { cause: "damaged" },
  });
});
