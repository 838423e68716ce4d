import { foldText } from "@meetup/model";

// An emoji is a word too, as a name can be one.
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{So}/gu;

/** Without case or accents. They are split first, so that "Mina's" holds "mina". */
export function wordsOf(text: string): string[] {
  return (text.match(WORD) ?? []).map(foldText);
}

const LONGEST_TITLE = 1000;

export const titleWordsOf = (title: string): string[] => wordsOf(title.slice(0, LONGEST_TITLE));

/** The same words as they are written, each with the spaces and marks before it. */
export function writtenWordsOf(title: string): { word: string; before: string }[] {
  const text = title.slice(0, LONGEST_TITLE);
  let end = 0;
  return (text.match(WORD) ?? []).map((word) => {
    const before = text.slice(end, text.indexOf(word, end));
    end += before.length + word.length;
    return { word, before };
  });
}

// Korean writes "with", "of" and "to" onto the name before them, as in 민아랑 and 지훈이네.
const PARTICLE = /(?:랑|하고|[와과]의?|네(?:서|집)?|의|[을를가]|한테|에게|께)$/;
const FAMILIAR = /[이님씨]$/;

/** The word, and then what is left as each Korean ending is taken off. */
export function bareForms(word: string): string[] {
  const bare = word.replace(PARTICLE, "");
  return [word, bare, bare.replace(FAMILIAR, "")];
}

function withoutParticle(word: string, known: ReadonlySet<string>): string {
  if (known.has(word) || !(PARTICLE.test(word) || FAMILIAR.test(word))) return word;
  return bareForms(word).find((form) => known.has(form)) ?? word;
}

/** A phrase among some words. */
export interface Located<Value> {
  value: Value;
  from: number;
  /** The word after its last. */
  to: number;
  /** The Korean ending that it has there, if any. */
  particle: string;
}

/** Finds phrases as whole words. Where two start at the same word, the longer one counts. */
export function createPhraseLocator<Value>(
  phrases: Iterable<readonly [string, Value]>,
): (words: readonly string[]) => Located<Value>[] {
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
    const found: Located<Value>[] = [];
    for (let at = 0; at < words.length; at += 1) {
      for (let length = longestFrom.get(words[at] ?? "") ?? 0; length > 0; length -= 1) {
        const value = values.get(words.slice(at, at + length).join(" "));
        if (value === undefined) continue;
        const from = at;
        at += length - 1;
        const particle = written[at]?.slice(words[at]?.length) ?? "";
        found.push({ value, from, to: at + 1, particle });
        break;
      }
    }
    return found;
  };
}
