import { figure, meetupCount, plural } from "./grammar";

export const friendPage = {
  open: (name: string, count: number): string => `${meetupCount(count)} with ${name}`,
  ranked: (rank: number, name: string, count: number): string =>
    `No. ${rank}, ${name}, ${meetupCount(count)}`,
  count: meetupCount,
  since: (count: number, month: string): string =>
    plural(count, `1 meetup, in ${month}`, `${figure(count)} meetups since ${month}`),
  archived: "Archived",
  empty: (name: string): string => `Your meetups with ${name} will be here.`,
  /** `day` is a weekday or a date. */
  next: (days: number, day: string, time: string): string =>
    `Next: ${["Today", "Tomorrow"][days] ?? day}, ${time}`,
  note: "To remember",
  lastTime: "Last time",
  lastMemo: "Last memo",
  months: "The last 12 months",
  companions: "Often with",
  latestCompanions: (count: number): string => `Often with, in the last ${meetupCount(count)}`,
  companion: (name: string, count: number): string => `${name}, ${meetupCount(count)} together`,
};
