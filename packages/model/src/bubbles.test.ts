import * as fc from "fast-check";
import { expect, test } from "vitest";
import { packBubbles } from "./bubbles.ts";

const count = fc.oneof(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 50_000 }));
const counts = fc
  .array(count, { minLength: 1, maxLength: 10 })
  .map((all) => all.sort((a, b) => b - a));
const pack = (all: number[], width = 324) =>
  packBubbles(all, (n) => n, { width, maxHeight: 340, maxRadius: 88 });

test("bubbles never overlap or leave their room, and their areas follow their counts", () => {
  fc.assert(
    fc.property(counts, fc.integer({ min: 200, max: 600 }), (all, width) => {
      const { bubbles, height } = pack(all, width);
      expect(bubbles.map(({ item }) => item)).toEqual(all);
      expect(height).toBeLessThan(340.001);

      const areas = bubbles.map(({ item, radius }) => radius ** 2 / item);
      expect(Math.max(...areas) / Math.min(...areas)).toBeCloseTo(1, 6);
      const margins = bubbles.flatMap(({ x, y, radius }, index) => [
        Math.min(x, y, width - x, height - y) - radius,
        ...bubbles
          .slice(0, index)
          .map((other) => Math.hypot(x - other.x, y - other.y) - radius - other.radius),
      ]);
      expect(Math.min(...margins)).toBeGreaterThan(0);
    }),
    { seed: 5, numRuns: 3000 },
  );
});

test("the same counts give the same picture", () => {
  expect(pack([300, 7, 7, 2, 1, 1])).toEqual(pack([300, 7, 7, 2, 1, 1]));
});

test("a lone bubble is centred, and does not fill the card", () => {
  const [bubble] = pack([1]).bubbles;
  expect(bubble?.x).toBeCloseTo(162);
  expect(bubble?.radius).toBeCloseTo(88);
});
