/** Far above real use. They keep a wrong file from filling the memory. */
const IMPORT_LIMITS = {
  /** Of text, unpacked, and again of the memos and places that it expands to. */
  bytes: 50_000_000,
  entries: 100_000,
  /** Cells of a spreadsheet, values of a Daylio backup, or mentions of names. */
  values: 5_000_000,
  /** Characters in one entry's list of names. */
  nameList: 20_000,
} as const;

/** Why a file can't be imported. */
export type ImportProblem =
  | { cause: "unknown" | "empty" | "notUtf8" | "workbook" | "damaged" | "unreadable" }
  | { cause: "tooLarge" | "tooManyEntries" | "needsUnzipping" | "media" }
  | { cause: "strayQuote"; row: number };

/** The file was refused, and the diary is as it was. */
export class ImportError extends Error {
  override name = "ImportError";
  readonly problem: ImportProblem;
  constructor(problem: ImportProblem, cause?: unknown) {
    super(`The file can't be imported: ${JSON.stringify(problem)}`, { cause });
    this.problem = problem;
  }
}

export function checkSize(bytes: number): void {
  if (bytes > IMPORT_LIMITS.bytes) throw new ImportError({ cause: "tooLarge" });
}

export function checkEntryCount(count: number): void {
  if (count > IMPORT_LIMITS.entries) throw new ImportError({ cause: "tooManyEntries" });
}

export function checkValues(count: number): void {
  if (count > IMPORT_LIMITS.values) throw new ImportError({ cause: "tooLarge" });
}

/** Before parsing, as a parser allocates for each value however short it is. */
export function checkSeparators(text: string, separator: string): void {
  let count = 0;
  for (let at = text.indexOf(separator); at >= 0; at = text.indexOf(separator, at + 1)) {
    checkValues((count += 1));
  }
}

export function checkedNameList(cell: string): string {
  if (cell.length > IMPORT_LIMITS.nameList) throw new ImportError({ cause: "tooLarge" });
  return cell;
}
