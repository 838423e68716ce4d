import type { PhotoFiles } from "@meetup/files";
import { createStore, del, entries, get, set, type UseStore } from "idb-keyval";
import { announcePhoto } from "./photo-arrivals";

const stores: Record<string, UseStore> = {};

/** expo-file-system is a stub in a browser, so photos live in IndexedDB, one database per root. */
function storeAt(root: readonly string[]): UseStore {
  const name = [...root, "photos"].join("/");
  return (stores[name] ??= createStore(name, "files"));
}

export function storedBlob(root: readonly string[], fileUri: string): Promise<File | undefined> {
  return get<File>(fileUri, storeAt(root));
}

export function createPhotoFiles(root: readonly string[]): PhotoFiles {
  const store = storeAt(root);
  return {
    list: async () =>
      (await entries<string, File>(store)).map(([fileUri, file]) => ({
        fileUri,
        writtenAt: file.lastModified,
      })),
    read: async (fileUri) => {
      const file = await storedBlob(root, fileUri);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    write: async (fileUri, bytes) => {
      await set(fileUri, new File([bytes], fileUri, { lastModified: Date.now() }), store);
      announcePhoto(fileUri);
    },
    remove: (fileUri) => del(fileUri, store),
  };
}
