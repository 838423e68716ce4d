import type { FileSink, FileSource } from "@meetup/files";
import { File, Paths } from "expo-file-system";
import { pickFile, pickFolder, sinkOf, sourceOf, ZIP_TYPE } from "../storage/file-handles";
import { deleteIfThere } from "../storage/files";

export const REFUSES_DOWNLOADS = true;

// A file in a picked folder can't be renamed, so it has its final name from the start. This note
// holds its address until it is complete: if the app is killed, the next launch removes it.
const unfinishedNote = (): File => new File(Paths.document, "unfinished-backup.txt");
const localCopy = (): File => new File(Paths.cache, "picked-backup.zip");

export async function createPickedFile(name: string, type = ZIP_TYPE): Promise<FileSink | null> {
  const folder = await pickFolder();
  if (!folder) return null;
  await removeBackupLeftovers().catch(() => undefined);
  const file = folder.createFile(name, type);
  const sink = sinkOf(file, () => deleteIfThere(unfinishedNote()));
  // A phone with no room left must still be able to back up to a card or a drive.
  await unfinishedNote()
    .write(file.uri)
    .catch(() => undefined);
  return {
    ...sink,
    discard: async () => {
      await sink.discard();
      deleteIfThere(unfinishedNote());
    },
  };
}

export async function pickBackupFile(): Promise<FileSource | null> {
  const file = await pickFile();
  if (!file) return null;
  const source = sourceOf(file);
  if (source.size > 0) return source;
  // Some apps hand over a pipe, which has no size and can't be read out of order.
  await source.close();
  await file.copy(localCopy(), { overwrite: true });
  return sourceOf(localCopy(), () => deleteIfThere(localCopy()));
}

export async function removeBackupLeftovers(): Promise<void> {
  deleteIfThere(localCopy());
  const note = unfinishedNote();
  if (!note.exists) return;
  const uri = note.textSync();
  // First, so that the note can never outlive its file and point at a later one of the same name.
  note.delete();
  if (uri !== "") deleteIfThere(new File(uri));
}
