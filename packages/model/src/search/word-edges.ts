/** What words are made of, in folded Latin, Greek and Cyrillic. It suits a RegExp and a GLOB. */
const LETTERS = "a-zα-ωа-џ";
export const WORD_EDGE = `[^0-9${LETTERS}]`;

const EDGE = new RegExp(WORD_EDGE);
const SHORT_WORD = new RegExp(`^[${LETTERS}]{1,2}$`);
const SPACED_WORD = new RegExp(`^[0-9${LETTERS}][0-9${LETTERS}'.-]*$`);

/** False in Korean, Chinese and Japanese, where one word runs into the next. */
export const hasEdges = (word: string): boolean => SPACED_WORD.test(word);

/** One or two letters are inside too many words, so beside other words they have to start one. */
export const mustStartWord = (word: string, words: readonly string[]): boolean =>
  words.length > 1 && SHORT_WORD.test(word);

/** Where one of a search's words next matches in a searchable copy, or -1. */
export function findWord(copy: string, word: string, words: readonly string[], from = 0): number {
  let at = copy.indexOf(word, from);
  if (!mustStartWord(word, words)) return at;
  while (at > 0 && !EDGE.test(copy.charAt(at - 1))) at = copy.indexOf(word, at + 1);
  return at;
}
