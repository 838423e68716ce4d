import { dateKeyOf, spanOfDays, type DateKey, type WallTime } from "@meetup/model";
import { useEffect } from "react";
import { useStore } from "react-redux";
import { defineRead } from "../cache/define-read";
import { tablesChanged } from "../cache/revisions";
import { useAppDispatch } from "../hooks";
import type { AppState, AppThunk } from "../store";

// Longer than a tick, so that the day is read once.
const KEEP_SECONDS = 120;

const dayMarks = defineRead(
  ["meetups"],
  (diary, day: DateKey) => diary.meetups.marks(spanOfDays(day, day)),
  KEEP_SECONDS,
);

function noteTimePassed(before: WallTime, now: WallTime): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const today = dateKeyOf(now);
    const isLaterToday = now > before && today === dateKeyOf(before);
    const marks = isLaterToday ? await dispatch(dayMarks.fetch(today)) : undefined;
    if (!marks || marks.some(({ startAt }) => startAt > before && startAt <= now))
      dispatch(tablesChanged(["clock"]));
  };
}

/** Changes the "clock" table whenever the passing time could change what a read finds. */
export function useClockWatch(): void {
  const store = useStore<AppState>();
  const dispatch = useAppDispatch();
  useEffect(() => {
    let last = store.getState().now;
    return store.subscribe(() => {
      const before = last;
      last = store.getState().now;
      if (last !== before) void dispatch(noteTimePassed(before, last));
    });
  }, [dispatch, store]);
}
