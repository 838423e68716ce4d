import { COLUMN_ROLES, wordLists, type ColumnRole, type Vocabulary } from "../vocabulary.ts";
import { wordsOf } from "../words.ts";

/** What each column holds. Null leaves it out. */
export type Columns = readonly (ColumnRole | null)[];

/** Roles that several columns can share, such as "Friend 1" and "Friend 2". */
const SHARED_ROLES: readonly ColumnRole[] = ["friends", "memo"];

// A heading that only contains a known one, as "Date met" does, yields to any exact one.
const INEXACT = 100;
const LONGEST_HEADING = 60;

const phraseOf = (text: string): string => ` ${wordsOf(text).join(" ")} `;

/** Whether a heading or a cell is, as a whole, one of these in any language. */
export function isOneOf(pick: (vocabulary: Vocabulary) => string): (text: string) => boolean {
  const phrases = new Set(wordLists(pick).flat().map(phraseOf));
  return (text) => text.length <= LONGEST_HEADING && phrases.has(phraseOf(text));
}

const isTitle = isOneOf(({ title }) => title);
const MISLEADING = wordLists(({ misleading }) => misleading)
  .flat()
  .map(phraseOf);
const KNOWN = COLUMN_ROLES.flatMap((role) =>
  wordLists(({ headings }) => headings[role]).flatMap((list) =>
    list.map((heading, rank) => ({ role, rank, phrase: phraseOf(heading) })),
  ),
);

function matchesOf(heading: string, column: number): ({ column: number } & (typeof KNOWN)[0])[] {
  if (heading.length > LONGEST_HEADING) return [];
  const bare = heading.replace(/\(.*\)|\d+/g, " ").replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2");
  const text = phraseOf(bare);
  if (MISLEADING.some((phrase) => text.includes(phrase))) return [];
  const joined = text.replaceAll(" ", "");
  return KNOWN.flatMap((known) => {
    if (joined === known.phrase.replaceAll(" ", "")) return { ...known, column };
    return text.includes(known.phrase) ? { ...known, column, rank: known.rank + INEXACT } : [];
  });
}

export function columnsOf(headings: readonly string[]): Columns {
  const columns: (ColumnRole | null)[] = headings.map(() => null);
  const firstRanks = new Map<ColumnRole, number>();
  for (const { column, role, rank } of headings
    .flatMap(matchesOf)
    .sort((a, b) => a.rank - b.rank)) {
    const first = firstRanks.get(role);
    const joins = role === "memo" ? rank < INEXACT : role === "friends" && rank === first;
    if (columns[column] || (first !== undefined && !joins)) continue;
    columns[column] = role;
    firstRanks.set(role, first ?? rank);
  }
  return headings.map((heading, at) => columns[at] ?? (isTitle(heading) ? "memo" : null));
}

/** How much a row looks like a header: 0 unless it names two roles, and most for exact headings. */
export function headerScore(cells: readonly string[]): number {
  const roles = new Set(columnsOf(cells).filter(Boolean)).size;
  const exact = cells.flatMap(matchesOf).filter(({ rank }) => rank < INEXACT);
  return roles > 1 ? roles + 2 * new Set(exact.map(({ role }) => role)).size : 0;
}

/** After the user's correction. A role that only one column can have moves to that column. */
export function withRole(columns: Columns, column: number, role: ColumnRole | null): Columns {
  const moves = role !== null && !SHARED_ROLES.includes(role);
  return columns.map((old, at) => (at === column ? role : moves && old === role ? null : old));
}
