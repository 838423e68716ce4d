import type { Stats, StatsPeriod, WallTime } from "@meetup/model";
import { cache, fromDiary } from "../cache";

export const { useStatsQuery } = cache.injectEndpoints({
  endpoints: (build) => ({
    stats: build.query<Stats, { period: StatsPeriod; now: WallTime }>({
      queryFn: fromDiary((diary, { period, now }) => diary.stats(period, now)),
      providesTags: ["meetups", "friends", "purposes"],
    }),
  }),
});
