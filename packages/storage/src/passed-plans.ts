import {
  wallTimeAt,
  type MeetupSummary,
  type SavedMeetup,
  type TimeZone,
  type WallSpan,
} from "@meetup/model";
import { IN_ORDER, SUMMARY_COLUMNS, toSummary, type SummaryRow } from "./meetup-columns.ts";
import type { Sql } from "./sql.ts";

// No zone is more than 12 hours behind UTC, so a later save came after the start wherever it was.
const PERHAPS_SAVED_AHEAD = `
  SELECT ${SUMMARY_COLUMNS}, m.updatedAt, m.savedInZone FROM meetups m
  WHERE m.startAt BETWEEN ? AND ? AND julianday(m.updatedAt) < julianday(m.startAt, '+12 hours')
  ${IN_ORDER}`;

type Row = SummaryRow & { updatedAt: string; savedInZone: TimeZone | null };

/** `zone` stands in for that of an imported or restored meetup, which is unknown. */
export async function readPossiblePlans(
  sql: Sql,
  { from, to }: WallSpan,
  zone: TimeZone,
): Promise<(MeetupSummary & SavedMeetup)[]> {
  const rows = await sql.all<Row>(PERHAPS_SAVED_AHEAD, [from, to]);
  return rows.map(({ updatedAt, savedInZone, ...row }) => ({
    ...toSummary(row),
    savedAt: wallTimeAt(Date.parse(updatedAt), savedInZone ?? zone),
    hasPhotos: row.coverUri !== null,
  }));
}
