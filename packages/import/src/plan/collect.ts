import { FIRST_YEAR, LAST_YEAR, nameKey, remember, yearOf, type WallSpan } from "@meetup/model";
import type { Entry, ImportKind, LeftOut, Reader } from "../entry.ts";
import { spellingOf, type Spelling } from "../namesakes.ts";
import { checkEntryCount, checkSize, checkValues, ImportError } from "../problems.ts";
import type { Sheet } from "../spreadsheet/layout.ts";
import { isHeldOnline } from "../titles/read-title.ts";
import { titleWordsOf } from "../words.ts";
import { createFitter } from "./fit.ts";

export interface CollectedEntry extends Entry {
  /** Unique in the file. That of an event with a UID is the same in a later export. */
  identity: string;
  titleWords: readonly string[];
  /** An event whose place or link shows that it is a call. */
  isOnline: boolean;
}

/** All of a file, within the limits, before anybody is chosen. */
export interface ImportFile {
  kind: ImportKind;
  sheet: Sheet | null;
  entries: readonly CollectedEntry[];
  leftOut: readonly LeftOut[];
  span: WallSpan | null;
  /** For each of the entries' names, in the order in which they first appear. */
  spellings: ReadonlyMap<string, Spelling | null>;
  /** The title of each group by `nameKey`, in the file's order of groups. */
  groups: ReadonlyMap<string, string>;
}

const ENTRIES_PER_PAUSE = 500;

/** Gives each entry its `identity`, when called in the file's order. */
function createIdentifier(
  kind: ImportKind,
): (entry: Pick<Entry, "idInFile" | "startAt">) => string {
  const counts = new Map<string, number>();
  return ({ idInFile, startAt }) => {
    const shared = idInFile === null ? `${kind}\n${startAt}` : `uid\n${idInFile}`;
    const place = counts.get(shared) ?? 0;
    counts.set(shared, place + 1);
    return `${shared}\n${place}`;
  };
}

/** It calls `pause` now and then, which can let the screen draw, or throw to cancel. */
export async function collect(reader: Reader, pause: () => Promise<void>): Promise<ImportFile> {
  const entries: CollectedEntry[] = [];
  const leftOut: LeftOut[] = [];
  const spellings = new Map<string, Spelling | null>();
  const fit = createFitter(reader.kind);
  const wordsIn = remember(titleWordsOf);
  const identityOf = createIdentifier(reader.kind);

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
      for (const name of entry.names) {
        if (!spellings.has(name)) checkEntryCount(spellings.set(name, spellingOf(name)).size);
      }
      const isOnline = reader.kind === "calendar" && isHeldOnline(found.place, memo);
      entries.push({ ...entry, identity: identityOf(entry), titleWords: wordsIn(title), isOnline });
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
  return {
    kind: reader.kind,
    sheet: reader.sheet ?? null,
    entries,
    leftOut,
    span,
    spellings,
    groups,
  };
}
