import type { DiaryContents, Origin } from "@meetup/model";
import { openRepository } from "@meetup/storage";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { backupOf } from "./memory-backups.ts";
import { fillSmallDiary } from "./small-diary.ts";
import { openTestDiary, type TestDiary } from "./test-diary.ts";

export type ZipFiles = Record<string, Uint8Array>;

export interface DiaryState extends Omit<DiaryContents, "origins"> {
  files: ZipFiles;
}

async function contentsOf({ connection, diary }: TestDiary): Promise<DiaryContents> {
  await diary.reminders.settle();
  return (await openRepository(connection, new Date(0).toISOString())).contents.read();
}

/** Every record that a user can see and every photo file, for comparing two diaries. */
export async function stateOf(phone: TestDiary): Promise<DiaryState> {
  const { origins: _, ...records } = await contentsOf(phone);
  const files = [...phone.photoFiles.files].map(([fileUri, { bytes }]) => [fileUri, bytes]);
  return { ...records, files: Object.fromEntries(files) };
}

export const originsOf = async (phone: TestDiary): Promise<readonly Origin[]> =>
  (await contentsOf(phone)).origins;

export async function smallDiaryWithBackup(): Promise<TestDiary & { backup: Uint8Array }> {
  const phone = await openTestDiary();
  await fillSmallDiary(phone);
  return { ...phone, backup: await backupOf(phone.diary) };
}

/** Unzips and zips again, with another library than the app's. */
export function rezip(backup: Uint8Array, change: (files: ZipFiles) => ZipFiles): Uint8Array {
  return zipSync(change(unzipSync(backup)));
}

export function withJsonText(backup: Uint8Array, change: (text: string) => string): Uint8Array {
  return rezip(backup, ({ "diary.json": json = new Uint8Array(), ...photos }) => ({
    ...photos,
    "diary.json": strToU8(change(strFromU8(json))),
  }));
}

export function withJson(backup: Uint8Array, edit: (json: unknown) => void): Uint8Array {
  return withJsonText(backup, (text) => {
    const json: unknown = JSON.parse(text);
    edit(json);
    return JSON.stringify(json);
  });
}
