// Which incoming meetups are probably ones that the diary has.

import { OTHER_PURPOSE_ID } from "../first-launch.ts";
import { groupBy } from "../group-by.ts";
import type { Meetup } from "../records/meetup.ts";
import { remember } from "../remember.ts";
import { foldText } from "../search/fold.ts";
import { dateKeyOf, toUtcDate } from "../wall-time.ts";

/** What a meetup is recognised by. */
export interface Likeness extends Pick<Meetup, "startAt" | "purposeId" | "place" | "memo"> {
  friendIds: readonly string[];
}

interface PairRules {
  /** Whether they must have the same friends, or only share one. */
  friends: "all" | "some";
  withinHours?: number;
}

const HOUR_MS = 3_600_000;
// Each is compared with each, so of a day that holds more only the identical ones are paired.
const MOST_COMPARED = 100;

const dayOf = ({ startAt }: Likeness): string => dateKeyOf(startAt);
const dayAndFriendsOf = (meetup: Likeness): string =>
  dayOf(meetup) + [...meetup.friendIds].sort().join();
const allOf = (meetup: Likeness): string =>
  [dayAndFriendsOf(meetup), meetup.startAt, meetup.purposeId, meetup.place, meetup.memo].join("\n");

/** The lower, the more alike. Null if they can't be the same meetup. */
function distance(
  a: Likeness,
  b: Likeness,
  { friends, withinHours = 24 }: PairRules,
  fold: (place: string) => string,
): number | null {
  const shared = a.friendIds.filter((id) => b.friendIds.includes(id)).length;
  if (friends === "some" && shared === 0) return null;
  const bothNamePurposes = a.purposeId !== OTHER_PURPOSE_ID && b.purposeId !== OTHER_PURPOSE_ID;
  if (bothNamePurposes && a.purposeId !== b.purposeId) return null;
  const [here, there] = [fold(a.place), fold(b.place)];
  if (!here.includes(there) && !there.includes(here)) return null;
  const hours = Math.abs(toUtcDate(a.startAt).getTime() - toUtcDate(b.startAt).getTime()) / HOUR_MS;
  if (hours > withinHours) return null;
  const agreements = [bothNamePurposes, here && there, a.memo && a.memo === b.memo].filter(Boolean);
  // The time only breaks ties, as it is often a stand-in.
  return hours / 24 - agreements.length - shared;
}

/** One to one, the most alike first, so a second meetup on a day is left over. */
export function pairMeetups<Incoming extends Likeness, Present extends Likeness>(
  incoming: readonly Incoming[],
  present: readonly Present[],
  rules: PairRules,
): Map<Incoming, Present> {
  const pairs = new Map<Incoming, Present>();
  const taken = new Set<Present>();
  const fold = remember(foldText);

  function pair(theirs: Incoming, ours: Present | undefined): void {
    if (!ours || pairs.has(theirs) || taken.has(ours)) return;
    pairs.set(theirs, ours);
    taken.add(ours);
  }

  function unpairedBy(keyOf: (meetup: Likeness) => string): [Incoming[], Present[]][] {
    if (taken.size === present.length || pairs.size === incoming.length) return [];
    const ours = groupBy(
      present.filter((each) => !taken.has(each)),
      keyOf,
    );
    const theirs = groupBy(
      incoming.filter((each) => !pairs.has(each)),
      keyOf,
    );
    return Array.from(theirs, ([key, group]) => [group, ours.get(key) ?? []]);
  }

  for (const [theirs, ours] of unpairedBy(allOf))
    theirs.forEach((each, at) => pair(each, ours[at]));
  for (const [theirs, ours] of unpairedBy(rules.friends === "all" ? dayAndFriendsOf : dayOf)) {
    const possible = theirs.slice(0, MOST_COMPARED).flatMap((a) =>
      ours.slice(0, MOST_COMPARED).flatMap((b) => {
        const apart = distance(a, b, rules, fold);
        return apart === null ? [] : { a, b, apart };
      }),
    );
    for (const { a, b } of possible.sort((x, y) => x.apart - y.apart)) pair(a, b);
  }
  return pairs;
}
