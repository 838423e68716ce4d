import type { StatsPeriod } from "@meetup/model";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { diaryErased } from "./events";

const firstPeriod = (): StatsPeriod => "thisMonth";

export const statsPeriodSlice = createSlice({
  name: "statsPeriod",
  initialState: firstPeriod,
  reducers: { periodChosen: (_period, { payload }: PayloadAction<StatsPeriod>) => payload },
  extraReducers: (builder) => builder.addCase(diaryErased, firstPeriod),
});

export const { periodChosen } = statsPeriodSlice.actions;
