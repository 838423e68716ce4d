import { existsSync, readFileSync, rmSync } from "node:fs";
import type { DatabaseFiles, Shelf } from "../src/index.ts";

export function databaseFilesAt(path: string): DatabaseFiles {
  const read = (file: string): Uint8Array<ArrayBuffer> | null =>
    existsSync(file) ? new Uint8Array(readFileSync(file)) : null;
  return {
    read: async () => ({ main: read(path) ?? new Uint8Array(), log: read(`${path}-wal`) }),
    remove: async () => {
      for (const suffix of ["", "-wal", "-shm"]) rmSync(path + suffix, { force: true });
    },
  };
}

export function createMemoryShelf(): Shelf {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    list: async () => [...files.keys()],
    read: async (path) => files.get(path) ?? null,
    write: async (path, bytes) => void files.set(path, bytes),
    remove: async (path) => void files.delete(path),
    clear: async () => files.clear(),
  };
}
