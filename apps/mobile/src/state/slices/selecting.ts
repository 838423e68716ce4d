import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SelectingState {
  /** Of the screen on which meetups are being selected. The ticks are that screen's own state. */
  routeKey: string | null;
}

const initialState: SelectingState = { routeKey: null };

export const selectingSlice = createSlice({
  name: "selecting",
  initialState,
  reducers: {
    startSelecting: (_state, { payload }: PayloadAction<string>) => ({ routeKey: payload }),
    stopSelecting: () => initialState,
  },
});

export const { startSelecting, stopSelecting } = selectingSlice.actions;
