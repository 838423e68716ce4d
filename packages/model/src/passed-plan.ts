import { toUtcDate, type WallTime } from "./wall-time.ts";

const HOUR_MS = 3_600_000;
const ASKS_AFTER_HOURS = 3;

/** A plan that began longer ago than this has stopped asking. */
export const PASSED_PLAN_DAYS = 30;

export interface SavedMeetup {
  startAt: WallTime;
  /** What the clock on the wall showed at its last save. */
  savedAt: WallTime;
  hasPhotos: boolean;
}

/** A plan that nobody has touched since it began, and that may have fallen through. */
export function isPassedPlan({ startAt, savedAt, hasPhotos }: SavedMeetup, now: WallTime): boolean {
  if (hasPhotos || savedAt >= startAt) return false;
  const hoursAgo = (toUtcDate(now).getTime() - toUtcDate(startAt).getTime()) / HOUR_MS;
  return hoursAgo >= ASKS_AFTER_HOURS && hoursAgo <= PASSED_PLAN_DAYS * 24;
}
