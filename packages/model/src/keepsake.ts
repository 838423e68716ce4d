import { countByMonth, type YearMonth } from "./calendar/year.ts";
import { OTHER_PURPOSE_ID } from "./first-launch.ts";
import { groupBy } from "./group-by.ts";
import { byName, compareKeys } from "./names.ts";
import type { FriendFace, MeetupSummary } from "./views.ts";
import { addMonths, monthKeyOf, yearOf, type MonthKey, type WallTime } from "./wall-time.ts";

export const KEEPSAKE_PHOTOS = 4;
const MOST_FRIENDS = 4;
/** Fewer meetups than this are chance, and make no fact. */
const LEAST_FOR_A_FACT = 3;

export interface KeepsakeMeetup extends Pick<
  MeetupSummary,
  "startAt" | "place" | "purposeId" | "purposeLabel"
> {
  foldedPlace: string;
}

export interface KeepsakePhoto {
  fileUri: string;
  startAt: WallTime;
  order: number;
}

/** What storage reads for a keepsake, in any order. It has no plans, memos or notes. */
export interface KeepsakeSource {
  year: number;
  meetups: KeepsakeMeetup[];
  friends: (FriendFace & { count: number })[];
  photos: KeepsakePhoto[];
}

/** A year, with one friend or with all, as one picture shows it. */
export interface Keepsake {
  year: number;
  count: number;
  friendCount: number;
  /** Those met most, the most met first. */
  friends: FriendFace[];
  months: YearMonth[];
  /** For the scene, which needs no clear winner: of equals, the latest. */
  commonestPurposeId: string;
  /** Each of these three facts is null unless it has a clear winner. */
  purpose: (Pick<KeepsakeMeetup, "purposeId" | "purposeLabel"> & { isMajority: boolean }) | null;
  place: string | null;
  busiestMonth: MonthKey | null;
  /** The files of the photos that it starts with, the earliest first. */
  photos: string[];
  photoCount: number;
}

/** The largest group, or nothing if it is small or has an equal. A blank key makes no group. */
function clearWinner(
  meetups: readonly KeepsakeMeetup[],
  keyOf: (meetup: KeepsakeMeetup) => string,
): KeepsakeMeetup[] {
  const groups = groupBy(meetups, keyOf);
  groups.delete("");
  const [first = [], second = []] = [...groups.values()].sort((a, b) => b.length - a.length);
  return first.length >= LEAST_FOR_A_FACT && first.length > second.length ? first : [];
}

const byTime = (a: { startAt: WallTime }, b: { startAt: WallTime }): number =>
  compareKeys(a.startAt, b.startAt);

function commonestPurposeId(meetups: readonly KeepsakeMeetup[]): string {
  const latestFirst = [...meetups].sort((a, b) => byTime(b, a));
  const groups = [...groupBy(latestFirst, ({ purposeId }) => purposeId)];
  return groups.sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? OTHER_PURPOSE_ID;
}

/** Covers at even steps through the year. A meetup gives a second photo only if covers are too few. */
function spreadPhotos(photos: readonly KeepsakePhoto[]): string[] {
  const coverCount = photos.filter(({ order }) => order === 0).length;
  const pool = [...photos]
    .sort((a, b) => a.order - b.order)
    .slice(0, Math.max(coverCount, KEEPSAKE_PHOTOS))
    .sort(byTime);
  const steps = Array.from({ length: KEEPSAKE_PHOTOS }, (_, step) =>
    Math.floor(((step + 0.5) * pool.length) / KEEPSAKE_PHOTOS),
  );
  return pool.filter((_, index) => steps.includes(index)).map(({ fileUri }) => fileUri);
}

export function keepsakeOf({ year, meetups, friends, photos }: KeepsakeSource): Keepsake {
  const ofPurpose = clearWinner(meetups, ({ purposeId }) => purposeId);
  const [usual] = ofPurpose;
  const [busy] = clearWinner(meetups, ({ startAt }) => monthKeyOf(startAt));
  const months = countByMonth(
    year,
    meetups.map(({ startAt }) => startAt),
  );
  const hasOtherMonths = months.filter(({ count }) => count > 0).length > 1;
  return {
    year,
    count: meetups.length,
    friendCount: friends.length,
    friends: [...friends].sort((a, b) => b.count - a.count || byName(a, b)).slice(0, MOST_FRIENDS),
    months,
    commonestPurposeId: commonestPurposeId(meetups),
    purpose:
      usual && usual.purposeId !== OTHER_PURPOSE_ID
        ? {
            purposeId: usual.purposeId,
            purposeLabel: usual.purposeLabel,
            isMajority: ofPurpose.length > meetups.length / 2,
          }
        : null,
    // As it was last spelled.
    place:
      clearWinner(meetups, ({ foldedPlace }) => foldedPlace)
        .sort(byTime)
        .at(-1)?.place ?? null,
    busiestMonth: busy && hasOtherMonths ? monthKeyOf(busy.startAt) : null,
    photos: spreadPhotos(photos),
    photoCount: photos.length,
  };
}

/** The latest of these years, which are in order. In January the one just ended has more to show. */
export function firstKeepsakeYear(years: readonly number[], now: WallTime): number | undefined {
  const ended = yearOf(addMonths(monthKeyOf(now), -1));
  return years.includes(ended) ? ended : years.at(-1);
}
