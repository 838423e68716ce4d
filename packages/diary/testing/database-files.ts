import { existsSync, readFileSync, rmSync } from "node:fs";
import type { FileSource } from "@meetup/files";
import type { DatabaseFiles, SetAsideFiles } from "../src/index.ts";

function sourceOf(bytes?: Uint8Array | null): FileSource | null {
  if (!bytes) return null;
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => undefined,
  };
}

export function databaseFilesAt(path: string): DatabaseFiles {
  let isMarked = false;
  const read = (file: string): Uint8Array<ArrayBuffer> | null =>
    existsSync(file) ? new Uint8Array(readFileSync(file)) : null;
  return {
    open: async (file) => sourceOf(read(file === "log" ? `${path}-wal` : path)),
    eraseMark: {
      isSet: async () => isMarked,
      set: async () => void (isMarked = true),
      clear: async () => void (isMarked = false),
    },
    remove: async () => {
      for (const suffix of ["", "-wal", "-shm"]) rmSync(path + suffix, { force: true });
    },
  };
}

export function createMemorySetAsideFiles(): SetAsideFiles {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    list: async () => [...files.keys()],
    read: async (path) => files.get(path) ?? null,
    write: async (path, bytes) => void files.set(path, bytes),
    open: async (path) => sourceOf(files.get(path)),
    create: async (path) => {
      const parts: Uint8Array[] = [];
      return {
        write: async (bytes) => void parts.push(bytes),
        finish: async () => void files.set(path, new Uint8Array(Buffer.concat(parts))),
        discard: async () => undefined,
      };
    },
    remove: async (path) => void files.delete(path),
    clear: async () => files.clear(),
  };
}
