import {
  birthdaysOfMonth,
  greetingFor,
  lastStart,
  spanOfMonths,
  type Birthdays,
  type DateKey,
  type FriendFace,
  type MeetupMark,
  type MonthKey,
  type WallTime,
} from "@meetup/model";
import { BRIEFLY, defineRead } from "../cache/define-read";
import { useAppSelector } from "../hooks";
import type { AppThunk } from "../store";
import { useFriendIfAny } from "./friends";

const monthMarks = defineRead(
  ["meetups", "friends"],
  (diary, month: MonthKey) => diary.meetups.marks(spanOfMonths(month, month)),
  BRIEFLY,
);

const greeting = defineRead(["meetups", "clock"], async (diary, _arg, now) =>
  greetingFor(await diary.meetups.activity(now)),
);

const birthdays = defineRead(["friends"], (diary) => diary.friends.birthdays());

export const useMonthQuery = monthMarks.use;
export const useGreetingQuery = greeting.use;
const useBirthdaysQuery = birthdays.use;

export const useDayMeetupsQuery = defineRead(
  ["meetups", "friends", "purposes"],
  (diary, day: DateKey) => diary.meetups.onDay(day),
  BRIEFLY,
).use;

/**
 * Reads the first screen before it renders, so that the grid is drawn once, with its faces. A read
 * takes several turns of the event loop, and would otherwise queue behind the first render.
 */
export function readCalendarAhead(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) =>
    Promise.all([
      dispatch(monthMarks.fetch(getState().calendar.month)),
      dispatch(greeting.fetch()),
      dispatch(birthdays.fetch()),
    ]);
}

/** For a month that may be out of view. Undefined until it has been read. */
export function useMonthMarks(month: MonthKey): MeetupMark[] | undefined {
  return useMonthQuery(month, { isOptional: true }).currentData;
}

/** One read serves every month. */
export function useBirthdays(month: MonthKey): Birthdays {
  const { data: friends } = useBirthdaysQuery(undefined, { isOptional: true });
  return birthdaysOfMonth(friends ?? [], month);
}

/** "Now" as far as these marks can tell, so that the minute's tick redraws nothing. */
export function useSteadyNow(marks: readonly MeetupMark[] | undefined): WallTime {
  return useAppSelector((state) => lastStart(marks ?? [], state.now));
}

function useSpotlight(): { id: string | null; friend: FriendFace | null | undefined } {
  const id = useAppSelector((state) => state.calendar.spotlightId);
  return { id, friend: useFriendIfAny(id) };
}

/** The spotlight goes out when its friend is deleted. */
export function useSpotlightId(): string | null {
  const { id, friend } = useSpotlight();
  return friend === null ? null : id;
}

export const useSpotlitFriend = (): FriendFace | null => useSpotlight().friend ?? null;
