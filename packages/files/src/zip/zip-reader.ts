import { createQueue } from "@meetup/model";
import type { FileSource } from "../files.ts";
import { FILE_LIMITS } from "../limits.ts";
import { crc32 } from "./crc32.ts";
import { ZipError, type ZipProblem } from "./zip-error.ts";
import { PORTABLE, zip, type FileEntry } from "./zip-library.ts";

export interface ArchiveFile {
  /** With forward slashes. It is only ever compared, never used as a path. */
  name: string;
  /** Unpacked, as the archive declares it. Reading fails at the first byte too many. */
  size: number;
  /** Checks the checksum. */
  read(): Promise<Uint8Array<ArrayBuffer>>;
  /** Without the checksum, for an entry that has already passed it. */
  readAgain(): Promise<Uint8Array<ArrayBuffer>>;
  /** Checks only that the entry's own header agrees with the table of contents. */
  checkName(): Promise<void>;
}

const ZIP_START = [0x50, 0x4b, 0x03, 0x04];

function readerOf(source: FileSource): zip.Reader<FileSource> {
  const inTurn = createQueue();
  const reader = new zip.Reader(source);
  reader.size = source.size;
  reader.readUint8Array = async (offset, wanted) => {
    const length = Math.min(wanted, source.size - offset);
    if (length <= 0) return new Uint8Array();
    if (length > FILE_LIMITS.directoryBytes) throw new ZipError({ cause: "archiveTooLarge" });
    return inTurn(() => source.read(offset, length)).catch((error: unknown) => {
      throw new ZipError({ cause: "unreadable" }, error);
    });
  };
  return reader;
}

function entryProblem({ encrypted }: FileEntry, entry: string, error: unknown): ZipProblem {
  if (encrypted) return { cause: "locked" };
  const isUnsupported = error instanceof Error && error.message === zip.ERR_UNSUPPORTED_COMPRESSION;
  return { cause: isUnsupported ? "unsupportedMethod" : "damaged", entry };
}

function fileOf(entry: FileEntry): ArchiveFile {
  // Some Windows tools write backslashes.
  const name = entry.filename.replaceAll("\\", "/");
  function refuse(error: unknown): never {
    throw error instanceof ZipError ? error : new ZipError(entryProblem(entry, name, error), error);
  }
  const unpack = (): Promise<Uint8Array<ArrayBuffer>> =>
    entry.getData(new zip.Uint8ArrayWriter()).catch(refuse);
  return {
    name,
    size: entry.uncompressedSize,
    read: async () => {
      const bytes = await unpack();
      return crc32(bytes) === entry.crc32 ? bytes : refuse(new Error("Wrong checksum"));
    },
    readAgain: unpack,
    checkName: async () => {
      await entry.getData(new WritableStream(), { checkOverlappingEntryOnly: true }).catch(refuse);
      const mismatch = zip.WARNING_MISMATCHED_LOCAL_FILE_HEADER_FILENAME;
      if (entry.warnings?.some(({ reason }) => reason === mismatch)) refuse(new Error(mismatch));
    },
  };
}

/**
 * The files of a ZIP, by its table of contents: searching the data for signatures would misread
 * photos that contain one. They come one at a time, so that their number costs no memory.
 */
export async function* filesIn(source: FileSource): AsyncGenerator<ArchiveFile> {
  const reader = readerOf(source);
  const archive = new zip.ZipReader(reader, {
    ...PORTABLE,
    checkCrc32: false,
    // Some tools give an entry other flags in its own header than in the table of contents.
    checkLocalDirectory: false,
    checkLocalFilename: true,
    filenameValidation: "tolerant",
  });
  let count = 0;
  try {
    for await (const entry of archive.getEntriesGenerator()) {
      count += 1;
      if (count > FILE_LIMITS.entries) throw new ZipError({ cause: "archiveTooLarge" });
      if (!entry.directory) yield fileOf(entry);
      else if (entry.uncompressedSize > 0) {
        throw new ZipError({ cause: "damaged", entry: entry.filename });
      }
    }
  } catch (error) {
    if (error instanceof ZipError) throw error;
    const start = await reader.readUint8Array(0, ZIP_START.length);
    const startsAsZip = start.every((byte, index) => byte === ZIP_START[index]);
    throw new ZipError({ cause: startsAsZip ? "cutShort" : "notZip" }, error);
  }
  // The table lists more files than it counts, so some went unseen.
  if (
    archive.warnings?.some(({ reason }) => reason === zip.WARNING_TRAILING_CENTRAL_DIRECTORY_DATA)
  )
    throw new ZipError({ cause: "cutShort" });
}
