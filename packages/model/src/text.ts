import { splitGraphemes } from "unicode-segmenter/grapheme";

/** In UTF-16 units. The longest emoji has 15. */
export const LONGEST_CHARACTER = 16;

/**
 * Counts what a person sees as one character: a family emoji or a Hangul syllable is 1. Marks that
 * are piled higher than any script needs count one each.
 */
export function countCharacters(text: string): number {
  let count = 0;
  for (const { length } of splitGraphemes(text))
    count += 1 + Math.max(0, length - LONGEST_CHARACTER);
  return count;
}

/** Most text is settled by its length, which leaves the segmenter's tables unbuilt. */
export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && countCharacters(text) > limit;

/** Direction marks, joiners, fillers and the like, which draw nothing. */
export const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Normalising takes the square of a pile's height, and one this high is past a line's limit. */
export const PILE_OF_MARKS = /\p{M}{100,}/gu;

// SQLite's drivers end a text at its first NUL, and store half an emoji as three broken letters.
function storable(text: string): string {
  return text
    .replaceAll("\0", "")
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) => (found[1] ? found : ""));
}

/** The stored form of a name, label or place. */
export function cleanLine(text: string): string {
  const line = storable(text)
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  if (!VISIBLE.test(line)) return "";
  return line.search(PILE_OF_MARKS) < 0 ? line.normalize("NFC") : line;
}

/** The stored form of a memo or a note: as typed, unless it shows nothing. */
export function cleanMemo(text: string): string {
  const memo = storable(text).replace(/\r\n?/g, "\n");
  return VISIBLE.test(memo) ? memo : "";
}

export const firstLineOf = (memo: string): string => memo.trimStart().split("\n", 1)[0] ?? "";

/** Upper case first, so that ß meets SS. */
export const lowered = (text: string): string => text.toUpperCase().toLowerCase();

/** Equal for two labels that differ only in case, or in what can't be seen. */
export const caseless = (label: string): string => lowered(cleanLine(label.replace(INVISIBLE, "")));
