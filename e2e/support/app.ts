import type { DiaryOutline, SampleOptions } from "@meetup/sample";
import { expect, type Page } from "@playwright/test";

/** A Wednesday. Times here are wall-clock times in the browser's zone. */
const START_TIME = "2027-01-20T10:00";

const MINUTE = 60_000;

/** All but `now` count in the demo edition only. */
interface OpenOptions extends Partial<Omit<SampleOptions, "today">> {
  now?: string;
  /** This diary, in place of a generated one. */
  diary?: DiaryOutline;
}

function toInstant(page: Page, time: string): Promise<number> {
  return page.evaluate((text) => new Date(text).getTime(), time);
}

async function waitUntilOpen(page: Page): Promise<void> {
  await page.getByRole("button").first().waitFor({ timeout: 60_000 });
}

/** Opens the app at a known time. The clock runs on from there, since animations need it to. */
export async function openApp(
  page: Page,
  { now = START_TIME, ...sample }: OpenOptions = {},
): Promise<void> {
  await page.clock.install({ time: await toInstant(page, now) });
  const query = new URLSearchParams(
    Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await page.goto(`./?${query}`);
  await waitUntilOpen(page);
}

/** Leaving a screen steps back in the browser's history, which cancels a load that has just begun. */
export async function leaveApp(load: () => Promise<unknown>): Promise<void> {
  await expect(load).toPass({ timeout: 60_000 });
}

/** Kills the app and opens it again on what it had stored. */
export async function restartApp(page: Page): Promise<void> {
  await leaveApp(() => page.reload());
  await waitUntilOpen(page);
}

/** Jumps ahead; timers that came due meanwhile fire once. */
export async function advanceClock(page: Page, minutes: number): Promise<void> {
  await page.clock.fastForward(minutes * MINUTE);
}
