import {
  greetingFor,
  lastStart,
  spanOfMonths,
  type DateKey,
  type FriendFace,
  type Greeting,
  type MeetupMark,
  type MeetupSummary,
  type MonthKey,
  type WallTime,
} from "@meetup/model";
import type { UnknownAction } from "@reduxjs/toolkit";
import { skipToken } from "@reduxjs/toolkit/query";
import { cache, fromDiary } from "../cache";
import { useAppSelector } from "../hooks";
import type { AppThunk } from "../store";

// Long enough to page back and forth, short enough that a long browse holds few months.
const KEEP_SECONDS = 5;

const calendarReads = cache.injectEndpoints({
  endpoints: (build) => ({
    monthMarks: build.query<MeetupMark[], MonthKey>({
      queryFn: fromDiary((diary, month) => diary.meetups.marks(spanOfMonths(month, month))),
      providesTags: ["meetups", "friends"],
      keepUnusedDataFor: KEEP_SECONDS,
    }),
    yearMarks: build.query<MeetupMark[], number>({
      queryFn: fromDiary((diary, year) =>
        diary.meetups.marks(spanOfMonths(`${year}-01`, `${year}-12`)),
      ),
      providesTags: ["meetups", "friends"],
      keepUnusedDataFor: KEEP_SECONDS,
    }),
    dayMeetups: build.query<MeetupSummary[], DateKey>({
      queryFn: fromDiary((diary, day) => diary.meetups.onDay(day)),
      providesTags: ["meetups", "friends", "purposes"],
      keepUnusedDataFor: KEEP_SECONDS,
    }),
    greeting: build.query<Greeting, WallTime>({
      queryFn: fromDiary(async (diary, now) => greetingFor(await diary.meetups.activity(now))),
      providesTags: ["meetups"],
      keepUnusedDataFor: KEEP_SECONDS,
    }),
    spotlitFriend: build.query<FriendFace | null, string>({
      queryFn: fromDiary((diary, id) => diary.friends.get(id)),
      providesTags: ["friends"],
    }),
  }),
});

export const { useYearMarksQuery, useDayMeetupsQuery, useGreetingQuery } = calendarReads;
const { monthMarks, greeting, spotlitFriend } = calendarReads.endpoints;

/**
 * Reads the first screen before it renders, so that the grid is drawn once, with its faces. A read
 * takes several turns of the event loop, and would otherwise queue behind the first render.
 */
export function readCalendarAhead(): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const { calendar, now } = getState();
    const once = { subscribe: false };
    return Promise.all([
      dispatch(monthMarks.initiate(calendar.month, once)),
      dispatch(greeting.initiate(now, once)),
    ]);
  };
}

/** Has a month read, and kept up to date, for as long as the caller is mounted. */
export const useKeptMonth = monthMarks.useQuerySubscription;

/** Undefined until the month, which some other part keeps, has been read. */
export function useMonthMarks(month: MonthKey): MeetupMark[] | undefined {
  const select = monthMarks.select(month);
  return useAppSelector((state) => select(state).data);
}

export function useMonthFailed(month: MonthKey): boolean {
  const select = monthMarks.select(month);
  return useAppSelector((state) => select(state).isError);
}

export const readMonthsAgain = (): UnknownAction => cache.util.invalidateTags(["meetups"]);

/** "Now" as far as these marks can tell, so that the minute's tick redraws nothing. */
export function useSteadyNow(marks: readonly MeetupMark[] | undefined): WallTime {
  return useAppSelector((state) => lastStart(marks ?? [], state.now));
}

/** The spotlight goes out when its friend is deleted. */
export function useSpotlightId(): string | null {
  return useAppSelector((state) => {
    const id = state.calendar.spotlightId;
    return id === null || spotlitFriend.select(id)(state).data === null ? null : id;
  });
}

export function useSpotlitFriend(): FriendFace | null {
  const id = useAppSelector((state) => state.calendar.spotlightId);
  return spotlitFriend.useQuery(id ?? skipToken).currentData ?? null;
}
