// Records whose own page is lost, put together from what the indexes and other records know.

import {
  COLOR_COUNT,
  FACE_COUNT,
  NEW_FRIEND,
  NEW_MEETUP,
  OTHER_PURPOSE_ID,
  photoFileUri,
} from "@meetup/model";
import type { Finder, Found } from "./shapes.ts";

const MEETUP_INDEXES = [
  "meetupsByTime",
  "meetupsInOrder",
  "meetupsByPurpose",
  "meetupsByPlace",
] as const;

/** A trace is an index entry, with the rowid of its record. A meetup's have all but its memo. */
export const meetupTraces = (find: Finder): Found[] => MEETUP_INDEXES.flatMap(find);

/** A photo's have all but its size. */
export function photoTraces(find: Finder, fileUris: ReadonlySet<string>): Found[] {
  // Every table's primary keys look alike. A photo's is the name of a file.
  const named = find("primaryKeys").flatMap((key) =>
    [photoFileUri(`${key.id}`, "jpg"), photoFileUri(`${key.id}`, "png")]
      .filter((fileUri) => fileUris.has(fileUri))
      .map((fileUri) => ({ ...key, fileUri })),
  );
  return [...named, ...find("photosByMeetup")];
}

/** One record for each rowid. */
export function mergeTraces(traces: readonly Found[]): Found[] {
  const records = new Map<Found[string], Found>();
  for (const trace of traces) records.set(trace.rowid, { ...records.get(trace.rowid), ...trace });
  return [...records.values()];
}

/** One whose id is lost too comes back without an id. */
export function rebuildMeetups(traces: readonly Found[]): Found[] {
  return mergeTraces(traces).map((trace) => {
    const createdAt = trace.createdAt ?? `${trace.startAt}:00.000Z`;
    const unknown = { ...NEW_MEETUP, purposeId: OTHER_PURPOSE_ID };
    return { ...unknown, ...trace, createdAt, updatedAt: createdAt };
  });
}

/** Stand-ins named "? 1", "? 2" and so on keep a lost friend's meetups together. */
export function standInFriends(ids: readonly Found[string][], createdAt: string): Found[] {
  return ids.map((id, index) => ({
    ...NEW_FRIEND,
    id,
    name: `? ${index + 1}`,
    colorIndex: index % COLOR_COUNT,
    faceIndex: index % FACE_COUNT,
    createdAt,
    updatedAt: createdAt,
  }));
}

export function standInPurposes(ids: readonly Found[string][], firstOrder: number): Found[] {
  return ids.map((id, index) => ({ id, label: `? ${index + 1}`, sortOrder: firstOrder + index }));
}
