import type { Sql } from "../sql.ts";
import { cleanLines, refoldText } from "./rewrite-text.ts";

const CHANGES = `
  ALTER TABLE profile ADD COLUMN showsMemories INTEGER NOT NULL DEFAULT 1;

  ALTER TABLE friends ADD COLUMN note TEXT NOT NULL DEFAULT '';
  ALTER TABLE friends ADD COLUMN archivedAt TEXT;
  ALTER TABLE friends ADD COLUMN restedOn TEXT;

  -- No foreign key: the first friend is gone, and the second may be deleted later.
  CREATE TABLE friendMerges (
    friendId TEXT PRIMARY KEY NOT NULL,
    intoId TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX meetupsInOrder ON meetups (startAt, createdAt, id);
  CREATE INDEX meetupsByChange ON meetups (updatedAt);

  ALTER TABLE drafts RENAME COLUMN meetupId TO id;
  ALTER TABLE drafts ADD COLUMN kind TEXT NOT NULL DEFAULT 'meetup';

  -- Format 1 did not note what the user had set, so whatever differs from its defaults counts.
  INSERT INTO milestones (name, at) SELECT 'characterSet', createdAt FROM profile
    WHERE (name, colorIndex, faceIndex) <> ('Me', 1, 0);
  INSERT INTO milestones (name, at) SELECT 'remindersSet', createdAt FROM profile
    WHERE (reminderEnabled, reminderDelayHours) <> (1, 3);
`;

export async function toFormat2(sql: Sql): Promise<void> {
  await sql.exec(CHANGES);
  await cleanLines(sql);
  await refoldText(sql);
}
