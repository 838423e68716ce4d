import type { DatabaseFiles } from "@meetup/diary";
import type { FileSource } from "@meetup/files";
import { deleteDatabaseAsync } from "expo-sqlite";
import { blobSource } from "./blobs.web";

// expo-sqlite gives its files random names. Each starts with a header, and that with its real path.
const POOL = "expo-sqlite";
const HEADER_BYTES = 4096;

async function openInPool(name: string): Promise<FileSource | null> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  for await (const entry of pool.values()) {
    if (entry.kind !== "file") continue;
    const file = await entry.getFile();
    if (!(await file.slice(0, HEADER_BYTES).text()).startsWith(`/${name}\0`)) continue;
    return blobSource(file.slice(HEADER_BYTES));
  }
  return null;
}

function createMark(name: string): DatabaseFiles["eraseMark"] {
  const root = (): Promise<FileSystemDirectoryHandle> => navigator.storage.getDirectory();
  async function isSet(): Promise<boolean> {
    for await (const entry of (await root()).keys()) if (entry === name) return true;
    return false;
  }
  return {
    isSet,
    set: async () => void (await (await root()).getFileHandle(name, { create: true })),
    clear: async () => {
      if (await isSet()) await (await root()).removeEntry(name);
    },
  };
}

export function createDatabaseFiles(storageName: string): DatabaseFiles {
  const name = `${storageName}.db`;
  return {
    // In a browser SQLite keeps no write-ahead log.
    open: async (which) => (which === "log" ? null : openInPool(name)),
    remove: async () => {
      await deleteDatabaseAsync(name);
      await deleteDatabaseAsync(`${name}-journal`);
    },
    eraseMark: createMark(`${name}-erase`),
  };
}
