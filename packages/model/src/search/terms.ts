import { foldText } from "./fold.ts";
import { asTyped } from "./hangul.ts";
import {
  FILLER_WORDS,
  MEETUP_WORDS,
  MONTH_NAMES,
  MONTH_UNIT,
  TITLE_PADDING,
  WORD_ENDING,
  YEAR_UNIT,
} from "./vocabulary.ts";

/** One word of a search, with everything that it may mean. Any one meaning makes a match. */
export interface SearchTerm {
  typed: string;
  /** To be found anywhere in a searchable copy. */
  word: string;
  /** The "Bo" of "Bo's". It is too short to look for inside words, so it has to be a whole one. */
  shortStem: string | undefined;
  /** Four digits. */
  year: string | undefined;
  /** Two digits. */
  month: string | undefined;
  meansUntitled: boolean;
  /** It need not match, unless it is a friend's name. */
  isFiller: boolean;
}

const SEPARATORS = /[\s,;·、，]+|(?<=\d년)(?=\d)/;
// Not % or _, which people look for, and nothing inside a word.
const OUTER_PUNCTUATION =
  /^[.:!?¿¡"'“”„‘’«»「」()[\]…。！？–—-]+|[.:!?"'“”‘’«»「」()[\]…。！？–—-]+$/g;
/** In letters, or in the keys of two Korean syllables. */
const SHORTEST_STEM = 4;

function yearIn(word: string): string | undefined {
  const [, year, unit = ""] = /^(\d{4})(.*)$/.exec(word) ?? [];
  return YEAR_UNIT.startsWith(unit) ? year : undefined;
}

/** "Mar" is a month only beside a year. Alone, it is more likely the start of "Maria". */
function monthIn(word: string, hasYear: boolean): string | undefined {
  const [, number, unit] = /^(\d\d?)(\D+)$/.exec(word) ?? [];
  if (unit && MONTH_UNIT.startsWith(unit)) return number?.padStart(2, "0");
  const isNamed = (name: string): boolean =>
    hasYear && word.length >= 3 ? name.startsWith(word) : name === word;
  const month = Math.max(...MONTH_NAMES.map((names) => names.findIndex(isNamed))) + 1;
  return month > 0 ? String(month).padStart(2, "0") : undefined;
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
        year: yearIn(sought),
        meansUntitled: MEETUP_WORDS.includes(sought),
        isFiller: isPunctuation || FILLER_WORDS.has(sought),
      };
    },
  );
  const hasYear = terms.some(({ year }) => year);
  // A search has to look for something, so with nothing but filler it takes the first.
  const isAllFiller = terms.every(({ isFiller }) => isFiller);
  return terms.map((term, index) => ({
    ...term,
    month: monthIn(term.word, hasYear),
    isFiller: isAllFiller ? index > 0 : term.isFiller,
  }));
}

/** What to highlight in the meetups that a search finds. */
export const wordsToMark = (query: string): string[] =>
  searchTerms(query).flatMap(({ word, isFiller }) => (isFiller ? [] : word));
