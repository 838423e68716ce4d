import { splitGraphemes } from "unicode-segmenter/grapheme";
import { foldText } from "./fold.ts";
import { asKeys, initialsOf } from "./hangul.ts";
import { findWord } from "./word-edges.ts";

/** A stretch of a text, which a search word either matched or did not. */
export interface TextRun {
  text: string;
  isMatch: boolean;
}

/** Sets `isMatched` for each character that has a part in a match. */
function markWords(
  copies: readonly string[],
  words: readonly string[],
  isMatched: boolean[],
): void {
  const copy = copies.join("");
  const owners: number[] = [];
  copies.forEach(({ length }, index) => {
    for (let unit = 0; unit < length; unit += 1) owners.push(index);
  });
  for (const word of words) {
    for (
      let at = findWord(copy, word, words);
      at >= 0;
      at = findWord(copy, word, words, at + word.length)
    ) {
      isMatched.fill(true, owners[at], (owners[at + word.length - 1] ?? 0) + 1);
    }
  }
}

/** Cuts a text, as it was written, around the matches of `searchWords`. No character is split. */
export function markMatches(text: string, words: readonly string[]): TextRun[] {
  const characters = [...splitGraphemes(text)];
  const folds = new Map([...new Set(characters)].map((one) => [one, foldText(one)]));
  const folded = characters.map((one) => folds.get(one) ?? "");
  const isMatched = characters.map(() => false);
  const keys = folded.map(asKeys);
  markWords(keys, words, isMatched);
  if (keys.includes("'")) {
    const withoutApostrophes = keys.map((one) => one.replace("'", ""));
    markWords(withoutApostrophes, words, isMatched);
  }
  markWords(
    folded.map((one) => initialsOf(one) || (one && " ")),
    words,
    isMatched,
  );

  const runs: TextRun[] = [];
  characters.forEach((one, index) => {
    const [last, isMatch] = [runs.at(-1), isMatched[index] === true];
    if (last?.isMatch === isMatch) last.text += one;
    else runs.push({ text: one, isMatch });
  });
  return runs;
}
