import type { BackupSource } from "../ports.ts";
import { decodeDiary, DIARY_JSON, type DiaryJson } from "./diary-json.ts";
import { BACKUP_LIMITS } from "./limits.ts";
import { BackupError } from "./problems.ts";
import { countSteps, type Task } from "./task.ts";
import { filesIn, type ArchiveFile } from "./zip-reader.ts";

type PhotoVisitor = (photoId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

/** A backup whose records are valid. Its photos are checked as they are read. */
export interface OpenBackup {
  diary: DiaryJson;
  /** The photos that have a file in the archive. */
  photoIds: ReadonlySet<string>;
  /** One at a time, in the archive's order. */
  readPhotos(photoIds: ReadonlySet<string>, task: Task, visit: PhotoVisitor): Promise<void>;
}

function checkSize({ name, size }: ArchiveFile, limit: number): void {
  if (size > limit) throw new BackupError({ cause: "entryTooLarge", entry: name, limit });
}

/** Zipping a backup again can put it inside a folder, so the outermost `diary.json` counts. */
async function findDiary(source: BackupSource): Promise<ArchiveFile> {
  const depthOf = ({ name }: ArchiveFile): number => name.split("/").length;
  let outermost: ArchiveFile | undefined;
  let hasRival = false;
  for await (const file of filesIn(source)) {
    if (!`/${file.name}`.endsWith(`/${DIARY_JSON}`)) continue;
    if (outermost && depthOf(file) > depthOf(outermost)) continue;
    hasRival = outermost !== undefined && depthOf(file) === depthOf(outermost);
    outermost = file;
  }
  if (!outermost) throw new BackupError({ cause: "notDiary" });
  if (hasRival) throw new BackupError({ cause: "severalDiaries" });
  return outermost;
}

async function findPhotos(
  source: BackupSource,
  idsByName: ReadonlyMap<string, string>,
): Promise<Set<string>> {
  const found = new Set<string>();
  let unpacked = 0;
  for await (const file of filesIn(source)) {
    const id = idsByName.get(file.name);
    if (id === undefined) continue;
    if (found.has(id)) throw new BackupError({ cause: "damaged", entry: file.name });
    checkSize(file, BACKUP_LIMITS.photoBytes);
    found.add(id);
    unpacked += file.size;
  }
  if (unpacked > Math.max(source.size * BACKUP_LIMITS.growth, BACKUP_LIMITS.growthFloorBytes)) {
    throw new BackupError({ cause: "archiveTooLarge" });
  }
  // No checksum covers the names, and a damaged one would pass for a photo that was left out.
  if (found.size < idsByName.size) {
    for await (const file of filesIn(source)) if (!idsByName.has(file.name)) await file.checkName();
  }
  return found;
}

/** Applies every limit before it unpacks a photo. Files that no record names are passed over. */
export async function openBackup(source: BackupSource): Promise<OpenBackup> {
  const json = await findDiary(source);
  checkSize(json, BACKUP_LIMITS.jsonBytes);
  const diary = decodeDiary(await json.read());
  const folder = json.name.slice(0, -DIARY_JSON.length);
  const idsByName = new Map(diary.photos.map(({ id, fileUri }) => [folder + fileUri, id]));

  return {
    diary,
    photoIds: await findPhotos(source, idsByName),
    readPhotos: async (photoIds, task, visit) => {
      task.signal?.throwIfAborted();
      if (photoIds.size === 0) return;
      const step = countSteps(task, photoIds.size);
      for await (const file of filesIn(source)) {
        const id = idsByName.get(file.name);
        if (id === undefined || !photoIds.has(id)) continue;
        await visit(id, await file.read());
        step();
      }
    },
  };
}
