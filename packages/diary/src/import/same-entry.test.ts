// Entries that have no id, and share their day and time with one that came in before.
import { expect, test } from "vitest";
import { originsOf } from "../../testing/backup-helpers.ts";
import { editMeetup, linesOf } from "../../testing/edits.ts";
import { importInto, ticking } from "../../testing/imports.ts";
import { openTestDiary } from "../../testing/index.ts";

const sheet = (rows) =>
  ["Date,Who,Purpose,Where,Notes", ...rows.map((row) => `2025-05-17,${row}`)].join("\n");
const lines = (...rows) =>
  rows.map((row) => `2025-05-17T18:00,${row}`.replaceAll(",", " | ")).sort();
const COFFEE = "Mina,Coffee,Cafe Onion,morning chat";

async function phoneAfter(...sheets) {
  const phone = await openTestDiary();
  for (const rows of sheets) await importInto(phone.diary, sheet(rows));
  return phone;
}

test.each([
  [COFFEE, "Bo + Mina,Meal,Dishoom,lamb chops"],
  [COFFEE, "Mina,Meal,Noma,tasting menu"],
  [COFFEE, "Mina,Coffee,Home"],
  [COFFEE, "Mina,Meal,Cafe Onion"],
  [COFFEE, "Bo + Mina,Other"],
  ["Mina,Other,,Had tea with Mina", "Bo + Mina,Other,,Had supper with Mina"],
])("after %s, the row %s is another meetup, alone or above it", async (first, second) => {
  for (const next of [[second], [second, first]]) {
    expect(await linesOf(await phoneAfter([first], next, [first], next))).toEqual(
      lines(first, second),
    );
  }
});

test.each([
  ["Mina,Coffee,Cafe Onion,a long morning chat", COFFEE],
  ["Mina,Coffee,Cafe Union,morning chat", COFFEE],
  ["Mina,,,", COFFEE],
  [`Bo + ${COFFEE}`, `Bo + ${COFFEE}`],
  ["Mina,Coffee,Cafe Onion,her new job", `${COFFEE}\nher new job`],
])("a row that was edited to %s is the same meetup", async (edited, result) => {
  expect(await linesOf(await phoneAfter([COFFEE], [edited], [COFFEE]))).toEqual(lines(result));
});

test("what a row left blank before comes in, once, and is not remembered as text", async () => {
  const phone = await phoneAfter(["Mina"], [COFFEE]);
  expect(await linesOf(phone)).toEqual(lines(COFFEE));
  expect(JSON.stringify(await originsOf(phone))).not.toMatch(/mina|coffee|onion|chat/i);
  await editMeetup(phone, 0, { place: "", memo: "" });
  await importInto(phone.diary, sheet([COFFEE]));
  expect(await linesOf(phone)).toEqual(lines("Mina,Coffee"));
});

test("a Daylio entry with a rewritten note and a newly ticked person is the same meetup", async () => {
  const daylio = (note) =>
    `full_date,time,activities,note\n2025-05-17,18:00,Mina | Bo | dinner,${note}`;
  const phone = await openTestDiary();
  await importInto(phone.diary, daylio("So good"), ticking("mina"));
  await importInto(phone.diary, daylio("Lovely"), ticking("bo"));
  expect(await linesOf(phone)).toEqual(lines("Bo + Mina,Meal,,So good"));
});
