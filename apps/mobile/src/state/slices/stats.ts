import type { MonthKey, StatsPeriod } from "@meetup/model";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface PeriodChoice {
  kind: StatsPeriod;
  /** Where a past period lies. Without it, the period follows the clock. */
  month?: MonthKey;
  /** Where Later came from. Its last step may be a short one, which Earlier has to retrace. */
  cameFrom?: MonthKey;
}

const firstChoice = (): PeriodChoice => ({ kind: "thisMonth" });

export const statsPeriodSlice = createSlice({
  name: "statsPeriod",
  initialState: firstChoice,
  reducers: { periodChosen: (_choice, { payload }: PayloadAction<PeriodChoice>) => payload },
});

export const { periodChosen } = statsPeriodSlice.actions;
