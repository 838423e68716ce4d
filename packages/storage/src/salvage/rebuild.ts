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

export const valuesOf = (rows: readonly Found[], column: string): Set<Found[string]> =>
  new Set(rows.map((row) => row[column]));

/** What these index entries say about each row that is not among `rows`. */
function tracesOf(rows: readonly Found[], entries: readonly Found[]): Found[] {
  const read = valuesOf(rows, "rowid");
  const traces = new Map<Found[string], Found>();
  for (const entry of entries) {
    if (!read.has(entry.rowid)) traces.set(entry.rowid, { ...traces.get(entry.rowid), ...entry });
  }
  return [...traces.values()];
}

/** The indexes have everything but the memo. One whose id is lost too comes back without an id. */
export function rebuildMeetups(find: Finder, rows: readonly Found[]): Found[] {
  const indexes = [
    "meetupsByTime",
    "meetupsInOrder",
    "meetupsByPurpose",
    "meetupsByPlace",
  ] as const;
  return tracesOf(rows, indexes.flatMap(find)).map((trace) => {
    const createdAt = trace.createdAt ?? `${trace.startAt}:00.000Z`;
    const unknown = { ...NEW_MEETUP, purposeId: OTHER_PURPOSE_ID };
    return { ...unknown, ...trace, createdAt, updatedAt: createdAt };
  });
}

/** They come without their size, which is in no index. */
export function rebuildPhotos(
  find: Finder,
  rows: readonly Found[],
  fileUris: readonly string[],
): Found[] {
  const files = new Set(fileUris);
  // Every table's primary keys look alike. A photo's is the name of a file.
  const named = find("primaryKeys").flatMap((key) =>
    [photoFileUri(`${key.id}`, "jpg"), photoFileUri(`${key.id}`, "png")]
      .filter((fileUri) => files.has(fileUri))
      .map((fileUri) => ({ ...key, fileUri })),
  );
  return tracesOf(rows, [...named, ...find("photosByMeetup")]);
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
