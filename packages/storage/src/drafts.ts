import {
  friendDraftSchema,
  storedMeetupDraftSchema,
  type FriendDraft,
  type StoredMeetupDraft,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { writeReleasingFiles, type ReleasedFiles } from "./photos.ts";
import type { Sql } from "./sql.ts";

export interface DraftStore {
  get(meetupId: string): Promise<StoredMeetupDraft | null>;
  latestId(): Promise<string | null>;
  save(draft: StoredMeetupDraft): Promise<ReleasedFiles>;
  latestFriend(): Promise<FriendDraft | null>;
  saveFriend(draft: FriendDraft): Promise<void>;
  /** A meetup's or a friend's. */
  delete(id: string): Promise<ReleasedFiles>;
}

export function deleteDraft(sql: Sql, id: string): Promise<void> {
  return sql.run("DELETE FROM drafts WHERE id = ?", [id]);
}

const OF_MEETUP = "SELECT form FROM drafts WHERE id = ? AND kind = 'meetup'";
const LATEST = "SELECT id, form FROM drafts WHERE kind = ? ORDER BY rowid DESC LIMIT 1";

function putDraft(sql: Sql, kind: string, draft: StoredMeetupDraft | FriendDraft): Promise<void> {
  const values = [draft.id, kind, JSON.stringify(draft)];
  return sql.run("INSERT OR REPLACE INTO drafts (id, kind, form) VALUES (?, ?, ?)", values);
}

export function createDraftStore(db: Database): DraftStore {
  return {
    get: async (meetupId) => {
      const [row] = await db.read((sql) => sql.all<{ form: string }>(OF_MEETUP, [meetupId]));
      return row ? storedMeetupDraftSchema.parse(JSON.parse(row.form)) : null;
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
