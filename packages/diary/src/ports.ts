// What the diary needs from a device.

import type { BookStyle, Folder } from "@meetup/backup";
import type { FileSink, FileSource, PhotoFiles } from "@meetup/files";
import type { TimeZone } from "@meetup/model";
import type { DatabaseImage, SqlConnection } from "@meetup/storage";

/** The database's own files, for when SQLite can't read them. */
export interface DatabaseFiles {
  /** Null for a missing file. */
  open(file: keyof DatabaseImage): Promise<FileSource | null>;
  /** Only while the database is closed. */
  remove(): Promise<void>;
  /** An empty file beside the database, which says that deleting all data has begun. */
  eraseMark: { isSet(): Promise<boolean>; set(): Promise<void>; clear(): Promise<void> };
}

/** Where damaged databases are set aside, by path. */
export interface SetAsideFiles extends Omit<PhotoFiles, "list"> {
  list(): Promise<string[]>;
  /** These two read and write in parts, as a database may not fit in memory. */
  open(path: string): Promise<FileSource | null>;
  create(path: string): Promise<FileSink>;
  clear(): Promise<void>;
}

export interface PickedFolder extends Folder {
  /** Makes it the `CopyStore`'s folder. */
  remember(): Promise<void>;
}

/** This installation's notes on the copy that it keeps. No backup or transfer carries them. */
export interface CopyStore {
  folder(): Promise<Folder>;
  /** Null for a missing note. */
  read(name: string): Promise<string | null>;
  /** The note changes whole or not at all. */
  write(name: string, text: string): Promise<void>;
  /** Forgets the notes and the folder, and leaves what is in the folder. */
  clear(): Promise<void>;
}

export type Permission = "granted" | "denied" | "undetermined";

export interface SystemReminder {
  reminderId: string;
  meetupId: string;
  /** Epoch milliseconds. */
  fireAt: number;
  text: string;
}

export interface Reminders {
  /** The reminder's id, or null without permission. */
  schedule(meetupId: string, fireAt: number, text: string): Promise<string | null>;
  /** Both also dismiss a notification that is already showing. */
  cancel(reminderId: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  pending(): Promise<SystemReminder[]>;
  showing(): Promise<SystemReminder[]>;
}

export interface Device {
  connect(): Promise<SqlConnection>;
  databaseFiles: DatabaseFiles;
  setAsideFiles: SetAsideFiles;
  photoFiles: PhotoFiles;
  copyStore: CopyStore;
  reminders: Reminders;
  reminderText(place: string): string;
  /** What the built-in purposes are shown as, in their order. Empty leaves their stored labels. */
  builtInNames(): readonly string[];
  /** Asked for at each backup. */
  bookStyle(): BookStyle;
  /** Epoch milliseconds. */
  clock(): number;
  /** Where the device is at this moment. */
  timeZone(): TimeZone;
  newId(): string;
  /** For `.catch`: keeps the cause of a failure that the diary carries on after. */
  noting(during: string): (error: unknown) => null;
}
