// Tells the formats apart by their content.

import { unfold } from "./calendar/blocks.ts";
import { readCalendars } from "./calendar/calendar.ts";
import { readDaylioBackup } from "./daylio/daylio-backup.ts";
import { isDaylioTable, readDaylioTable } from "./daylio/daylio-csv.ts";
import type { Present, Reader } from "./entry.ts";
import { checkSize, ImportError } from "./problems.ts";
import type { SheetLayout } from "./spreadsheet/layout.ts";
import { guessLayout, readSheet } from "./spreadsheet/sheet.ts";
import { readTable } from "./spreadsheet/table.ts";

/**
 * A parsed file. A spreadsheet can be read again as the user corrects its layout. In its lists of
 * names, a known one such as "Tom and Ann" stays whole.
 */
export type ParsedFile = (layout?: SheetLayout, isKnownName?: (name: string) => boolean) => Reader;

export interface ZippedFile {
  name: string;
  /** Unpacked. */
  size: number;
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

const CALENDAR_START = /^\s*BEGIN:VCALENDAR/;
const ZIP_START = "PK\x03\x04";
const OLD_WORKBOOK_START = "\xd0\xcf\x11\xe0";
// JPEG, PNG, GIF, WebP, PDF, and the container of HEIC and of videos.
const MEDIA_START = /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|%PDF-|[^]{4}ftyp)/;
// Excel, OpenDocument and Numbers.
const WORKBOOK_PART = /^(xl\/workbook\.\w+|content\.xml|Index\/Document\.iwa)$/;
// What a Mac adds to a ZIP.
const RESOURCE_FORK = /(^|\/)\._/;

/** How much of a file's start `isArchive` needs. */
export const SIGNATURE_BYTES = 4;

const signatureOf = (bytes: Uint8Array): string =>
  String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));

export const isArchive = (start: Uint8Array): boolean => signatureOf(start) === ZIP_START;

function textOf(bytes: Uint8Array): string {
  try {
    // The decoder drops a byte-order mark.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError({ cause: "notUtf8" }, error);
  }
}

function parseCalendars(files: readonly Uint8Array[], present: Present): ParsedFile {
  const calendars = files.map((bytes) => textOf(unfold(bytes)));
  return () => readCalendars(calendars, present);
}

/** A spreadsheet, Daylio's CSV or a calendar. It may change `bytes`. */
export function parseText(bytes: Uint8Array, present: Present): ParsedFile {
  if (signatureOf(bytes) === OLD_WORKBOOK_START) throw new ImportError({ cause: "workbook" });
  if (MEDIA_START.test(String.fromCharCode(...bytes.subarray(0, 12))))
    throw new ImportError({ cause: "media" });
  const start = new TextDecoder().decode(bytes.subarray(0, 200));
  if (CALENDAR_START.test(start)) return parseCalendars([bytes], present);
  // UTF-16 without a byte-order mark passes for UTF-8.
  if (start.split("\0").length > start.length / 4 + 1) throw new ImportError({ cause: "notUtf8" });

  const text = textOf(bytes);
  if (!/\S/.test(text)) throw new ImportError({ cause: "empty" });
  const table = readTable(text);
  if (isDaylioTable(table)) return () => readDaylioTable(table);
  return (layout = guessLayout(table), isKnownName) =>
    readSheet(table, layout, present, isKnownName);
}

/** Notion writes a table twice: as its view shows it, and whole, with "_all" after its name. */
async function parseOnlyTable(files: readonly ZippedFile[], present: Present): Promise<ParsedFile> {
  const names = new Set(files.map(({ name }) => name));
  const [table, another] = files.filter(({ name }) => !names.has(`${name.slice(0, -4)}_all.csv`));
  if (!table) throw new ImportError({ cause: "unknown" });
  if (another || /\.zip$/i.test(table.name)) throw new ImportError({ cause: "needsUnzipping" });
  checkSize(table.size);
  return parseText(await table.read(), present);
}

/** Daylio's backup, Google's ZIP of calendars, or a ZIP with one table. */
export async function parseArchive(
  files: AsyncIterable<ZippedFile>,
  present: Present,
): Promise<ParsedFile> {
  let daylio: ZippedFile | undefined;
  const photos: string[] = [];
  const calendars: ZippedFile[] = [];
  const tablesAndZips: ZippedFile[] = [];
  for await (const file of files) {
    const { name } = file;
    if (WORKBOOK_PART.test(name)) throw new ImportError({ cause: "workbook" });
    if (RESOURCE_FORK.test(name)) continue;
    if (/(^|\/)backup\.daylio$/.test(name)) daylio = file;
    else if (name.includes("assets/photos/")) photos.push(name);
    else if (/\.ics$/i.test(name)) calendars.push(file);
    else if (/\.(csv|tsv|zip)$/i.test(name)) tablesAndZips.push(file);
  }

  if (daylio) {
    checkSize(daylio.size);
    const reader = readDaylioBackup(textOf(await daylio.read()), photos);
    return () => reader;
  }
  if (calendars.length === 0) return parseOnlyTable(tablesAndZips, present);
  checkSize(calendars.reduce((sum, { size }) => sum + size, 0));
  const contents: Uint8Array[] = [];
  for (const file of calendars) if (file.size > 0) contents.push(await file.read());
  return parseCalendars(contents, present);
}
