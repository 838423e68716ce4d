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

/** A habit that has no place spares the one that the user entered. */
const filledIn = (habit: Habit, entered: FullPreset): FullPreset => ({
  ...presetOf(habit),
  place: habit.place || entered.place,
});

/** `entered` is what the form held before any habit was tapped. */
export function isHabitOf(form: FullPreset, habit: Habit, entered = form): boolean {
  const { friendIds, purposeId, place } = filledIn(habit, entered);
  return (
    form.purposeId === purposeId &&
    form.place === place &&
    form.friendIds.length === friendIds.length &&
    friendIds.every((id) => form.friendIds.includes(id))
  );
}

/** Fills in a habit, or puts back what was `entered`, which it returns for the next tap. */
export function toggleHabit(
  form: FullPreset,
  habit: Habit,
  offered: readonly Habit[],
  entered = form,
): { form: FullPreset; entered?: FullPreset } {
  if (isHabitOf(form, habit, entered)) return { form: entered };
  const own = offered.some((other) => isHabitOf(form, other, entered)) ? entered : form;
  return { form: filledIn(habit, own), entered: own };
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
