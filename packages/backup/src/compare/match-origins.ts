// What a restore recalls of earlier imports and restores, and what it leaves for later ones.

import { distinctNames, originKeyOf, spellingOf } from "@meetup/import";
import {
  caseless,
  recallAmong,
  type DiaryRecords,
  type Friend,
  type Origin,
  type OriginIndex,
} from "@meetup/model";

/** What a backup's record is remembered by. No name, label or entry starts with a line break. */
const idKeyOf = (id: string): string => `\n${id}`;

/** As an import of the backup's table remembers them, so that either can follow the other. */
export function createNameKeys(friends: readonly Friend[]): (friend: Friend) => string {
  const names = distinctNames(friends);
  return ({ id, name }) =>
    originKeyOf(spellingOf(names.get(id) ?? name) ?? { written: name, number: null });
}

/** Which of `ours` each id was taken for by a restore, in this diary or in the backup's. */
export function recallIds<Item>(
  origins: OriginIndex,
  kind: Origin["kind"],
  theirs: readonly { id: string }[],
  ours: ReadonlyMap<string, Item>,
): Map<string, Item> {
  const recalled = new Map<string, Item>();
  if (theirs.length === 0 || origins.all.every((origin) => origin.kind !== kind)) return recalled;
  const theirIds = new Set(theirs.map(({ id }) => id));
  for (const [id, item] of ours) {
    for (const { recordId } of origins.recall(kind, idKeyOf(id))) {
      if (theirIds.has(recordId)) recalled.set(recordId, item);
    }
  }
  for (const id of theirIds) {
    const item = recallAmong(origins, kind, idKeyOf(id), ours);
    if (item) recalled.set(id, item);
  }
  return recalled;
}

/** The backup's origins that the diary lacks, for the records that they belong to here. */
function carriedOrigins(
  diary: DiaryRecords,
  backup: DiaryRecords,
  idHere: (id: string) => string,
): Origin[] {
  const meetupIds = new Set(diary.meetups.map(({ id }) => id));
  const standing = diary.origins.filter(
    ({ kind, recordId }) => kind !== "meetup" || meetupIds.has(recordId),
  );
  const digests = new Set(standing.map(({ digest }) => digest));
  return backup.origins
    .filter(({ digest }) => !digests.has(digest))
    .map((origin) => ({
      ...origin,
      recordId: idHere(origin.recordId),
      friendIds: origin.friendIds.split(",").map(idHere).join(),
    }));
}

/** `idsHere` has the resulting id of each of the backup's friends, purposes and paired meetups. */
export function originsAfter(
  diary: DiaryRecords,
  backup: DiaryRecords,
  origins: OriginIndex,
  idsHere: ReadonlyMap<string, string>,
): Origin[] {
  const idHere = (id: string): string => idsHere.get(id) ?? id;
  function note(kind: Origin["kind"], id: string, ...keys: string[]): Origin[] {
    // One that keeps its id is noted only to overrule what it was taken for before.
    if (idHere(id) !== id || origins.recall(kind, idKeyOf(id)).length > 0) keys.push(idKeyOf(id));
    return keys.flatMap((key) => origins.note(kind, key, idHere(id)));
  }
  const ourIds = new Set([...diary.friends, ...diary.purposes].map(({ id }) => id));
  const isAbsent = ({ id }: { id: string }): boolean => !ourIds.has(id);
  const nameKeyOf = createNameKeys(backup.friends);
  return [
    ...carriedOrigins(diary, backup, idHere),
    ...backup.friends
      .filter(isAbsent)
      .flatMap((friend) => note("friend", friend.id, nameKeyOf(friend))),
    ...backup.purposes
      .filter(isAbsent)
      .flatMap(({ id, label }) => note("purpose", id, caseless(label))),
    ...backup.meetups.flatMap(({ id }) => (idsHere.has(id) ? note("meetup", id) : [])),
  ];
}
