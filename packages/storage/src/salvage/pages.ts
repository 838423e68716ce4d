// The layouts are those of https://sqlite.org/fileformat2.html

/** A database as it lies on the device. */
export interface DatabaseImage {
  main: Uint8Array<ArrayBuffer>;
  /** The write-ahead log, which may hold the latest saves. */
  log: Uint8Array<ArrayBuffer> | null;
}

/** By their numbers, from 1. */
export type Pages = ReadonlyMap<number, Uint8Array>;

/** SQLite's default on every platform. The header that says so may be the part that is lost. */
export const PAGE_BYTES = 4096;

const LOG_HEADER = 32;
const FRAME_HEADER = 24;

export const viewOf = ({ buffer, byteOffset, length }: Uint8Array): DataView =>
  new DataView(buffer, byteOffset, length);

function applyLog(pages: Map<number, Uint8Array>, log: Uint8Array): void {
  const view = viewOf(log);
  const frameBytes = FRAME_HEADER + PAGE_BYTES;
  const uncommitted = new Map<number, Uint8Array>();
  for (let at = LOG_HEADER; at + frameBytes <= log.length; at += frameBytes) {
    // A frame with another salt is left over from before the last checkpoint.
    if (view.getUint32(at + 8) !== view.getUint32(16)) return;
    uncommitted.set(view.getUint32(at), log.subarray(at + FRAME_HEADER, at + frameBytes));
    const pagesAfterCommit = view.getUint32(at + 4);
    if (pagesAfterCommit === 0) continue;
    for (const [number, page] of uncommitted) pages.set(number, page);
    for (const number of pages.keys()) if (number > pagesAfterCommit) pages.delete(number);
    uncommitted.clear();
  }
}

/** As of the last commit. */
export function pagesOf({ main, log }: DatabaseImage): Pages {
  const pages = new Map<number, Uint8Array>();
  for (let end = PAGE_BYTES; end <= main.length; end += PAGE_BYTES) {
    pages.set(end / PAGE_BYTES, main.subarray(end - PAGE_BYTES, end));
  }
  if (log) applyLog(pages, log);
  return pages;
}

/** Whether the header, if it can be believed, counts more pages than there are. */
export function isCutShort(pages: Pages): boolean {
  const first = pages.get(1);
  if (!first || String.fromCharCode(...first.subarray(0, 6)) !== "SQLite") return false;
  return viewOf(first).getUint32(28) > pages.size;
}
