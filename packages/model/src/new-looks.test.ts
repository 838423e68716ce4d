import { expect, test } from "vitest";
import { DEFAULT_PREFERENCES as OWNER } from "./first-launch.ts";
import { createLookDealer } from "./new-looks.ts";

const colorsOf = (looks) => new Set(looks.map(({ colorIndex }) => colorIndex));
const distinct = (looks) => new Set(looks.map((it) => `${it.colorIndex} ${it.faceIndex}`)).size;

test("a new friend starts with the least-used colour and face", () => {
  const others = [0, 1, 3].map((colorIndex) => ({ colorIndex, faceIndex: 0 }));
  expect(createLookDealer(others)()).toEqual({ colorIndex: 2, faceIndex: 1 });
});

test("a first friend has neither the owner's colour nor their face", () => {
  expect(createLookDealer([OWNER])()).toEqual({ colorIndex: 0, faceIndex: 1 });
});

test("the rarest colour is passed over if somebody who is met often has it", () => {
  const others = Array.from({ length: 22 }, (_, at) => ({
    colorIndex: 1 + (at % 11),
    faceIndex: 0,
  }));
  const best = { colorIndex: 0, faceIndex: 0 };
  expect(createLookDealer([best, ...others])().colorIndex).toBe(0);
  expect(createLookDealer([{ ...best, meetupCount: 90 }, ...others])().colorIndex).toBe(1);
});

test("a batch keeps its most met apart, and repeats no character while one is left", () => {
  const deal = createLookDealer([OWNER]);
  const looks = Array.from({ length: 130 }, (_, rank) => deal(500 - rank));
  expect(colorsOf(looks.slice(0, 11)).size).toBe(11);
  expect(colorsOf(looks.slice(0, 6)).isDisjointFrom(colorsOf(looks.slice(6, 60)))).toBe(true);
  expect(distinct([OWNER, ...looks.slice(0, 119)])).toBe(120);
  expect(distinct(looks.slice(119))).toBe(11);
});
