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

function litBy(marks: readonly MeetupMark[], spotlightId: string | null): readonly MeetupMark[] {
  if (spotlightId === null) return marks;
  return marks.filter(({ friends }) => friends.some(({ id }) => id === spotlightId));
}

/** `marks` are a month's, in time order. */
export function metDays(
  marks: readonly MeetupMark[],
  now: WallTime,
  spotlightId: string | null = null,
): MetDays {
  const ranks = new Map(castOf(marks, now).map(({ friend }, rank) => [friend.id, rank]));
  const rankOf = ({ id }: FriendFace): number => ranks.get(id) ?? 0;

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
    const lit = litBy(meetups, spotlightId);
    days.set(day, {
      faces: facesOf(meetups),
      isPlanned: (lit.length > 0 ? lit : meetups).every(({ startAt }) => isPlanned(startAt, now)),
      cover: lit.find(({ cover }) => cover)?.cover ?? null,
      hasPhotos: meetups.some(({ photoCount }) => photoCount > 0),
    });
  }
  return days;
}

/** The photos behind the days' covers: a plan's too, and under a spotlight only that friend's. */
export function countPhotos(marks: readonly MeetupMark[], spotlightId: string | null): number {
  return litBy(marks, spotlightId).reduce((sum, { photoCount }) => sum + photoCount, 0);
}

/** The faces that fit, in their order. The favoured get their places first, in the order given. */
export function shownFaces(
  { faces }: MetDay,
  favouredIds: readonly (string | null)[] = [],
  room: number = MOST_FACES,
): DayFace[] {
  if (faces.length <= room) return faces;
  const favoured = favouredIds.flatMap((id) => faces.filter((face) => face?.id === id));
  const shown = [...new Set([...favoured, ...faces])].slice(0, room);
  return faces.filter((face) => shown.includes(face));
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
