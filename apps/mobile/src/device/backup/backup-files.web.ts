import type { BackupSink, BackupSource } from "@meetup/diary";
import { chooseFiles } from "../choose-files.web";

export const REFUSES_DOWNLOADS = false;

// The browser gives no sign of when a download has been saved.
const DOWNLOAD_LIFETIME_MS = 10 * 60_000;

/** A download, which starts only when the backup is complete. */
export async function createBackupFile(name: string): Promise<BackupSink | null> {
  // A browser keeps blobs outside the page's memory, and on disk when they are many.
  let parts: Blob[] = [];
  return {
    write: async (bytes) => void parts.push(new Blob([bytes.slice()])),
    finish: async () => {
      const link = document.createElement("a");
      link.download = name;
      link.href = URL.createObjectURL(new Blob(parts, { type: "application/zip" }));
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
    },
    discard: async () => {
      parts = [];
    },
  };
}

export async function pickBackupFile(): Promise<BackupSource | null> {
  const [file] = await chooseFiles();
  if (!file) return null;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}

/** An unfinished download dies with its page. */
export async function removeBackupLeftovers(): Promise<void> {}
