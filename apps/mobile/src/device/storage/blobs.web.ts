import type { FileSink, FileSource } from "@meetup/files";

/** A browser keeps blobs outside the page's memory, and on disk when they are many. */
export function blobSink(save: (parts: Blob[]) => Promise<void>): FileSink {
  let parts: Blob[] = [];
  return {
    write: async (bytes) => void parts.push(new Blob([bytes.slice()])),
    finish: () => save(parts),
    discard: async () => {
      parts = [];
    },
  };
}

export function blobSource(blob: Blob): FileSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}
