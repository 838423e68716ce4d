import { OTHER_PURPOSE_ID, searchPhrase, WORD_EDGE, type SearchTerm } from "@meetup/model";
import type { SqlValue } from "./sql.ts";

export interface SearchScope {
  search: string;
  /** JSON: the searchable name of each built-in purpose, by its id. */
  builtInLabels: string;
  bind(this: void, value: SqlValue): string;
}

// The first EXISTS runs once, and spares a look-up per meetup when no friend passes the test.
function hasFriend(test: string): string {
  const friendIds = `SELECT id FROM friends WHERE ${test}`;
  return `(EXISTS (${friendIds}) AND EXISTS (
    SELECT 1 FROM meetupFriends WHERE meetupId = m.id AND +friendId IN (${friendIds})))`;
}

const hasWholeWord = (column: string, word: string): string =>
  `instr(' ' || replace(${column}, char(10), ' ') || ' ', ' ' || ${word} || ' ')`;

const startPattern = (word: string): string => `'*${WORD_EDGE}' || ${word} || '*'`;
const wholePattern = (words: string): string => `'*${WORD_EDGE}' || ${words} || '${WORD_EDGE}*'`;

/** Without the line of Korean initials, or the full stop of "Tom H." */
const NAME = "rtrim(substr(foldedName, 1, instr(foldedName || char(10), char(10)) - 1), '.')";

/**
 * A pattern for the longest friend's name that the search spells out around a word, or NULL.
 * "Dan" at the very end doesn't count, as it may be on its way to "Daniel".
 */
function namePattern(word: string, scope: SearchScope): string {
  const phrase = searchPhrase(scope.search) + (scope.search.endsWith(" ") ? " " : "");
  // With these gone, `instr` keeps out any name that GLOB would take for a pattern.
  const search = scope.bind(` ${phrase.replace(/[*?[\s]+/g, " ")}`);
  const end = `iif(instr(${NAME}, ' ') OR length(${NAME}) < 3, ' ', '')`;
  return `(SELECT ${wholePattern("spelled")} FROM (
    SELECT ${NAME} AS spelled, max(length(foldedName)) FROM friends
    WHERE instr(foldedName, ${word}) AND instr(${search}, ${NAME})
      AND ' ' || foldedName || ' ' GLOB ${wholePattern(word)}
      AND ${search} || ${end} GLOB ${wholePattern(NAME)}))`;
}

/** The condition that one word of a search sets on the `meetups m`. */
export function matchesTerm(term: SearchTerm, scope: SearchScope): string {
  const { bind } = scope;
  const word = bind(term.word);
  const stem = term.shortStem && bind(term.shortStem);
  const name = term.mayBeName ? namePattern(word, scope) : "NULL";
  const usual = { anywhere: "'*'", start: startPattern(word), whole: wholePattern(word) }[term.fit];
  // `instr` is far quicker than GLOB, and rules out most texts.
  const isIn = (text: string): string =>
    `(instr(${text}, ${word}) AND ' ' || ${text} || ' ' GLOB coalesce(${name}, ${usual}))`;
  const isInName = (text: string): string =>
    term.fit === "anywhere"
      ? `(${isIn(text)} OR instr(${text}, '''') AND NOT instr(${text}, ${word})
          AND instr(replace(${text}, '''', ''), ${word}))`
      : isIn(text);
  const label = `iif(builtIn, ${bind(scope.builtInLabels)} ->> format('$."%s"', id), foldedLabel)`;
  const purposeIds = `SELECT id FROM purposes WHERE ${isIn(label)}`;
  const meanings = [
    term.isFiller &&
      `(${name} IS NULL AND NOT EXISTS (SELECT 1 FROM friends WHERE foldedName = ${word}))`,
    ...term.dates.map((piece) => `instr(m.startAt, ${bind(piece)})`),
    term.meansUntitled && `(m.place = '' AND +m.purposeId = ${bind(OTHER_PURPOSE_ID)})`,
    isInName("m.foldedPlace"),
    isIn("m.foldedMemo"),
    `(EXISTS (${purposeIds}) AND +m.purposeId IN (${purposeIds}))`,
    hasFriend(isInName("foldedName")),
    stem && hasWholeWord("m.foldedPlace", stem),
    stem && hasFriend(hasWholeWord("foldedName", stem)),
  ];
  return `(${meanings.filter(Boolean).join(" OR ")})`;
}
