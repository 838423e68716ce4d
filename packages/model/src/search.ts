import { caseless } from "./text.ts";

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji presentation.
// Other scripts' marks are letters in their own right, and stay.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\ufe0f/g;

// Letters that Unicode does not take apart, and the quotes that phone keyboards substitute.
const PLAIN_SPELLINGS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const RESPELLED = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join("")}]`, "g");

/**
 * Text without case or accents, for matching.
 * The database stores its results, so a change here needs a migration.
 */
export function foldText(text: string): string {
  return caseless(text.normalize("NFKD"))
    .replace(ACCENTS, "")
    .replace(RESPELLED, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .normalize("NFC");
}

/** The distinct folded words of a search; each of them has to match. */
export function searchWords(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter((word) => word !== "");
}

export function matchesSearch(text: string, words: readonly string[]): boolean {
  const folded = foldText(text);
  return words.every((word) => folded.includes(word));
}
