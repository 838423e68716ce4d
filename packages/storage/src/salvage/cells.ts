import type { SqlValue } from "../sql.ts";
import { PAGE_BYTES, viewOf, type Pages } from "./pages.ts";

/** One row of a table, or one entry of an index. */
export interface Cell {
  /** Null in an index, and in a table without rowids. */
  rowid: number | null;
  /** In the order of the columns. Those past a lost overflow page are null. */
  values: SqlValue[];
  isWhole: boolean;
}

const INDEX_BRANCH = 2;
const INDEX_LEAF = 10;
const TABLE_LEAF = 13;
/** A cell and the pointer to it take six bytes at least. */
const MOST_CELLS = PAGE_BYTES / 6;

// How much of a cell stays on its page, the rest being on a chain of overflow pages.
const MOST_IN_TABLE = PAGE_BYTES - 35;
const MOST_IN_INDEX = Math.floor(((PAGE_BYTES - 12) * 64) / 255) - 23;
const LEAST = Math.floor(((PAGE_BYTES - 12) * 32) / 255) - 23;
const PER_OVERFLOW_PAGE = PAGE_BYTES - 4;

/** The width of a number, by its serial type. Type 7 is a float; 8 and 9 are 0 and 1. */
const NUMBER_BYTES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];
const FIRST_TEXT_TYPE = 13;

interface Cursor {
  view: DataView;
  at: number;
}

function readVarint(cursor: Cursor): number {
  for (let value = 0; ;) {
    const byte = cursor.view.getUint8(cursor.at++);
    value = value * 128 + (byte & 127);
    if (byte < 128) return value;
  }
}

function readNumber(bytes: Uint8Array, type: number): number {
  if (type === 7) return viewOf(bytes).getFloat64(0);
  if (type > 7) return type - 8;
  const unsigned = bytes.reduce((value, byte) => value * 256 + byte, 0);
  return unsigned >= 256 ** bytes.length / 2 ? unsigned - 256 ** bytes.length : unsigned;
}

function readValues(payload: Uint8Array, decoder: InstanceType<typeof TextDecoder>): SqlValue[] {
  const header: Cursor = { view: viewOf(payload), at: 0 };
  const headerEnd = readVarint(header);
  const values: SqlValue[] = [];
  for (let at = headerEnd; header.at < headerEnd;) {
    const type = readVarint(header);
    const length = NUMBER_BYTES[type] ?? Math.max(0, Math.floor((type - 12) / 2));
    const bytes = payload.subarray(at, (at += length));
    if (type === 0 || (length > 0 && bytes.length === 0)) values.push(null);
    else values.push(type >= FIRST_TEXT_TYPE ? decoder.decode(bytes) : readNumber(bytes, type));
  }
  return values;
}

/** As much of the payload as leads on from `at`, which is less than `size` if its chain breaks. */
function readPayload(pages: Pages, page: Uint8Array, at: number, size: number): Uint8Array {
  const most = page[0] === TABLE_LEAF ? MOST_IN_TABLE : MOST_IN_INDEX;
  if (size <= most) return page.subarray(at, at + size);
  if (size > pages.size * PAGE_BYTES) throw new RangeError("The cell is larger than its file");

  const remainder = LEAST + ((size - LEAST) % PER_OVERFLOW_PAGE);
  let filled = remainder <= most ? remainder : LEAST;
  const payload = new Uint8Array(size);
  payload.set(page.subarray(at, at + filled));
  let next = pages.get(viewOf(page).getUint32(at + filled));
  while (next?.some((byte) => byte !== 0) && filled < size) {
    const part = next.subarray(4, 4 + size - filled);
    payload.set(part, filled);
    filled += part.length;
    next = pages.get(viewOf(next).getUint32(0));
  }
  return payload.subarray(0, filled);
}

/**
 * Every cell that can be read, found without the header, the schema or any tree's upper pages.
 * Nothing that was deleted comes back, as `secure_delete` zeroes the pages that it frees.
 */
export function readCells(pages: Pages): Cell[] {
  const decoder = new TextDecoder();
  const cells: Cell[] = [];
  for (const page of pages.values()) {
    const [kind] = page;
    if (kind !== TABLE_LEAF && kind !== INDEX_LEAF && kind !== INDEX_BRANCH) continue;
    const view = viewOf(page);
    const count = view.getUint16(3);
    if (count > MOST_CELLS) continue;
    // A branch has a child's page number in its header, and another before each cell.
    const child = kind === INDEX_BRANCH ? 4 : 0;
    for (let index = 0; index < count; index += 1) {
      try {
        const cursor: Cursor = { view, at: view.getUint16(8 + child + index * 2) + child };
        const size = readVarint(cursor);
        const rowid = kind === TABLE_LEAF ? readVarint(cursor) : null;
        const payload = readPayload(pages, page, cursor.at, size);
        const values = readValues(payload, decoder);
        cells.push({ rowid, values, isWhole: payload.length === size });
      } catch (error) {
        // A damaged cell points outside its page. The others on that page may be sound.
        if (!(error instanceof RangeError)) throw error;
      }
    }
  }
  return cells;
}
