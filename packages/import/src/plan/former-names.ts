// Finds remembered names in a calendar's titles, though only their digests are kept.

import { remember, spellingKey, type OriginIndex } from "@meetup/model";
import { bareForms, writtenWordsOf } from "../words.ts";
import type { ImportFile } from "./collect.ts";

const MOST_WORDS_IN_A_NAME = 5;

/** Remembered for a name of several words, so that a title's other words need no more digests. */
export function firstWordKeysOf(name: string): string[] {
  const [first, second] = writtenWordsOf(name);
  return first && second ? [startKeyOf(first.word)] : [];
}

const startKeyOf = (word: string): string => `${spellingKey(word)}\n…`;

/** The names in a calendar's titles that are remembered, though nobody may be called so today. */
export function formerNamesIn({ kind, entries }: ImportFile, origins: OriginIndex): string[] {
  if (kind !== "calendar" || origins.all.length === 0) return [];
  const isKnown = (key: string): boolean => origins.recall("friend", key).length > 0;
  const nameIn = remember((text: string) =>
    bareForms(text).find((form) => isKnown(spellingKey(form))),
  );
  const startsName = remember((word: string) => isKnown(startKeyOf(word)));
  const names = new Set<string>();
  for (const title of new Set(entries.map((entry) => entry.title))) {
    const words = writtenWordsOf(title);
    words.forEach((first, at) => {
      let text = "";
      const length = startsName(first.word) ? MOST_WORDS_IN_A_NAME : 1;
      for (const { word, before } of words.slice(at, at + length)) {
        text += text ? before + word : word;
        const name = nameIn(text);
        if (name) names.add(name);
      }
    });
  }
  return [...names];
}
