import { createPhraseLocator, wordsOf } from "../words.ts";
import { MEANINGS, USUAL_WORDS, type Meaning } from "./usual-words.ts";

export const USUAL_PHRASES = MEANINGS.flatMap((meaning) =>
  USUAL_WORDS.flatMap((language) => language[meaning].split(", ")).map(
    (phrase) => [phrase, meaning] as const,
  ),
);
const locate = createPhraseLocator(USUAL_PHRASES);

const KOREAN_WORD = /^[가-힣]{2,}$/;
const STEMS = USUAL_PHRASES.filter(([word]) => KOREAN_WORD.test(word));

/** What `text` means, if all of it is one of the usual phrases. */
export function meaningOf(text: string): Meaning | undefined {
  const words = wordsOf(text);
  return locate(words).find(({ from, to }) => to - from === words.length)?.value;
}

/** What a part of `text` means. "Family dinner" is a meal. */
export function meaningIn(text: string): Meaning | undefined {
  const found = new Set(locate(wordsOf(text)).map(({ value }) => value));
  for (const [stem, meaning] of STEMS) if (text.includes(stem)) found.add(meaning);
  return meaningOf(text) ?? MEANINGS.find((meaning) => found.has(meaning));
}

const CAPITAL = /^\P{L}*\p{Lu}/u;
const KOREAN_NAME = /^[가-힣]{2,3}$/;

/** Which of a file's activities look like people. A capital is no sign where activities have one. */
export function likelyNamesAmong(activities: readonly string[]): Set<string> {
  const meanings = activities.map(meaningOf);
  const known = activities.filter((_, at) => meanings[at] && meanings[at] !== "relative");
  const capitalsTell = known.filter((each) => CAPITAL.test(each)).length * 2 <= known.length;
  return new Set(
    activities.filter((each, at) =>
      meanings[at]
        ? meanings[at] === "relative"
        : KOREAN_NAME.test(each) || (capitalsTell && CAPITAL.test(each)),
    ),
  );
}
