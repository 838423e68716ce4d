import { addMonths, STATS_PERIODS, type FriendFace, type ValidMeetup } from "@meetup/model";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { openTestDiary, purposeId } from "../testing/index.ts";

const NOW = "2027-01-21T12:00";
const names = (friends: FriendFace[]) => friends.map(({ name }) => name);

test("percentages multiply before they divide, and equal counts keep the purposes' order", async () => {
  const { diary, addMeetup } = await openTestDiary();
  for (const [label, count] of Object.entries({ Travel: 23, Study: 7, Coffee: 7, Meal: 3 })) {
    for (let n = 0; n < count; n++) await addMeetup(NOW, [], { purposeId: purposeId(label) });
  }
  const { purposes, total } = await diary.stats("thisMonth", NOW);
  expect(total).toBe(40);
  expect(purposes.map(({ label, percent }) => `${label} ${percent}`)).toEqual([
    "Travel 58",
    "Coffee 18",
    "Study 18",
    "Meal 8",
  ]);
});

test("days unseen are calendar days", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  await addMeetup("2027-01-20T23:50", [await addFriend("Mina")]);
  const { longestUnseen } = await diary.stats("thisMonth", "2027-01-21T00:10");
  expect(longestUnseen?.daysUnseen).toBe(1);
});

test("any diary takes four queries, and each reads meetups through an index alone", async () => {
  const { diary, connection, addFriend, addMeetup } = await openTestDiary();
  await addMeetup("2017-03-01T10:00", [await addFriend("Mina"), await addFriend("Joon")]);
  await diary.reminders.settle();
  connection.log.length = 0;
  await diary.stats("allTime", NOW);

  const queries = [...connection.log];
  expect(queries).toHaveLength(4);
  for (const { statement, params } of queries) {
    const plan = await connection.all<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${statement}`,
      params,
    );
    const steps = plan.map(({ detail }) => detail).filter((step) => / meetup/.test(step));
    expect(steps).not.toEqual([]);
    for (const step of steps) expect(step).toMatch(/^SEARCH \w+ USING COVERING INDEX/);
  }
});

// Few distinct values, so that ties and the edges of periods are common.
const wallTime = fc
  .tuple(
    fc.integer({ min: -15, max: 2 }),
    fc.constantFrom("01", "15", "28"),
    fc.constantFrom("00:00", "12:00", "23:59"),
  )
  .map(([months, day, time]) => `${addMonths("2027-01", months)}-${day}T${time}`);

const CAST = [..."ABCDEFGHIJKLM"];
const LABELS = ["Meal", "Coffee", "Drinks", "Other"];
const entry = fc.record({
  startAt: wallTime,
  cast: fc.subarray(CAST, { maxLength: 4 }),
  label: fc.constantFrom(...LABELS),
});

function countNaively(meetups: ValidMeetup[], friends: FriendFace[], first: string, now: string) {
  const past = meetups.filter(({ startAt }) => startAt <= now);
  const counted = past.filter(({ startAt }) => startAt >= first);
  const rows = friends.map(({ id, name }) => ({
    name,
    count: counted.filter(({ friendIds }) => friendIds.includes(id)).length,
    last: Math.max(
      0,
      ...past.filter((m) => m.friendIds.includes(id)).map((m) => Date.parse(`${m.startAt}Z`)),
    ),
  }));
  const seen = rows.filter(({ count }) => count > 0);
  const dayOf = (instant: number) => Math.floor(instant / 86_400_000);
  const unseen = (list: typeof rows) =>
    list
      .toSorted((a, b) => a.last - b.last)
      .map(({ name, last }) => [name, dayOf(Date.parse(`${now}Z`)) - dayOf(last)]);
  return {
    total: counted.length,
    inMonth: (month: string) => counted.filter(({ startAt }) => startAt.startsWith(month)).length,
    earliest: counted.map(({ startAt }) => startAt).sort()[0],
    top: seen
      .toSorted((a, b) => b.count - a.count || b.last - a.last)
      .slice(0, 10)
      .map(({ name, count }) => [name, count]),
    purposes: LABELS.map((label) => ({
      label,
      count: counted.filter((meetup) => meetup.purposeId === purposeId(label)).length,
    }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count),
    mostRecent: seen.toSorted((a, b) => b.last - a.last)[0]?.name,
    longestUnseen: unseen(seen).slice(0, 1),
    metEarlier: unseen(rows.filter(({ count, last }) => count === 0 && last > 0)),
    neverMet: rows.filter(({ last }) => last === 0).map(({ name }) => name),
  };
}

test("the stats equal a naive count, on any diary and for every period", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, { maxLength: 50, size: "max" }),
      wallTime,
      async (entries, now) => {
        const { diary, addFriend, addMeetup } = await openTestDiary();
        const friends = await Promise.all(CAST.map((name) => addFriend(name)));
        const meetups = await Promise.all(
          entries.map(({ startAt, cast, label }) =>
            addMeetup(
              startAt,
              friends.filter(({ name }) => cast.includes(name)),
              { purposeId: purposeId(label) },
            ),
          ),
        );
        const month = now.slice(0, 7);
        const firsts = [month, addMonths(month, -2), `${now.slice(0, 4)}-01`, ""];

        for (const [index, period] of STATS_PERIODS.entries()) {
          const first = firsts[index] ?? "";
          const { inMonth, earliest, ...expected } = countNaively(meetups, friends, first, now);
          const stats = await diary.stats(period, now);
          const days = (list: typeof stats.metEarlier) => list.map((f) => [f.name, f.daysUnseen]);
          expect({
            total: stats.total,
            top: stats.topFriends.map(({ name, meetupCount }) => [name, meetupCount]),
            purposes: stats.purposes.map(({ label, count }) => ({ label, count })),
            mostRecent: stats.mostRecent?.name,
            longestUnseen: days(stats.longestUnseen ? [stats.longestUnseen] : []),
            metEarlier: days(stats.metEarlier),
            neverMet: names(stats.neverMet),
          }).toEqual(expected);

          const start = first || (earliest ?? now).slice(0, 7);
          const months = stats.months.map((_, n) => addMonths(start, n));
          expect(months.at(-1)).toBe(month);
          expect(stats.months).toEqual(months.map((key) => ({ month: key, count: inMonth(key) })));
        }
        await diary.close();
      },
    ),
    { seed: 5, numRuns: 80 },
  );
});
