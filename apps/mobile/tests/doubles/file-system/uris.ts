import { join, relative } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { disk } from "../disk";

// What Android's pickers hand out. The part after this prefix is an opaque id, not a path.
const PICKED =
  "content://com.android.externalstorage.documents/tree/primary%3A/document/primary%3A";

/** Android's picked folders. Picking one again gives its permission back. */
export const pickedFolders = { isRevoked: false };
beforeEach(() => void (pickedFolders.isRevoked = false));

export const isContentUri = (uri: string) => uri.startsWith("content:");

export const toFileUri = (path: string) => pathToFileURL(path).href;

export const toContentUri = (path: string) =>
  PICKED + encodeURIComponent(relative(disk.shared(), path));

export function toPath(uri: string) {
  const trimmed = uri.replace(/\/$/, "");
  if (!isContentUri(uri)) return fileURLToPath(trimmed);
  const id = trimmed.slice(PICKED.length);
  if (id.includes("/")) throw new Error(`Invalid URI: ${uri}. Use Directory.createFile.`);
  // Without the permission, Android answers as if nothing were there.
  if (pickedFolders.isRevoked) return join(disk.shared(), "out of reach", id);
  return join(disk.shared(), decodeURIComponent(id));
}
