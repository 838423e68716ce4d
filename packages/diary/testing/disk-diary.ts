import { randomUUID } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import type { PhotoFiles } from "@meetup/files";
import { PHOTO_FOLDER } from "@meetup/model";
import { connectToSqlite } from "@meetup/storage/testing";
import type { Device } from "../src/index.ts";
import { createMemorySetAsideFiles, databaseFilesAt } from "./database-files.ts";
import { createMemoryCopyStore } from "./memory-card.ts";
import { createMemoryReminders } from "./memory-reminders.ts";
import { PLAIN_BOOK } from "./plain-book.ts";

export const databaseIn = (folder: string): string => join(folder, "diary.db");

function diskPhotoFiles(folder: string): PhotoFiles {
  const pathOf = (fileUri: string): string => join(folder, fileUri);
  mkdirSync(pathOf(PHOTO_FOLDER), { recursive: true });
  return {
    list: async () =>
      readdirSync(pathOf(PHOTO_FOLDER))
        .map((name) => `${PHOTO_FOLDER}/${name}`)
        .map((fileUri) => ({ fileUri, writtenAt: statSync(pathOf(fileUri)).mtimeMs })),
    read: async (fileUri) =>
      existsSync(pathOf(fileUri)) ? new Uint8Array(readFileSync(pathOf(fileUri))) : null,
    write: async (fileUri, bytes) => {
      writeFileSync(pathOf("unfinished"), bytes);
      renameSync(pathOf("unfinished"), pathOf(fileUri));
    },
    remove: async (fileUri) => rmSync(pathOf(fileUri), { force: true }),
  };
}

/** A device whose database and photos are real files in `folder`. Its clock stands still. */
export function diskDevice(folder: string): Device {
  const clock = (): number => Date.parse("2027-01-21T12:00:00.000Z");
  return {
    connect: async () => connectToSqlite(databaseIn(folder)),
    databaseFiles: databaseFilesAt(databaseIn(folder)),
    copyStore: createMemoryCopyStore(),
    setAsideFiles: createMemorySetAsideFiles(),
    photoFiles: diskPhotoFiles(folder),
    reminders: createMemoryReminders(clock),
    reminderText: (place) => `Memo for ${place}`,
    builtInNames: () => [],
    bookStyle: () => PLAIN_BOOK,
    clock,
    timeZone: () => "UTC",
    newId: randomUUID,
    noting: () => () => null,
  };
}
