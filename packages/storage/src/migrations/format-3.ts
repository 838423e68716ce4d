import type { Sql } from "../sql.ts";

const CHANGES = `
  ALTER TABLE friends ADD COLUMN birthday TEXT;

  -- When a restore last wrote the meetup. It keeps its own updatedAt, which may precede the last backup.
  ALTER TABLE meetups ADD COLUMN restoredAt TEXT;
  CREATE INDEX meetupsByRestore ON meetups (restoredAt, updatedAt) WHERE restoredAt NOT NULL;
`;

export const toFormat3 = (sql: Sql): Promise<void> => sql.exec(CHANGES);
