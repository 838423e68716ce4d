import type { SqlValue } from "../sql.ts";
import { PAGE_BYTES, viewOf } from "./bytes.ts";
import type { Pages } from "./pages.ts";

/** One row of a table, or one entry of an index. */
export interface Cell {
  /** Null in an index, and in a table without rowids. */
  rowid: number | null;
  /** In the order of the columns. Those past a lost overflow page are null. */
  values: SqlValue[];
  isWhole: boolean;
}

/** What can be read of one page of a table or an index. */
export interface CellPage {
  number: number;
  cells: Cell[];
  /** The numbers of the pages below it. */
  children: number[];
  /** Its cells account for every byte in use, so none was missed. */
  isComplete: boolean;
}

const INDEX_BRANCH = 2;
const INDEX_LEAF = 10;
const TABLE_LEAF = 13;
const PAGE_KINDS = { rows: [TABLE_LEAF], keys: [INDEX_LEAF, INDEX_BRANCH] };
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

function bytesOnPage(page: Uint8Array, size: number): number {
  const most = page[0] === TABLE_LEAF ? MOST_IN_TABLE : MOST_IN_INDEX;
  if (size <= most) return size;
  const remainder = LEAST + ((size - LEAST) % PER_OVERFLOW_PAGE);
  return remainder <= most ? remainder : LEAST;
}

/** A payload that goes on from `start` on other pages. It is less than `size` if their chain breaks. */
async function withOverflow(
  pages: Pages,
  start: Uint8Array,
  firstPage: number,
  size: number,
): Promise<Uint8Array> {
  if (size > pages.count * PAGE_BYTES) throw new RangeError("The cell is larger than its file");
  const payload = new Uint8Array(size);
  payload.set(start);
  let filled = start.length;
  let next = await pages.get(firstPage);
  while (next?.some((byte) => byte !== 0) && filled < size) {
    const part = next.subarray(4, 4 + size - filled);
    payload.set(part, filled);
    filled += part.length;
    next = await pages.get(viewOf(next).getUint32(0));
  }
  return payload.subarray(0, filled);
}

/** All from the first cell to the end of the page, less the gaps that its header lists. */
function bytesInUse(view: DataView): number {
  let used = PAGE_BYTES - view.getUint16(5) - view.getUint8(7);
  for (let last = 0, gap = view.getUint16(1); gap > last && gap <= PAGE_BYTES - 4;) {
    used -= view.getUint16(gap + 2);
    [last, gap] = [gap, view.getUint16(gap)];
  }
  return used;
}

async function readPage(pages: Pages, page: Uint8Array, number: number): Promise<CellPage> {
  const decoder = new TextDecoder();
  const view = viewOf(page);
  const isBranch = page[0] === INDEX_BRANCH;
  // A branch has a child's page number in its header, and another before each cell.
  const children = isBranch ? [view.getUint32(8)] : [];
  const childBytes = isBranch ? 4 : 0;
  const cells: Cell[] = [];
  let unread = bytesInUse(view);
  // Once every byte is read, any further pointer is a stale one.
  for (let index = 0; index < view.getUint16(3) && unread !== 0; index += 1) {
    try {
      const start = view.getUint16(8 + childBytes + index * 2);
      if (isBranch) children.push(view.getUint32(start));
      const cursor: Cursor = { view, at: start + childBytes };
      const size = readVarint(cursor);
      const rowid = page[0] === TABLE_LEAF ? readVarint(cursor) : null;
      const end = cursor.at + bytesOnPage(page, size);
      const overflows = end < cursor.at + size;
      const onPage = page.subarray(cursor.at, end);
      const payload = overflows
        ? await withOverflow(pages, onPage, view.getUint32(end), size)
        : onPage;
      cells.push({ rowid, values: readValues(payload, decoder), isWhole: payload.length === size });
      unread -= end - start + (overflows ? 4 : 0);
    } catch (error) {
      // A damaged cell points outside its page. The others on that page may be sound.
      if (!(error instanceof RangeError)) throw error;
    }
  }
  return { number, cells, children, isComplete: unread === 0 };
}

/**
 * Visits each page of rows, or of keys, without the header, the schema or any tree's upper pages.
 * Nothing that was deleted comes back, as `secure_delete` zeroes the pages that it frees.
 */
export async function forEachPage(
  pages: Pages,
  kind: keyof typeof PAGE_KINDS,
  visit: (page: CellPage) => void | Promise<void>,
): Promise<void> {
  for (let number = 1; number <= pages.count; number += 1) {
    const page = await pages.get(number);
    if (!page || !PAGE_KINDS[kind].includes(page[0] ?? 0)) continue;
    if (viewOf(page).getUint16(3) <= MOST_CELLS) await visit(await readPage(pages, page, number));
  }
}
