import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { meetupSaved } from "./events";

interface BrowsingState {
  /** "Coming up" is unfolded. */
  showsPlans: boolean;
  /** A new object at each save, even of the same meetup. */
  lastSaved: { id: string } | null;
}

const initialState: BrowsingState = { showsPlans: false, lastSaved: null };

/** What the Meetups list must know of saves that were made elsewhere. */
export const browsingSlice = createSlice({
  name: "browsing",
  initialState,
  reducers: {
    showPlans: (state, { payload }: PayloadAction<boolean>) => ({ ...state, showsPlans: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(meetupSaved, ({ showsPlans }, { payload: { id, isPlan } }) => ({
      showsPlans: showsPlans || isPlan,
      lastSaved: { id },
    })),
});

export const { showPlans } = browsingSlice.actions;
