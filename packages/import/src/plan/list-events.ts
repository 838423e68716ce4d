import { dateKeyOf, daysBetween, groupBy, remember } from "@meetup/model";
import { wordsOf } from "../words.ts";
import type { Candidate, ImportPlan } from "./plan.ts";
import type { PlannedPurpose } from "./purpose-words.ts";

const PACES = [
  { pace: "daily", least: 1, most: 1 },
  { pace: "weekly", least: 7, most: 7 },
  { pace: "fortnightly", least: 14, most: 14 },
  { pace: "monthly", least: 28, most: 35 },
  { pace: "yearly", least: 364, most: 371 },
] as const;
export type Pace = (typeof PACES)[number]["pace"];

/** An event, or the latest of a series, which stands for all of it. */
export interface ListedEvent extends Candidate {
  count: number;
  /** How most of a series is spaced, if there is a word for it. */
  pace: Pace | null;
  /** Null unless it becomes a new meetup. */
  purpose: PlannedPurpose | null;
}

type Dated = Pick<Candidate, "entry">;

export const latestFirst = (a: Dated, b: Dated): number =>
  Number(a.entry.startAt < b.entry.startAt) - Number(a.entry.startAt > b.entry.startAt);

function paceOf(series: readonly Candidate[]): Pace | null {
  const days = series.map(({ entry }) => dateKeyOf(entry.startAt));
  const gaps = days.slice(1).map((day, at) => daysBetween(day, days[at] ?? day));
  const usual = PACES.find(
    ({ least, most }) => gaps.filter((gap) => least <= gap && gap <= most).length * 2 > gaps.length,
  );
  return usual?.pace ?? null;
}

/** The longest series first, then single events from the latest. */
export function listEvents({ candidates, meetups }: ImportPlan): ListedEvent[] {
  const purposes = new Map(meetups.map(({ entry, purpose }) => [entry, purpose]));
  const byKey = groupBy([...candidates].sort(latestFirst), ({ key }) => key);
  return [...byKey.values()]
    .flatMap((series): ListedEvent[] =>
      series.slice(0, 1).map((latest) => ({
        ...latest,
        count: series.length,
        pace: paceOf(series),
        purpose: purposes.get(latest.entry) ?? null,
      })),
    )
    .sort((a, b) => b.count - a.count);
}

/** Those with every typed word in their title or among their friends. */
export function eventsMatching(
  events: readonly ListedEvent[],
  typed: string,
): readonly ListedEvent[] {
  const sought = wordsOf(typed);
  if (sought.length === 0) return events;
  const wordsIn = remember(wordsOf);
  return events.filter(({ entry, friends }) => {
    const words = [...entry.titleWords, ...friends.flatMap(({ name }) => wordsIn(name))];
    return sought.every((part) => words.some((word) => word.includes(part)));
  });
}
