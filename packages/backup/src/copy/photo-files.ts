import { FILE_LIMITS } from "@meetup/files";
import { isCompletePhoto, isMendedBy } from "../photo-health.ts";
import type { FolderTree } from "./folder-tree.ts";
import type { FolderFile } from "./folder.ts";
import { installationsIn, placeOfPhoto } from "./layout.ts";

/** Of two files of the same photo. */
export const isBetter = (one: Uint8Array, other: Uint8Array): boolean =>
  isMendedBy(other, one) || (isCompletePhoto(one) && !isCompletePhoto(other));

/** Each installation may have a file of it. This one's comes first. */
export async function findPhotoFiles(
  tree: FolderTree,
  installation: string,
  fileUri: string,
): Promise<FolderFile[]> {
  const files: FolderFile[] = [];
  for (const holder of new Set([installation, ...(await installationsIn(tree)).sort()])) {
    const file = await tree.find(...placeOfPhoto(holder, fileUri));
    if (file && (await file.size()) <= FILE_LIMITS.photoBytes) files.push(file);
  }
  return files;
}

/** The first, unless another is better. Throws if none can be read. */
export async function readBest(files: readonly FolderFile[]): Promise<Uint8Array<ArrayBuffer>> {
  let best: Uint8Array<ArrayBuffer> | undefined;
  let cause: unknown;
  for (const file of files) {
    try {
      const bytes = await file.read();
      if (!best || isBetter(bytes, best)) best = bytes;
    } catch (error) {
      cause = error;
    }
  }
  if (!best) throw new Error("No file of a photo can be read", { cause });
  return best;
}
