import { meetupCount, plural } from "./grammar";

export const stats = {
  period: "Period",
  periods: {
    thisMonth: "This month",
    lastThreeMonths: "Last 3 months",
    thisYear: "This year",
    allTime: "All time",
  },
  empty: {
    thisMonth: "No meetups this month",
    lastThreeMonths: "No meetups in the last 3 months",
    thisYear: "No meetups this year",
    allTime: "No meetups so far",
  },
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
    `${rank}. ${name}, ${meetupCount(count)}`,
  purposes: "Purposes",
  percent: (percent: number): string => `${percent}%`,
  mostRecent: "Most recently met",
  longestUnseen: "Longest unseen",
  amongMet: {
    thisMonth: "Of those met this month",
    lastThreeMonths: "Of those met in the last 3 months",
    thisYear: "Of those met this year",
    allTime: "Of those met so far",
  },
  metEarlier: {
    thisMonth: "Met before, but not this month",
    lastThreeMonths: "Met before, but not in the last 3 months",
    thisYear: "Met before, but not this year",
    allTime: "Met before, but not so far",
  },
  daysAgo: (days: number): string =>
    days === 0 ? "Today" : plural(days, "1 day ago", `${days} days ago`),
  days: (days: number): string => plural(days, "1 day", `${days} days`),
  lastMet: (date: string): string => `Last met ${date}`,
};
