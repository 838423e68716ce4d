import { datesIn, isSpareWeekday } from "./dates.ts";
import { foldText } from "./fold.ts";
import { asTyped } from "./hangul.ts";
import { FILLER_WORDS, MEETUP_WORDS, TITLE_PADDING, WORD_ENDING } from "./vocabulary.ts";
import { hasEdges, mustStartWord } from "./word-edges.ts";

/** One word of a search, with everything that it may mean. Any one meaning makes a match. */
export interface SearchTerm {
  typed: string;
  /** To be found in a searchable copy. */
  word: string;
  /** How it has to lie in a word of that copy. */
  fit: "anywhere" | "start" | "whole";
  /** If it is part of a friend's name that the search spells out, only that name matches it. */
  mayBeName: boolean;
  /** The "Bo" of "Bo's". It is too short to look for inside words, so it has to be a whole one. */
  shortStem: string | undefined;
  /** Pieces of a meetup's `startAt`, such as "-12-" for December. */
  dates: string[];
  meansUntitled: boolean;
  /** It need not match, unless it is a friend's name. */
  isFiller: boolean;
}

const SEPARATORS = /[\s,;·、，]+|(?<=\d[년월])(?=\d)/;
// Not % or _, which people look for, and nothing inside a word.
const OUTER_PUNCTUATION =
  /^[.:!?¿¡"'“”„‘’«»「」()[\]…。！？–—-]+|[.:!?"'“”‘’«»「」()[\]…。！？–—-]+$/g;
/** In letters, or in the keys of two Korean syllables. */
const SHORTEST_STEM = 4;

function fitOf(
  word: string,
  words: readonly string[],
  dates: readonly string[],
): SearchTerm["fit"] {
  // The 2 of "Dec 2" is not the one in "2024".
  if (dates.length > 0 && /^\d\d?$/.test(word)) return "whole";
  return mustStartWord(word, words) ? "start" : "anywhere";
}

function splitQuery(query: string): { typed: string; word: string; isPunctuation: boolean }[] {
  const pieces = query.split(SEPARATORS).map((piece) => {
    const bare = piece.replace(OUTER_PUNCTUATION, "");
    const typed = bare || piece;
    return { typed, word: asTyped(foldText(typed)), isPunctuation: bare === "" };
  });
  return [...new Map(pieces.map((piece) => [piece.word, piece])).values()].filter(
    ({ word }) => word !== "",
  );
}

/** The distinct words of a search, taken literally. */
export const searchWords = (query: string): string[] => splitQuery(query).map(({ word }) => word);

/** A search for meetups, taken as a phrase such as "ramen with Mina in March". */
export function searchTerms(query: string): SearchTerm[] {
  const terms = splitQuery(query.replace(TITLE_PADDING, "")).map(
    ({ typed, word, isPunctuation }) => {
      const stem = word.replace(WORD_ENDING, "");
      const sought = stem.length >= SHORTEST_STEM ? stem : word;
      return {
        typed,
        word: sought,
        shortStem: stem === sought || stem === "" ? undefined : stem,
        mayBeName: hasEdges(sought),
        meansUntitled: MEETUP_WORDS.includes(sought),
        isFiller: isPunctuation || FILLER_WORDS.has(sought),
      };
    },
  );
  const words = terms.flatMap(({ word, isFiller }) => (isFiller ? [] : word));
  const datesByWord = datesIn(words);
  // A search has to look for something, so of nothing but filler it keeps "meetup", or else the last
  // word, which may be a name: "with Al".
  const isAllFiller = terms.every(({ isFiller }) => isFiller);
  const kept = terms.find(({ meansUntitled }) => meansUntitled) ?? terms.at(-1);
  return terms.map((term) => {
    const dates = datesByWord.get(term.word) ?? [];
    const isFiller = term.isFiller || isSpareWeekday(term.word, datesByWord);
    return {
      ...term,
      dates,
      fit: fitOf(term.word, words, dates),
      isFiller: isAllFiller ? term !== kept : isFiller,
    };
  });
}

/** What to highlight in the meetups that a search finds. */
export const wordsToMark = (query: string): string[] =>
  searchTerms(query).flatMap(({ word, isFiller }) => (isFiller ? [] : word));
