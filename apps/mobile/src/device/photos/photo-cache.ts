// The picker and the resizer each leave their files in a cache folder of their own.
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { deleteIfThere, writeWhole } from "../storage/files";

const pickerFolder = (): Directory => new Directory(Paths.cache, "ImagePicker");
const resizerFolder = (): Directory => new Directory(Paths.cache, "ImageManipulator");

function tryToDelete(entry: File | Directory): void {
  try {
    deleteIfThere(entry);
  } catch {
    // The next launch tries again.
  }
}

let mayHoldLeftovers = false;

/** At launch: whatever is in the folders now was left by a killed app. */
export function markPhotoCacheStale(): void {
  mayHoldLeftovers = true;
}

/** Acts once, soon after launch or before the first pick, so that it takes no photo in progress. */
export function clearPhotoCache(): void {
  if (!mayHoldLeftovers) return;
  mayHoldLeftovers = false;
  tryToDelete(pickerFolder());
  tryToDelete(resizerFolder());
}

/** Beside the picker's own copies, so that one which a kill leaves behind goes with them. */
export async function writePickedCopy(name: string, bytes: Uint8Array): Promise<string> {
  clearPhotoCache();
  const file = new File(pickerFolder(), name);
  await writeWhole(file, bytes);
  return file.uri;
}

/** Only ever inside the picker's folder: Android can also hand over the user's own file. */
export function deletePickedCopy(uri: string): void {
  tryToDelete(new File(pickerFolder(), Paths.basename(uri)));
}

function pickedCopies(): string[] {
  const folder = pickerFolder();
  return folder.exists ? folder.list().map((entry) => entry.uri) : [];
}

/** A picker that fails on one item doesn't say which copies it had made by then. */
export async function leavingNoCopiesOnFailure<Result>(
  pick: () => Promise<Result>,
): Promise<Result> {
  clearPhotoCache();
  const earlier = new Set(pickedCopies());
  try {
    return await pick();
  } catch (error) {
    for (const uri of pickedCopies()) if (!earlier.has(uri)) deletePickedCopy(uri);
    throw error;
  }
}

/** The first bytes of a picked file. */
export async function readStart(uri: string, length: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return handle.readBytes(length).finally(() => handle.close());
}

/** Reads what the resizer saved, and deletes it. */
export function takeResized(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(uri);
  return file.bytes().finally(() => tryToDelete(file));
}
