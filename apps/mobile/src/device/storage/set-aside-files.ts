import type { SetAsideFiles } from "@meetup/diary";
import { Directory, File, Paths } from "expo-file-system";
import { openIfThere, sinkOf } from "./file-handles";
import { deleteIfThere, readIfThere, writeWhole } from "./files";

function pathsIn(folder: Directory): string[] {
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof File ? entry.name : pathsIn(entry).map((path) => `${entry.name}/${path}`),
    );
}

/** A folder beside the photos. */
export function createSetAsideFiles(root: readonly string[]): SetAsideFiles {
  const folder = (): Directory => new Directory(Paths.document, ...root, "set-aside");
  const fileAt = (path: string): File => new File(folder(), path);
  return {
    list: async () => (folder().exists ? pathsIn(folder()) : []),
    read: async (path) => readIfThere(fileAt(path)),
    write: (path, bytes) => writeWhole(fileAt(path), bytes),
    open: async (path) => openIfThere(fileAt(path)),
    create: async (path) => {
      const part = fileAt(`${path}.part`);
      part.create({ intermediates: true, overwrite: true });
      return sinkOf(part, () => part.rename(fileAt(path).name));
    },
    remove: async (path) => deleteIfThere(fileAt(path)),
    clear: async () => deleteIfThere(folder()),
  };
}
