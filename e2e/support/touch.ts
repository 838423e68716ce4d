// Playwright can only tap, so longer gestures go through Chromium's own input protocol.
import { setTimeout as sleep } from "node:timers/promises";
import type { Locator, Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

interface Finger {
  from: Point;
  to: Point;
}

interface Pace {
  /** How long the fingers rest before they move. */
  holdMs?: number;
  /** The pause before each step. Past 40 ms, the page measures no speed at all. */
  stepMs?: number;
  /** How long they rest before they lift. Without a rest, the gesture ends in a fling. */
  restMs?: number;
}

const STEPS = 12;
const FRAME_MS = 16;
const LONG_PRESS_MS = 900;
const DIRECTIONS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;

async function centreOf(target: Locator): Promise<Point> {
  // Also waits for the element to stop moving.
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function touch(page: Page, fingers: Finger[], pace: Pace = {}): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const pointsAt = (progress: number): Point[] =>
    fingers.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: pointsAt(0) });
  await sleep(pace.holdMs ?? 0);
  for (let step = 1; step <= STEPS; step++) {
    await sleep(pace.stepMs ?? FRAME_MS);
    const touchPoints = pointsAt(step / STEPS);
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await sleep(pace.restMs ?? 0);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

/** Flicks one finger through the middle of an element. */
export async function swipe(
  target: Locator,
  direction: keyof typeof DIRECTIONS,
  distance = 220,
  pace: Pace = {},
): Promise<void> {
  const { x, y } = await centreOf(target);
  const [dx, dy] = DIRECTIONS[direction];
  const along = (offset: number): Point => ({ x: x + dx * offset, y: y + dy * offset });
  // Sideways there is little room, so the finger starts half the distance back.
  const start = dx === 0 ? 0 : -distance / 2;
  await touch(target.page(), [{ from: along(start), to: along(start + distance) }], pace);
}

/** Moves one finger from the middle of an element to another element, or by an offset. */
export async function drag(
  target: Locator,
  destination: Locator | { dx: number; dy: number },
  pace: Pace = {},
): Promise<void> {
  const from = await centreOf(target);
  const to =
    "dx" in destination
      ? { x: from.x + destination.dx, y: from.y + destination.dy }
      : await centreOf(destination);
  await touch(target.page(), [{ from, to }], { restMs: 150, ...pace });
}

export async function longPress(target: Locator): Promise<void> {
  await drag(target, { dx: 0, dy: 0 }, { holdMs: LONG_PRESS_MS });
}

/** Spreads two fingers (`scale` above 1) or closes them, about the middle of an element. */
export async function pinch(target: Locator, scale: number): Promise<void> {
  const { x, y } = await centreOf(target);
  const startRadius = 150 / Math.max(scale, 1);
  const fingers = [-startRadius, startRadius].map((offset) => ({
    from: { x: x + offset, y },
    to: { x: x + offset * scale, y },
  }));
  await touch(target.page(), fingers, { restMs: 150 });
}
