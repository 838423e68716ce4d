import { fromUtcDate, toUtcDate, type WallTime } from "@meetup/model";
import type { CalendarEvent } from "./event.ts";
import type { Stamp, ZoneConverter } from "./zones.ts";

/** One occurrence of a repeating event, as the latest change to it and to all that follow has it. */
export type Follower = (time: WallTime) => { event: CalendarEvent; start: Stamp };

const msOf = (time: WallTime): number => toUtcDate(time).getTime();

/** `changes` are the events that replace an occurrence of `series`. */
export function followChanges(
  series: CalendarEvent,
  start: Stamp,
  changes: readonly CalendarEvent[],
  inZone: ZoneConverter,
): Follower {
  const latestFirst = changes
    .flatMap((event) => {
      const { replaces, replacesLater } = event;
      if (!replaces || !replacesLater) return [];
      return { event, start: event.start ?? replaces, from: msOf(inZone(replaces, start.zone)) };
    })
    .sort((a, b) => b.from - a.from);

  return (time) => {
    const change = latestFirst.find(({ from }) => from <= msOf(time));
    if (!change) return { event: series, start: { ...start, time } };
    const moved = fromUtcDate(new Date(msOf(change.start.time) + msOf(time) - change.from));
    return { event: change.event, start: { ...change.start, time: moved } };
  };
}
