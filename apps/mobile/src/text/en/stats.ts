import { figure, meetupCount, plural } from "./grammar";

export const stats = {
  period: "Period",
  periods: {
    thisMonth: "This month",
    lastThreeMonths: "Last 3 months",
    thisYear: "This year",
    allTime: "All time",
  },
  earlier: "Earlier",
  later: "Later",
  choose: (period: string): string => `${period}, choose a period`,
  between: (first: string, firstYear: number, last: string, year: number): string =>
    firstYear === year ? `${first} – ${last} ${year}` : `${first} ${firstYear} – ${last} ${year}`,
  since: (month: string): string => `Since ${month}`,
  /** For a period that is over. `period` is a month, a range of months or a year. */
  past: {
    empty: (period: string): string => `No meetups in ${period}`,
    amongMet: (period: string): string => `Of those met in ${period}`,
    metEarlier: (period: string): string => `Met before, but not in ${period}`,
    asOf: (lastDay: string): string => `As of ${lastDay}`,
    /** Counted back from that day. */
    daysBefore: (days: number): string =>
      days === 0 ? "That day" : plural(days, "1 day before", `${figure(days)} days before`),
  },
  empty: {
    thisMonth: "No meetups this month",
    lastThreeMonths: "No meetups in the last 3 months",
    thisYear: "No meetups this year",
    allTime: "No meetups so far",
  },
  total: "Total meetups",
  byWeek: "Meetups by week",
  weekName: (first: number, last: number): string =>
    first === last ? `Day ${first}` : `Days ${first} to ${last}`,
  weekTick: (first: number, last: number): string =>
    first === last ? `${first}` : `${first}–${last}`,
  yearTick: (year: number): string => `’${String(year).slice(2)}`,
  byMonth: "Meetups by month",
  byYear: "Meetups by year",
  graph: (title: string, bars: readonly { name: string; count: number | null }[]): string =>
    `${title}. ${bars.map(({ name, count }) => `${name}: ${figure(count ?? 0)}`).join(", ")}`,
  monthsOf: (year: number): string => `${year}, by month`,
  earlierYear: "Earlier year",
  laterYear: "Later year",
  topFriends: "Met most often",
  ranked: (rank: number, name: string, count: number): string =>
    `${rank}. ${name}, ${meetupCount(count)}`,
  rank: (rank: number): string => `${rank}.`,
  purposes: "Purposes",
  rankedPurpose: (rank: number, name: string, count: number, percent: number): string =>
    `${rank}. ${name}, ${meetupCount(count)}, ${percent}%`,
  count: meetupCount,
  noneLeft: "No meetups are left here",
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
    days === 0 ? "Today" : plural(days, "1 day ago", `${figure(days)} days ago`),
  days: (days: number): string => plural(days, "1 day", `${figure(days)} days`),
  lastMet: (date: string): string => `Last met ${date}`,
};
