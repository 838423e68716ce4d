import { countGraphemes } from "unicode-segmenter/grapheme";

/** Counts what a person sees as one character: a family emoji or a Hangul syllable is 1. */
export const countCharacters = (text: string): number => countGraphemes(text);

// SQLite's drivers end a text at its first NUL, which would drop the rest.
const withoutNul = (text: string): string => text.replaceAll("\0", "");

/** The stored form of a name, label or place. */
export function cleanLine(text: string): string {
  return withoutNul(text)
    .replace(/[\r\n\t]+/g, " ")
    .replace(/[\u200b\ufeff]/g, "")
    .trim()
    .normalize("NFC");
}

/** The stored form of a memo: as typed, unless it is only white space. */
export function cleanMemo(text: string): string {
  const memo = withoutNul(text).replace(/\r\n?/g, "\n");
  return memo.trim() === "" ? "" : memo;
}

export const firstLineOf = (memo: string): string => memo.trimStart().split("\n", 1)[0] ?? "";

/** Equal for two labels that differ only in case. Upper case first, so that ß meets SS. */
export const caseless = (label: string): string => label.toUpperCase().toLowerCase();
