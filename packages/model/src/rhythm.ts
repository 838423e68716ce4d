import { byName, compareKeys } from "./names.ts";
import type { Friend } from "./records/friend.ts";
import type { FriendFace } from "./views.ts";
import { addDays, daysBetween, type DateKey } from "./wall-time.ts";

/** How many of the latest days met a rhythm is taken from. */
export const RHYTHM_DAYS = 11;
const LEAST_DAYS_MET = 3;
const LEAST_DAYS_UNSEEN = 14;
const DAYS_OF_REST = 30;
const MOST_OVERDUE = 3;
const LONG_UNSEEN_DAYS = 180;

export interface Rhythm {
  lastMetOn: DateKey;
  daysUnseen: number;
  /** In days, and perhaps a half. Null until you have met on three days. */
  usualGap: number | null;
}

export interface FriendHistory extends FriendFace, Pick<Friend, "archivedAt" | "restedOn"> {
  /** At least the latest `RHYTHM_DAYS`, in any order. Plans are not among them. */
  daysMet: readonly DateKey[];
  hasPlan: boolean;
  meetupCount: number;
  /** Meetups in the last 365 days. */
  yearCount: number;
}

export interface OverdueFriend extends FriendHistory, Rhythm {
  usualGap: number;
}

function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

/** Null for someone not met yet. A day counts once, and days after `today` not at all. */
export function rhythmOf(daysMet: readonly DateKey[], today: DateKey): Rhythm | null {
  const days = [...new Set(daysMet)]
    .filter((day) => day <= today)
    .sort()
    .slice(-RHYTHM_DAYS);
  const lastMetOn = days.at(-1);
  if (lastMetOn === undefined) return null;
  const gaps = days.slice(1).map((day, index) => daysBetween(days[index] ?? day, day));
  return {
    lastMetOn,
    daysUnseen: daysBetween(lastMetOn, today),
    usualGap: days.length < LEAST_DAYS_MET ? null : median(gaps),
  };
}

function isLeftAlone({ hasPlan, archivedAt, restedOn }: FriendHistory, today: DateKey): boolean {
  const isResting = restedOn !== null && daysBetween(restedOn, today) < DAYS_OF_REST;
  return hasPlan || archivedAt !== null || isResting;
}

/** The first `most` who are overdue, by a count and then by who was met last. */
function mostMetOverdue(
  friends: readonly FriendHistory[],
  today: DateKey,
  count: "yearCount" | "meetupCount",
  most: number,
): OverdueFriend[] {
  const overdue: OverdueFriend[] = [];
  // The most met come first, so most friends' rhythms are never worked out.
  for (const friend of [...friends].sort((a, b) => b[count] - a[count])) {
    if (friend[count] < (overdue[most - 1]?.[count] ?? 0)) break;
    const rhythm = isLeftAlone(friend, today) ? null : rhythmOf(friend.daysMet, today);
    if (!rhythm?.usualGap) continue;
    const { daysUnseen, usualGap } = rhythm;
    if (daysUnseen >= Math.max(LEAST_DAYS_UNSEEN, usualGap * 2))
      overdue.push({ ...friend, ...rhythm, usualGap });
  }
  return overdue
    .sort((a, b) => b[count] - a[count] || compareKeys(b.lastMetOn, a.lastMetOn) || byName(a, b))
    .slice(0, most);
}

/** "It's been a while": the few who have gone unseen for long, by their own rhythm. */
export function overdueFriends(friends: readonly FriendHistory[], today: DateKey): OverdueFriend[] {
  const shown = mostMetOverdue(friends, today, "yearCount", MOST_OVERDUE);
  // The past year's count alone would lose an old friend for good, so one place is kept.
  const longAgo = addDays(today, -LONG_UNSEEN_DAYS);
  const longUnseen = friends.filter(({ daysMet }) => daysMet.every((day) => day <= longAgo));
  const [oldFriend] = mostMetOverdue(longUnseen, today, "meetupCount", 1);
  if (!oldFriend || shown.some(({ id }) => id === oldFriend.id)) return shown;
  return [...shown.slice(0, MOST_OVERDUE - 1), oldFriend];
}

/** A length of time as a person would say it. */
export interface RoughSpan {
  unit: "day" | "week" | "month" | "year";
  count: number;
}

const DAYS_IN = { day: 1, week: 7, month: 365 / 12, year: 365 };

/** Time that has passed, in whole units and never overstated: 13 days, 9 weeks, 5 months. */
export function roughAge(days: number): RoughSpan {
  const unit = days < 14 ? "day" : days < 70 ? "week" : days < 730 ? "month" : "year";
  return { unit, count: Math.floor(days / DAYS_IN[unit]) };
}

/** How far rounding may take a gap from the truth, as a share of it. */
const MOST_ROUNDING = 0.15;

/** A usual gap, in the largest unit that stays near it: 8 days are a week, and 45 are 6 weeks. */
export function roughGap(days: number): RoughSpan {
  const inUnit = (unit: RoughSpan["unit"]): RoughSpan => ({
    unit,
    count: Math.round(days / DAYS_IN[unit]),
  });
  const isNear = ({ unit, count }: RoughSpan): boolean =>
    Math.abs(count * DAYS_IN[unit] - days) <= days * MOST_ROUNDING;
  return (["year", "month", "week"] as const).map(inUnit).find(isNear) ?? inUnit("day");
}
