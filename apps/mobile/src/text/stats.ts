import type { StatsPeriod } from "@meetup/model";
import { commonText, countOf } from "./common";

const PERIODS: Record<StatsPeriod, string> = {
  thisMonth: "This month",
  lastThreeMonths: "Last 3 months",
  thisYear: "This year",
  allTime: "All time",
};

const DURING: Record<StatsPeriod, string> = {
  thisMonth: "this month",
  lastThreeMonths: "in the last 3 months",
  thisYear: "this year",
  allTime: "so far",
};

export const statsText = {
  period: "Period",
  periods: PERIODS,
  empty: (period: StatsPeriod): string => `No meetups ${DURING[period]}`,
  total: "Total meetups",
  byMonth: "Meetups by month",
  byYear: "Meetups by year",
  graph: (title: string, bars: readonly { name: string; count: number | null }[]): string =>
    `${title}. ${bars.map(({ name, count }) => `${name}: ${count}`).join(", ")}`,
  monthsOf: (year: number): string => `${year}, by month`,
  earlierYear: "Earlier year",
  laterYear: "Later year",
  topFriends: "Met most often",
  ranked: (rank: number, name: string, count: number): string =>
    `${rank}. ${name}, ${commonText.meetupCount(count)}`,
  purposes: "Purposes",
  percent: (percent: number): string => `${percent}%`,
  mostRecent: "Most recently met",
  longestUnseen: "Longest unseen",
  amongMet: (period: StatsPeriod): string => `Of those met ${DURING[period]}`,
  metEarlier: (period: StatsPeriod): string => `Met before, but not ${DURING[period]}`,
  daysAgo: (days: number): string => (days === 0 ? "Today" : `${countOf(days, "day")} ago`),
  days: (days: number): string => countOf(days, "day"),
  lastMet: (date: string): string => `Last met ${date}`,
  showMore: (count: number): string => `Show more (${count})`,
} as const;
