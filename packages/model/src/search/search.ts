import { cleanLine } from "../text.ts";
import { foldText } from "./fold.ts";
import { asKeys, asTyped, initialsOf } from "./hangul.ts";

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

/** The distinct words of a search; each of them has to match. */
export function searchWords(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/).map(asTyped))].filter((word) => word !== "");
}

export function matchesSearch(text: string, words: readonly string[]): boolean {
  const copy = searchable(text);
  return words.every((word) => copy.includes(word));
}
