// Which of the backup's meetups the diary has, under any id.

import { createEntryMatcher, distinctNames } from "@meetup/import";
import {
  groupBy,
  pairMeetups,
  type DiaryRecords,
  type Likeness,
  type Origin,
  type OriginIndex,
} from "@meetup/model";
import { byId, type WholeMeetup } from "./differences.ts";
import { recallIds } from "./match-origins.ts";

const PAIR_RULES = { friends: "all", withinHours: 3 } as const;

interface Meetups {
  records: DiaryRecords;
  meetups: readonly WholeMeetup[];
}

function likenessOf(whole: WholeMeetup): Likeness & { whole: WholeMeetup } {
  return { ...whole.meetup, friendIds: whole.friends.map(({ id }) => id), whole };
}

/** What the backup's table says of each meetup. */
function rowsOf({ records, meetups }: Meetups) {
  const names = distinctNames(records.friends);
  const links = groupBy(records.meetupFriends, ({ meetupId }) => meetupId);
  const [written, purposes] = [byId(records.meetups), byId(records.purposes)];
  return meetups.map((whole) => {
    const { id, startAt, place, memo, purposeId } = written.get(whole.meetup.id) ?? whole.meetup;
    const { label } = purposes.get(purposeId) ?? whole.purpose;
    const cast = (links.get(id) ?? []).flatMap(({ friendId }) => names.get(friendId) ?? []);
    return { startAt, place, memo, labels: [label], names: cast, whole };
  });
}

/** What the diary's imports made of the entry that a meetup came from, or of its row in the table. */
function createEntryFinder(
  diary: DiaryRecords,
  backup: Meetups,
  origins: OriginIndex,
): (theirs: WholeMeetup) => Origin[] {
  const entries = diary.origins.filter(({ kind }) => kind === "meetup");
  if (entries.length === 0) return () => [];
  // Two copies of a diary can each have given the same digest to another entry.
  const entryOf = ({ digest, gist }: Origin): string => digest + gist;
  const ours = new Map(entries.map((origin) => [entryOf(origin), origin]));
  const theirOrigins = groupBy(backup.records.origins, ({ recordId }) => recordId);
  const merges = new Map(diary.friendMerges.map(({ friendId, intoId }) => [friendId, intoId]));
  const castOf = (ids: readonly string[]): string =>
    [...new Set(ids.map((id) => merges.get(id) ?? id))].sort().join();

  const rows = rowsOf(backup);
  const remembered = { origins, meetups: byId(diary.meetups) };
  // Another sheet can have a row at the same time, with other people.
  const hasItsPeople = ({ whole }: { whole: WholeMeetup }, { friendIds }: Origin): boolean =>
    castOf(friendIds.split(",")) === castOf(whole.friends.map(({ id }) => id));
  const asRows = new Map<WholeMeetup, Origin[]>();
  for (const [row, origin] of createEntryMatcher("spreadsheet", rows, remembered)(hasItsPeople)) {
    if (hasItsPeople(row, origin)) asRows.set(row.whole, [origin]);
  }

  return (theirs) => [
    ...(theirOrigins.get(theirs.meetup.id) ?? []).flatMap((each) => ours.get(entryOf(each)) ?? []),
    ...(asRows.get(theirs) ?? []),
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

  let entriesOf: ReturnType<typeof createEntryFinder> | undefined;
  for (const theirs of unfound()) {
    entriesOf ??= createEntryFinder(diary.records, backup, origins);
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
