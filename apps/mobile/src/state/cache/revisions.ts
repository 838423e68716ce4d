import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/**
 * A read names the tables that it draws on; a write names the tables that it changed. "clock"
 * changes when the day does, or a planned meetup begins, and "copy" when the kept copy does.
 */
export const TABLES = ["profile", "friends", "purposes", "meetups", "clock", "copy"] as const;
export type Table = (typeof TABLES)[number];

/** How often each table has changed since launch. */
export type Revisions = Record<Table, number>;

const initialState: Revisions = {
  profile: 0,
  friends: 0,
  purposes: 0,
  meetups: 0,
  clock: 0,
  copy: 0,
};

export const revisionsSlice = createSlice({
  name: "revisions",
  initialState,
  reducers: {
    tablesChanged: (revisions, { payload }: PayloadAction<readonly Table[]>) => {
      for (const table of payload) revisions[table] += 1;
    },
  },
});

export const { tablesChanged } = revisionsSlice.actions;
