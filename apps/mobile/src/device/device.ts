import type { Device } from "@meetup/diary";
import { randomUUID } from "expo-crypto";
import { reminderText } from "../text/reminders";
import { connectToDatabase } from "./database";
import { createPhotoFiles } from "./photos/photo-files";
import { createReminders } from "./reminders/reminders";

/** Where one diary keeps its things. Two diaries with different values never meet. */
export interface StoragePlace {
  name: string;
  photoRoot: readonly string[];
}

export function createDevice({ name, photoRoot }: StoragePlace): Device {
  return {
    connect: () => connectToDatabase(name),
    photoFiles: createPhotoFiles(photoRoot),
    reminders: createReminders(name),
    reminderText: reminderText.body,
    clock: () => Date.now(),
    newId: () => randomUUID(),
  };
}
