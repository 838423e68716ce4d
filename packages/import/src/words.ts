import { foldText } from "@meetup/model";

// An emoji is a word too, as a name can be one.
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu;

/** Without case or accents. They are split first, so that "Mina's" holds "mina". */
export function wordsOf(text: string): string[] {
  return (text.match(WORD) ?? []).map(foldText);
}

// Korean writes "with" onto the name before it, as in 민아랑 and 지훈이하고.
const WITH = /(?:랑|하고|와|과)$/;
const FAMILIAR = /[이님]$/;

function withoutParticle(word: string, known: ReadonlySet<string>): string {
  const bare = word.replace(WITH, "");
  if (bare === word) return word;
  return [word, bare, bare.replace(FAMILIAR, "")].find((form) => known.has(form)) ?? word;
}

/** Finds phrases as whole words. Where two start at the same word, the longer one counts. */
export function createPhraseFinder<Value>(
  phrases: Iterable<readonly [string, Value]>,
): (words: readonly string[]) => Value[] {
  const values = new Map<string, Value>();
  const longestFrom = new Map<string, number>();
  const known = new Set<string>();
  for (const [phrase, value] of phrases) {
    const words = wordsOf(phrase);
    const [first] = words;
    if (first === undefined || values.has(words.join(" "))) continue;
    values.set(words.join(" "), value);
    for (const word of words) known.add(word);
    longestFrom.set(first, Math.max(words.length, longestFrom.get(first) ?? 0));
  }

  return (written) => {
    const words = written.map((word) => withoutParticle(word, known));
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
