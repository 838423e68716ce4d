import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { friendCalled, preview } from "../../testing/preview.ts";

const EXPORT = readFileSync(new URL("../../testing/daylio.csv", import.meta.url), "utf8");

test("each entry with a ticked activity becomes a meetup, and another activity its purpose", async () => {
  const { rows, counts, file } = await preview(EXPORT, { tick: ["mina", "joon"] });
  expect(file.kind).toBe("daylio");
  expect(rows).toEqual([
    "2024-03-05T22:00 | Mina | Other",
    "2024-03-06T13:49 | Joon + Mina | Coffee |  | Old town\nRain.\n\nI <3 it & them",
  ]);
  expect(counts).toEqual({ nobody: 1 });
});

test("only activities that are named after a friend start ticked", async () => {
  const { people } = await preview(EXPORT, { friends: [friendCalled("JOON")] });
  expect(people.filter(({ isTicked }) => isTicked).map(({ name }) => name)).toEqual(["JOON"]);
});

test("an export of 2018 has its year in a column of its own", async () => {
  const old =
    'year,date,weekday,time,mood,activities,note\n2018,28 September,Friday,8:05 am,good,"Mina","Hi"';
  expect((await preview(old, { tick: ["mina"] })).rows).toEqual([
    "2018-09-28T08:05 | Mina | Other |  | Hi",
  ]);
});
