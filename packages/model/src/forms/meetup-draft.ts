import { NEW_MEETUP } from "../records/blanks.ts";
import type { Habit } from "../suggestions.ts";
import type { MeetupDetail } from "../views.ts";
import { dateKeyOf, timeOfDayOf, type DateKey, type WallTime } from "../wall-time.ts";
import type { MeetupDraft, ValidMeetup } from "./meetup-form.ts";

type FullPreset = Pick<MeetupDraft, "friendIds" | "purposeId" | "place">;

/** What a new meetup can start with. */
export type MeetupPreset = Partial<FullPreset>;

/** The friends, purpose and place of a habit, or of a meetup to be had again. */
export function presetOf({ friends, purposeId, place }: Habit | MeetupDetail): FullPreset {
  return { friendIds: friends.map(({ id }) => id), purposeId, place };
}

export function isHabitOf({ friendIds, purposeId, place }: FullPreset, habit: Habit): boolean {
  return (
    purposeId === habit.purposeId &&
    place === habit.place &&
    friendIds.length === habit.friends.length &&
    habit.friends.every(({ id }) => friendIds.includes(id))
  );
}

/** Fills in a habit, or takes it back. One that has no place spares a place that the user typed. */
export function toggleHabit(form: FullPreset, habit: Habit, offered: readonly Habit[]): FullPreset {
  if (isHabitOf(form, habit)) return { friendIds: [], purposeId: "", place: "" };
  const typed = offered.some(({ place }) => place === form.place) ? "" : form.place;
  return { ...presetOf(habit), place: habit.place || typed };
}

function startingTime(day: DateKey, now: WallTime): string {
  if (day !== dateKeyOf(now)) return "18:00";
  const time = timeOfDayOf(now);
  return time.slice(0, -1) + (Number(time.slice(-1)) < 5 ? "0" : "5");
}

export function blankMeetupDraft(id: string, date: DateKey, now: WallTime): MeetupDraft {
  const time = startingTime(date, now);
  return { ...NEW_MEETUP, id, friendIds: [], purposeId: "", date, time, photos: [] };
}

export function draftOfValidMeetup({ startAt, ...fields }: ValidMeetup): MeetupDraft {
  return { ...fields, date: dateKeyOf(startAt), time: timeOfDayOf(startAt) };
}

export function draftOfMeetup(meetup: MeetupDetail): MeetupDraft {
  const { dateKey: _day, createdAt: _logged, updatedAt: _saved, ...shown } = meetup;
  const { purposeLabel: _label, friends, ...fields } = shown;
  return draftOfValidMeetup({ ...fields, friendIds: friends.map(({ id }) => id) });
}
