import { BUILT_IN_PURPOSES, firstKeepsakeYear } from "@meetup/model";
import { outlinedDiary } from "@meetup/sample";
import { expect, test } from "vitest";
import { openTestDiary } from "../testing/index.ts";

const NOW = "2027-01-21T12:00";

const on = (day, rest = {}) => ({ startAt: `${day}T18:00`, friends: ["Mina"], ...rest });
const times = (count, day, rest) => Array.from({ length: count }, () => on(day, rest));

async function open(meetups) {
  const records = outlinedDiary({ friends: [{ name: "Mina", note: "secret" }], meetups });
  const { diary } = await openTestDiary({ now: NOW });
  await diary.addRecords(records);
  const dayOf = (file) => {
    const { meetupId } = records.photos.find(({ fileUri }) => fileUri === file);
    return records.meetups.find(({ id }) => id === meetupId).dateKey;
  };
  return { ...diary.keepsakes, friendId: records.friends[0].id, dayOf };
}

const of2026 = async (meetups) => (await open(meetups)).get({ year: 2026 }, NOW);

test("a keepsake counts only its year and its friend, and holds no plan, memo or note", async () => {
  const { get, years, friendId } = await open([
    on("2023-12-31"),
    on("2025-06-01", { friends: ["Joon"] }),
    ...times(3, "2026-08-02", { place: "cafe lumiere", memo: "secret" }),
    on("2026-12-31", { place: "Café Lumière", friends: ["Mina", "Joon"] }),
    ...times(5, "2026-01-01", { friends: ["Joon"], purpose: "Chess" }),
    on("2026-02-01", { friends: ["Sam", "Ava", "Theo"], purpose: "Other" }),
    on("2027-01-22", { photos: 1 }),
  ]);
  const [hers, all] = [await get({ year: 2026, friendId }, NOW), await get({ year: 2026 }, NOW)];
  expect(hers).toMatchObject({
    count: 4,
    friends: [{ name: "Mina" }],
    purpose: { purposeLabel: "Coffee", isMajority: true },
    place: "Café Lumière",
    busiestMonth: "2026-08",
  });
  expect(all).toMatchObject({
    count: 10,
    friendCount: 5,
    purpose: { purposeLabel: "Chess", isMajority: false },
    place: "Café Lumière",
    busiestMonth: "2026-01",
  });
  expect(all.friends.map(({ name }) => name)).toEqual(["Joon", "Mina", "Ava", "Sam"]);
  expect(JSON.stringify([hers, all])).not.toContain("secret");
  expect(await get({ year: 2027 }, NOW)).toMatchObject({ count: 0, photos: [], friends: [] });
  expect(await years(friendId, NOW)).toEqual([2023, 2026]);
  expect(await years(undefined, NOW)).toEqual([2023, 2025, 2026]);
});

test.each([
  [
    "two meetups",
    [...times(2, "2026-03-01", { place: "Pier" }), on("2026-05-01", { purpose: "Chess" })],
  ],
  [
    "a tie",
    [
      ...times(3, "2026-03-01", { place: "Pier" }),
      ...times(3, "2026-04-01", { place: "Park", purpose: "Chess" }),
    ],
  ],
  ["Other, no place and the only month", times(5, "2026-03-01", { purpose: "Other" })],
])("no fact rests on %s", async (_name, meetups) => {
  expect(await of2026(meetups)).toMatchObject({ purpose: null, place: null, busiestMonth: null });
});

test.each([
  [
    [3, 3, 3, 3, 3, 3, 3, 3],
    [2, 4, 6, 8],
  ],
  [
    [9, 1, 1],
    [1, 1, 2, 3],
  ],
  [
    [0, 1, 1],
    [2, 3],
  ],
])("months with %j photos give those of the months %j", async (counts, months) => {
  const { get, dayOf } = await open(
    counts.map((photos, index) => on(`2026-0${index + 1}-01`, { photos })),
  );
  const { photos } = await get({ year: 2026 }, NOW);
  expect([...new Set(photos)].map(dayOf)).toEqual(months.map((month) => `2026-0${month}-01`));
});

test.each([
  [["Coffee"], "Coffee"],
  [["Meal", "Meal", "Coffee"], "Meal"],
  [["Meal", "Drinks"], "Drinks"],
])("the scene of %j has the thing of %s, though it is no fact", async (purposes, label) => {
  const keepsake = await of2026(
    purposes.map((purpose, at) => on(`2026-0${at + 1}-01`, { purpose })),
  );
  const { id } = BUILT_IN_PURPOSES.find((purpose) => purpose.label === label);
  expect(keepsake).toMatchObject({ commonestPurposeId: id, purpose: null });
});

test("a friend's keepsake opens on the latest year, but in January on the one just ended", () => {
  expect(firstKeepsakeYear([2026, 2027], NOW)).toBe(2026);
  expect(firstKeepsakeYear([2026, 2027], "2027-02-01T00:00")).toBe(2027);
  expect(firstKeepsakeYear([2023, 2027], NOW)).toBe(2027);
  expect(firstKeepsakeYear([2022, 2023], NOW)).toBe(2023);
});
