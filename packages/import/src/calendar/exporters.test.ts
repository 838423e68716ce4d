import { expect, test } from "vitest";
import { calendarOf, eventOf } from "../../testing/index.ts";
import { friendCalled, preview } from "../../testing/preview.ts";

const read = (...parts) => preview(calendarOf(parts), { friends: [friendCalled("Mina")] });
const withMina = (...lines) => eventOf("UID:1", "SUMMARY:Mina", ...lines);
const START = "DTSTART:20240614T130000";
const entriesOf = async (...parts) => (await read(...parts)).meetups.map(({ entry }) => entry);

test("raw line breaks in iCloud's own location spoil nothing before or after them", async () => {
  const place = 'X-APPLE-STRUCTURED-LOCATION;X-TITLE="9 Quay Road\nLeith; EH6\nUK":geo:55.9,-3.1';
  expect(await entriesOf(withMina(place, START, "LOCATION:9 Quay Road"))).toMatchObject([
    { startAt: "2024-06-14T13:00", place: "9 Quay Road" },
  ]);
});

test("quoted-printable text is decoded across soft breaks, and listed unless it is UTF-8", async () => {
  const noted = (text) => withMina(START, `DESCRIPTION;ENCODING=QUOTED-PRINTABLE:${text}`);
  expect(await entriesOf(noted("100% jalape=C3=\r\n=B1o=0D=0AHot"))).toMatchObject([
    { memo: "Mina\n100% jalapeño\nHot" },
  ]);
  expect((await read(noted("jalape=F1o"))).counts).toEqual({ unreadable: 1 });
});

test("a guest's name may have quotes in it", async () => {
  const guest = 'ATTENDEE;CN="Ana \\"Nita\\" Gil";ROLE=CHAIR:mailto:ana@example.com';
  expect((await read(eventOf(START, guest))).people).toMatchObject([{ name: 'Ana "Nita" Gil' }]);
});

test.each([
  ["DTSTART;TZID=Tokyo Standard Time:20240614T000000", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"],
  ["DTSTART:20240613T220000Z", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"],
  ["DTSTART:20240614T000000", "DTEND:20240615T000000"],
])("%s with %s is a whole day", async (...lines) => {
  expect(await entriesOf(withMina(...lines))).toMatchObject([{ startAt: "2024-06-14T18:00" }]);
});

test.each([
  ["Pacific/Auckland", "2024-06-15T09:00"],
  ["UTC", "2024-06-14T14:00"],
  ["Nowhere/Special", "2024-06-14T14:00"],
])("a time in UTC, in a calendar that is kept in %s", async (zone, startAt) => {
  expect(
    await entriesOf(`X-WR-TIMEZONE:${zone}`, withMina("DTSTART:20240614T210000Z")),
  ).toMatchObject([{ startAt }]);
});

test("a zone that the file defines has its summer time", async () => {
  const season = (name, offset, month) =>
    `BEGIN:${name}\nDTSTART:16010101T020000\nTZOFFSETTO:${offset}\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}\nEND:${name}`;
  const entries = await entriesOf(
    "BEGIN:VTIMEZONE\nTZID:Romance Standard Time",
    season("STANDARD", "+0100", 10),
    season("DAYLIGHT", "+0200", 3),
    "END:VTIMEZONE",
    withMina(
      "DTSTART;TZID=Romance Standard Time:20240205T190000",
      "RRULE:FREQ=MONTHLY;UNTIL=20240505T170000Z",
      "EXDATE:20240305T180000Z,20240405T170000Z",
    ),
  );
  expect(entries).toMatchObject([{ startAt: "2024-02-05T19:00" }, { startAt: "2024-05-05T19:00" }]);
});

test("only an event's latest revision counts, wherever it stands", async () => {
  const versions = [withMina("SEQUENCE:10", START), withMina("SEQUENCE:9", "DTSTART:20240601")];
  for (const events of [versions, [...versions].reverse()]) {
    const { rows, counts } = await read(...events);
    expect(rows).toEqual(["2024-06-14T13:00 | Mina | Other |  | Mina"]);
    expect(counts).toEqual({ revised: 1 });
  }
});

test("Google's own section is not in the memo", async () => {
  const fence = "-::~:~::~:~:~:~:~:~:~::~:~::-";
  const note = `DESCRIPTION:Bring maps\\n\\n${fence}\\nPlease do not edit this section.\\n${fence}`;
  expect(await entriesOf(withMina(START, note))).toMatchObject([{ memo: "Mina\nBring maps" }]);
});

test.each(["Canceled: Lunch", "Cancelado: Cena con Mina", "[취소] 점심", "Mina (cancelled)"])(
  "%s is left out",
  async (title) => {
    expect((await read(eventOf(START, `SUMMARY:${title}`))).counts).toEqual({ cancelled: 1 });
  },
);
