import { monthGrid } from "@meetup/model";
import {
  cakeOf,
  cellCorner,
  coverBox,
  leastGridHeight,
  measureCount,
  measureGrid,
  pillOf,
  seatsOnCover,
} from "../src/screens/calendar/grid/geometry";

const GRID = monthGrid("2027-01", 0);

describe.each([
  [320, leastGridHeight(1), 1],
  [320, leastGridHeight(2), 2],
  [320, 480, 2],
  [390, 590, 1],
  [390, 520, 2],
])("a grid of %d by %d with text at %d×", (width, height, fontScale) => {
  const geometry = measureGrid(width, height, fontScale);
  const middleOf = (place) => cellCorner(geometry, place).x + geometry.cellWidth / 2;

  test("a cake is plainly nearer its own digit than the day before's", () => {
    const { x, size } = cakeOf(geometry, GRID[5], false);
    expect(2 * (middleOf(GRID[5]) - x - size)).toBeLessThan(x - middleOf(GRID[4]));
  });

  test("today's pill, or a cover's, holds the cake and stays in the cell", () => {
    const pill = pillOf(geometry, true);
    expect(pill.width).toBeLessThan(geometry.cellWidth);
    for (const place of GRID)
      expect(cakeOf(geometry, place, true).x).toBeGreaterThan(middleOf(place) - pill.width / 2);
  });

  test.each([4, 15, 120])("%d friends make one row inside a cover", (count) => {
    const box = coverBox(geometry, GRID[0]);
    const [first, second, more] = seatsOnCover(box, count);
    const disc = measureCount(more.size, count - 2).width;
    const discLeft = more.x + (more.size - disc) / 2;
    expect(more.y + more.size).toBeCloseTo(first.y + first.size);
    expect(first.x).toBeGreaterThan(box.left);
    expect(discLeft).toBeCloseTo(second.x + second.size);
    expect(discLeft + disc).toBeLessThan(box.left + box.width);
  });
});
