// Which of the backup's meetups the diary has, under any id.

import { createIdentifier } from "@meetup/import";
import {
  groupBy,
  pairMeetups,
  type DiaryRecords,
  type Likeness,
  type Origin,
  type OriginIndex,
} from "@meetup/model";
import type { WholeMeetup } from "./differences.ts";
import { recallIds } from "./match-origins.ts";

const PAIR_RULES = { friends: "all", withinHours: 3 } as const;

interface Meetups {
  records: DiaryRecords;
  meetups: readonly WholeMeetup[];
}

function likenessOf(whole: WholeMeetup): Likeness & { whole: WholeMeetup } {
  return { ...whole.meetup, friendIds: whole.friends.map(({ id }) => id), whole };
}

/** What the diary's imports made of the entry that a meetup came from, or of its row in the table. */
function createEntryFinder(
  diary: DiaryRecords,
  backup: DiaryRecords,
  origins: OriginIndex,
): (theirs: WholeMeetup) => Origin[] {
  const entries = diary.origins.filter(({ kind }) => kind === "meetup");
  if (entries.length === 0) return () => [];
  const byDigest = new Map(entries.map((origin) => [origin.digest, origin]));
  const theirOrigins = groupBy(backup.origins, ({ recordId }) => recordId);
  const identify = createIdentifier("spreadsheet");
  const rowKeys = new Map(
    backup.meetups.map(({ id, startAt }) => [id, identify({ startAt, idInFile: null })]),
  );
  const merges = new Map(diary.friendMerges.map(({ friendId, intoId }) => [friendId, intoId]));
  const castOf = (ids: readonly string[]): string =>
    [...new Set(ids.map((id) => merges.get(id) ?? id))].sort().join();

  return ({ meetup, friends }) => [
    ...(theirOrigins.get(meetup.id) ?? []).flatMap(({ digest }) => byDigest.get(digest) ?? []),
    // Another sheet can have a row at the same time, with other people.
    ...origins
      .recall("meetup", rowKeys.get(meetup.id) ?? "")
      .filter(
        ({ friendIds }) => castOf(friendIds.split(",")) === castOf(friends.map(({ id }) => id)),
      ),
  ];
}

/** One to one: by its id, then by what is remembered, and last as a likely pair. */
export function findSameMeetups(
  diary: Meetups,
  backup: Meetups,
  origins: OriginIndex,
): Map<WholeMeetup, WholeMeetup> {
  const free = new Map(diary.meetups.map((whole) => [whole.meetup.id, whole]));
  const found = new Map<WholeMeetup, WholeMeetup>();
  const unfound = (): WholeMeetup[] =>
    free.size > 0 ? backup.meetups.filter((theirs) => !found.has(theirs)) : [];
  function take(theirs: WholeMeetup, ours: WholeMeetup | undefined): void {
    if (ours && !found.has(theirs) && free.delete(ours.meetup.id)) found.set(theirs, ours);
  }

  for (const theirs of unfound()) take(theirs, free.get(theirs.meetup.id));

  const strangers = unfound().map(({ meetup }) => meetup);
  const recalled = recallIds(origins, "meetup", strangers, free);
  for (const theirs of unfound()) take(theirs, recalled.get(theirs.meetup.id));

  const entriesOf = createEntryFinder(diary.records, backup.records, origins);
  for (const theirs of unfound()) {
    for (const { recordId } of entriesOf(theirs)) take(theirs, free.get(recordId));
  }

  const pairs = pairMeetups(
    unfound().map(likenessOf),
    [...free.values()].map(likenessOf),
    PAIR_RULES,
  );
  for (const [theirs, ours] of pairs) take(theirs.whole, ours.whole);
  return found;
}
