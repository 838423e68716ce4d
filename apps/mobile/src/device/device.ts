import type { Device } from "@meetup/diary";
import { randomUUID } from "expo-crypto";
import type { Catalogue } from "../text/catalogue";
import { bookStyleOf } from "./book-style";
import { createCopyStore } from "./copy/copy-store";
import { noting } from "./failures/failure-log";
import { createPhotoFiles } from "./photos/photo-files";
import { createReminders } from "./reminders/reminders";
import { readTimeZone } from "./settings/time-zone";
import { connectToDatabase } from "./storage/database";
import { createDatabaseFiles } from "./storage/database-files";
import { createSetAsideFiles } from "./storage/set-aside-files";
import type { StoragePlace } from "./storage/storage-place";

/** `text` is asked each time, as the language can change while the diary is open. */
export function createDevice({ name, photoRoot }: StoragePlace, text: () => Catalogue): Device {
  return {
    connect: () => connectToDatabase(name),
    databaseFiles: createDatabaseFiles(name),
    setAsideFiles: createSetAsideFiles(photoRoot),
    photoFiles: createPhotoFiles(photoRoot),
    copyStore: createCopyStore(name),
    reminders: createReminders(name, () => text().reminders.channel),
    reminderText: (place) => text().reminders.body(place),
    builtInNames: () => text().purposes.names,
    bookStyle: () => bookStyleOf(text()),
    clock: () => Date.now(),
    timeZone: readTimeZone,
    newId: () => randomUUID(),
    noting,
  };
}
