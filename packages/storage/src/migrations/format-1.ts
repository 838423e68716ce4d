import type { Sql } from "../sql.ts";

const SCHEMA = `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    colorIndex INTEGER NOT NULL,
    faceIndex INTEGER NOT NULL,
    reminderEnabled INTEGER NOT NULL,
    reminderDelayHours INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE friends (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    colorIndex INTEGER NOT NULL,
    faceIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    foldedName TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE purposes (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    builtIn INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    foldedLabel TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE meetups (
    id TEXT PRIMARY KEY NOT NULL,
    startAt TEXT NOT NULL,
    dateKey TEXT GENERATED ALWAYS AS (substr(startAt, 1, 10)) VIRTUAL,
    place TEXT NOT NULL,
    purposeId TEXT NOT NULL REFERENCES purposes (id),
    reminderId TEXT,
    reminderState TEXT NOT NULL DEFAULT 'none'
      CHECK (reminderState IN ('none', 'scheduled', 'cancelled', 'fired')),
    reminderAt REAL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    foldedPlace TEXT NOT NULL,
    foldedMemo TEXT NOT NULL,
    memo TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX meetupsByTime ON meetups (startAt, id);
  CREATE INDEX meetupsByPurpose ON meetups (purposeId, startAt);
  CREATE INDEX meetupsByPlace ON meetups (foldedPlace, startAt, place);
  CREATE INDEX meetupsScheduled ON meetups (reminderAt) WHERE reminderState = 'scheduled';

  -- startAt is copied here so that a friend's counts need no join; the cascade keeps it true.
  CREATE TABLE meetupFriends (
    meetupId TEXT NOT NULL,
    friendId TEXT NOT NULL REFERENCES friends (id) ON DELETE CASCADE,
    startAt TEXT NOT NULL,
    PRIMARY KEY (meetupId, friendId),
    FOREIGN KEY (startAt, meetupId) REFERENCES meetups (startAt, id)
      ON UPDATE CASCADE ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX meetupFriendsByFriend ON meetupFriends (friendId, startAt, meetupId);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    meetupId TEXT NOT NULL REFERENCES meetups (id) ON DELETE CASCADE,
    fileUri TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    "order" INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX photosByMeetup ON photos (meetupId, "order");

  -- No foreign key: a new meetup has a draft before it has a row. The highest rowid is the latest.
  CREATE TABLE drafts (meetupId TEXT NOT NULL UNIQUE, form TEXT NOT NULL) STRICT;

  CREATE TABLE milestones (name TEXT PRIMARY KEY NOT NULL, at TEXT NOT NULL) STRICT;
  `;

export const toFormat1 = (sql: Sql): Promise<void> => sql.exec(SCHEMA);
