import {
  searchWords,
  type MeetupCursor,
  type MeetupFilter,
  type MeetupSummary,
} from "@meetup/model";
import { SUMMARY_COLUMNS, toSummary, type SummaryRow } from "./meetup-columns.ts";
import type { Sql, SqlValue } from "./sql.ts";

export const PAGE_SIZE = 30;

// The first EXISTS runs once, and spares a look-up per meetup when no friend has the word.
function matchesWord(word: string): string {
  const friendIds = `SELECT id FROM friends WHERE instr(foldedName, ${word})`;
  return `(instr(m.foldedPlace, ${word}) OR instr(m.foldedMemo, ${word})
    OR +m.purposeId IN (SELECT id FROM purposes WHERE instr(foldedLabel, ${word}))
    OR (EXISTS (${friendIds}) AND EXISTS (
      SELECT 1 FROM meetupFriends WHERE meetupId = m.id AND +friendId IN (${friendIds}))))`;
}

/** A page starts at a key, not an offset, so the last page of ten years costs what the first does. */
export async function readMeetupPage(
  sql: Sql,
  { order, search = "", friendId, purposeId, span }: MeetupFilter,
  after: MeetupCursor | null,
  limit = PAGE_SIZE,
): Promise<MeetupSummary[]> {
  const params: SqlValue[] = [];
  const bind = (value: SqlValue): string => `?${params.push(value)}`;

  // A friend's meetups are walked along that friend's own index.
  const [source, time] =
    friendId === undefined
      ? ["meetups m", "m.startAt"]
      : ["meetupFriends own CROSS JOIN meetups m ON m.id = own.meetupId", "own.startAt"];
  const [direction, beyond] = order === "newest" ? ["DESC", "<"] : ["ASC", ">"];

  const conditions = searchWords(search).map((word) => matchesWord(bind(word)));
  if (friendId !== undefined) conditions.push(`own.friendId = ${bind(friendId)}`);
  if (purposeId !== undefined) conditions.push(`m.purposeId = ${bind(purposeId)}`);
  if (span) conditions.push(`${time} BETWEEN ${bind(span.from)} AND ${bind(span.to)}`);
  if (after) {
    const cursor = [after.startAt, after.createdAt, after.id].map(bind).join(", ");
    conditions.push(`(${time}, m.createdAt, m.id) ${beyond} (${cursor})`);
  }

  const rows = await sql.all<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${source} WHERE ${conditions.join(" AND ") || "true"}
     ORDER BY ${time} ${direction}, m.createdAt ${direction}, m.id ${direction} LIMIT ${bind(limit)}`,
    params,
  );
  return rows.map(toSummary);
}
