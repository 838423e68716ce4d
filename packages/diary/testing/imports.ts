import type { Task } from "@meetup/files";
import { NO_CHOICES, type Choices } from "@meetup/import";
import { daylioJson, type DaylioDay } from "@meetup/import/testing";
import { strToU8, zipSync } from "fflate";
import type { Diary, ImportAids, ImportReport, OpenImport } from "../src/index.ts";
import { memorySource } from "./memory-backups.ts";

/** Its resizer keeps the first four bytes, and can't open a file that starts with a zero. */
export const IMPORT_AIDS: ImportAids = {
  purposeName: ({ label }) => label,
  photoFrom: async (bytes) => ({
    name: "",
    takenAt: null,
    shrink: async () => {
      if (bytes[0] === 0) throw new Error("Not an image");
      return { bytes: bytes.slice(0, 4), format: "jpg", width: 1600, height: 1200 };
    },
    release: () => undefined,
  }),
};

export function daylioBackup(
  days: readonly DaylioDay[],
  groups: Record<string, string[]> = {},
  photos: Record<string, Uint8Array> = {},
): Uint8Array {
  const files = Object.entries(photos).map(([name, bytes]) => [
    `assets/photos/2024/3/${name}`,
    bytes,
  ]);
  return zipSync({
    "backup.daylio": strToU8(daylioJson(days, groups)),
    ...Object.fromEntries(files),
  });
}

export async function openFile(
  diary: Diary,
  content: string | Uint8Array,
  aids = IMPORT_AIDS,
): Promise<OpenImport> {
  const bytes = typeof content === "string" ? strToU8(content) : content;
  const opened = await diary.openImport(memorySource(bytes), aids);
  if (!opened) throw new Error("It is a backup");
  return opened;
}

/** With these people ticked, besides those who are by default. */
export const ticking = (...keys: string[]): Choices => ({
  ...NO_CHOICES,
  ticks: new Map(keys.map((key) => [key, true])),
});

export async function importInto(
  diary: Diary,
  content: string | Uint8Array,
  choices = NO_CHOICES,
  task?: Task,
): Promise<ImportReport> {
  return (await openFile(diary, content)).write(choices, task);
}
