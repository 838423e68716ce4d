import {
  draftOfMeetup,
  recentSpan,
  spanOfDays,
  type Activity,
  type DateKey,
  type EditedMeetup,
  type LatestMeetup,
  type MeetupCursor,
  type MeetupDetail,
  type MeetupFilter,
  type MeetupMark,
  type MeetupSummary,
  type SavedMeetup,
  type TimeZone,
  type WallSpan,
  type WallTime,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { createBrowsingReads, type BrowsingReads } from "./meetup-browsing.ts";
import {
  FRIENDS_JSON,
  IN_ORDER,
  parseFriends,
  PURPOSE_LABEL,
  SUMMARY_COLUMNS,
  toSummary,
  type SummaryRow,
} from "./meetup-columns.ts";
import type { BuiltInNames } from "./meetup-filter.ts";
import { readMeetupPage } from "./meetup-pages.ts";
import { createSelectingReads, type SelectingReads } from "./meetup-selecting.ts";
import { readPossiblePlans } from "./passed-plans.ts";
import { onlyRow, type Sql } from "./sql.ts";
import { readLatest, readPlaces } from "./suggestions.ts";
import { meetupTable } from "./tables.ts";

/** Each of these is one query, and `forEditor` is two. */
export interface MeetupReads extends BrowsingReads, SelectingReads {
  list(filter: MeetupFilter, after: MeetupCursor | null, limit?: number): Promise<MeetupSummary[]>;
  get(id: string): Promise<MeetupDetail | null>;
  forEditor(id: string): Promise<EditedMeetup>;
  onDay(day: DateKey): Promise<MeetupSummary[]>;
  /** In time order, for the calendar. */
  marks(span: WallSpan): Promise<MeetupMark[]>;
  /** In time order: those that may have been saved before their time, for `isPassedPlan` to judge. */
  possiblePlans(span: WallSpan, zone: TimeZone): Promise<(MeetupSummary & SavedMeetup)[]>;
  activity(now: WallTime): Promise<Activity>;
  /** The last few that have begun, newest first. */
  latest(now: WallTime): Promise<LatestMeetup[]>;
  /** Places used before that contain `typed`: those that start with it first, then the latest. */
  places(typed: string): Promise<string[]>;
}

const IN_SPAN = `FROM meetups m WHERE m.startAt BETWEEN ? AND ? ${IN_ORDER}`;

const PHOTO_JSON = "json_object('id', id, 'fileUri', fileUri, 'width', width, 'height', height)";

const DETAIL = `
  SELECT m.*, ${PURPOSE_LABEL}, ${FRIENDS_JSON}, (
    SELECT json_group_array(${PHOTO_JSON} ORDER BY "order")
    FROM photos WHERE meetupId = m.id
  ) AS photos FROM (SELECT ${meetupTable.columns} FROM meetups WHERE id = ?) m`;

const MARKS = `
  SELECT m.startAt, (SELECT count(*) FROM photos WHERE meetupId = m.id) AS photoCount,
    (SELECT ${PHOTO_JSON} FROM photos WHERE meetupId = m.id ORDER BY "order" LIMIT 1) AS cover,
    ${FRIENDS_JSON} ${IN_SPAN}`;

const ACTIVITY = `
  SELECT (SELECT count(*) FROM meetups WHERE startAt BETWEEN ?1 AND ?2) AS recentCount,
    EXISTS (SELECT 1 FROM meetups WHERE startAt <= ?2) AS metBefore`;

const CHOICES = `
  SELECT json_object(
    'friendIds', json((SELECT json_group_array(id) FROM friends)),
    'purposeIds', json((SELECT json_group_array(id) FROM purposes)),
    'merges', json((
      SELECT json_group_array(json_object('friendId', friendId, 'intoId', intoId)) FROM friendMerges))
  ) AS choices`;

type DetailRow = Omit<MeetupDetail, "friends" | "photos"> & { friends: string; photos: string };
type MarkRow = { startAt: WallTime; photoCount: number; cover: string | null; friends: string };

async function readMeetup(sql: Sql, id: string): Promise<MeetupDetail | null> {
  const [row] = await sql.all<DetailRow>(DETAIL, [id]);
  if (!row) return null;
  return { ...row, friends: parseFriends(row.friends), photos: JSON.parse(row.photos) };
}

export async function readEditedMeetup(sql: Sql, id: string): Promise<EditedMeetup> {
  const meetup = await readMeetup(sql, id);
  const { choices } = await onlyRow<{ choices: string }>(sql, CHOICES);
  return { stored: meetup && draftOfMeetup(meetup), choices: JSON.parse(choices) };
}

export function createMeetupReads(db: Database, builtInNames: BuiltInNames): MeetupReads {
  return {
    ...createBrowsingReads(db, builtInNames),
    ...createSelectingReads(db, builtInNames),
    list: (filter, after, limit) =>
      db.read((sql) => readMeetupPage(sql, builtInNames, filter, after, limit)),
    get: (id) => db.read((sql) => readMeetup(sql, id)),
    forEditor: (id) => db.read((sql) => readEditedMeetup(sql, id)),
    onDay: async (day) => {
      const { from, to } = spanOfDays(day, day);
      const query = `SELECT ${SUMMARY_COLUMNS} ${IN_SPAN}`;
      return (await db.read((sql) => sql.all<SummaryRow>(query, [from, to]))).map(toSummary);
    },
    marks: async ({ from, to }) => {
      const rows = await db.read((sql) => sql.all<MarkRow>(MARKS, [from, to]));
      return rows.map(({ startAt, photoCount, cover, friends }) => ({
        startAt,
        photoCount,
        cover: cover === null ? null : JSON.parse(cover),
        friends: parseFriends(friends),
      }));
    },
    possiblePlans: (span, zone) => db.read((sql) => readPossiblePlans(sql, span, zone)),
    activity: async (now) => {
      const { from, to } = recentSpan(now);
      const row = await db.read((sql) =>
        onlyRow<Record<keyof Activity, number>>(sql, ACTIVITY, [from, to]),
      );
      return { recentCount: row.recentCount, metBefore: row.metBefore === 1 };
    },
    latest: (now) => db.read((sql) => readLatest(sql, now)),
    places: (typed) => db.read((sql) => readPlaces(sql, typed)),
  };
}
