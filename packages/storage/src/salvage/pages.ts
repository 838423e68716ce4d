import { PAGE_BYTES, viewOf, type ByteSource } from "./bytes.ts";
import { readLog } from "./write-ahead-log.ts";

/** A database as it lies on the device. */
export interface DatabaseImage {
  main: ByteSource | null;
  /** The write-ahead log, which may hold the latest saves. */
  log: ByteSource | null;
}

/** As of the last sound save. */
export interface Pages {
  count: number;
  /** Pages are numbered from 1. Null for one that is in neither file. */
  get(number: number): Promise<Uint8Array | null>;
  /** The end of the database, or of its log, is lost. */
  isCutShort: boolean;
}

/** Each read is a trip to the device, so a page's neighbours come with it. */
const BLOCK_BYTES = 64 * PAGE_BYTES;

function countInHeader(first: Uint8Array | null): number {
  const isHeader = first && String.fromCharCode(...first.subarray(0, 6)) === "SQLite";
  return isHeader ? viewOf(first).getUint32(28) : 0;
}

export async function openPages({ main, log }: DatabaseImage): Promise<Pages> {
  const { offsets, pageCount, hasLostSaves } = await readLog(log);
  const inMain = Math.floor((main?.size ?? 0) / PAGE_BYTES);
  const count = pageCount ?? inMain;
  let block: { start: number; bytes: Uint8Array } | undefined;

  async function get(number: number): Promise<Uint8Array | null> {
    if (number < 1 || number > count) return null;
    const inLog = offsets.get(number);
    if (log && inLog) return log.read(inLog, PAGE_BYTES);
    if (!main || number > inMain) return null;
    const at = (number - 1) * PAGE_BYTES;
    const start = at - (at % BLOCK_BYTES);
    if (block?.start !== start) {
      block = { start, bytes: await main.read(start, Math.min(BLOCK_BYTES, main.size - start)) };
    }
    return block.bytes.subarray(at - start, at - start + PAGE_BYTES);
  }

  const present = inMain + [...offsets.keys()].filter((number) => number > inMain).length;
  const expected = Math.max(count, countInHeader(await get(1)));
  return { count, get, isCutShort: hasLostSaves || present < expected };
}
