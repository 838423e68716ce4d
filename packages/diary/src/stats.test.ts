import {
  addMonths,
  countByWeek,
  daysOfYear,
  metDays,
  monthsOfYear,
  spanOfMonths,
  type FriendFace,
} from "@meetup/model";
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

test("the stats take four queries and a year one, and each reads an index alone", async () => {
  const { diary, connection, addFriend, addMeetup } = await openTestDiary();
  await addMeetup("2017-03-01T10:00", [await addFriend("Mina"), await addFriend("Joon")]);
  await diary.reminders.settle();
  connection.log.length = 0;
  await diary.stats("allTime", NOW);
  await diary.year(2017, NOW);

  const queries = [...connection.log];
  expect(queries).toHaveLength(5);
  for (const { statement, params } of queries) {
    const plan = await connection.all<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${statement}`,
      params,
    );
    const steps = plan.map(({ detail }) => detail).filter((step) => / meetup/.test(step));
    expect(steps).not.toEqual([]);
    for (const step of steps) expect(step).toMatch(/^SEARCH .+ USING COVERING INDEX/);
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

function onAnyDiary(check) {
  const property = fc.asyncProperty(
    fc.array(entry, { maxLength: 50, size: "max" }),
    wallTime,
    fc.integer({ min: 1, max: 14 }),
    async (entries, now, back) => {
      const { diary, addFriend, addMeetup } = await openTestDiary();
      const friends = await Promise.all(CAST.map((name) => addFriend(name)));
      for (const { startAt, cast, label } of entries) {
        const met = friends.filter(({ name }) => cast.includes(name));
        await addMeetup(startAt, met, { purposeId: purposeId(label) });
      }
      const past = entries.filter(({ startAt }) => startAt <= now);
      await check({ diary, friends, entries, past, now, back });
      await diary.close();
    },
  );
  return fc.assert(property, { seed: 5, numRuns: 40 });
}

const timesOf = (entries, name) =>
  entries
    .filter(({ cast }) => cast.includes(name))
    .map(({ startAt }) => startAt)
    .sort();
const countIn = (entries, key) => entries.filter(({ startAt }) => startAt.startsWith(key)).length;

function countNaively(past, first, last) {
  const untilEnd = past.filter(({ startAt }) => startAt.slice(0, 7) <= last);
  const counted = untilEnd.filter(({ startAt }) => startAt >= first);
  const rows = CAST.map((name) => ({
    name,
    count: timesOf(counted, name).length,
    met: timesOf(untilEnd, name).at(-1),
    seen: timesOf(past, name).at(-1),
  }));
  const byTime = rows.filter(({ met }) => met).sort((a, b) => a.met.localeCompare(b.met));
  const inPeriod = byTime.filter(({ count }) => count > 0);
  const tiedWith = (row) => inPeriod.filter(({ met }) => met === row.met);
  const longest = tiedWith(inPeriod[0]);
  const lines = (list) => list.map(({ name, met }) => [name, met]);
  return {
    total: counted.length,
    top: inPeriod
      .toSorted((a, b) => b.count - a.count || b.met.localeCompare(a.met))
      .slice(0, 10)
      .map(({ name, count }) => [name, count]),
    purposes: LABELS.map((label) => [label, counted.filter((m) => m.label === label).length])
      .filter(([, count]) => count > 0)
      .sort((a, b) => b[1] - a[1]),
    mostRecent: lines(tiedWith(inPeriod.at(-1))),
    longestUnseen: lines(longest),
    unseenLonger: lines(byTime.filter(({ met }) => met < first)),
    neverMet: names(rows.filter(({ seen }) => !seen)),
  };
}

test("the stats equal a naive count, on any diary and for present and past periods", () =>
  onAnyDiary(async ({ diary, past, now, back }) => {
    const month = now.slice(0, 7);
    const then = addMonths(month, -back);
    const [year, lastYear] = [now.slice(0, 4), Number(now.slice(0, 4)) - 1];
    const earliest = past.map(({ startAt }) => startAt).sort()[0] ?? now;
    for (const [kind, asked, first, last] of [
      ["thisMonth", undefined, month, month],
      ["lastThreeMonths", undefined, addMonths(month, -2), month],
      ["thisYear", undefined, `${year}-01`, month],
      ["allTime", undefined, earliest.slice(0, 7), month],
      ["thisMonth", then, then, then],
      ["lastThreeMonths", then, addMonths(then, -2), then],
      ["thisYear", `${lastYear}-05`, `${lastYear}-01`, `${lastYear}-12`],
    ]) {
      const stats = await diary.stats(kind, now, asked);
      const lines = (list) => list.map((it) => [it.name, it.lastMetAt]);
      expect({
        total: stats.total,
        top: stats.topFriends.map(({ name, meetupCount }) => [name, meetupCount]),
        purposes: stats.purposes.map(({ label, count }) => [label, count]),
        mostRecent: lines(stats.mostRecent),
        longestUnseen: lines(stats.longestUnseen),
        unseenLonger: lines(stats.unseenLonger),
        neverMet: names(stats.neverMet),
      }).toEqual(countNaively(past, first, last));

      const months = stats.months.map((_, n) => addMonths(first, n));
      expect(months.at(-1)).toBe(last);
      expect(stats.months).toEqual(
        months.map((key) => ({ month: key, count: countIn(past, key) })),
      );
      if (kind !== "thisMonth") continue;
      for (const week of countByWeek(first, stats.days, back % 7)) {
        const [from, to] = [week.first, week.last].map(
          (n) => `${first}-${`${n}`.padStart(2, "0")}`,
        );
        const own = past.filter(({ startAt }) => startAt >= from && startAt <= `${to}T23:59`);
        expect(week.count).toBe(from > now ? null : own.length);
        if (week.first > 1) expect(new Date(from).getUTCDay()).toBe(back % 7);
      }
    }
  }));

test("a year equals a naive count, and marks the days that the calendar does", () =>
  onAnyDiary(async ({ diary, friends, entries, past, now, back }) => {
    const year = 2025 + (back % 3);
    const review = await diary.year(year, now);
    const counted = past.filter(({ startAt }) => startAt.startsWith(year));
    const met = CAST.filter((name) => timesOf(counted, name).length > 0);
    const firstTime = (name) => timesOf(past, name)[0];
    const isFirstYear = entries.every(({ startAt }) => startAt >= `${year}`);
    expect(review).toMatchObject({ total: counted.length, friendCount: met.length });
    expect(
      review.cast.slice(0, met.length).map(({ friend, count }) => [friend.name, count]),
    ).toEqual(met.map((name) => [name, timesOf(counted, name).length]).sort((a, b) => b[1] - a[1]));
    expect(names(review.newcomers)).toEqual(
      met
        .filter((name) => !isFirstYear && firstTime(name).startsWith(year))
        .sort((a, b) => firstTime(a).localeCompare(firstTime(b))),
    );

    const calendar = metDays(
      await diary.meetups.marks(spanOfMonths(`${year}-01`, `${year}-12`)),
      now,
    );
    for (const spotlit of [null, friends[0]]) {
      const lit = counted.filter(({ cast }) => !spotlit || cast.includes(spotlit.name));
      const months = monthsOfYear(review, spotlit?.id ?? null);
      expect(months.map(({ count }) => count)).toEqual(
        months.map(({ month }) => countIn(lit, month)),
      );
      const days = daysOfYear(review, spotlit?.id ?? null);
      expect([...days.keys()]).toEqual([...calendar.keys()]);
      for (const [day, { faces, isPlanned }] of calendar) {
        const own = faces.find((face) => spotlit && face?.id === spotlit.id);
        const wasMet = own ? countIn(lit, day) > 0 : !isPlanned;
        expect(days.get(day)).toMatchObject({
          isPlanned: !wasMet,
          isDimmed: Boolean(spotlit && !own),
        });
        expect((own ? [own] : faces).map((face) => face?.id)).toContain(days.get(day).lead?.id);
      }
    }
  }));
