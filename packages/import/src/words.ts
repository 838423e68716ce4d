import { foldText } from "@meetup/model";

// An emoji is a word too, as a name can be one.
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu;

/** Without case or accents. They are split first, so that "Mina's" holds "mina". */
export function wordsOf(text: string): string[] {
  return (text.match(WORD) ?? []).map(foldText);
}

/** Finds phrases as whole words. Where two start at the same word, the longer one counts. */
export function createPhraseFinder<Value>(
  phrases: Iterable<readonly [string, Value]>,
): (words: readonly string[]) => Value[] {
  const values = new Map<string, Value>();
  const longestFrom = new Map<string, number>();
  for (const [phrase, value] of phrases) {
    const words = wordsOf(phrase);
    const [first] = words;
    if (first === undefined || values.has(words.join(" "))) continue;
    values.set(words.join(" "), value);
    longestFrom.set(first, Math.max(words.length, longestFrom.get(first) ?? 0));
  }

  return (words) => {
    const found: Value[] = [];
    for (let at = 0; at < words.length; at += 1) {
      for (let length = longestFrom.get(words[at] ?? "") ?? 0; length > 0; length -= 1) {
        const value = values.get(words.slice(at, at + length).join(" "));
        if (value === undefined) continue;
        found.push(value);
        at += length - 1;
        break;
      }
    }
    return found;
  };
}
