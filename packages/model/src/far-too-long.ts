import { countCharacters, LONGEST_CHARACTER } from "./text.ts";

const TIMES_THE_LIMIT = 5;
const ALWAYS_EDITABLE = 1000;

/**
 * Whether a text is too long even to be put in a field and cut down there. The answer comes at
 * once, however long the text is.
 */
export function isFarTooLong(text: string, limit: number): boolean {
  const ceiling = Math.max(limit * TIMES_THE_LIMIT, ALWAYS_EDITABLE);
  if (text.length <= ceiling) return false;
  return text.length > limit * LONGEST_CHARACTER || countCharacters(text) > ceiling;
}
