import {
  BUILT_IN_PURPOSES,
  matchesSearch,
  MOST_UNFOLDED_PLANS,
  OTHER_PURPOSE_ID,
  searchTerms,
  type MeetupFilter,
  type SearchTerm,
} from "@meetup/model";
import type { SqlValue } from "./sql.ts";

/** The parts of a query over the `meetups m` that pass a filter. */
export interface Selection {
  source: string;
  /** The column by which the source's index is in time order. */
  time: string;
  conditions: string[];
  /** Which of the conditions each word of the search became. */
  terms: { typed: string; condition: string }[];
  params: SqlValue[];
  bind(this: void, value: SqlValue): string;
}

/** What the built-in purposes are shown as, in their order. A search finds them by these. */
export type BuiltInNames = () => readonly string[];

function builtInIdsWith(word: string, names: readonly string[]): string {
  return BUILT_IN_PURPOSES.filter(({ label }, index) =>
    matchesSearch(names[index] ?? label, [word]),
  )
    .map(({ id }) => id)
    .join();
}

// The first EXISTS runs once, and spares a look-up per meetup when no friend passes the test.
function hasFriend(test: string): string {
  const friendIds = `SELECT id FROM friends WHERE ${test}`;
  return `(EXISTS (${friendIds}) AND EXISTS (
    SELECT 1 FROM meetupFriends WHERE meetupId = m.id AND +friendId IN (${friendIds})))`;
}

const hasWholeWord = (column: string, word: string): string =>
  `instr(' ' || replace(${column}, char(10), ' ') || ' ', ' ' || ${word} || ' ')`;

function matchesTerm(term: SearchTerm, names: readonly string[], bind: Selection["bind"]): string {
  const word = bind(term.word);
  const builtInIds = bind(builtInIdsWith(term.word, names));
  const stem = term.shortStem && bind(term.shortStem);
  const meanings = [
    term.isFiller && `NOT EXISTS (SELECT 1 FROM friends WHERE foldedName = ${word})`,
    term.year && `substr(m.startAt, 1, 4) = ${bind(term.year)}`,
    term.month && `substr(m.startAt, 6, 2) = ${bind(term.month)}`,
    term.meansUntitled && `(m.place = '' AND +m.purposeId = ${bind(OTHER_PURPOSE_ID)})`,
    `instr(m.foldedPlace, ${word})`,
    `instr(m.foldedMemo, ${word})`,
    `+m.purposeId IN (
      SELECT id FROM purposes WHERE iif(builtIn, instr(${builtInIds}, id), instr(foldedLabel, ${word})))`,
    hasFriend(`instr(foldedName, ${word})`),
    stem && hasWholeWord("m.foldedPlace", stem),
    stem && hasFriend(hasWholeWord("foldedName", stem)),
  ];
  return `(${meanings.filter(Boolean).join(" OR ")})`;
}

export function selectMeetups(
  filter: Omit<MeetupFilter, "order">,
  builtInNames: BuiltInNames,
): Selection {
  const { search = "", friendId, purposeId, span, lastImport, foldsPlansAt } = filter;
  const params: SqlValue[] = [];
  const bind = (value: SqlValue): string => `?${params.push(value)}`;

  // A friend's meetups are walked along that friend's own index.
  const [source, time] =
    friendId === undefined
      ? ["meetups m", "m.startAt"]
      : ["meetupFriends own CROSS JOIN meetups m ON m.id = own.meetupId", "own.startAt"];

  const terms = searchTerms(search).map((term) => ({
    ...term,
    condition: matchesTerm(term, builtInNames(), bind),
  }));
  // A date rules out most meetups, so it is tested first.
  const datesFirst = new Set([...terms.filter(({ year, month }) => year ?? month), ...terms]);
  const conditions = ["true", ...Array.from(datesFirst, ({ condition }) => condition)];
  if (friendId !== undefined) conditions.push(`own.friendId = ${bind(friendId)}`);
  if (purposeId !== undefined) conditions.push(`m.purposeId = ${bind(purposeId)}`);
  if (span) conditions.push(`${time} BETWEEN ${bind(span.from)} AND ${bind(span.to)}`);
  if (lastImport) {
    const outcome = "(SELECT outcome FROM lastImport WHERE meetupId = m.id)";
    conditions.push(`${outcome} = ${bind(lastImport)}`);
  }
  if (foldsPlansAt !== undefined) {
    const now = bind(foldsPlansAt);
    const planCount = `(SELECT count(*) FROM meetups WHERE startAt > ${now})`;
    conditions.push(`(${time} <= ${now} OR ${planCount} <= ${MOST_UNFOLDED_PLANS})`);
  }
  return { source, time, conditions, terms, params, bind };
}
