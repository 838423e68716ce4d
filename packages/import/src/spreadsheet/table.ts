import Papa from "papaparse";
import { checkEntryCount, checkSeparators, ImportError } from "../problems.ts";
import { quoted } from "./cells.ts";
import { readDate } from "./dates.ts";
import { columnsOf, headerScore } from "./headings.ts";

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  /** Blank where the file has none. */
  headings: string[];
  rows: Row[];
}

// Typed lists often have a space after each separator.
const SEPARATORS = [",", ";", "\t", "|", ", ", "; "];
const HEAD = { characters: 100_000, rows: 30 };
const MOST_COLUMNS = 200;
const NO_QUOTES = "\0";

const isFilled = (cell: string): boolean => cell.trim() !== "";
const countFilled = ({ cells }: Row): number => cells.filter(isFilled).length;
const hasDate = ({ cells }: Row): boolean => cells.some((cell) => readDate(cell) !== null);

/** Calls `visit` with each row that isn't empty, until it returns false. */
function eachRow(
  text: string,
  options: { delimiter: string; quoteChar?: string },
  visit: (row: Row, isSound: boolean) => boolean,
): void {
  let number = 0;
  Papa.parse<string[]>(text, {
    ...options,
    newline: "\n",
    // The fast mode splits the whole text into lines first.
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      number += 1;
      if (cells.some(isFilled) && !visit({ number, cells }, errors.length === 0)) parser.abort();
    },
  });
}

interface Start {
  delimiter: string;
  header: Row | undefined;
  /** Whether the header has known headings. If not, it may be an entry after all. */
  isHeaderSure: boolean;
  /** A row of entries, which gives the width of a table that has no header. */
  first: Row | undefined;
  score: number;
}

/** Of the rows above the first date, the first that is as full as it and has no figure in its place. */
function unknownHeader(above: readonly Row[], dated: Row): Row | undefined {
  const dateColumn = dated.cells.findIndex((cell) => readDate(cell) !== null);
  const candidates = above.filter(({ cells }) => !/\d/.test(cells[dateColumn] ?? ""));
  return candidates.find((row) => countFilled(row) >= countFilled(dated)) ?? candidates.at(-1);
}

/** The header is the row with most known headings, or else one above the first date. */
function startOf(text: string, delimiter: string): Start {
  const rows: Row[] = [];
  eachRow(
    withOwnQuotesKept(text.slice(0, HEAD.characters), delimiter),
    { delimiter },
    ({ number, cells }) => {
      return rows.push({ number, cells: cells.slice(0, MOST_COLUMNS) }) < HEAD.rows;
    },
  );
  const wide = rows.filter((row) => countFilled(row) > 1);
  const known = wide.map((row) => (hasDate(row) ? 0 : headerScore(row.cells)));
  const mostKnown = Math.max(0, ...known);
  const firstDated = wide.findIndex(hasDate);
  const isNamed = mostKnown > 0 && (firstDated < 0 || known.indexOf(mostKnown) < firstDated + 3);
  const first = wide[firstDated];
  const header = isNamed
    ? wide[known.indexOf(mostKnown)]
    : first && unknownHeader(wide.slice(0, firstDated), first);
  const isHeaderSure = isNamed || columnsOf(header?.cells ?? []).includes("date");
  const width = (header ?? first)?.cells.length;
  const regular = wide.filter(({ cells }) => cells.length === width).length;
  // Known headings count most, then rows as wide as the header, then a clean split.
  const isClean = Number(!header?.cells.some((cell) => cell.startsWith(" ")));
  const score = (isNamed ? mostKnown : 0) * 1000 + regular * 2 + isClean;
  return { delimiter, header, isHeaderSure, first, score: (header ?? first) ? score : 0 };
}

function readRows(
  text: string,
  { delimiter, header, isHeaderSure }: Start,
  quoteChar: string,
): Row[] {
  const rows: Row[] = [];
  function isEntry(row: Row): boolean {
    if (!header || !isHeaderSure) return true;
    // A title may have a date too, but it fills few of the columns.
    if (row.number < header.number)
      return hasDate(row) && countFilled(row) * 2 > countFilled(header);
    return !header.cells.every((heading, at) => heading === row.cells[at]);
  }
  const isPadded = header?.cells.some((heading) => heading !== heading.trim());
  eachRow(text, { delimiter, quoteChar }, ({ number, cells }, isSound) => {
    // After a stray quote, the rows that follow would be swallowed into one cell.
    if (!isSound) throw new ImportError({ cause: "strayQuote", row: number });
    if (isEntry({ number, cells })) {
      checkEntryCount(
        rows.push({ number, cells: isPadded ? cells.map((cell) => cell.trim()) : cells }),
      );
    }
    return true;
  });
  return rows;
}

/** Quotes each cell that only starts with a quotation, such as `"Dune" was great`. */
function withOwnQuotesKept(text: string, delimiter: string): string {
  const mark = delimiter.charAt(0);
  const end = `(?= *(?:[${mark}\\n]|$))`;
  const sound = `"[^"]*(?:""[^"]*)*"${end}`;
  const typed = `(?:"[^"\\n]*"[^"${mark}\\n]*)+${end}`;
  const cell = new RegExp(`(?<=^|\\n|[${mark}]${delimiter.slice(1)})(?:${sound}|(${typed}))`, "g");
  return text.replace(cell, (whole, own?: string) => (own ? quoted(own) : whole));
}

const isStrayQuote = (error: unknown): boolean =>
  error instanceof ImportError && error.problem.cause === "strayQuote";

function readRowsWithQuotes(text: string, start: Start): Row[] {
  try {
    return readRows(text, start, '"');
  } catch (error) {
    if (!isStrayQuote(error)) throw error;
    // Some programs never quote in a TSV, so any quote there can be the writer's own.
    if (start.delimiter === "\t") return readRows(text, start, NO_QUOTES);
    try {
      return readRows(withOwnQuotesKept(text, start.delimiter), start, '"');
    } catch (again) {
      // A cell with millions of quotes overflows the pattern's stack.
      throw again instanceof ImportError ? again : error;
    }
  }
}

/** Finds the separator and the header, and drops titles and empty rows. */
export function readTable(source: string): Table {
  const text = source.replace(/\r\n?/g, "\n");
  const start = SEPARATORS.map((delimiter) => startOf(text, delimiter)).reduce((best, next) =>
    next.score > best.score ? next : best,
  );
  if (start.score === 0) throw new ImportError({ cause: "unknown" });
  checkSeparators(text, start.delimiter);
  checkSeparators(text, "\n");

  const rows = readRowsWithQuotes(text, start);
  const headings =
    start.header?.cells.map((cell) => cell.trim()) ?? start.first?.cells.map(() => "");
  return { headings: headings ?? [], rows };
}
