import { expect, test } from "vitest";
import { friendCalled, PRESENT, preview } from "../../testing/preview.ts";
import { distinctNames, joinNames, parseArchive, quoted } from "../index.ts";

async function namesIn(cell, friends = []) {
  const { meetups } = await preview(`Date,Who\n2024-03-05,${quoted(cell)}`, {
    friends: friends.map(friendCalled),
  });
  return meetups.flatMap((meetup) => meetup.friends.map(({ name }) => name));
}

test("a list of names is split, except for a friend's own name", async () => {
  expect(await namesIn("Tom and Ann, Joon/Sam")).toEqual(["Tom", "Ann", "Joon", "Sam"]);
  expect(await namesIn("Bo and tom and ann", ["Tom and Ann"])).toEqual(["Bo", "Tom and Ann"]);
  expect(await namesIn("N/A")).toEqual([]);
});

test.each([
  ["with Ana", ["Ana"]],
  ["con Ana y 2 más", ["Ana"]],
  ["Ana +1, Bo (+2), Cy + 1", ["Ana", "Bo", "Cy"]],
  ["me and Mina?", ["Mina"]],
  ["Mina, Joon etc.", ["Mina", "Joon"]],
  ["Joon and 2 others, her mum, etc.", ["Joon"]],
  ["민지 외 2명, 나, 지훈 등", ["민지", "지훈"]],
  ["Con O'Neill, Mei, 50 Cent, 나리", ["Con O'Neill", "Mei", "50 Cent", "나리"]],
])("the cell %s ticks only %j", async (cell, names) => {
  expect(await namesIn(cell)).toEqual(names);
});

test("what may be no name is listed unticked, unless a friend is called so", async () => {
  const { people } = await preview("Date,Who\n2024-03-05,Yo");
  expect(people).toMatchObject([{ name: "Yo", isTicked: false }]);
  const names = ["Yo", "Ana +1"];
  expect(await namesIn("Yo, Ana +1", names)).toEqual(names);
  const inOwnTable = joinNames([...distinctNames(names.map(friendCalled)).values()]);
  expect(await namesIn(inOwnTable)).toEqual(names);
});

test("names that look like lists come back whole from the diary's own table", async () => {
  const names = ["Tom and Ann", "Sam (", "Bo)", "AC/DC", "- Al", "Y Lan", "And Jo", "민아·서연"];
  expect(await namesIn(joinNames(names))).toEqual(names);
});

test("other accents make another person, and missing ones don't", async () => {
  expect(await namesIn("Hùng, Hưng, HƯNG, Zoë, Zoe")).toEqual(["Hùng", "Hưng", "Zoë"]);
  expect(await namesIn("hung, Hưng", ["Hùng"])).toEqual(["Hùng", "Hưng"]);
});

test.each([
  ["10/10-11/2026", "2026-10-10"],
  ["4/3-5/2026", "2026-04-03"],
  ["3-5/04/2026", "2026-04-03"],
  ["3.-5.4.26", "2026-04-03"],
  ["30/12 – 2/1/2026", "2025-12-30"],
  ["23/4/2026-25/4/2026", "2026-04-23"],
  ["2026-04-03 to 2026-04-05", "2026-04-03"],
  ["2026.4.13~15", "2026-04-13"],
  ["2026년 4월 13일(월)~15일", "2026-04-13"],
  ["May 22-24, 2026", "2026-05-22"],
  ["5th-7th March 2024", "2024-03-05"],
  ["del 3 al 5 de abril de 2026", "2026-04-03"],
  ["Dec 30 - Jan 2, 2026", "2025-12-30"],
  ["May 22, 2026 - May 24, 2026", "2026-05-22"],
  ["May-22-24", "2024-05-22"],
])("the date %s is %s", async (cell, day) => {
  const { rows, counts, file } = await preview(`Date\tWho\n${cell}\tMina`);
  expect([rows, counts, file.sheet.question]).toEqual([[`${day}T18:00 | Mina | Other`], {}, null]);
});

test.each(["May 22-24", "22 & 23 May", "10/10-11", "3/1-3/17", "3-5/04", "5월 22일", "March 25"])(
  "the date %s is listed as having no year",
  async (cell) => expect((await preview(`Date\tWho\n${cell}\tMina`)).counts).toEqual({ noYear: 1 }),
);

const VAGUE_FIRST = "Summer 2025,Mina\nlong ago,Bo\n,Sam\n2025-10-04,Mina\n2025-10-05,Joon";

test.each([
  ["an unknown header", `Wann,Wer\n${VAGUE_FIRST}`, [1, 2, 3, 4]],
  ["no header", VAGUE_FIRST, [1, 2, 3]],
  ["a header below its first row", "2025-10-04,Mina\nDate,Who\n2025-10-05,Joon", []],
])("no row vanishes from a sheet with %s", async (_, text, listed) => {
  const { file } = await preview(text);
  expect(file.entries).toHaveLength(2);
  expect(file.leftOut.map(({ row }) => row)).toEqual(listed);
});

test.each(['"Dune" was great', '"Up" and "Cars"', "use <b> for bold"])(
  "the cell %s is kept as typed",
  async (memo) => {
    const { meetups } = await preview(
      `Date,Notes,Who\n2024-03-05,${memo},Mina\n2024-03-06,"a,""b"" c",Sam`,
    );
    expect(meetups.map(({ entry }) => entry.memo)).toEqual([memo, 'a,"b" c']);
  },
);

test("Notion's people lose their links, and a page's name goes into the memo", async () => {
  const people = "Mina (https://www.notion.so/Mina-1a2b?pvs=21), Bo Lee (People/Bo%20Lee%203c.md)";
  const { rows } = await preview(`Name,Date,People\nPicnic,"June 14, 2024","${people}"`);
  expect(rows).toEqual(["2024-06-14T18:00 | Mina + Bo Lee | Other |  | Picnic"]);
});

test("Outlook's guests have commas in their names, and its whole days have no time", async () => {
  const { rows } = await preview(
    [
      "Start Date,Start Time,All day event,Required Attendees,Optional Attendees",
      '14/6/2024,00:00:00,True,"Kim, Mina;Lee, Bo",',
      '15/6/2024,09:00:00,False,"Kim, Mina","Gil, Ana"',
    ].join("\n"),
  );
  expect(rows).toEqual([
    "2024-06-14T18:00 | Kim, Mina + Lee, Bo | Other",
    "2024-06-15T09:00 | Kim, Mina + Gil, Ana | Other",
  ]);
});

test("a ZIP's one table is read once, and a ZIP of several is to be unzipped", async () => {
  async function* zipOf(...names) {
    const bytes = new TextEncoder().encode("Date,Who\n2024-03-05,Mina");
    for (const name of names) yield { name, size: bytes.length, read: async () => bytes };
  }
  const parsed = await parseArchive(zipOf("Log 1a.csv", "Log 1a_all.csv", "Log/Tea.md"), PRESENT);
  expect([...parsed().read()]).toMatchObject([{ names: ["Mina"] }]);
  for (const names of [["Log.csv", "People.csv"], ["Part-1.zip"]]) {
    await expect(parseArchive(zipOf(...names), PRESENT)).rejects.toMatchObject({
      problem: { cause: "needsUnzipping" },
    });
  }
});
