import type { DiaryContents } from "@meetup/model";
import type { Sql } from "../sql.ts";
import { profileTable, putRecords } from "../tables.ts";
import type { DeviceRows } from "./salvage.ts";

const DRAFTS = `
  INSERT OR IGNORE INTO drafts (id, kind, form)
  SELECT value ->> 'id', coalesce(value ->> 'kind', 'meetup'), value ->> 'form'
  FROM json_each(?) WHERE json_valid(value ->> 'form')`;

// A new database has its own `created`, which so stays, and the damaged one is its earlier diary.
const MILESTONES = `
  INSERT OR IGNORE INTO milestones (name, at)
  SELECT value ->> 'name', value ->> 'at' FROM json_each(?)
  WHERE date(value ->> 'at') NOT NULL AND value ->> 'name' <> 'earlierDiaryDeleted'`;

/** Puts what was salvaged into a new database. Doing it twice changes nothing. */
export async function refill(sql: Sql, contents: DiaryContents, rows: DeviceRows): Promise<void> {
  await profileTable.put(sql, [contents.profile]);
  await putRecords(sql, contents);
  await sql.run(DRAFTS, [JSON.stringify(rows.drafts)]);
  await sql.run(MILESTONES, [JSON.stringify(rows.milestones)]);
}
