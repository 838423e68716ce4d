import type { SetAsideFiles } from "@meetup/diary";
import { clear, createStore, del, get, keys, set } from "idb-keyval";
import { blobSink, blobSource } from "./blobs.web";

export function createSetAsideFiles(root: readonly string[]): SetAsideFiles {
  const store = createStore([...root, "set-aside"].join("/"), "files");

  async function blobAt(path: string): Promise<Blob | null> {
    // Version 1 stored buffers.
    const stored = await get<Blob | BufferSource>(path, store);
    return stored ? new Blob([stored]) : null;
  }

  return {
    list: () => keys<string>(store),
    read: async (path) => {
      const blob = await blobAt(path);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    // A browser keeps a blob in a file of its own, so deleting it leaves no copy in a shared log.
    write: (path, bytes) => set(path, new Blob([bytes]), store),
    open: (path) => blobAt(path).then((blob) => blob && blobSource(blob)),
    create: async (path) => blobSink((parts) => set(path, new Blob(parts), store)),
    remove: (path) => del(path, store),
    clear: () => clear(store),
  };
}
