import { compareKeys } from "@meetup/model";
import { sampleDiary } from "@meetup/sample";
import * as fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { openTestDiary, purposeId } from "../testing/index.ts";
import { PAGE_SIZE } from "./index.ts";

describe("a search", () => {
  let find;
  beforeAll(async () => {
    const { diary, addFriend, addMeetup } = await openTestDiary();
    const meetups = [
      ["Émile", { place: "Café Lumière", purposeId: purposeId("Coffee"), memo: "It’s 100% fine" }],
      ["Søren", { place: "Große Straße", memo: "snake_case 🎉" }],
      ["민수", { place: "한강", memo: "がんばれ" }],
      ["مُحَمَّد", { place: "Οδός", memo: "Ёлка" }],
    ];
    for (const [day, [name, fields]] of meetups.entries())
      await addMeetup(`2027-01-0${day + 1}T10:00`, [await addFriend(name)], fields);
    find = async (search) =>
      (await diary.meetups.list({ order: "oldest", search }, null)).map(
        ({ friends }) => friends[0].name,
      );
  });

  test.each([
    ["CAFE", "Émile"],
    ["e\u0301mi", "Émile"],
    ["coffee", "Émile"],
    ["  fine  emile lumiere coff", "Émile"],
    ["it's", "Émile"],
    ["%", "Émile"],
    ["_", "Søren"],
    ["soren strasse", "Søren"],
    ["🎉", "Søren"],
    ["강", "민수"],
    ["민", "민수"],
    ["ㅁㅅ 한가", "민수"],
    ["が", "민수"],
    ["محمد", "مُحَمَّد"],
    ["ΟΔΟΣ елка", "مُحَمَّد"],
  ])("for %j finds only the meetup with %s", async (search, name) => {
    expect(await find(search)).toEqual([name]);
  });

  test.each([
    "emile straße",
    "か",
    "' OR 1=1 --",
    "lumiereit",
    Array.from({ length: 66 }, (_, i) => (i + 360).toString(36)).join(" "),
    Array.from({ length: 100 }, (_, i) => String.fromCharCode(0x4e00 + i)).join(" "),
  ])("finds nothing unless every word matches (%#)", async (search) => {
    expect(await find(search)).toEqual([]);
  });
});

test("a built-in purpose is found by the name that it is shown under, and no other", async () => {
  const { diary, addMeetup } = await openTestDiary({ builtInNames: ["식사", "커피"] });
  await addMeetup("2027-01-01T10:00", [], { purposeId: purposeId("Coffee") });
  const counts = ["커피", "컾", "ㅋㅍ", "식사", "coffee"].map(diary.meetups.countMatches);
  expect(await Promise.all(counts)).toEqual([1, 1, 1, 0, 0]);
});

test("places are suggested at every step of typing Korean, and by their initials", async () => {
  const { diary, addMeetup } = await openTestDiary();
  for (const place of ["한강 공원", "서울숲"]) await addMeetup("2027-01-01T10:00", [], { place });
  for (const typed of ["ㅎ", "한ㄱ", "한강 고", "ㅎㄱ ㄱㅇ"]) {
    expect(await diary.meetups.places(typed)).toEqual(["한강 공원"]);
  }
});

test("a friend's meetups leave out a namesake's", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const mina = await addFriend("Mina");
  const { id } = await addMeetup("2027-01-01T10:00", [mina]);
  await addMeetup("2027-01-02T10:00", [await addFriend("Mina")]);
  expect(await diary.meetups.list({ order: "newest", friendId: mina.id }, null)).toMatchObject([
    { id },
  ]);
});

test("meetups at one time keep the order in which they were logged, even after an edit", async () => {
  const { diary, clock, addFriend, addMeetup } = await openTestDiary();
  const mina = await addFriend("Mina");
  const logged = [];
  for (const minutes of [0, 0, -60, 0, 120]) {
    clock.advanceMinutes(minutes);
    logged.push(await addMeetup("2027-01-12T18:00", [mina]));
  }
  await diary.meetups.save({ ...logged[0], memo: "Edited" });

  const expected = logged.map(({ id }) => ({ id }));
  expect(await diary.meetups.onDay("2027-01-12")).toMatchObject(expected);
  for (const friendId of [undefined, mina.id]) {
    expect(await diary.meetups.list({ order: "oldest", friendId }, null)).toMatchObject(expected);
  }
});

test("pages hold every meetup once and in order, even when many share a minute", async () => {
  const shape = { seed: fc.nat(), size: fc.integer({ min: 0, max: 200 }), crowdedDay: fc.nat(120) };
  await fc.assert(
    fc.asyncProperty(
      fc.record(shape),
      fc.constantFrom("newest", "oldest"),
      fc.boolean(),
      async (options, order, isOneFriend) => {
        const { diary } = await openTestDiary();
        const records = sampleDiary({ ...options, today: "2027-01-21" });
        await diary.addRecords(records);
        const friendId = isOneFriend ? records.friends[0].id : undefined;

        const listed = [];
        for (let page; !page || page.length === PAGE_SIZE; listed.push(...page)) {
          page = await diary.meetups.list({ order, friendId }, listed.at(-1) ?? null);
        }
        const expected = records.meetups
          .filter(
            ({ id }) =>
              !friendId ||
              records.meetupFriends.some(
                (link) => link.meetupId === id && link.friendId === friendId,
              ),
          )
          .sort(
            (a, b) =>
              compareKeys(a.startAt + a.createdAt + a.id, b.startAt + b.createdAt + b.id) *
              (order === "newest" ? -1 : 1),
          );
        expect(listed.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
