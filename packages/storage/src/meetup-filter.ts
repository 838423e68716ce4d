import {
  BUILT_IN_PURPOSES,
  matchesSearch,
  MOST_UNFOLDED_PLANS,
  searchWords,
  type MeetupFilter,
} from "@meetup/model";
import type { SqlValue } from "./sql.ts";

/** The parts of a query over the `meetups m` that pass a filter. */
export interface Selection {
  source: string;
  /** The column by which the source's index is in time order. */
  time: string;
  conditions: string[];
  /** Where each word of the search is bound. */
  words: string[];
  params: SqlValue[];
  bind(this: void, value: SqlValue): string;
}

/** What the built-in purposes are shown as, in their order. A search finds them by these. */
export type BuiltInNames = () => readonly string[];

const YEAR = /^\d{4}$/;

function builtInIdsWith(word: string, names: readonly string[]): string {
  return BUILT_IN_PURPOSES.filter(({ label }, index) =>
    matchesSearch(names[index] ?? label, [word]),
  )
    .map(({ id }) => id)
    .join();
}

// The first EXISTS runs once, and spares a look-up per meetup when no friend has the word.
function matchesWord(word: string, builtInIds: string): string {
  const friendIds = `SELECT id FROM friends WHERE instr(foldedName, ${word})`;
  return `instr(m.foldedPlace, ${word}) OR instr(m.foldedMemo, ${word})
    OR +m.purposeId IN (
      SELECT id FROM purposes WHERE iif(builtIn, instr(${builtInIds}, id), instr(foldedLabel, ${word})))
    OR (EXISTS (${friendIds}) AND EXISTS (
      SELECT 1 FROM meetupFriends WHERE meetupId = m.id AND +friendId IN (${friendIds})))`;
}

export function selectMeetups(
  filter: Omit<MeetupFilter, "order">,
  builtInNames: BuiltInNames,
): Selection {
  const { search = "", friendId, purposeId, span, foldsPlansAt } = filter;
  const params: SqlValue[] = [];
  const bind = (value: SqlValue): string => `?${params.push(value)}`;

  // A friend's meetups are walked along that friend's own index.
  const [source, time] =
    friendId === undefined
      ? ["meetups m", "m.startAt"]
      : ["meetupFriends own CROSS JOIN meetups m ON m.id = own.meetupId", "own.startAt"];

  const conditions = ["true"];
  const words = searchWords(search).map((word) => {
    const bound = bind(word);
    const inYear = YEAR.test(word) ? `substr(m.startAt, 1, 4) = ${bound} OR ` : "";
    const builtInIds = bind(builtInIdsWith(word, builtInNames()));
    conditions.push(`(${inYear}${matchesWord(bound, builtInIds)})`);
    return bound;
  });
  if (friendId !== undefined) conditions.push(`own.friendId = ${bind(friendId)}`);
  if (purposeId !== undefined) conditions.push(`m.purposeId = ${bind(purposeId)}`);
  if (span) conditions.push(`${time} BETWEEN ${bind(span.from)} AND ${bind(span.to)}`);
  if (foldsPlansAt !== undefined) {
    const now = bind(foldsPlansAt);
    const planCount = `(SELECT count(*) FROM meetups WHERE startAt > ${now})`;
    conditions.push(`(${time} <= ${now} OR ${planCount} <= ${MOST_UNFOLDED_PLANS})`);
  }
  return { source, time, conditions, words, params, bind };
}
