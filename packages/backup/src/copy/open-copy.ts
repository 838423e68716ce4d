import { countSteps, FILE_LIMITS } from "@meetup/files";
import { decodeDiary } from "../format/diary-json.ts";
import type { OpenBackup } from "../open-backup.ts";
import { BackupError } from "../problems.ts";
import { openTree, type FolderTree } from "./folder-tree.ts";
import type { Folder } from "./folder.ts";
import { findCopy, findPhoto, installationsIn } from "./layout.ts";
import { listRecords, readRecords, type RecordsFile } from "./records-files.ts";

/** The diary as a folder holds it for one moment. */
export interface KeptCopy {
  /** An ISO timestamp. */
  madeAt: string;
  /** If its records are cut short or damaged, this opens the last good ones before them. */
  open(): Promise<OpenBackup>;
}

function refuseFolder(error: unknown): never {
  throw new BackupError({ cause: "unreadableFolder" }, error);
}

function withPhotos(tree: FolderTree, records: Uint8Array): OpenBackup {
  const diary = decodeDiary(records);
  return {
    ...diary,
    visitPhotos: async (isWanted, task, visit) => {
      task.signal?.throwIfAborted();
      const photos = diary.contents.photos.filter(isWanted);
      const step = countSteps(task, photos.length);
      for (const photo of photos) {
        const found = await findPhoto(tree, photo.fileUri).catch(refuseFolder);
        if (found && found.size <= FILE_LIMITS.photoBytes) {
          const read = (): Promise<Uint8Array<ArrayBuffer>> =>
            found.file.read().catch(refuseFolder);
          await visit(photo, { read, readAgain: read });
        }
        step();
      }
    },
  };
}

async function openFirstGood(tree: FolderTree, files: RecordsFile[]): Promise<OpenBackup> {
  for (const file of files) {
    const records = await readRecords(file).catch(refuseFolder);
    if (records) return withPhotos(tree, records);
  }
  throw new BackupError({ cause: "noCopy" });
}

async function copiesIn(tree: FolderTree): Promise<KeptCopy[]> {
  const lists: RecordsFile[][] = [];
  for (const installation of await installationsIn(tree))
    lists.push(await listRecords(tree, installation));
  const latestOf = ([newest]: RecordsFile[]): number => (newest ? Date.parse(newest.madeAt) : 0);
  const files = lists.sort((one, other) => latestOf(other) - latestOf(one)).flat();
  return files.map(({ madeAt }, at) => ({
    madeAt,
    open: () => openFirstGood(tree, files.slice(at)),
  }));
}

/** Newest first, one installation after another. Throws a `BackupError` if there is none. */
export async function listCopies(picked: Folder): Promise<[KeptCopy, ...KeptCopy[]]> {
  const [newest, ...earlier] = await findCopy(picked)
    .then((root) => (root ? copiesIn(openTree(root)) : []))
    .catch(refuseFolder);
  if (!newest) throw new BackupError({ cause: "noCopy" });
  return [newest, ...earlier];
}
