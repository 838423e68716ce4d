import {
  addDays,
  MOST_UNFOLDED_PLANS,
  yearOf,
  type DateKey,
  type MeetupSummary,
  type MonthKey,
  type Plans,
  type WallTime,
} from "@meetup/model";
import type { Database } from "./database.ts";
import {
  FRIENDS_JSON,
  IN_ORDER,
  parseFriends,
  SUMMARY_COLUMNS,
  toSummary,
  type SummaryRow,
} from "./meetup-columns.ts";
import { selectMeetups, type BuiltInNames } from "./meetup-filter.ts";
import { onlyRow } from "./sql.ts";

/** What stands around the rows of the Meetups list. Each of these is one query. */
export interface BrowsingReads {
  /** Null for a diary with no meetup at all. */
  plans(now: WallTime): Promise<Plans | null>;
  /** A meetup on this date in an earlier year: one with a photo, else with a memo, else the latest. */
  memory(today: DateKey): Promise<MeetupSummary | null>;
  /** Those that have a match, the earliest first. */
  months(search: string): Promise<MonthKey[]>;
  countMatches(search: string): Promise<number>;
  /** In a search of several words, those that no meetup has, as they were typed. */
  unmatchedWords(search: string): Promise<string[]>;
  /** False for a meetup that doesn't exist. */
  isHiddenBy(search: string, id: string): Promise<boolean>;
}

// The outer join gives a row even when nothing is planned.
const PLANS = `
  SELECT total.*, ${FRIENDS_JSON} FROM (
    SELECT count(*) AS count, EXISTS (SELECT 1 FROM meetups) AS hasMeetups
    FROM meetups WHERE startAt > ?1
  ) total LEFT JOIN meetups m ON m.startAt > ?1 ${IN_ORDER} LIMIT ${MOST_UNFOLDED_PLANS + 1}`;

type PlanRow = { count: number; hasMeetups: number; friends: string };

// One look-up in the time index for each year of the diary.
const MEMORY = `
  WITH RECURSIVE earlier (year) AS (
    SELECT ?1 - 1 FROM profile WHERE showsMemories
    UNION ALL SELECT year - 1 FROM earlier
    WHERE year > (SELECT CAST(min(startAt) AS INTEGER) FROM meetups)
  )
  SELECT ${SUMMARY_COLUMNS} FROM earlier CROSS JOIN meetups m
    ON m.startAt BETWEEN format('%d%sT00:00', year, ?2) AND format('%d%sT23:59', year, ?3)
  WHERE NOT EXISTS (
    SELECT 1 FROM meetupFriends link JOIN friends f ON f.id = link.friendId
    WHERE link.meetupId = m.id AND f.archivedAt IS NOT NULL)
  ORDER BY coverUri IS NULL, m.memo = '', m.startAt DESC, m.createdAt, m.id LIMIT 1`;

export function createBrowsingReads(db: Database, builtInNames: BuiltInNames): BrowsingReads {
  return {
    plans: async (now) => {
      const rows = await db.read((sql) => sql.all<PlanRow>(PLANS, [now]));
      const [first] = rows;
      if (!first?.hasMeetups) return null;
      const friends = rows.flatMap((row) => parseFriends(row.friends));
      return { count: first.count, friends: [...new Map(friends.map((f) => [f.id, f])).values()] };
    },
    memory: async (today) => {
      const date = today.slice(4);
      // In a common year, the 28th also stands for 29 February.
      const lastDate = addDays(today, 1).endsWith("-03-01") ? "-02-29" : date;
      const params = [yearOf(today), date, lastDate];
      const [row] = await db.read((sql) => sql.all<SummaryRow>(MEMORY, params));
      return row ? toSummary(row) : null;
    },
    months: async (search) => {
      const { conditions, params } = selectMeetups({ search }, builtInNames);
      // From each month's first match it leaps to the next month, which as text lies after a "~".
      const query = `
        WITH RECURSIVE found (month) AS (
          SELECT '0' UNION ALL SELECT (
            SELECT substr(m.startAt, 1, 7) FROM meetups m
            WHERE m.startAt > month || '~' AND ${conditions.join(" AND ")}
            ORDER BY m.startAt LIMIT 1
          ) FROM found WHERE month IS NOT NULL
        )
        SELECT month FROM found WHERE month > '0'`;
      const rows = await db.read((sql) => sql.all<{ month: MonthKey }>(query, params));
      return rows.map(({ month }) => month);
    },
    countMatches: async (search) => {
      const { conditions, params } = selectMeetups({ search }, builtInNames);
      const query = `SELECT count(*) AS count FROM meetups m WHERE ${conditions.join(" AND ")}`;
      return (await db.read((sql) => onlyRow<{ count: number }>(sql, query, params))).count;
    },
    unmatchedWords: async (search) => {
      const { terms, params } = selectMeetups({ search }, builtInNames);
      if (terms.length < 2) return [];
      const query = terms
        .map(
          ({ condition }) => `SELECT EXISTS (SELECT 1 FROM meetups m WHERE ${condition}) AS found`,
        )
        .join(" UNION ALL ");
      const rows = await db.read((sql) => sql.all<{ found: 0 | 1 }>(query, params));
      return terms.filter((_, index) => !rows[index]?.found).map(({ typed }) => typed);
    },
    isHiddenBy: async (search, id) => {
      const { conditions, params, bind } = selectMeetups({ search }, builtInNames);
      const query = `SELECT 1 FROM meetups m
        WHERE m.id = ${bind(id)} AND NOT (${conditions.join(" AND ")})`;
      return (await db.read((sql) => sql.all(query, params))).length > 0;
    },
  };
}
