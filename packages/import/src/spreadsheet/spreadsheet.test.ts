import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { preview } from "../../testing/preview.ts";
import { withRole } from "../index.ts";

const CLEAN = readFileSync(new URL("../../testing/meetups.csv", import.meta.url), "utf8");
const ROWS = [
  "2024-03-05T19:00 | Mina | Coffee | Corner café | Talked about the move",
  "2024-03-16T09:30 | Joon + Émile | Climbing | The wall | Topped the blue route, at last",
  '2024-04-02T12:15 | Ava + 박지훈 | Meal |  | She said "never again"',
  "2024-11-28T18:00 | Mina + Theo | Walk | Riverside park",
  "2025-01-07T21:45 | Sam | Drinks | Home | First line\nSecond line",
];

const separatedBy = (separator) =>
  CLEAN.replace("Mina; Theo", '"Mina; Theo"').replace(/"(?:[^"]|"")*"|,/g, (found) =>
    found === "," ? separator : found,
  );
const withHeader = (header) => CLEAN.replace(/.*/, header);

test.each([
  ["a clean file", CLEAN],
  ["semicolons", separatedBy(";")],
  ["tabs", separatedBy("\t")],
  ["a space after each comma", separatedBy(", ")],
  ["Excel's separator line", `sep=;\n${separatedBy(";")}`],
  ["a byte-order mark and Windows' line ends", `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`],
  ["titles above the header", `Who I saw, and where\nExported,2025-02-01\n,,,,,\n${CLEAN}`],
  [
    "HTML from a web page",
    CLEAN.replace("Mina,", "<b>Mina</b>&nbsp;,").replace("line\nSe", "line<br>Se"),
  ],
  ["empty rows", CLEAN.replaceAll("\n202", "\n\n,,,,,\n202")],
  ["the header again further down", CLEAN.replace("2024-11", `${CLEAN.split("\n")[0]}\n2024-11`)],
  ["other headings", withHeader("WHEN,Start time,Who with?, where ,activity,Notes (private)")],
  ["Spanish headings", withHeader("Fecha,Hora,Amigos,Lugar,Motivo,Nota")],
  ["Korean headings", withHeader("날짜,시간,친구,장소,목적,메모")],
  ["a heading for the date that nobody knows", withHeader("Datum,Time,Who,Place,Purpose,Memo")],
])("%s gives the same meetups", async (_, text) => {
  const { rows, counts, file, newPurposes } = await preview(text);
  expect(rows).toEqual(ROWS);
  expect(counts).toEqual({});
  expect(file.sheet.question).toBeNull();
  expect(newPurposes.map(({ label }) => label)).toEqual(["Climbing", "Walk"]);
});

async function startOf(date, time = "") {
  const { meetups, counts } = await preview(`Date\tTime\tWho\n${date}\t${time}\tMina`);
  return [meetups[0]?.entry.startAt, ...Object.keys(counts)].filter(Boolean).join(" ");
}

test.each(
  [
    ["2024/3/25", "2024. 3. 25.", "2024년 3월 25일", "20240325", "45376", "２０２４－０３－２５"],
    ["25/3/2024", "3/25/24", "25.03.2024", "25-Mar-24", "Mon, 25th March 2024", "March 25, 2024"],
    ["25 de marzo de 2024", "mar, 25/03/2024", "2024-Mar-25", "2024-03-25 00:00:00"],
  ].flat(),
)("the date %s", async (date) => {
  expect(await startOf(date)).toBe("2024-03-25T18:00");
});

test.each([
  ["2024-03-25T19:30:00", ""],
  ["2024-03-25 19:30:00+09:00", ""],
  ["2024-03-25T19:30:00-05:00", ""],
  ["2024-03-26T02:30:00Z", ""],
  ["3/25/2024 7:30 PM", ""],
  ["March 25, 2024 at 7:30 pm", ""],
  ["Mon Mar 25 2024 19:30:00 GMT+0900", ""],
  ["March 25, 2024 7:30 PM (GMT+9) → 9:00 PM", ""],
  ["March 26, 2024 2:30 AM (UTC)", ""],
  ["25 de marzo de 2024 a las 7:30 de la tarde", ""],
  ["45376.8125", ""],
  ...["7:30 PM", "7:30pm", "7:30\u202fp. m.", "19.30", "19h30", "1930", "0.8125", "오후 7:30"]
    .concat(
      "오후 7시 30분",
      "저녁 7시 반",
      "19:30:00",
      "7:30-9pm",
      "19:30 – 21:00",
      "1899-12-30 19:30:00",
    )
    .map((time) => ["2024-03-25", time]),
])("half past seven as %s %s", async (date, time) => {
  expect(await startOf(date, time)).toBe("2024-03-25T19:30");
});

test.each([
  ["12 am", "00:00"],
  ["12:15 PM", "12:15"],
  ["11-1pm", "11:00"],
  ["11:00 am until 1:00 pm", "11:00"],
  ["noon", "12:00"],
  ["밤 9시", "21:00"],
  ["밤 1시", "01:00"],
  ["낮 1시", "13:00"],
  ["낮 11시", "11:00"],
  ["자정", "00:00"],
  ["12 de la noche", "00:00"],
  ["2 del mediodía", "14:00"],
  ["9-12 de la noche", "21:00"],
  ["7:30 in the evening", "19:30"],
  ["7", "18:00 unreadTime"],
  ["下午7:30", "18:00 unreadTime"],
  ["7:30 nachm.", "18:00 unreadTime"],
  ["19:30 Uhr", "19:30"],
  ["at 7:30 CEST", "07:30"],
  ["07:30:00 GMT+0900 (Korean Standard Time)", "07:30"],
  ["7시 30분", "07:30"],
  ["25:00", "18:00 unreadTime"],
  ["evening", "18:00 unreadTime"],
])("the time %s is %s", async (time, expected) => {
  expect(await startOf("2024-03-25", time)).toBe(`2024-03-25T${expected}`);
});

test.each([
  "2024-03-25T07:30:00",
  "Mon Mar 25 2024 07:30:00 GMT+0900",
  "March 25, 2024 at 7:30",
  "25/3/2024 7:30 (Mon)",
  "2024년 3월 25일 (월) 7:30",
])("a morning in the date's own cell: %s", async (date) =>
  expect(await startOf(date)).toBe("2024-03-25T07:30"),
);

test.each(["2023-02-29", "Sept 2025", "30-2/05/2026", "1850-01-01", "soon", ""])(
  "a row dated '%s' is listed as left out",
  async (date) => expect(await startOf(date)).toBe("noDate"),
);

test("one date settles the order of day and month for the whole file", async () => {
  const { rows, file } = await preview("Date,Who\n03/04/2024,Mina\n03/25/2024,Mina");
  expect(file.sheet.question).toBeNull();
  expect(rows[0]).toContain("2024-03-04");
  expect((await preview("Date,Who\n03/03/2024,Mina")).file.sheet.question).toBeNull();
});

test("a file that can't settle the order asks, and follows the answer", async () => {
  const text = "Date,Who\n03/03/2024,Mina\n03/04/2024,Mina";
  const { sheet } = (await preview(text)).file;
  expect(sheet.question).toEqual({
    cell: "03/04/2024",
    answers: [
      { order: "dayFirst", day: "2024-04-03" },
      { order: "monthFirst", day: "2024-03-04" },
    ],
  });
  const { rows } = await preview(text, { layout: { ...sheet, dayOrder: "monthFirst" } });
  expect(rows[1]).toContain("2024-03-04");
});

test("two-digit years that look as if they come first are asked about", async () => {
  const { question } = (await preview("Date,Who\n24/03/05,Mina\n24/04/28,Mina")).file.sheet;
  expect(question.answers.map(({ day }) => day)).toEqual(["2005-03-24", "2024-03-05"]);
});

test("a file without a header loses no row, and the user says who is where", async () => {
  const text = "2024-03-05,Mina,Park\n2024-03-06,Joon,Home";
  const { file, counts } = await preview(text);
  expect(counts).toEqual({ nobody: 2 });
  const columns = withRole(withRole(file.sheet.columns, 1, "friends"), 2, "place");
  expect((await preview(text, { layout: { columns, dayOrder: null } })).rows).toEqual([
    "2024-03-05T18:00 | Mina | Other | Park",
    "2024-03-06T18:00 | Joon | Other | Home",
  ]);
});

test("several columns of friends are all read", async () => {
  const { rows } = await preview("Name,Date,Friend 1,Friend 2\nPicnic,2024-03-05,Mina | Sam,Joon");
  expect(rows).toEqual(["2024-03-05T18:00 | Mina + Sam + Joon | Other |  | Picnic"]);
});

test.each([
  ["Date,Who,Time spent\n2024-03-05,Mina,2:30", "date,friends,"],
  ["Date,Who,End time\n2024-03-05,Mina,22:00", "date,friends,"],
  ["Date,Who paid,Who came\n2024-03-05,Me,Mina", "date,,friends"],
  ["Date,Name,Met with\n2024-03-05,Picnic,Mina", "date,memo,friends"],
  ["Date,First name,Last name\n2024-03-05,Mina,Kim", "date,friends,"],
  ["Date,Who,Cost\nMarch 5,Mina,25000", "date,friends,"],
  ["Date,Who,A,B\n2024-03-05,Mina,,\n,first time,new place,what a day", "date,friends,,"],
])("a column or a row that only looks the part is not taken for it: %j", async (text, columns) => {
  expect((await preview(text)).file.sheet.columns.join()).toBe(columns);
});

test("a row with an unquoted comma is listed, and not read askew", async () => {
  const { rows, remarks } = await preview("Date,Who,Where\n2024-03-05,Mina, Joon,Park");
  expect(rows).toEqual([]);
  expect(remarks.get("extraCells")).toMatchObject([{ row: 2 }]);
});

test.each([
  ["We saw <A Quiet Place>", "We saw <A Quiet Place>"],
  [
    "<p class=x><I Am Sam><br />example.com?a=1&region=2</p>",
    "<I Am Sam>\nexample.com?a=1&region=2",
  ],
])("text that only looks like HTML is kept: %s", async (cell, memo) => {
  const { meetups } = await preview(`Date,Who,Notes\n2024-03-05,Mina,${cell}`);
  expect(meetups[0].entry.memo).toBe(memo);
});

test("a quote in a TSV may be the writer's own", async () => {
  const { rows } = await preview(
    'Date\tWho\tNotes\n2024-03-05\tMina\t"Hi" she said\n2024-03-06\tSam\t',
  );
  expect(rows).toHaveLength(2);
  expect(rows[0]).toContain('"Hi" she said');
});

test.each([
  ["an open quote", 'Date,Who\n2024-03-05,"Mina\n2024-03-06,Sam', { cause: "strayQuote", row: 2 }],
  ["Windows-1252", Buffer.from(CLEAN, "latin1"), { cause: "notUtf8" }],
  ["UTF-16", Buffer.from("Date,Who\n2024-03-05,Mina", "utf16le"), { cause: "notUtf8" }],
  ["an old workbook", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), { cause: "workbook" }],
  ["nothing", "\n", { cause: "empty" }],
  ["only a header", "Date,Who\n", { cause: "empty" }],
  ["prose", "Dear diary,\ntoday it rained.", { cause: "unknown" }],
  ["too many rows", `Date,Who\n${"2024-03-05,M\n".repeat(100_001)}`, { cause: "tooManyEntries" }],
  ["too many cells", `Date,Who\n${",".repeat(6_000_000)}`, { cause: "tooLarge" }],
])("a file with %s is refused", async (_, content, problem) => {
  await expect(preview(content)).rejects.toMatchObject({ problem });
});
