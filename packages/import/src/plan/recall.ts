// What earlier imports made of a file's entries.

import type { KnownMeetup } from "@meetup/model";
import type { CollectedEntry, ImportFile } from "./collect.ts";
import type { DiaryFacts } from "./facts.ts";
import type { Person } from "./people.ts";

/** How an entry stands with the diary. */
export interface Recalled {
  /** What it is, or will be, remembered by. */
  originKey: string;
  /** Null unless it came in before. */
  earlier: Arrival | null;
}

export interface Arrival {
  /** The one that the entry became, unless that was deleted. */
  meetup: KnownMeetup | undefined;
  /** Those of the entry's people who came in with it. */
  people: readonly Person[];
  /** Its photos that have not come in, as when Daylio's backup follows its CSV. */
  newPhotos: readonly string[];
}

export const photosKeyOf = (originKey: string): string => `${originKey}\nphotos`;

/** `named` are all of an entry's people, ticked or not. */
export function createEntryRecaller(
  { kind }: ImportFile,
  { origins, ...diary }: DiaryFacts,
): (entry: CollectedEntry, named: readonly Person[]) => Recalled {
  const meetups = new Map(diary.meetups.map((meetup) => [meetup.id, meetup]));
  const merges = new Map(diary.friendMerges.map(({ friendId, intoId }) => [friendId, intoId]));
  const present = new Set(diary.friends.map(({ id }) => id));

  function recall(
    entry: CollectedEntry,
    named: readonly Person[],
    originKey = entry.identity,
  ): Recalled {
    const found = origins.recall("meetup", originKey);
    const origin = found.find(({ recordId }) => meetups.has(recordId)) ?? found[0];
    if (!origin) return { originKey, earlier: null };
    const ids = origin.friendIds.split(",").map((id) => merges.get(id) ?? id);
    const people = named.filter(({ friendId, formerId }) =>
      ids.some((id) => id === friendId || id === formerId),
    );
    // Two sheets can each have a row at this time. One with wholly other people is another entry.
    if (kind === "spreadsheet" && people.length === 0 && ids.every((id) => present.has(id))) {
      return recall(entry, named, `${originKey}+`);
    }
    const { photos } = entry;
    const hadPhotos =
      photos.length > 0 && origins.recall("meetup", photosKeyOf(originKey)).length > 0;
    return {
      originKey,
      earlier: { meetup: meetups.get(origin.recordId), people, newPhotos: hadPhotos ? [] : photos },
    };
  }
  return recall;
}
