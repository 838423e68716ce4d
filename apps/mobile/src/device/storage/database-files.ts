import type { DatabaseFiles } from "@meetup/diary";
import { File, Paths } from "expo-file-system";
import { openIfThere } from "./file-handles";
import { deleteIfThere } from "./files";

export function createDatabaseFiles(storageName: string): DatabaseFiles {
  const file = (suffix: string): File =>
    new File(Paths.document, "SQLite", `${storageName}.db${suffix}`);
  const mark = (): File => file("-erase");
  return {
    open: async (which) => openIfThere(file(which === "log" ? "-wal" : "")),
    // The database goes first: SQLite discards a log without one, but not the other way round.
    remove: async () => ["", "-wal", "-shm", "-journal"].map(file).forEach(deleteIfThere),
    eraseMark: {
      isSet: async () => mark().exists,
      set: async () => {
        if (!mark().exists) mark().create({ intermediates: true });
      },
      clear: async () => deleteIfThere(mark()),
    },
  };
}
