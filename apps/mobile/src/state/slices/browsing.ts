import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { meetupSaved } from "./events";

interface BrowsingState {
  /** "Coming up" is unfolded. */
  showsPlans: boolean;
  /** The list is at a month that was jumped to, or starts with the oldest. */
  isFarFromToday: boolean;
  /** A new object at each save, even of the same meetup. */
  lastSaved: { id: string } | null;
}

const initialState: BrowsingState = { showsPlans: false, isFarFromToday: false, lastSaved: null };

/** What the Meetups list must know of saves that were made elsewhere. */
export const browsingSlice = createSlice({
  name: "browsing",
  initialState,
  reducers: {
    showPlans: (state, { payload }: PayloadAction<boolean>) => ({ ...state, showsPlans: payload }),
    setFarFromToday: (state, { payload }: PayloadAction<boolean>) => {
      state.isFarFromToday = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(meetupSaved, (state, { payload: { id, isPlan } }) => ({
      ...state,
      showsPlans: state.showsPlans || isPlan,
      lastSaved: { id },
    })),
});

export const { showPlans, setFarFromToday } = browsingSlice.actions;
