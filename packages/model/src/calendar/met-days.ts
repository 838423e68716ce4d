import type { FriendFace, MeetupMark } from "../views.ts";
import { dateKeyOf, isPlanned, type DateKey, type WallTime } from "../wall-time.ts";

/** Null stands for the friends who were removed. */
export type DayFace = FriendFace | null;

/** A day with at least one meetup. */
export interface MetDay {
  /** Each friend once, by their first meetup that day and then by name; the removed come last. */
  faces: DayFace[];
  /** Whether all of its meetups are. */
  isPlanned: boolean;
  hasPhotos: boolean;
}

export type MetDays = ReadonlyMap<DateKey, MetDay>;

const MOST_FACES = 3;

/** `marks` are in time order. */
export function metDays(marks: readonly MeetupMark[], now: WallTime): MetDays {
  const days = new Map<DateKey, MetDay>();
  for (const { startAt, hasPhotos, friends } of marks) {
    const key = dateKeyOf(startAt);
    const day = days.get(key) ?? { faces: [], isPlanned: isPlanned(startAt, now), hasPhotos };
    const known = day.faces.filter((face) => face !== null);
    const added = friends.filter((friend) => !known.some(({ id }) => id === friend.id));
    const hasRemoved = friends.length === 0 || known.length < day.faces.length;
    day.faces = [...known, ...added, ...(hasRemoved ? [null] : [])];
    day.hasPhotos ||= hasPhotos;
    days.set(key, day);
  }
  return days;
}

/** The faces that fit a cell. A friend in the spotlight takes the last place rather than hide. */
export function shownFaces({ faces }: MetDay, spotlightId: string | null): DayFace[] {
  const hidden = faces.slice(MOST_FACES).find((face) => face?.id === spotlightId);
  return hidden ? [...faces.slice(0, MOST_FACES - 1), hidden] : faces.slice(0, MOST_FACES);
}

export function isDimmed({ faces }: MetDay, spotlightId: string | null): boolean {
  return spotlightId !== null && !faces.some((face) => face?.id === spotlightId);
}

/**
 * A stand-in for `now` that tells the same marks apart as past and planned, but changes only when
 * one of them begins. What is drawn from it need not be redrawn every minute.
 */
export function lastStart(marks: readonly MeetupMark[], now: WallTime): WallTime {
  return marks.reduce((last, { startAt }) => (isPlanned(startAt, now) ? last : startAt), "");
}
