import { outlinedDiary } from "@meetup/sample";
import { beforeAll, describe, expect, test } from "vitest";
import { openTestDiary } from "../testing/index.ts";

const MEETUPS = {
  ramen: { startAt: "2024-03-05T19:00", friends: ["Mina"], place: "Ramen Bar" },
  garden: { startAt: "2026-12-24T15:00", friends: ["Ann Lee"], place: "Back garden" },
  coffee: { startAt: "2025-03-01T10:00", friends: ["Bo"], memo: "Photos of 2024 :)" },
  withMay: { startAt: "2026-01-09T10:00", friends: ["May", "Al"], place: "Pier", purpose: "Meal" },
  inMay: { startAt: "2025-05-09T10:00", friends: ["Mina"], place: "Pier", purpose: "Study" },
  river: { startAt: "2025-12-01T10:00", friends: ["민수"], place: "한강", memo: "사과" },
  home: { startAt: "2023-11-01T10:00", friends: ["준"], place: "집", memo: "회사" },
  untitled: { startAt: "2022-07-01T10:00", friends: ["Kate"], purpose: "Other" },
};

let diary;
beforeAll(async () => {
  ({ diary } = await openTestDiary());
  await diary.addRecords(outlinedDiary({ meetups: Object.values(MEETUPS) }));
});

test.each([
  ["ramen", ["ramen with Mina", "ramen con Mina", "Mina와 함께 ramen", "Mina's ramen"]],
  ["ramen", ["Mina March 2024", "Mina, Mar. 2024", "Mina en marzo de 2024", "2024년 3월에 Mina랑"]],
  ["garden", ["Ann,", '"back garden"', "«back garden»", "¿Ann?", "Ann’s garden", "Ann – garden"]],
  ["garden", ["December 2026", "dec 2026", "diciembre del 2026", "2026년 12월", "2026년12월"]],
  ["garden river", ["December", "in December", "diciembre", "12월", "12우"]],
  ["coffee inMay river", ["2025", "2025ㄴ", "2025녀", "2025년", "2025년에"]],
  ["coffee", ["Coffee with Bo", "Bo와 coffee", ":)"]],
  ["ramen garden", ["en"]],
  ["garden", ["Dec 24, 2026", "24 December 2026", "dec 24", "the 24th of December", "24 dic 2026"]],
  ["garden", ["Thu, Dec 24, 2026", "jueves, 24 de diciembre", "2026년 12월 24일 (목)"]],
  ["garden", ["2026-12", "12/2026", "2026-12-24", "12/24/2026", "24.12.2026", "24/12"]],
  ["withMay", ["9 de enero", "1월 9일", "1월9일에", "1월 9이", "Jan 09", "2026/1/9"]],
  ["ramen", ["mar, 5 mar 2024", "Mar 5"]],
  ["untitled", ["mar, 1 jul 2022"]],
  ["", ["Dec 2, 2026", "9", "2026-11", "13/2026", "1월 19일", "sunday ramen"]],
  ["ramen", ["when did I have ramen with Mina?", "¿cuándo comí ramen con Mina?"]],
  ["river", ["민수 씨", "민수님과", "민수 씨랑", "민수씨와 언제 만났지?"]],
  ["withMay", ["quedada con May y Al"]],
  ["ramen coffee", ["2024"]],
  ["withMay inMay", ["May", "pier with May"]],
  ["withMay", ["May 2026", "pier with Al", "May,Al"]],
  ["ramen", ["mar 2024 bar"]],
  ["river", ["민수와 한강에서", "민수랑 만난", "사과"]],
  ["home", ["준과 집에서", "준이랑"]],
  ["untitled", ["Meetup", "Meetup with", "Meetup with Kate", "Kate과(와)의 만남"]],
  ["", ["mar", "ramen with Bo", "March 2026", "13월", "민수와 집에서"]],
])("%j is what is found by each of %j", async (expected, searches) => {
  for (const search of searches) {
    const found = await diary.meetups.list({ order: "oldest", search }, null);
    const names = Object.keys(MEETUPS).filter((name) =>
      found.some(({ startAt }) => startAt === MEETUPS[name].startAt),
    );
    expect.soft(names.join(" "), search).toBe(expected);
  }
});

test.each([
  ["Ramen with “Zoë”", ["Zoë"]],
  ["sushi with Mina in June", ["sushi", "June"]],
  ["ramen with Bo", []],
  ["sushi", []],
])("the words of %j that found nothing are %j", async (search, words) => {
  expect(await diary.meetups.unmatchedWords(search)).toEqual(words);
});

describe("among names that are alike", () => {
  const meetups = [
    { friends: ["Tom H"], place: "Joe’s Pizza" },
    { friends: ["Tom W."], place: "The Wall", memo: "Tom had all the chips", purpose: "Meal" },
    { friends: ["Tom A"], place: "Harbour" },
    { friends: ["Al"], place: "Ramen-ya" },
    { friends: ["Stu"], place: "Pier" },
    { friends: ["Stuart"], place: "Pier", purpose: "Study" },
    { friends: ["O'Neil"], memo: "A gift for (Al)" },
    { friends: ["明"], place: "東京" },
    { friends: ["小明"], place: "東京駅" },
    { friends: ["민수 H"] },
    { friends: ["민수 [*]"], place: "Hill" },
  ].map((meetup, index) => ({ ...meetup, startAt: `2026-01-${index + 10}T10:00` }));
  let alike;
  beforeAll(async () => {
    ({ diary: alike } = await openTestDiary());
    await alike.addRecords(outlinedDiary({ meetups }));
  });

  test.each([
    [["Tom H"], ["Tom H", "Coffee with Tom H", "Tom H's pizza", "Tom H랑", "joes pizza", "izz"]],
    [["Tom W."], ["Tom W", "tom w.", "Tom wa", "all", "Tom me"]],
    [["Tom A"], ["Tom A", "with Tom A in January"]],
    [["Tom H", "Tom W.", "Tom A"], ["Tom"]],
    [
      ["Al", "O'Neil"],
      ["Al", "coffee with Al", "with Al"],
    ],
    [["Al"], ["coffee ya"]],
    [[], ["Tom ll"]],
    [
      ["Stu", "Stuart"],
      ["pier st", "Stu", "pier Stu"],
    ],
    [["Stu"], ["Stu pier", '"Stu"', "Stu "]],
    [["O'Neil"], ["oneil", "O'Neil gift"]],
    [
      ["明", "小明"],
      ["明", "明 京"],
    ],
    [["민수 H"], ["민수 H"]],
    [["민수 [*]"], ["민수 [*] hill"]],
  ])("the meetups of %j are found by each of %j", async (names, searches) => {
    for (const search of searches) {
      const found = await alike.meetups.list({ order: "oldest", search }, null);
      const firstFriends = found.map(({ friends }) => friends[0].name);
      expect.soft(firstFriends, search).toEqual(names);
    }
  });
});
