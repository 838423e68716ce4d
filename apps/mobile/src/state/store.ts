import type { Diary } from "@meetup/diary";
import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { backupSlice } from "./backup";
import { browsingSlice } from "./browsing";
import { revisionsSlice } from "./revisions";
import { calendarSlice } from "./calendar";
import { clockSlice } from "./clock";
import { noticeSlice } from "./notice";
import { statsPeriodSlice } from "./stats";
import { undoSlice } from "./undo";

const reducer = combineSlices(
  revisionsSlice,
  backupSlice,
  statsPeriodSlice,
  clockSlice,
  noticeSlice,
  undoSlice,
  calendarSlice,
  browsingSlice,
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
