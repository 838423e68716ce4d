import { compareKeys } from "./names.ts";
import type { Meetup } from "./records/meetup.ts";
import { instantOf, type TimeZone } from "./time-zone.ts";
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
export function reminderTime(startAt: WallTime, delayHours: number, zone: TimeZone): number {
  return instantOf(startAt, zone) + delayHours * 3_600_000;
}

/** Nothing tells a closed app that a reminder fired, so a passed time counts as fired. */
export function hasFired({ reminderState, reminderAt }: ReminderRecord, now: number): boolean {
  if (reminderState === "scheduled") return reminderAt !== null && reminderAt <= now;
  return reminderState === "fired";
}

/** After a flight west, a reminder can turn out to have come before its meetup began. */
function firedEarly({ reminderAt, startAt }: ReminderRecord, zone: TimeZone): boolean {
  return reminderAt !== null && reminderAt < instantOf(startAt, zone);
}

/** The reminders that should be pending now, given that they are on and allowed. */
export function wantedReminders(
  meetups: readonly ReminderRecord[],
  delayHours: number,
  now: number,
  zone: TimeZone,
): WantedReminder[] {
  return meetups
    .filter((meetup) => !meetup.hasMemo && (!hasFired(meetup, now) || firedEarly(meetup, zone)))
    .map((meetup) => ({ meetup, fireAt: reminderTime(meetup.startAt, delayHours, zone) }))
    .filter(({ fireAt }) => fireAt > now)
    .sort((a, b) => a.fireAt - b.fireAt || compareKeys(a.meetup.id, b.meetup.id))
    .slice(0, PENDING_REMINDER_LIMIT);
}
