// iOS. Android and the web have their own.
import type { FileSink, FileSource } from "@meetup/files";
import { File, type Directory } from "expo-file-system";
import { pickFile, pickFolder, sinkOf, sourceOf, ZIP_TYPE } from "../storage/file-handles";
import { deleteIfThere } from "../storage/files";

/** Whether the folder picker refuses Downloads. */
export const REFUSES_DOWNLOADS: boolean = false;

const UNFINISHED = ".unfinished";

function unusedName(folder: Directory, wanted: string): string {
  let name = wanted;
  for (let n = 2; new File(folder, name).exists; n += 1) name = wanted.replace(/\.\w+$/, ` ${n}$&`);
  return name;
}

/** Asks where. Null if the user cancels. The file gets its name only when it is complete. */
export async function createPickedFile(name: string, type = ZIP_TYPE): Promise<FileSink | null> {
  const folder = await pickFolder();
  if (!folder) return null;
  deleteIfThere(new File(folder, name + UNFINISHED));
  const file = folder.createFile(name + UNFINISHED, type);
  return sinkOf(file, () => file.rename(unusedName(folder, name)));
}

/** Null if the user cancels. The picker hands over a copy, never the user's own file. */
export async function pickBackupFile(): Promise<FileSource | null> {
  const copy = await pickFile();
  return copy && sourceOf(copy, () => deleteIfThere(copy));
}

/** Runs once after launch. An unfinished backup says so in its name, so there is nothing to do. */
export async function removeBackupLeftovers(): Promise<void> {}
