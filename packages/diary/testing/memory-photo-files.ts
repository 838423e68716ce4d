import type { PhotoFiles } from "@meetup/files";

export interface MemoryPhotoFiles extends PhotoFiles {
  files: Map<string, { bytes: Uint8Array<ArrayBuffer>; writtenAt: number }>;
}

export function createMemoryPhotoFiles(clock: () => number): MemoryPhotoFiles {
  const files: MemoryPhotoFiles["files"] = new Map();
  return {
    files,
    list: async () => [...files].map(([fileUri, { writtenAt }]) => ({ fileUri, writtenAt })),
    read: async (fileUri) => files.get(fileUri)?.bytes ?? null,
    write: async (fileUri, bytes) => void files.set(fileUri, { bytes, writtenAt: clock() }),
    remove: async (fileUri) => void files.delete(fileUri),
  };
}
