import type { FileSink } from "../files.ts";
import { crc32 } from "./crc32.ts";
import { PORTABLE, zip } from "./zip-library.ts";

export interface ArchiveWriter {
  add(name: string, bytes: Uint8Array, method: "stored" | "deflated"): Promise<void>;
  /** Writes the table of contents, without which no tool takes the file for a ZIP. */
  finish(): Promise<void>;
}

const asItIs = (bytes: Uint8Array): zip.ZipWriterAddDataOptions => ({
  passThrough: true,
  compressionMethod: 0,
  uncompressedSize: bytes.length,
  crc32: crc32(bytes),
});

/** Writes front to back, as a picked Android folder may not allow seeking. ZIP64 where needed. */
export function createArchiveWriter(sink: FileSink, modifiedAt: Date): ArchiveWriter {
  const writer = new zip.ZipWriter(new WritableStream<Uint8Array>({ write: sink.write }), {
    ...PORTABLE,
    lastModDate: modifiedAt,
    // With sizes ahead of the data, even tools that read from the front find each entry's end.
    dataDescriptor: false,
  });
  return {
    add: async (name, bytes, method) => {
      // Deflating is plain JavaScript here, so a higher level costs far more time than it saves space.
      const options = method === "stored" ? asItIs(bytes) : { level: 1 };
      await writer.add(name, new zip.Uint8ArrayReader(bytes), options);
    },
    finish: async () => {
      await writer.close();
    },
  };
}
