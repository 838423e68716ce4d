import {
  BUILT_IN_PURPOSES,
  MOST_UNFOLDED_PLANS,
  searchable,
  searchTerms,
  type MeetupFilter,
} from "@meetup/model";
import { matchesTerm } from "./search-term.ts";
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

function labelsById(names: readonly string[]): string {
  const labels = BUILT_IN_PURPOSES.map(({ id, label }, at) => [id, searchable(names[at] ?? label)]);
  return JSON.stringify(Object.fromEntries(labels));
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

  const scope = { search, builtInLabels: search && labelsById(builtInNames()), bind };
  const terms = searchTerms(search).map((term) => ({
    ...term,
    condition: matchesTerm(term, scope),
  }));
  // A date rules out most meetups, so it is tested first.
  const datesFirst = new Set([...terms.filter(({ dates }) => dates.length > 0), ...terms]);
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
