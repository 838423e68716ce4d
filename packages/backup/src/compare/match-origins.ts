import type { DiaryRecords, Origin } from "@meetup/model";

/** What a backup's record is remembered by. No name, label or entry starts with a line break. */
export const idKeyOf = (id: string): string => `\n${id}`;

/** The backup's origins that the diary lacks, for the records that they belong to here. */
export function carryOrigins(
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
