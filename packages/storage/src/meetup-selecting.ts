import type { MeetupFilter, SelectionContents } from "@meetup/model";
import type { Database } from "./database.ts";
import { selectMeetups, type BuiltInNames } from "./meetup-filter.ts";
import { LISTED, onlyRow, type SqlValue } from "./sql.ts";

type LastImportCounts = Record<NonNullable<MeetupFilter["lastImport"]>, number>;

/** What Select and Last import read. */
export interface SelectingReads {
  /** Of every meetup that passes, in no order. */
  ids(filter: Omit<MeetupFilter, "order">): Promise<string[]>;
  contentsOf(ids: readonly string[]): Promise<SelectionContents>;
  /** Of its meetups that are still in the diary. */
  countLastImport(): Promise<LastImportCounts>;
}

const PLACES = `
  SELECT place, json_group_array(id) AS ids FROM meetups WHERE id IN ${LISTED}
  GROUP BY place ORDER BY count(*) DESC, max(startAt) DESC`;
const FRIEND_IDS = `SELECT DISTINCT friendId AS value FROM meetupFriends WHERE meetupId IN ${LISTED}`;

const LAST_IMPORT = `
  SELECT count(*) FILTER (WHERE outcome = 'added') AS added,
    count(*) FILTER (WHERE outcome = 'changed') AS changed
  FROM lastImport CROSS JOIN meetups ON id = meetupId`;

export function createSelectingReads(db: Database, builtInNames: BuiltInNames): SelectingReads {
  async function valuesOf(query: string, params: SqlValue[]): Promise<string[]> {
    const rows = await db.read((sql) => sql.all<{ value: string }>(query, params));
    return rows.map(({ value }) => value);
  }

  return {
    ids: (filter) => {
      const { source, conditions, params } = selectMeetups(filter, builtInNames);
      return valuesOf(
        `SELECT m.id AS value FROM ${source} WHERE ${conditions.join(" AND ")}`,
        params,
      );
    },
    countLastImport: () => db.read((sql) => onlyRow(sql, LAST_IMPORT)),
    contentsOf: async (ids) => {
      const listed = [JSON.stringify(ids)];
      const rows = await db.read((sql) => sql.all<{ place: string; ids: string }>(PLACES, listed));
      return {
        places: rows.map((row) => ({ ...row, ids: JSON.parse(row.ids) })),
        friendIds: await valuesOf(FRIEND_IDS, listed),
      };
    },
  };
}
