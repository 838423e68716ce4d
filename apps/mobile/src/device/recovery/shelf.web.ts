import type { Shelf } from "@meetup/diary";
import { clear, createStore, del, get, keys, set } from "idb-keyval";

export function createShelf(root: readonly string[]): Shelf {
  const store = createStore([...root, "set-aside"].join("/"), "files");
  return {
    list: () => keys<string>(store),
    read: async (path) => {
      // Version 1 stored buffers.
      const stored = await get<Blob | BufferSource>(path, store);
      return stored ? new Uint8Array(await new Blob([stored]).arrayBuffer()) : null;
    },
    // A browser keeps a blob in a file of its own, so deleting it leaves no copy in a shared log.
    write: (path, bytes) => set(path, new Blob([bytes]), store),
    remove: (path) => del(path, store),
    clear: () => clear(store),
  };
}
