import { storedFile } from "./photo-files";

/** Where an image view finds a stored photo: undefined while it is looked up, null if missing. */
export function usePhotoAddress(
  root: readonly string[],
  fileUri: string,
): string | null | undefined {
  // A phone needs no look-up: the view reports a missing file as it does a damaged one.
  return storedFile(root, fileUri).uri;
}
