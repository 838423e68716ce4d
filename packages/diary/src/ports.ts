// What the diary needs from a device.

import type { SqlConnection } from "@meetup/storage";

export interface StoredFile {
  fileUri: string;
  /** Epoch milliseconds. */
  writtenAt: number;
}

/** Photo files, by their `fileUri`. */
export interface PhotoFiles {
  list(): Promise<StoredFile[]>;
  /** Null for a missing file. */
  read(fileUri: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** The file appears whole or not at all. */
  write(fileUri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A missing file is no error. */
  remove(fileUri: string): Promise<void>;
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
  photoFiles: PhotoFiles;
  reminders: Reminders;
  reminderText(place: string): string;
  /** Epoch milliseconds. */
  clock(): number;
  newId(): string;
}
