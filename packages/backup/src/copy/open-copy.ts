import { countSteps } from "@meetup/files";
import { decodeDiary } from "../format/diary-json.ts";
import type { OpenBackup } from "../open-backup.ts";
import { BackupError } from "../problems.ts";
import { openTree, type FolderTree } from "./folder-tree.ts";
import type { Folder } from "./folder.ts";
import { findCopy, installationsIn, placeOfCopy } from "./layout.ts";
import { findPhotoFiles, readBest } from "./photo-files.ts";
import { listRecords, readRecords, type RecordsFile } from "./records-files.ts";

/** What tells a copy from the others in its folder. */
export interface CopyLabel extends Pick<RecordsFile, "installation" | "madeAt" | "counts"> {
  /** Whether the installation that asks wrote it. */
  isOwn: boolean;
}

/** The diary as a folder holds it for one moment. */
export interface KeptCopy extends CopyLabel {
  /** The folder's path, to show. */
  place: string;
  /** If its records are cut short or damaged, this opens the next good ones in the list. */
  open(): Promise<OpenBackup>;
}

function refuseFolder(error: unknown): never {
  throw new BackupError({ cause: "unreadableFolder" }, error);
}

function withPhotos(tree: FolderTree, installation: string, records: Uint8Array): OpenBackup {
  const diary = decodeDiary(records);
  return {
    ...diary,
    visitPhotos: async (isWanted, task, visit) => {
      task.signal?.throwIfAborted();
      const photos = diary.contents.photos.filter(isWanted);
      const step = countSteps(task, photos.length);
      for (const photo of photos) {
        const files = await findPhotoFiles(tree, installation, photo.fileUri).catch(refuseFolder);
        if (files.length > 0) {
          const read = (): Promise<Uint8Array<ArrayBuffer>> => readBest(files).catch(refuseFolder);
          await visit(photo, { read, readAgain: read });
        }
        step();
      }
    },
  };
}

async function openFirstGood(tree: FolderTree, files: RecordsFile[]): Promise<OpenBackup> {
  let insteadOf: string | undefined;
  for (const file of files) {
    const records = await readRecords(file).catch(refuseFolder);
    if (records) return { ...withPhotos(tree, file.installation, records), insteadOf };
    insteadOf ??= file.madeAt;
  }
  throw new BackupError({ cause: "noCopy" });
}

async function copiesIn(picked: Folder, asker: string | null): Promise<KeptCopy[]> {
  const root = await findCopy(picked);
  if (!root) return [];
  const tree = openTree(root);
  const lists: RecordsFile[][] = [];
  for (const installation of await installationsIn(tree))
    lists.push(await listRecords(tree, installation));
  const latestOf = ([newest]: RecordsFile[]): number => (newest ? Date.parse(newest.madeAt) : 0);
  const files = lists.sort((one, other) => latestOf(other) - latestOf(one)).flat();
  return files.map(({ installation, madeAt, counts }, at) => ({
    installation,
    madeAt,
    counts,
    isOwn: installation === asker,
    place: placeOfCopy(picked, root),
    open: () => openFirstGood(tree, files.slice(at)),
  }));
}

/** Newest first, one installation after another. Throws a `BackupError` if there is none. */
export async function listCopies(
  picked: Folder,
  asker: string | null = null,
): Promise<[KeptCopy, ...KeptCopy[]]> {
  const [newest, ...earlier] = await copiesIn(picked, asker).catch(refuseFolder);
  if (!newest) throw new BackupError({ cause: "noCopy" });
  return [newest, ...earlier];
}
