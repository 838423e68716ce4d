import type { Directory, File } from "expo-file-system";

/** Deleting what is not there would throw. */
export function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
