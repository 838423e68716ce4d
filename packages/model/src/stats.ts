import { monthGrid } from "./calendar/month-grid.ts";
import { isArchived } from "./friend-list.ts";
import { byName, compareKeys } from "./names.ts";
import type { Purpose } from "./records/purpose.ts";
import type { Period } from "./stats-period.ts";
import type { FriendFace, FriendOverview } from "./views.ts";
import { yearOf, type MonthKey, type WallSpan, type WallTime } from "./wall-time.ts";

const TOP_FRIENDS = 10;

export interface MonthCount {
  month: MonthKey;
  count: number;
}

export interface PurposeCount extends Pick<Purpose, "id" | "label"> {
  count: number;
}

/** `meetupCount` is for the period, and `lastMetAt` is their last meetup by its end. */
export interface FriendTally extends FriendOverview {
  /** By now, which may be after a past period. */
  wasEverMet: 0 | 1;
}

/** What storage counts for a period. */
export interface Tallies {
  /** All time starts with the diary's earliest meetup. */
  period: Period;
  span: WallSpan;
  /** The diary's first past meetup, in the period or not. */
  earliest: WallTime | null;
  /** With none left out. */
  months: MonthCount[];
  /** For a single month, the count on each day up to today. */
  days: number[];
  /** In their `sortOrder`. */
  purposes: PurposeCount[];
  friends: FriendTally[];
}

export interface MetFriend extends FriendTally {
  lastMetAt: WallTime;
}

export interface Stats extends Omit<Tallies, "friends"> {
  total: number;
  topFriends: MetFriend[];
  purposes: (PurposeCount & { percent: number })[];
  /** Of those met in the period, with everyone who is tied. */
  mostRecent: MetFriend[];
  /** Likewise. This and the two lists below leave out archived friends. */
  longestUnseen: MetFriend[];
  /** Met before the period but not in it, longest ago first. */
  unseenLonger: MetFriend[];
  neverMet: FriendFace[];
}

const isMet = (friend: FriendTally): friend is MetFriend => friend.lastMetAt !== null;

const latestFirst = (a: MetFriend, b: MetFriend): number =>
  compareKeys(b.lastMetAt, a.lastMetAt) || byName(a, b);

const earliestFirst = (a: MetFriend, b: MetFriend): number =>
  compareKeys(a.lastMetAt, b.lastMetAt) || byName(a, b);

const tiedForFirst = (ranked: MetFriend[]): MetFriend[] =>
  ranked.filter(({ lastMetAt }) => lastMetAt === ranked[0]?.lastMetAt);

export function rankTallies({ friends, ...tallies }: Tallies): Stats {
  const total = tallies.months.reduce((sum, { count }) => sum + count, 0);
  const met = friends.filter(isMet);
  const inPeriod = met.filter(({ meetupCount }) => meetupCount > 0).sort(latestFirst);
  const unseen = met.filter((friend) => !isArchived(friend)).sort(earliestFirst);
  const longestUnseen = tiedForFirst(unseen.filter(({ meetupCount }) => meetupCount > 0));

  // Sorting is stable, so equal counts keep the order that they come in.
  return {
    ...tallies,
    total,
    topFriends: [...inPeriod].sort((a, b) => b.meetupCount - a.meetupCount).slice(0, TOP_FRIENDS),
    purposes: tallies.purposes
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count)
      .map((purpose) => ({ ...purpose, percent: Math.round((purpose.count * 100) / total) })),
    mostRecent: tiedForFirst(inPeriod),
    longestUnseen,
    unseenLonger: unseen.filter(({ meetupCount }) => meetupCount === 0),
    neverMet: friends.filter((friend) => !friend.wasEverMet && !isArchived(friend)).sort(byName),
  };
}

export function countByYear(months: readonly MonthCount[]): { year: number; count: number }[] {
  const counts = new Map<number, number>();
  for (const { month, count } of months)
    counts.set(yearOf(month), (counts.get(yearOf(month)) ?? 0) + count);
  return [...counts].map(([year, count]) => ({ year, count }));
}

export interface WeekCount {
  /** Days of the month. */
  first: number;
  last: number;
  /** Null for a week that has yet to begin. */
  count: number | null;
}

/** A week for each row of the month's calendar. */
export function countByWeek(
  month: MonthKey,
  days: readonly number[],
  firstWeekday: number,
): WeekCount[] {
  const weeks: WeekCount[] = [];
  for (const { number, row } of monthGrid(month, firstWeekday)) {
    const week = (weeks[row] ??= { first: number, last: number, count: null });
    const count = days[number - 1];
    week.last = number;
    if (count !== undefined) week.count = (week.count ?? 0) + count;
  }
  return weeks;
}
