// What iOS and Android share in reading and writing a backup.
import type { FileSink, FileSource } from "@meetup/files";
import { Directory, File, FileMode } from "expo-file-system";
import { deleteIfThere } from "./files";

export const ZIP_TYPE = "application/zip";
const CANCELLED: unknown[] = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

export function pickFolder(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (error instanceof Error && "code" in error && CANCELLED.includes(error.code)) return null;
    throw error;
  });
}

/** Of any type, since a backup may have lost its extension on the way. */
export async function pickFile(): Promise<File | null> {
  return (await File.pickFileAsync({ mimeTypes: "*/*" })).result;
}

/** Writes a new, empty file from front to back. `markComplete` runs once it is closed. */
export function sinkOf(file: File, markComplete: () => void): FileSink {
  let handle: ReturnType<File["open"]> | undefined;
  function close(): void {
    const open = handle;
    handle = undefined;
    open?.close();
  }
  return {
    write: (bytes) => (handle ??= file.open(FileMode.WriteOnly)).writeBytes(bytes),
    finish: async () => {
      close();
      markComplete();
    },
    discard: async () => {
      try {
        close();
      } finally {
        deleteIfThere(file);
      }
    },
  };
}

/** `afterClose` is for removing a copy that was made only to be read. */
export function sourceOf(file: File, afterClose?: () => void): FileSource {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size ?? 0,
    read: async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => {
      handle.close();
      afterClose?.();
    },
  };
}

export const openIfThere = (file: File): FileSource | null => (file.exists ? sourceOf(file) : null);
