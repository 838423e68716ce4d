import type { CopyStore, PickedFolder } from "@meetup/diary";
import { remember } from "@meetup/model";
import { clear, createStore, get, set } from "idb-keyval";
import { STORAGE } from "../storage/storage-place";
import { folderOf } from "./handles.web";

const hasPicker = "showDirectoryPicker" in window;
export const folderAbilities = { picks: hasPicker, keeps: hasPicker };

const HANDLE = "folder";
const storeOf = remember((storageName: string) => createStore(`${storageName}-copy`, "notes"));

async function rememberedHandle(storageName: string): Promise<FileSystemDirectoryHandle> {
  const handle = await get<FileSystemDirectoryHandle>(HANDLE, storeOf(storageName));
  if (!handle) throw new Error("No folder was picked");
  return handle;
}

export function createCopyStore(storageName: string): CopyStore {
  const store = storeOf(storageName);
  return {
    folder: () => rememberedHandle(storageName).then(folderOf),
    read: async (name) => (await get<string>(name, store)) ?? null,
    write: (name, text) => set(name, text, store),
    clear: () => clear(store),
  };
}

export async function pickCopyFolder(): Promise<PickedFolder | null> {
  const handle = await window
    .showDirectoryPicker?.({ mode: "readwrite" })
    .catch((error: unknown) => {
      if (error instanceof DOMException && error.name === "AbortError") return null;
      throw error;
    });
  if (!handle) return null;
  return { ...folderOf(handle), remember: () => set(HANDLE, handle, storeOf(STORAGE.name)) };
}

/** A browser may forget its permission between visits, and asks again only after a tap. */
export async function askForFolderAgain(): Promise<void> {
  await (await rememberedHandle(STORAGE.name)).requestPermission({ mode: "readwrite" });
}
