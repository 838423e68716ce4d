import { meetupDraftSchema, type MeetupDraft } from "@meetup/model";
import type { Database } from "./database.ts";
import { writeReleasingFiles, type ReleasedFiles } from "./photos.ts";
import type { Sql } from "./sql.ts";

export interface DraftStore {
  /** Without the friends and the purpose that were deleted since it was stored. */
  get(meetupId: string): Promise<MeetupDraft | null>;
  latestId(): Promise<string | null>;
  save(draft: MeetupDraft): Promise<ReleasedFiles>;
  delete(meetupId: string): Promise<ReleasedFiles>;
}

const LIVE_DRAFT = `
  SELECT json_set(form,
    '$.friendIds', json((SELECT json_group_array(value) FROM json_each(form, '$.friendIds')
                         WHERE value IN (SELECT id FROM friends))),
    '$.purposeId', coalesce((SELECT id FROM purposes WHERE id = form ->> 'purposeId'), '')
  ) AS form FROM drafts WHERE id = ? AND kind = 'meetup'`;

export function deleteDraft(sql: Sql, id: string): Promise<void> {
  return sql.run("DELETE FROM drafts WHERE id = ?", [id]);
}

export function createDraftStore(db: Database): DraftStore {
  return {
    get: async (meetupId) => {
      const [row] = await db.read((sql) => sql.all<{ form: string }>(LIVE_DRAFT, [meetupId]));
      return row ? meetupDraftSchema.parse(JSON.parse(row.form)) : null;
    },
    latestId: async () => {
      const query = "SELECT id FROM drafts WHERE kind = 'meetup' ORDER BY rowid DESC LIMIT 1";
      const [row] = await db.read((sql) => sql.all<{ id: string }>(query));
      return row?.id ?? null;
    },
    save: (draft) =>
      writeReleasingFiles(db, draft.id, (sql) =>
        sql.run("INSERT OR REPLACE INTO drafts (id, kind, form) VALUES (?, 'meetup', ?)", [
          draft.id,
          JSON.stringify(draft),
        ]),
      ),
    delete: (meetupId) => writeReleasingFiles(db, meetupId, (sql) => deleteDraft(sql, meetupId)),
  };
}
