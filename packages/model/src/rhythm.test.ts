import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { overdueFriends, rhythmOf, roughAge, roughGap } from "./rhythm.ts";
import { addDays } from "./wall-time.ts";

const TODAY = "2027-01-21";
const ago = (...days) => days.map((count) => addDays(TODAY, -count));
const gapOf = (...days) => rhythmOf(ago(...days), TODAY).usualGap;

const friend = (name, days, rest) => ({
  id: name,
  name,
  archivedAt: null,
  restedOn: null,
  hasPlan: false,
  yearCount: days.length,
  meetupCount: days.length,
  daysMet: ago(...days),
  ...rest,
});
const overdue = (...friends) => overdueFriends(friends, TODAY).map(({ name }) => name);

describe("the usual gap", () => {
  test("needs three days, and two meetups on a day are one", () => {
    expect(rhythmOf([], TODAY)).toBeNull();
    expect(rhythmOf(ago(6, 6, 13), TODAY)).toEqual({
      lastMetOn: "2027-01-15",
      daysUnseen: 6,
      usualGap: null,
    });
    expect(gapOf(6, 6, 6, 13, 20)).toBe(7);
  });

  test("is the median, which one long absence does not move", () => {
    expect(gapOf(0, 7, 14, 400)).toBe(7);
    expect(gapOf(0, 7, 15)).toBe(7.5);
  });

  test("is taken from the last eleven days", () => {
    // Five gaps of 2 and five of 10. A twelfth day would tip the median either way.
    const eleven = [0, 2, 4, 6, 8, 10, 20, 30, 40, 50, 60];
    expect(gapOf(...eleven, 61)).toBe(6);
    expect(gapOf(...eleven, 90)).toBe(6);
  });

  test("leaves out plans", () => {
    expect(rhythmOf(ago(-3), TODAY)).toBeNull();
    expect(gapOf(-3, 4, 11)).toBeNull();
  });
});

describe("it's been a while", () => {
  test("from twice the usual gap", () => {
    expect(overdue(friend("Ava", [59, 89, 119]), friend("Bo", [60, 90, 120]))).toEqual(["Bo"]);
  });

  test("never under 14 days, nor without a rhythm", () => {
    const friends = [friend("Ava", [13, 14, 15]), friend("Bo", [14, 15, 16])];
    expect(overdue(...friends, friend("Cy", [300, 301]), friend("Di", []))).toEqual(["Bo"]);
  });

  test.each([
    [{ hasPlan: true }, []],
    [{ archivedAt: "2027-01-01T00:00:00.000Z" }, []],
    [{ restedOn: TODAY }, []],
    [{ restedOn: ago(29)[0] }, []],
    [{ restedOn: ago(30)[0] }, ["Ava"]],
  ])("with %j it shows %j", (rest, names) => {
    expect(overdue(friend("Ava", [60, 67, 74], rest))).toEqual(names);
  });

  test("shows three: the most met this year, then the latest met, then by name", () => {
    const friends = [
      friend("Ava", [50, 51, 52]),
      friend("Di", [40, 41, 42]),
      friend("Cy", [40, 41, 42]),
      friend("Zoe", [90, 91, 92, 93]),
    ];
    expect(overdue(...friends)).toEqual(["Zoe", "Cy", "Di"]);
  });

  test("keeps one place for the most met of those unseen for 180 days", () => {
    const lately = ["Ava", "Bo", "Cy"].map((name) => friend(name, [40, 41, 42]));
    const old = (name, unseen, meetupCount, rest) =>
      friend(name, [unseen, unseen + 7, unseen + 14], { yearCount: 0, meetupCount, ...rest });
    const olds = [old("Di", 180, 20), old("Eve", 400, 60), old("Flo", 400, 90, { hasPlan: true })];
    expect(overdue(...lately, ...olds)).toEqual(["Ava", "Bo", "Eve"]);
    expect(overdue(...lately, old("Gus", 179, 99), olds[0])).toEqual(["Ava", "Bo", "Di"]);
    expect(overdue(...lately, old("Hal", 200, 60, { yearCount: 9 }))).toEqual(["Hal", "Ava", "Bo"]);
  });
});

describe("for any days met", () => {
  const anyDays = fc.array(fc.integer({ min: 0, max: 900 }), {
    minLength: 1,
    maxLength: 20,
    size: "max",
  });
  const holds = (...args) => fc.assert(fc.property(...args), { seed: 14 });

  test("order, repeats and plans change nothing", () => {
    holds(anyDays, (days) => {
      const muddled = ago(-5, ...[...days].reverse(), ...days);
      expect(rhythmOf(muddled, TODAY)).toEqual(rhythmOf(ago(...days), TODAY));
    });
  });

  test("at most half of the gaps lie on either side of the usual one", () => {
    holds(anyDays, (days) => {
      const latest = [...new Set(days)].sort((a, b) => a - b).slice(0, 11);
      fc.pre(latest.length >= 3);
      const gaps = latest.slice(1).map((day, index) => day - latest[index]);
      const usual = gapOf(...days);
      for (const side of [gaps.filter((gap) => gap < usual), gaps.filter((gap) => gap > usual)])
        expect(side.length).toBeLessThanOrEqual(gaps.length / 2);
    });
  });

  test("whoever is overdue stays so until you meet", () => {
    holds(anyDays, fc.nat(400), (days, wait) => {
      fc.pre(overdue(friend("Ava", days)).length > 0);
      const later = days.map((day) => day + wait);
      expect(overdue(friend("Ava", later))).toEqual(["Ava"]);
      expect(overdue(friend("Ava", [0, ...later]))).toEqual([]);
    });
  });
});

test("spans are said roughly", () => {
  const said = (rough, days) =>
    days
      .map(rough)
      .map(({ count, unit }) => `${count} ${unit}`)
      .join(", ");
  expect(said(roughAge, [13, 14, 69, 70, 365, 729, 730])).toBe(
    "13 day, 2 week, 9 week, 2 month, 12 month, 23 month, 2 year",
  );
  expect(said(roughGap, [1, 5, 8, 10, 14, 24, 28, 45, 91, 335, 540])).toBe(
    "1 day, 5 day, 1 week, 10 day, 2 week, 3 week, 1 month, 6 week, 3 month, 1 year, 18 month",
  );
});
