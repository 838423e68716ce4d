import Papa from "papaparse";
import { checkEntryCount, checkSeparators, ImportError } from "../problems.ts";
import { readDate } from "./dates.ts";
import { headerScore } from "./headings.ts";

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
  /** The first row of entries. */
  first: Row | undefined;
  score: number;
}

/** The header is the row with most known headings, or else the one above the first date. */
function startOf(text: string, delimiter: string): Start {
  const rows: Row[] = [];
  eachRow(text.slice(0, HEAD.characters), { delimiter }, ({ number, cells }) => {
    return rows.push({ number, cells: cells.slice(0, MOST_COLUMNS) }) < HEAD.rows;
  });
  const wide = rows.filter(({ cells }) => cells.filter(isFilled).length > 1);
  const known = wide.map((row) => (hasDate(row) ? 0 : headerScore(row.cells)));
  const mostKnown = Math.max(0, ...known);
  const firstDated = wide.findIndex(hasDate);
  const isNamed = mostKnown > 0 && (firstDated < 0 || known.indexOf(mostKnown) < firstDated + 3);
  const at = isNamed ? known.indexOf(mostKnown) : firstDated - 1;
  const [header, first] = [wide[at], wide[at + 1]];
  const width = (header ?? first)?.cells.length;
  const regular = wide.filter(({ cells }) => cells.length === width).length;
  // Known headings count most, then rows as wide as the header, then a clean split.
  const isClean = Number(!header?.cells.some((cell) => cell.startsWith(" ")));
  const score = (isNamed ? mostKnown : 0) * 1000 + regular * 2 + isClean;
  return { delimiter, header, first, score: (header ?? first) ? score : 0 };
}

function readRows(text: string, { delimiter, header, first }: Start, quoteChar: string): Row[] {
  const rows: Row[] = [];
  const firstNumber = header ? header.number + 1 : (first?.number ?? 0);
  const isPadded = header?.cells.some((heading) => heading !== heading.trim());
  eachRow(text, { delimiter, quoteChar }, ({ number, cells }, isSound) => {
    // After a stray quote, the rows that follow would be swallowed into one cell.
    if (!isSound) throw new ImportError({ cause: "strayQuote", row: number });
    const repeatsHeader = header?.cells.every((heading, at) => heading === cells[at]);
    if (number >= firstNumber && !repeatsHeader) {
      checkEntryCount(
        rows.push({ number, cells: isPadded ? cells.map((cell) => cell.trim()) : cells }),
      );
    }
    return true;
  });
  return rows;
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

  let rows: Row[];
  try {
    rows = readRows(text, start, '"');
  } catch (error) {
    // Some programs never quote in a TSV, so a quote there can be the writer's own.
    const isQuote = error instanceof ImportError && error.problem.cause === "strayQuote";
    if (!isQuote || start.delimiter !== "\t") throw error;
    rows = readRows(text, start, NO_QUOTES);
  }
  const headings =
    start.header?.cells.map((cell) => cell.trim()) ?? start.first?.cells.map(() => "");
  return { headings: headings ?? [], rows };
}
