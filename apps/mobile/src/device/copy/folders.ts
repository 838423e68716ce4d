import type { Folder, FolderFile } from "@meetup/backup";
import { Directory, File } from "expo-file-system";
import { NamelessFolderError } from "./nameless-folder";

// With any other type, Android may add an extension to the name.
const ANY_TYPE = "application/octet-stream";

/** The library takes a name from the address. At the top of a volume that reads "primary:Name". */
function nameOf({ name, uri }: File | Directory): string {
  return uri.startsWith("content:") ? name.slice(name.indexOf(":") + 1) : name;
}

/**
 * Android numbers a name that is taken, and a cloud drive's addresses hold no names at all. Either
 * way the entry could never be found again.
 */
function named<Entry extends File | Directory>(entry: Entry, name: string): Entry {
  if (nameOf(entry) === name) return entry;
  entry.delete();
  throw new NamelessFolderError();
}

function fileOf(file: File): FolderFile {
  return {
    name: nameOf(file),
    size: async () => file.size ?? 0,
    read: () => file.bytes(),
    remove: async () => file.delete(),
  };
}

export function folderOf(directory: Directory): Folder {
  return {
    name: nameOf(directory),
    list: async () => {
      const entries = directory.list();
      // Without its permission or its card, Android lists a folder as empty.
      if (entries.length === 0 && !directory.exists) throw new Error("The folder is out of reach");
      return {
        files: entries.filter((entry) => entry instanceof File).map(fileOf),
        folders: entries.filter((entry) => entry instanceof Directory).map(folderOf),
      };
    },
    addFolder: async (name) => folderOf(named(directory.createDirectory(name), name)),
    addFile: async (name, bytes) => {
      const file = named(directory.createFile(name, ANY_TYPE), name);
      if (bytes.length > 0) await file.write(bytes);
      return fileOf(file);
    },
  };
}
