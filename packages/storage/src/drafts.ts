import {
  friendDraftSchema,
  meetupDraftSchema,
  type FriendDraft,
  type MeetupDraft,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { writeReleasingFiles, type ReleasedFiles } from "./photos.ts";
import type { Sql } from "./sql.ts";

export interface DraftStore {
  /** Without what was deleted since it was stored, and with merged friends as who they are now. */
  get(meetupId: string): Promise<MeetupDraft | null>;
  latestId(): Promise<string | null>;
  save(draft: MeetupDraft): Promise<ReleasedFiles>;
  latestFriend(): Promise<FriendDraft | null>;
  saveFriend(draft: FriendDraft): Promise<void>;
  /** A meetup's or a friend's. */
  delete(id: string): Promise<ReleasedFiles>;
}

const FRIENDS_NOW = `
  SELECT coalesce(
    (SELECT id FROM friends WHERE id = value),
    (SELECT id FROM friendMerges JOIN friends ON id = intoId WHERE friendId = value)
  ) AS id FROM json_each(form, '$.friendIds')`;

const LIVE_DRAFT = `
  SELECT json_set(form,
    '$.friendIds', json((SELECT json_group_array(DISTINCT id) FROM (${FRIENDS_NOW}) WHERE id NOTNULL)),
    '$.purposeId', coalesce((SELECT id FROM purposes WHERE id = form ->> 'purposeId'), '')
  ) AS form FROM drafts WHERE id = ? AND kind = 'meetup'`;

export function deleteDraft(sql: Sql, id: string): Promise<void> {
  return sql.run("DELETE FROM drafts WHERE id = ?", [id]);
}

const LATEST = "SELECT id, form FROM drafts WHERE kind = ? ORDER BY rowid DESC LIMIT 1";

function putDraft(sql: Sql, kind: string, draft: MeetupDraft | FriendDraft): Promise<void> {
  const values = [draft.id, kind, JSON.stringify(draft)];
  return sql.run("INSERT OR REPLACE INTO drafts (id, kind, form) VALUES (?, ?, ?)", values);
}

export function createDraftStore(db: Database): DraftStore {
  return {
    get: async (meetupId) => {
      const [row] = await db.read((sql) => sql.all<{ form: string }>(LIVE_DRAFT, [meetupId]));
      return row ? meetupDraftSchema.parse(JSON.parse(row.form)) : null;
    },
    latestId: async () => {
      const [row] = await db.read((sql) => sql.all<{ id: string }>(LATEST, ["meetup"]));
      return row?.id ?? null;
    },
    save: (draft) => writeReleasingFiles(db, draft.id, (sql) => putDraft(sql, "meetup", draft)),
    latestFriend: async () => {
      const [row] = await db.read((sql) => sql.all<{ form: string }>(LATEST, ["friend"]));
      return row ? friendDraftSchema.parse(JSON.parse(row.form)) : null;
    },
    saveFriend: (draft) => db.write((sql) => putDraft(sql, "friend", draft)),
    delete: (id) => writeReleasingFiles(db, id, (sql) => deleteDraft(sql, id)),
  };
}
