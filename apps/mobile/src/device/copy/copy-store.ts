import type { CopyStore, PickedFolder } from "@meetup/diary";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { pickFolder } from "../storage/file-handles";
import { deleteIfThere, writeWhole } from "../storage/files";
import { STORAGE } from "../storage/storage-place";
import { folderOf } from "./folders";

/** An iPhone forgets its permission for a folder when the app ends. */
export const folderAbilities = { picks: true, keeps: Platform.OS === "android" };

/** `plugins/with-direct-transfer.ts` keeps this folder from going to a new phone. */
const THIS_INSTALLATION = "this-installation";
const ADDRESS = "folder";

export function createCopyStore(storageName: string): CopyStore {
  const notes = (): Directory => new Directory(Paths.document, THIS_INSTALLATION, storageName);
  const note = (name: string): File => new File(notes(), name);
  return {
    folder: async () => folderOf(new Directory(await note(ADDRESS).text())),
    read: async (name) => (note(name).exists ? note(name).text() : null),
    write: (name, text) => writeWhole(note(name), new TextEncoder().encode(text)),
    clear: async () => deleteIfThere(notes()),
  };
}

/** Null if the user cancels. */
export async function pickCopyFolder(): Promise<PickedFolder | null> {
  const directory = await pickFolder();
  if (!directory) return null;
  return {
    ...folderOf(directory),
    remember: () => createCopyStore(STORAGE.name).write(ADDRESS, directory.uri),
  };
}

/** Android gives a permission back only through its picker. */
export async function askForFolderAgain(): Promise<void> {}
