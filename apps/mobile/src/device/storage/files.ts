import { NoSpaceError } from "@meetup/diary";
import { File, type Directory } from "expo-file-system";

/** Deleting what is not there would throw. */
export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function readIfThere(file: File): Promise<Uint8Array<ArrayBuffer> | null> {
  return file.exists ? file.bytes() : null;
}

/** The file appears whole or not at all. */
export async function writeWhole(file: File, bytes: Uint8Array): Promise<void> {
  const folder = file.parentDirectory;
  // A `File` follows its own move, so each step names the part anew.
  const part = (): File => new File(folder, `${file.name}.part`);
  folder.create({ intermediates: true, idempotent: true });
  try {
    await part().write(bytes);
    // Android writes as much as fits, and reports success.
    if (part().size !== bytes.length) throw new NoSpaceError("Only part of a file was written");
    await part().move(file, { overwrite: true });
  } finally {
    deleteIfThere(part());
  }
}
