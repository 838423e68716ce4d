import type { Diary } from "@meetup/diary";
import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { revisionsSlice } from "./cache/revisions";
import { backupSlice } from "./slices/backup";
import { browsingSlice } from "./slices/browsing";
import { calendarSlice } from "./slices/calendar";
import { clockSlice } from "./slices/clock";
import { noticeSlice } from "./slices/notice";
import { selectingSlice } from "./slices/selecting";
import { statsPeriodSlice } from "./slices/stats";
import { undoSlice } from "./slices/undo-bar";

const reducer = combineSlices(
  revisionsSlice,
  backupSlice,
  statsPeriodSlice,
  clockSlice,
  noticeSlice,
  undoSlice,
  calendarSlice,
  browsingSlice,
  selectingSlice,
);

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Diary, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };
export type AppThunk<Result> = ThunkAction<Result, AppState, Diary, UnknownAction>;

export function createStore(diary: Diary): AppStore {
  return configureStore({
    reducer,
    // The development checks would walk a backup's whole report on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: diary },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
