import type { Device } from "@meetup/diary";
import { randomUUID } from "expo-crypto";
import { connectToDatabase } from "./database";
import { createPhotoFiles } from "./photo-files";

/** Where one diary keeps its things. Two diaries with different values never meet. */
export interface StoragePlace {
  name: string;
  photoRoot: readonly string[];
}

export function createDevice({ name, photoRoot }: StoragePlace): Device {
  return {
    connect: () => connectToDatabase(name),
    photoFiles: createPhotoFiles(photoRoot),
    reminders: {
      schedule: async () => null,
      cancel: async () => undefined,
      cancelAll: async () => undefined,
      permission: async () => "denied",
      requestPermission: async () => "denied",
      pending: async () => [],
      showing: async () => [],
    },
    reminderText: (place) => place,
    clock: () => Date.now(),
    newId: () => randomUUID(),
  };
}
