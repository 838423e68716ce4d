import { groupBy } from "../group-by.ts";
import type { PhotoFile } from "../records/photo.ts";
import type { FriendFace, MeetupMark } from "../views.ts";
import { dateKeyOf, isPlanned, type DateKey, type WallTime } from "../wall-time.ts";
import { castOf } from "./cast.ts";

export interface DayFriend extends FriendFace {
  /** Whether all of their meetups that day are. */
  isPlanned: boolean;
}

/** Null stands for the friends who were removed. */
export type DayFace = DayFriend | null;

/** A day with at least one meetup. */
export interface MetDay {
  /** Each friend once: by their first meetup that day, then as in the cast. The removed come last. */
  faces: DayFace[];
  /** Whether all of its meetups are. This and the cover follow a friend in the spotlight. */
  isPlanned: boolean;
  cover: PhotoFile | null;
  hasPhotos: boolean;
}

export type MetDays = ReadonlyMap<DateKey, MetDay>;

const MOST_FACES = 3;

/** `marks` are a month's, in time order. */
export function metDays(
  marks: readonly (MeetupMark & Pick<MetDay, "cover">)[],
  now: WallTime,
  spotlightId: string | null = null,
): MetDays {
  const ranks = new Map(castOf(marks, now).map(({ friend }, rank) => [friend.id, rank]));
  const rankOf = ({ id }: FriendFace): number => ranks.get(id) ?? 0;
  const isLit = ({ friends }: MeetupMark): boolean =>
    spotlightId === null || friends.some(({ id }) => id === spotlightId);

  function facesOf(meetups: readonly MeetupMark[]): DayFace[] {
    const faces = new Map<string, DayFriend>();
    for (const { startAt, friends } of meetups) {
      const added = friends.filter(({ id }) => !faces.has(id));
      for (const friend of added.sort((a, b) => rankOf(a) - rankOf(b)))
        faces.set(friend.id, { ...friend, isPlanned: isPlanned(startAt, now) });
    }
    const hasRemoved = meetups.some(({ friends }) => friends.length === 0);
    return [...faces.values(), ...(hasRemoved ? [null] : [])];
  }

  const days = new Map<DateKey, MetDay>();
  for (const [day, meetups] of groupBy(marks, ({ startAt }) => dateKeyOf(startAt))) {
    const lit = meetups.filter(isLit);
    days.set(day, {
      faces: facesOf(meetups),
      isPlanned: (lit.length > 0 ? lit : meetups).every(({ startAt }) => isPlanned(startAt, now)),
      cover: lit.find(({ cover }) => cover)?.cover ?? null,
      hasPhotos: meetups.some(({ hasPhotos }) => hasPhotos),
    });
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
