import { cleanLine, FIRST_YEAR, foldText, LAST_YEAR, yearOf, type WallSpan } from "@meetup/model";
import type { Entry, ImportKind, LeftOut, Reader } from "../entry.ts";
import { checkEntryCount, checkSize, checkValues, ImportError } from "../problems.ts";
import { remember } from "../remember.ts";
import type { Sheet } from "../spreadsheet/layout.ts";
import { wordsOf } from "../words.ts";
import { createFitter } from "./fit.ts";

export interface CollectedEntry extends Entry {
  /** Keys of `ImportFile.names`. */
  names: readonly string[];
  titleWords: readonly string[];
}

/** All of a file, within the limits, before anybody is chosen. */
export interface ImportFile {
  kind: ImportKind;
  sheet: Sheet | null;
  entries: readonly CollectedEntry[];
  leftOut: readonly LeftOut[];
  span: WallSpan | null;
  /** As first written, by the key that ignores case and accents. */
  names: ReadonlyMap<string, string>;
  /** The title of each name's group, in the file's order of groups. */
  groups: ReadonlyMap<string, string>;
}

const ENTRIES_PER_PAUSE = 500;
// Nobody's name is longer, and cleaning a run of combining marks is slow.
const LONGEST_NAME = 300;
const LONGEST_TITLE = 1000;

const cleanName = (name: string): string => cleanLine(name.slice(0, LONGEST_NAME));
export const nameKey = (name: string): string => foldText(cleanName(name));

/** It calls `pause` now and then, which can let the screen draw, or throw to cancel. */
export async function collect(reader: Reader, pause: () => Promise<void>): Promise<ImportFile> {
  const entries: CollectedEntry[] = [];
  const leftOut: LeftOut[] = [];
  const names = new Map<string, string>();
  const fit = createFitter(reader.kind);
  const wordsIn = remember((title: string) => wordsOf(title.slice(0, LONGEST_TITLE)));
  const keyOf = remember((name: string) => {
    const key = nameKey(name);
    // People write a dash or a question mark for nobody.
    if (/^[\s\-–—?.]*$/.test(key)) return "";
    if (!names.has(key)) checkEntryCount(names.set(key, cleanName(name)).size);
    return key;
  });

  let span: WallSpan | null = null;
  let [steps, characters, nameCount] = [0, 0, 0];
  for (const found of reader.read()) {
    if ((steps += 1) % ENTRIES_PER_PAUSE === 0) await pause();
    if (!found) continue;
    checkEntryCount(entries.length + leftOut.length + 1);
    if ("omission" in found) leftOut.push(found);
    else if (yearOf(found.startAt) < FIRST_YEAR || yearOf(found.startAt) > LAST_YEAR) {
      leftOut.push({ row: found.row, startAt: null, memo: found.memo, omission: "noDate" });
    } else {
      const entry = fit(found);
      const { startAt, memo, place, title } = entry;
      checkSize((characters += memo.length + place.length));
      checkValues((nameCount += entry.names.length));
      const keys = [...new Set(entry.names.map(keyOf))].filter(Boolean);
      entries.push({ ...entry, names: keys, titleWords: wordsIn(title) });
      span ??= { from: startAt, to: startAt };
      if (startAt < span.from) span.from = startAt;
      if (startAt > span.to) span.to = startAt;
    }
  }
  if (entries.length + leftOut.length === 0) throw new ImportError({ cause: "empty" });

  const groups = new Map(
    reader.groups?.flatMap(({ title, names: members }) =>
      members.map((name) => [nameKey(name), title] as const),
    ),
  );
  return { kind: reader.kind, sheet: reader.sheet ?? null, entries, leftOut, span, names, groups };
}
