import { splitGraphemes } from "unicode-segmenter/grapheme";
import type { z } from "zod/mini";
import { LONGEST_CHARACTER } from "../text.ts";

/** The clean text, or null if it is too long. */
export function fitted(text: string, field: z.ZodMiniType<string>, limit: number): string | null {
  if (text.length > limit * LONGEST_CHARACTER * 10) return null;
  const { data, error } = field.safeParse(text);
  return data ?? (error?.issues.some(({ message }) => message === "tooLong") ? null : "");
}

/** As much of `text` as fits with `ending` after it. */
export function shortened(
  text: string,
  ending: string,
  field: z.ZodMiniType<string>,
  limit: number,
): string {
  const start = text.trimStart().slice(0, limit * LONGEST_CHARACTER);
  const characters: string[] = [];
  const room = limit - [...splitGraphemes(ending)].length;
  for (const character of splitGraphemes(start)) {
    if (characters.length >= room) break;
    characters.push(character);
  }
  for (let count = characters.length; ; count = Math.floor(count / 2)) {
    const result = fitted(characters.slice(0, count).join("").trimEnd() + ending, field, limit);
    if (result !== null || count === 0) return result ?? "";
  }
}
