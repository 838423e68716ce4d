import { createPhraseLocator } from "../words.ts";
import { CUES, TITLE_WORDS, type Cue } from "./title-words.ts";

const LISTED = CUES.flatMap((cue) =>
  TITLE_WORDS.flatMap((language) => language[cue].split(", ")).map(
    (phrase) => [phrase, cue] as const,
  ),
);
const locateCues = createPhraseLocator(LISTED);

const KOREAN_WORD = /^[가-힣]{2,}$/;
const STEMS = new Map(
  LISTED.filter(([word, cue]) => cue !== "commonWord" && KOREAN_WORD.test(word)),
);
const STEM = new RegExp([...STEMS.keys()].join("|"), "g");

/** A Korean compound is what its last part says: 생일파티 is a party, and 생일선물 a present. */
const cueInside = (word: string): Cue | undefined =>
  KOREAN_WORD.test(word) ? STEMS.get(word.match(STEM)?.at(-1) ?? "") : undefined;

/** What each of a title's folded words tells, if anything. */
export function cuesOf(words: readonly string[]): (Cue | undefined)[] {
  const cues = words.map(cueInside);
  for (const { value, from, to } of locateCues(words)) cues.fill(value, from, to);
  return cues;
}
