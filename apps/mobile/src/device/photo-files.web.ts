import type { PhotoFiles } from "@meetup/diary";
import { createStore, del, entries, get, set } from "idb-keyval";

/** expo-file-system is a stub in a browser, so photos live in IndexedDB, one database per root. */
export function createPhotoFiles(root: readonly string[]): PhotoFiles {
  const store = createStore([...root, "photos"].join("/"), "files");
  return {
    list: async () =>
      (await entries<string, File>(store)).map(([fileUri, file]) => ({
        fileUri,
        writtenAt: file.lastModified,
      })),
    read: async (fileUri) => {
      const file = await get<File>(fileUri, store);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    write: (fileUri, bytes) => set(fileUri, new File([bytes], fileUri), store),
    remove: (fileUri) => del(fileUri, store),
  };
}
