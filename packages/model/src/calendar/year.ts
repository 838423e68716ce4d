import { groupBy } from "../group-by.ts";
import { byName, compareKeys } from "../names.ts";
import type { FriendFace } from "../views.ts";
import {
  dateKeyOf,
  isPlanned,
  monthKeyOf,
  type DateKey,
  type MonthKey,
  type WallTime,
} from "../wall-time.ts";
import type { CastMember } from "./cast.ts";
import { monthsIn } from "./month-grid.ts";

/** What storage reads for a year. Times are in order, and include plans. */
export interface YearTimes {
  year: number;
  times: WallTime[];
  /** Everyone with a meetup in the year. */
  friends: { friend: FriendFace; times: WallTime[]; wasMetBefore: boolean }[];
  hasEarlierMeetups: boolean;
}

export interface YearReview extends Pick<YearTimes, "year" | "times"> {
  asOf: WallTime;
  /** These two leave out plans. */
  total: number;
  friendCount: number;
  /** The most met first. */
  cast: (CastMember & { times: WallTime[] })[];
  /** First met in this year, in that order. In the diary's first year, nobody counts as new. */
  newcomers: FriendFace[];
}

export function reviewYear(
  { year, times, friends, hasEarlierMeetups }: YearTimes,
  now: WallTime,
): YearReview {
  const countPast = (all: WallTime[]): number => all.filter((time) => !isPlanned(time, now)).length;
  const members = friends.map((member) => {
    const count = countPast(member.times);
    return { ...member, count, hasPlanned: count < member.times.length };
  });
  const met = members.filter(({ count }) => count > 0);
  const firstTime = (member: { times: WallTime[] }): WallTime => member.times[0] ?? "";
  return {
    year,
    times,
    asOf: now,
    total: countPast(times),
    friendCount: met.length,
    cast: members.sort((a, b) => b.count - a.count || byName(a.friend, b.friend)),
    newcomers: met
      .filter(({ wasMetBefore }) => hasEarlierMeetups && !wasMetBefore)
      .sort((a, b) => compareKeys(firstTime(a), firstTime(b)) || byName(a.friend, b.friend))
      .map(({ friend }) => friend),
  };
}

export interface YearMonth {
  month: MonthKey;
  /** Meetups that have begun; with a spotlight, only that friend's. */
  count: number;
}

function litTimes({ times, cast }: YearReview, spotlightId: string | null): WallTime[] {
  if (spotlightId === null) return times;
  return cast.find(({ friend }) => friend.id === spotlightId)?.times ?? [];
}

export function countByMonth(year: number, times: readonly WallTime[]): YearMonth[] {
  const byMonth = groupBy(times, monthKeyOf);
  return monthsIn(year).map((month) => ({ month, count: byMonth.get(month)?.length ?? 0 }));
}

export function monthsOfYear(review: YearReview, spotlightId: string | null): YearMonth[] {
  const past = litTimes(review, spotlightId).filter((time) => !isPlanned(time, review.asOf));
  return countByMonth(review.year, past);
}

export interface YearDay {
  /** The friend in the spotlight, or else the day's first. Null if they were all removed. */
  lead: FriendFace | null;
  /** Whether all of its meetups are, or all those with the friend in the spotlight. */
  isPlanned: boolean;
  isDimmed: boolean;
}

/** The days that have a meetup. */
export function daysOfYear(review: YearReview, spotlightId: string | null): Map<DateKey, YearDay> {
  const leads = new Map<WallTime, FriendFace>();
  for (const { friend, times } of review.cast) {
    for (const time of times) {
      const lead = leads.get(time);
      if (!lead || byName(friend, lead) < 0) leads.set(time, friend);
    }
  }

  const days = new Map<DateKey, YearDay>();
  const isDimmed = spotlightId !== null;
  for (const time of review.times) {
    const key = dateKeyOf(time);
    const day = days.get(key) ?? { lead: null, isPlanned: isPlanned(time, review.asOf), isDimmed };
    if (day.isPlanned === isPlanned(time, review.asOf)) day.lead ??= leads.get(time) ?? null;
    days.set(key, day);
  }

  const spotlit = review.cast.find(({ friend }) => friend.id === spotlightId);
  for (const time of spotlit?.times ?? []) {
    const day = days.get(dateKeyOf(time));
    // Their first meetup of the day decides.
    if (!day?.isDimmed || !spotlit) continue;
    Object.assign(day, {
      lead: spotlit.friend,
      isPlanned: isPlanned(time, review.asOf),
      isDimmed: false,
    });
  }
  return days;
}
