import { cleanLine } from "../text.ts";
import { foldText } from "./fold.ts";
import { asKeys, asTyped, initialsOf } from "./hangul.ts";
import { findWord } from "./word-edges.ts";

/**
 * The copy of a text that a search looks in.
 * The database stores its results, so a change to them needs a migration.
 */
export function searchable(text: string): string {
  const folded = foldText(text);
  const initials = initialsOf(folded);
  return initials === "" ? asKeys(folded) : `${asKeys(folded)}\n${initials}`;
}

/** What to look for in a searchable copy, when the words must stand together. */
export const searchPhrase = (query: string): string => asTyped(foldText(cleanLine(query)));

export function matchesSearch(text: string, words: readonly string[]): boolean {
  const copy = searchable(text);
  const copies = [copy, copy.replaceAll("'", "")];
  return words.every((word) => copies.some((each) => findWord(each, word, words) >= 0));
}
