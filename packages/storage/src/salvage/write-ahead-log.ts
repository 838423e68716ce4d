import { PAGE_BYTES, viewOf, type ByteSource } from "./bytes.ts";

/** The saves in a log, up to the last one whose checksums hold. */
export interface LoggedPages {
  /** Where in the log each page's latest version starts, by page number. */
  offsets: Map<number, number>;
  /** How many pages the database had after that save. Null if there is none. */
  pageCount: number | null;
  /** Later saves were made, but can't be believed. */
  hasLostSaves: boolean;
}

type Checksum = [number, number];

const LOG_HEADER = 32;
const FRAME_HEADER = 24;
const FRAME = FRAME_HEADER + PAGE_BYTES;

function addTo([first, second]: Checksum, bytes: Uint8Array, isLittleEndian: boolean): Checksum {
  const view = viewOf(bytes);
  for (let at = 0; at < bytes.length; at += 8) {
    first = (first + view.getUint32(at, isLittleEndian) + second) >>> 0;
    second = (second + view.getUint32(at + 4, isLittleEndian) + first) >>> 0;
  }
  return [first, second];
}

export async function readLog(log: ByteSource | null): Promise<LoggedPages> {
  const logged: LoggedPages = { offsets: new Map(), pageCount: null, hasLostSaves: false };
  if (!log || log.size < LOG_HEADER) return logged;
  const header = viewOf(await log.read(0, LOG_HEADER));
  const isLittleEndian = header.getUint32(0) % 2 === 0;
  // Each frame's checksum carries on from the one before, and the first from the header's.
  let sum: Checksum = [header.getUint32(24), header.getUint32(28)];
  let isSound = true;
  const uncommitted = new Map<number, number>();

  for (let at = LOG_HEADER; at + FRAME <= log.size && !logged.hasLostSaves; at += FRAME) {
    const bytes = await log.read(at, FRAME);
    const frame = viewOf(bytes);
    // A frame with other salts is left over from before the last checkpoint.
    const isCurrent = [8, 12].some((salt) => frame.getUint32(salt) === header.getUint32(salt + 8));
    sum = addTo(sum, bytes.subarray(0, 8), isLittleEndian);
    sum = addTo(sum, bytes.subarray(FRAME_HEADER), isLittleEndian);
    isSound &&= isCurrent && sum[0] === frame.getUint32(16) && sum[1] === frame.getUint32(20);
    const pagesAfterCommit = frame.getUint32(4);
    if (!isSound) {
      logged.hasLostSaves = isCurrent && pagesAfterCommit > 0;
      continue;
    }
    uncommitted.set(frame.getUint32(0), at + FRAME_HEADER);
    if (pagesAfterCommit === 0) continue;
    for (const [number, offset] of uncommitted) logged.offsets.set(number, offset);
    logged.pageCount = pagesAfterCommit;
    uncommitted.clear();
  }
  return logged;
}
