import { cursorAtMonth, otherOrder } from "@meetup/model";
import { sampleDiary } from "@meetup/sample";
import { describe, expect, test } from "vitest";
import { openTestDiary } from "../testing/index.ts";

const NOW = "2027-01-21T12:00";
const TODAY = "2027-01-21";

test("three plans stay in the list, and a fourth folds them all", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const listed = () => diary.meetups.list({ order: "newest", foldsPlansAt: NOW }, null);
  expect(await diary.meetups.plans(NOW)).toBeNull();
  const [ava, mina] = [await addFriend("Ava"), await addFriend("Mina")];
  await addMeetup(NOW, [ava]);
  expect(await diary.meetups.plans(NOW)).toEqual({ count: 0, friends: [] });

  for (const day of ["22", "23", "24"]) await addMeetup(`2027-01-${day}T10:00`, [mina]);
  expect(await listed()).toHaveLength(4);
  await addMeetup("2027-02-01T10:00", [ava, mina]);
  expect(await listed()).toMatchObject([{ startAt: NOW }]);
  expect(await diary.meetups.plans(NOW)).toEqual({ count: 4, friends: [mina, ava] });
});

test.each(["newest", "oldest"])(
  "a month splits the list, %s first, losing no row",
  async (order) => {
    const { diary } = await openTestDiary();
    await diary.addRecords(sampleDiary({ seed: 1, size: 120, today: TODAY }));
    const read = (direction, cursor) => diary.meetups.list({ order: direction }, cursor, 500);
    const whole = await read(order, null);
    const months = await diary.meetups.months("");
    expect(months).toEqual([...new Set(whole.map(({ startAt }) => startAt.slice(0, 7)))].sort());

    for (const month of months) {
      const cursor = cursorAtMonth(month, order);
      const [above, below] = [await read(otherOrder(order), cursor), await read(order, cursor)];
      expect([...above.reverse(), ...below]).toEqual(whole);
      expect(below[0]).toEqual(whole.find(({ startAt }) => startAt.startsWith(month)));
    }
  },
);

describe("a search", () => {
  test("takes a four-digit word as a year too, and counts what it finds", async () => {
    const { diary, addFriend, addMeetup } = await openTestDiary();
    const friends = [await addFriend("Mina")];
    const old = await addMeetup("2019-12-31T23:59", friends, { place: "Park" });
    await addMeetup("2020-01-01T00:00", friends, { place: "Park" });
    const room = await addMeetup("2024-05-01T10:00", friends, { place: "Room 2019" });
    const { countMatches, months, isHiddenBy } = diary.meetups;
    expect(await months("2019")).toEqual(["2019-12", "2024-05"]);
    const searches = ["2019", "park 2019", "2020 mina", "202", "2021"];
    expect(await Promise.all(searches.map(countMatches))).toEqual([2, 1, 1, 0, 0]);
    const ids = [old.id, room.id, "deleted"];
    expect(await Promise.all(ids.map((id) => isHiddenBy("park", id)))).toEqual([
      false,
      true,
      false,
    ]);
  });

  test.each([
    ["lantern", "…until the paper Lanterns came on."],
    ["paper boat", "A paper boat."],
    ["boat walked", "We walked by the … A paper boat."],
    ["came walked first", "First line … We walked by … came on."],
    ["おわり", `…${"あ".repeat(18)}おわり`],
    ["zoe", "First line"],
  ])("for %j shows the memo as %j", async (search, memoLine) => {
    const { diary, addFriend, addMeetup } = await openTestDiary();
    const memo = `First line\nWe walked by the river until the paper Lanterns came on.
      A paper boat.\n${"あ".repeat(300)}おわり`;
    await addMeetup(NOW, [await addFriend("Ava"), await addFriend("Zoë")], { memo });
    const [found] = await diary.meetups.list({ order: "newest", search }, null);
    expect(found.memoLine).toBe(memoLine);
    expect(found.friends[0].name).toBe(search === "zoe" ? "Zoë" : "Ava");
  });
});

describe("on this day", () => {
  test("prefers a photo, and never shows this year, another date or an archived friend", async () => {
    const { diary, addFriend, addMeetup } = await openTestDiary();
    const [mina, omar] = [await addFriend("Mina"), await addFriend("Omar")];
    const shown = async () => (await diary.meetups.memory(TODAY))?.startAt.slice(0, 4);
    for (const startAt of ["2027-01-21T08:00", "2026-01-20T23:59", "2026-01-22T00:00"])
      await addMeetup(startAt, [mina]);
    expect(await shown()).toBeUndefined();

    await addMeetup("2025-01-21T23:59", [mina]);
    expect(await shown()).toBe("2025");
    const id = diary.newId();
    const photos = [{ id, fileUri: `photos/${id}.jpg`, width: 4, height: 3 }];
    await addMeetup("2011-01-21T00:00", [mina, omar], { photos });
    expect(await shown()).toBe("2011");
    await diary.friends.save({ ...omar, archivedAt: "2027-01-01T00:00:00.000Z" });
    expect(await shown()).toBe("2025");
  });

  test("shows 29 February on the 28th in a common year", async () => {
    const { diary, addMeetup } = await openTestDiary();
    await addMeetup("2024-02-29T10:00", []);
    const days = ["2027-02-28", "2027-03-01", "2028-02-28", "2028-02-29"];
    const memories = await Promise.all(days.map((day) => diary.meetups.memory(day)));
    expect(memories.map(Boolean)).toEqual([true, false, false, true]);
  });

  test("is hidden for the day, or for good", async () => {
    const { diary, addFriend, addMeetup } = await openTestDiary({ now: "2027-01-21T23:30" });
    const friends = [await addFriend("Mina")];
    for (const day of ["21", "22"]) await addMeetup(`2026-01-${day}T10:00`, friends);
    await diary.meetups.hideMemory();
    expect(await diary.meetups.memory(TODAY)).toBeNull();
    expect(await diary.meetups.memory("2027-01-22")).not.toBeNull();
    await diary.profile.save({ showsMemories: false });
    expect(await diary.meetups.memory("2027-01-22")).toBeNull();
  });
});
