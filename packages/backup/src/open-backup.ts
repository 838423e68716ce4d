import {
  countSteps,
  FILE_LIMITS,
  filesIn,
  type ArchiveFile,
  type FileSource,
  type Task,
} from "@meetup/files";
import type { Photo } from "@meetup/model";
import { decodeDiary, DIARY_JSON, isDiaryJson, type DiaryJson } from "./format/diary-json.ts";
import { BackupError } from "./problems.ts";

type Listing = Pick<ArchiveFile, "name" | "size">;

export interface OpenBackup extends DiaryJson {
  /** When the copy that was chosen in a folder was made, if it is broken and this is another. */
  insteadOf?: string;
  /** Those that are wanted and have a file, one at a time, in the archive's order. */
  visitPhotos(
    isWanted: (photo: Photo) => boolean,
    task: Task,
    visit: (photo: Photo, file: Pick<ArchiveFile, "read" | "readAgain">) => Promise<void>,
  ): Promise<void>;
}

const PHOTO_NAME = /(?:^|\/)([\da-f-]{36})\.(?:jpe?g|png)$/i;
const depthOf = ({ name }: Listing): number => name.split("/").length;

function checkSize({ name, size }: Listing, limit: number): void {
  if (size > limit) throw new BackupError({ cause: "entryTooLarge", entry: name, limit });
}

/** Zipping a backup again can put it inside a folder, so the outermost `diary.json` counts. */
async function listFiles(source: FileSource): Promise<{ json: ArchiveFile; files: Listing[] }> {
  const files: Listing[] = [];
  let json: ArchiveFile | undefined;
  let hasRival = false;
  for await (const file of filesIn(source)) {
    files.push({ name: file.name, size: file.size });
    if (!isDiaryJson(file.name)) continue;
    if (json && depthOf(file) > depthOf(json)) continue;
    hasRival = json !== undefined && depthOf(file) === depthOf(json);
    json = file;
  }
  if (!json) throw new BackupError({ cause: "notDiary" });
  if (hasRival) throw new BackupError({ cause: "severalDiaries" });
  return { json, files };
}

/**
 * A photo is known by the id in its file's name, since tools and people change folders, case and
 * extensions. Of several such files, the one where a backup puts it counts.
 */
function findPhotos(
  files: readonly Listing[],
  photos: readonly Photo[],
  folder: string,
): Map<string, Photo> {
  const byId = new Map(photos.map((photo) => [photo.id.toLowerCase(), photo]));
  const names = new Map<Photo, string>();
  for (const { name } of files) {
    const photo = byId.get(PHOTO_NAME.exec(name)?.[1]?.toLowerCase() ?? "");
    if (!photo) continue;
    if (names.get(photo) === name) throw new BackupError({ cause: "damaged", entry: name });
    if (!names.has(photo) || name === folder + photo.fileUri) names.set(photo, name);
  }
  return new Map([...names].map(([photo, name]) => [name, photo]));
}

function checkPhotoSizes(photos: readonly Listing[], archiveSize: number): void {
  for (const photo of photos) checkSize(photo, FILE_LIMITS.photoBytes);
  const unpacked = photos.reduce((sum, { size }) => sum + size, 0);
  if (unpacked > Math.max(archiveSize * FILE_LIMITS.growth, FILE_LIMITS.growthFloorBytes)) {
    throw new BackupError({ cause: "archiveTooLarge" });
  }
}

/** Applies every limit before it unpacks a photo. Files that no record names are passed over. */
export async function openBackup(source: FileSource): Promise<OpenBackup> {
  const { json, files } = await listFiles(source);
  checkSize(json, FILE_LIMITS.jsonBytes);
  const diary = decodeDiary(await json.read());
  const photos = findPhotos(files, diary.contents.photos, json.name.slice(0, -DIARY_JSON.length));
  checkPhotoSizes(
    files.filter(({ name }) => photos.has(name)),
    source.size,
  );
  // No checksum covers the names, and a damaged one would pass for a photo that was left out.
  if (photos.size < diary.contents.photos.length) {
    for await (const file of filesIn(source)) if (!photos.has(file.name)) await file.checkName();
  }

  return {
    ...diary,
    visitPhotos: async (isWanted, task, visit) => {
      task.signal?.throwIfAborted();
      const total = [...photos.values()].filter(isWanted).length;
      if (total === 0) return;
      const step = countSteps(task, total);
      for await (const file of filesIn(source)) {
        const photo = photos.get(file.name);
        if (!photo || !isWanted(photo)) continue;
        await visit(photo, file);
        step();
      }
    },
  };
}
