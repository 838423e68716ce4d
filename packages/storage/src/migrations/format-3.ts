import type { Sql } from "../sql.ts";

const CHANGES = `
  ALTER TABLE friends ADD COLUMN birthday TEXT;

  -- When a restore last wrote the meetup. It keeps its own updatedAt, which may precede the last backup.
  ALTER TABLE meetups ADD COLUMN restoredAt TEXT;
  CREATE INDEX meetupsByRestore ON meetups (restoredAt, updatedAt) WHERE restoredAt NOT NULL;

  -- Where the device was at the last save, which tells whether that came before the meetup.
  ALTER TABLE meetups ADD COLUMN savedInZone TEXT;

  -- No foreign key: the record is of any kind, and a meetup's origin outlives it.
  CREATE TABLE origins (
    digest TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    recordId TEXT NOT NULL,
    friendIds TEXT NOT NULL,
    roughAsOf TEXT,
    gist TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- No foreign key, so that a meetup whose deletion is undone is listed again.
  CREATE TABLE lastImport (
    meetupId TEXT PRIMARY KEY NOT NULL,
    outcome TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
`;

export const toFormat3 = (sql: Sql): Promise<void> => sql.exec(CHANGES);
