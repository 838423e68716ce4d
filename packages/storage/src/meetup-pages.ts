import {
  withMatchesInView,
  wordsToMark,
  type MeetupCursor,
  type MeetupFilter,
  type MeetupSummary,
} from "@meetup/model";
import { SUMMARY_COLUMNS, toSummary, type SummaryRow } from "./meetup-columns.ts";
import { selectMeetups, type BuiltInNames } from "./meetup-filter.ts";
import type { Sql } from "./sql.ts";

export const PAGE_SIZE = 30;

/** A page starts at a key, not an offset, so the last page of ten years costs what the first does. */
export async function readMeetupPage(
  sql: Sql,
  builtInNames: BuiltInNames,
  filter: MeetupFilter,
  after: MeetupCursor | null,
  limit = PAGE_SIZE,
): Promise<MeetupSummary[]> {
  const { source, time, conditions, params, bind } = selectMeetups(filter, builtInNames);
  const [direction, beyond] = filter.order === "newest" ? ["DESC", "<"] : ["ASC", ">"];
  if (after) {
    const cursor = [after.startAt, after.createdAt, after.id].map(bind).join(", ");
    conditions.push(`(${time}, m.createdAt, m.id) ${beyond} (${cursor})`);
  }

  const words = wordsToMark(filter.search ?? "");
  const isInMemo =
    words.map((word) => `instr(m.foldedMemo, ${bind(word)})`).join(" OR ") || "false";
  const rows = await sql.all<SummaryRow & { matchedMemo: string | null }>(
    `SELECT ${SUMMARY_COLUMNS}, iif(${isInMemo}, m.memo, NULL) AS matchedMemo
     FROM ${source} WHERE ${conditions.join(" AND ")}
     ORDER BY ${time} ${direction}, m.createdAt ${direction}, m.id ${direction} LIMIT ${bind(limit)}`,
    params,
  );
  return rows.map(({ matchedMemo, ...row }) =>
    words.length === 0 ? toSummary(row) : withMatchesInView(toSummary(row), matchedMemo, words),
  );
}
