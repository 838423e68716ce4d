import type { FileSink, FileSource } from "@meetup/files";
import { blobSink, blobSource } from "../storage/blobs.web";
import { chooseFiles } from "./choose-files.web";

export const REFUSES_DOWNLOADS = false;

// The browser gives no sign of when a download has been saved.
const DOWNLOAD_LIFETIME_MS = 10 * 60_000;

/** A download, which starts only when the file is complete. */
export async function createPickedFile(
  name: string,
  type = "application/zip",
): Promise<FileSink | null> {
  return blobSink(async (parts) => {
    const link = document.createElement("a");
    link.download = name;
    link.href = URL.createObjectURL(new Blob(parts, { type }));
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
  });
}

export async function pickBackupFile(): Promise<FileSource | null> {
  const [file] = await chooseFiles();
  return file ? blobSource(file) : null;
}

/** An unfinished download dies with its page. */
export async function removeBackupLeftovers(): Promise<void> {}
