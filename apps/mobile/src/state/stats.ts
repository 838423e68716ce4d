import type { Stats, StatsPeriod, WallTime } from "@meetup/model";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { cache, fromDiary } from "./cache";
import { diaryErased } from "./settings";

const firstPeriod = (): StatsPeriod => "thisMonth";

export const statsPeriodSlice = createSlice({
  name: "statsPeriod",
  initialState: firstPeriod,
  reducers: { periodChosen: (_period, { payload }: PayloadAction<StatsPeriod>) => payload },
  extraReducers: (builder) => builder.addCase(diaryErased, firstPeriod),
});

export const { periodChosen } = statsPeriodSlice.actions;

export const { useStatsQuery } = cache.injectEndpoints({
  endpoints: (build) => ({
    stats: build.query<Stats, { period: StatsPeriod; now: WallTime }>({
      queryFn: fromDiary((diary, { period, now }) => diary.stats(period, now)),
      providesTags: ["meetups", "friends", "purposes"],
    }),
  }),
});
