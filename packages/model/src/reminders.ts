import type { Meetup } from "./records/meetup.ts";
import type { WallTime } from "./wall-time.ts";

export type ReminderState = "none" | "scheduled" | "cancelled" | "fired";

/** What this device knows about one meetup's reminder. */
export interface ReminderRecord extends Pick<Meetup, "id" | "startAt" | "place"> {
  hasMemo: boolean;
  reminderId: string | null;
  reminderState: ReminderState;
  /** When it was set to fire, in epoch milliseconds. */
  reminderAt: number | null;
}

export interface WantedReminder {
  meetup: ReminderRecord;
  fireAt: number;
}

/** iOS keeps only 64 pending notifications; the rest are scheduled as room appears. */
const PENDING_REMINDER_LIMIT = 60;

/** The one place where a wall time becomes an instant, in the device's present zone. */
export function reminderTime(startAt: WallTime, delayHours: number): number {
  return new Date(startAt).getTime() + delayHours * 3_600_000;
}

/** Nothing tells a closed app that a reminder fired, so a passed time counts as fired. */
export function hasFired({ reminderState, reminderAt }: ReminderRecord, now: number): boolean {
  if (reminderState === "scheduled") return reminderAt !== null && reminderAt <= now;
  return reminderState === "fired";
}

/** The reminders that should be pending now, given that they are on and allowed. */
export function wantedReminders(
  meetups: readonly ReminderRecord[],
  delayHours: number,
  now: number,
): WantedReminder[] {
  return meetups
    .filter((meetup) => !meetup.hasMemo && !hasFired(meetup, now))
    .map((meetup) => ({ meetup, fireAt: reminderTime(meetup.startAt, delayHours) }))
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt || (a.meetup.id < b.meetup.id ? -1 : 1))
    .slice(0, PENDING_REMINDER_LIMIT);
}
