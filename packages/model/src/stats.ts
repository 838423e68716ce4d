import { isArchived } from "./friend-list.ts";
import { byName, compareKeys } from "./names.ts";
import type { Purpose } from "./records/purpose.ts";
import type { FriendFace, FriendOverview } from "./views.ts";
import {
  addMonths,
  dateKeyOf,
  daysBetween,
  FIRST_YEAR,
  monthKeyOf,
  yearOf,
  type MonthKey,
  type WallSpan,
  type WallTime,
} from "./wall-time.ts";

export const STATS_PERIODS = ["thisMonth", "lastThreeMonths", "thisYear", "allTime"] as const;
export type StatsPeriod = (typeof STATS_PERIODS)[number];

const TOP_FRIENDS = 10;

export interface MonthCount {
  month: MonthKey;
  count: number;
}

export interface PurposeCount extends Pick<Purpose, "id" | "label"> {
  count: number;
}

/** What storage counts for a period. */
export interface Tallies {
  months: MonthCount[];
  /** In their `sortOrder`. */
  purposes: PurposeCount[];
  /** Everyone. `meetupCount` is for the period; `lastMetAt` may lie before it. */
  friends: FriendOverview[];
}

export interface MetFriend extends FriendOverview {
  lastMetAt: WallTime;
  /** Calendar days since then. */
  daysUnseen: number;
}

export interface Stats {
  period: StatsPeriod;
  total: number;
  /** Up to this month, with none left out. */
  months: MonthCount[];
  topFriends: MetFriend[];
  purposes: (PurposeCount & { percent: number })[];
  mostRecent: MetFriend | null;
  /** This and the two lists below leave out archived friends. */
  longestUnseen: MetFriend | null;
  /** Met before the period but not in it, longest ago first. */
  metEarlier: MetFriend[];
  neverMet: FriendFace[];
}

/** A period ends now, so it never holds a planned meetup. */
export function periodSpan(period: StatsPeriod, now: WallTime): WallSpan {
  const firstMonths: Record<StatsPeriod, MonthKey> = {
    thisMonth: monthKeyOf(now),
    lastThreeMonths: addMonths(monthKeyOf(now), -2),
    thisYear: `${yearOf(now)}-01`,
    allTime: `${FIRST_YEAR}-01`,
  };
  return { from: `${firstMonths[period]}-01T00:00`, to: now };
}

/** The months of a period's graph. All time starts with the diary's earliest meetup. */
export function periodMonths(
  period: StatsPeriod,
  now: WallTime,
  earliest: WallTime | null,
): MonthKey[] {
  const from = period === "allTime" ? (earliest ?? now) : periodSpan(period, now).from;
  const months: MonthKey[] = [];
  for (let month = monthKeyOf(from); month <= monthKeyOf(now); month = addMonths(month, 1))
    months.push(month);
  return months;
}

const latestFirst = (a: MetFriend, b: MetFriend): number =>
  compareKeys(b.lastMetAt, a.lastMetAt) || byName(a, b);

const earliestFirst = (a: MetFriend, b: MetFriend): number =>
  compareKeys(a.lastMetAt, b.lastMetAt) || byName(a, b);

export function rankTallies(tallies: Tallies, period: StatsPeriod, now: WallTime): Stats {
  const total = tallies.months.reduce((sum, { count }) => sum + count, 0);
  const met = tallies.friends.flatMap(({ lastMetAt, ...friend }) =>
    lastMetAt === null
      ? []
      : { ...friend, lastMetAt, daysUnseen: daysBetween(dateKeyOf(lastMetAt), dateKeyOf(now)) },
  );
  const inPeriod = met.filter(({ meetupCount }) => meetupCount > 0).sort(latestFirst);
  const unseen = met.filter((friend) => !isArchived(friend)).sort(earliestFirst);

  // Sorting is stable, so equal counts keep the order that they come in.
  return {
    period,
    total,
    months: tallies.months,
    topFriends: [...inPeriod].sort((a, b) => b.meetupCount - a.meetupCount).slice(0, TOP_FRIENDS),
    purposes: tallies.purposes
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count)
      .map((purpose) => ({ ...purpose, percent: Math.round((purpose.count * 100) / total) })),
    mostRecent: inPeriod[0] ?? null,
    longestUnseen: unseen.find(({ meetupCount }) => meetupCount > 0) ?? null,
    metEarlier: unseen.filter(({ meetupCount }) => meetupCount === 0),
    neverMet: tallies.friends
      .filter((friend) => friend.lastMetAt === null && !isArchived(friend))
      .sort(byName),
  };
}

export function countByYear(months: readonly MonthCount[]): { year: number; count: number }[] {
  const counts = new Map<number, number>();
  for (const { month, count } of months)
    counts.set(yearOf(month), (counts.get(yearOf(month)) ?? 0) + count);
  return [...counts].map(([year, count]) => ({ year, count }));
}
