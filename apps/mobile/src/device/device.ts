import type { Device } from "@meetup/diary";
import { randomUUID } from "expo-crypto";
import type { Catalogue } from "../text/catalogue";
import { bookStyleOf } from "./backup/book-style";
import { connectToDatabase } from "./database";
import { noting } from "./failures/failure-log";
import { createPhotoFiles } from "./photos/photo-files";
import { createDatabaseFiles } from "./recovery/database-files";
import { createSetAsideFiles } from "./recovery/set-aside-files";
import { createReminders } from "./reminders/reminders";
import type { StoragePlace } from "./storage-place";
import { readTimeZone } from "./time-zone";

/** `text` is asked each time, as the language can change while the diary is open. */
export function createDevice({ name, photoRoot }: StoragePlace, text: () => Catalogue): Device {
  return {
    connect: () => connectToDatabase(name),
    databaseFiles: createDatabaseFiles(name),
    setAsideFiles: createSetAsideFiles(photoRoot),
    photoFiles: createPhotoFiles(photoRoot),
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
