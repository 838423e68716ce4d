// What the editor expects of the next meetup, from the latest ones.

import { isArchived } from "./friend-list.ts";
import { groupBy } from "./group-by.ts";
import type { RecentFriend } from "./views.ts";
import { dateKeyOf, daysBetween, type DateKey, type WallTime } from "./wall-time.ts";

/** No more than these are read, so a long diary costs what a short one does. */
export const LATEST_MEETUPS = 120;

const HABIT_DAYS = 90;
const MOST_HABITS = 3;
/** A meetup this long ago counts for half of today's. */
const HALF_WEIGHT_DAYS = 30;

export interface LatestMeetup {
  startAt: WallTime;
  friendIds: string[];
  purposeId: string;
  place: string;
  foldedPlace: string;
}

/** Friends, a purpose and a place that came together at least twice lately. */
export interface Habit {
  /** The likeliest first. */
  friends: RecentFriend[];
  purposeId: string;
  place: string;
}

export interface Suggestions {
  /** Everyone, by how often and how lately they were met. */
  friends: RecentFriend[];
  habits: Habit[];
}

interface Weighed extends LatestMeetup {
  daysAgo: number;
  weight: number;
}

function rankFriends(friends: readonly RecentFriend[], meetups: Weighed[]): RecentFriend[] {
  const weights = new Map<string, number>();
  for (const { friendIds, weight } of meetups)
    for (const id of friendIds) weights.set(id, (weights.get(id) ?? 0) + weight);
  const weightOf = ({ id }: RecentFriend): number => weights.get(id) ?? 0;
  return [...friends].sort((a, b) => weightOf(b) - weightOf(a));
}

function findHabits(friends: readonly RecentFriend[], meetups: Weighed[]): Habit[] {
  const archivedIds = new Set(friends.filter(isArchived).map(({ id }) => id));
  const eligible = meetups.filter(
    ({ daysAgo, friendIds }) =>
      daysAgo < HABIT_DAYS && friendIds.length > 0 && !friendIds.some((id) => archivedIds.has(id)),
  );
  const alike = groupBy(eligible, ({ friendIds, purposeId, foldedPlace }) =>
    JSON.stringify([[...friendIds].sort(), purposeId, foldedPlace]),
  );
  return [...alike.values()]
    .flatMap(([latest, ...earlier]) =>
      latest && earlier.length > 0
        ? { ...latest, weight: earlier.reduce((sum, { weight }) => sum + weight, latest.weight) }
        : [],
    )
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_HABITS)
    .map(({ friendIds, purposeId, place }) => ({
      friends: friends.filter(({ id }) => friendIds.includes(id)),
      purposeId,
      place,
    }));
}

/** Both lists come newest first, which settles ties and the spelling of a place. */
export function suggestionsFrom(
  everyone: readonly RecentFriend[],
  latest: readonly LatestMeetup[],
  today: DateKey,
): Suggestions {
  const meetups = latest.map((meetup) => {
    const daysAgo = daysBetween(dateKeyOf(meetup.startAt), today);
    return { ...meetup, daysAgo, weight: 1 / (1 + daysAgo / HALF_WEIGHT_DAYS) };
  });
  const friends = rankFriends(everyone, meetups);
  return { friends, habits: findHabits(friends, meetups) };
}
