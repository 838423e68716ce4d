// What earlier imports made of a file's entries.

import type { KnownMeetup, Origin, OriginIndex } from "@meetup/model";
import type { ImportKind } from "../entry.ts";
import type { Cast } from "./casts.ts";
import type { CollectedEntry, ImportFile } from "./collect.ts";
import type { DiaryFacts } from "./facts.ts";
import type { Person } from "./people.ts";
import { createEntryMatcher } from "./same-entries.ts";

/** How an entry stands with the diary. */
export interface Recalled {
  /** Null unless it came in before. */
  earlier: Arrival | null;
}

export interface Arrival {
  kind: ImportKind;
  origin: Origin;
  /** The one that the entry became, unless that was deleted. */
  meetup: KnownMeetup | undefined;
  /** Those of the entry's people who came in with it. */
  people: readonly Person[];
  /** Its photos that have not come in, as when Daylio's backup follows its CSV. */
  newPhotos: readonly string[];
}

export const photosKeyOf = ({ digest }: Origin): string => `photos\n${digest}`;

export const broughtPhotos = (origins: OriginIndex, origin: Origin): boolean =>
  origins.recall("meetup", photosKeyOf(origin)).length > 0;

/** `casts` has all of each entry's people, ticked or not. The result is in the same order. */
export function createEntryRecaller(
  { kind, entries }: ImportFile,
  { origins, ...diary }: DiaryFacts,
): (casts: readonly Cast<Person>[]) => (Arrival | null)[] {
  const meetups = new Map(diary.meetups.map((meetup) => [meetup.id, meetup]));
  const merges = new Map(diary.friendMerges.map(({ friendId, intoId }) => [friendId, intoId]));
  const present = new Set(diary.friends.map(({ id }) => id));
  const withoutIds = entries.filter(({ idInFile }) => idInFile === null);
  const matchEntries = createEntryMatcher(kind, withoutIds, { origins, meetups });
  const positions = new Map<CollectedEntry, number>();
  entries.forEach((entry, at) => entry.idInFile === null && positions.set(entry, at));

  const idsOf = ({ friendIds }: Origin): string[] =>
    friendIds.split(",").map((id) => merges.get(id) ?? id);

  function recallById({ identity }: CollectedEntry): Origin | undefined {
    const found = origins.recall("meetup", identity);
    return found.find(({ recordId }) => meetups.has(recordId)) ?? found[0];
  }

  return (casts) => {
    function cameWith(origin: Origin, at = -1): Person[] {
      const ids = idsOf(origin);
      return (casts[at]?.people ?? []).filter(({ friendId, formerId }) =>
        ids.some((id) => id === friendId || id === formerId),
      );
    }
    // A row with wholly other people is another entry. Daylio renames an activity in all its entries.
    const matched = matchEntries(
      (entry, origin) =>
        kind !== "spreadsheet" ||
        cameWith(origin, positions.get(entry)).length > 0 ||
        !idsOf(origin).every((id) => present.has(id)),
    );
    return entries.map((entry, at) => {
      const origin = entry.idInFile === null ? matched.get(entry) : recallById(entry);
      if (!origin) return null;
      const { photos } = entry;
      const hadPhotos = photos.length > 0 && broughtPhotos(origins, origin);
      return {
        kind,
        origin,
        meetup: meetups.get(origin.recordId),
        people: cameWith(origin, at),
        newPhotos: hadPhotos ? [] : photos,
      };
    });
  };
}
