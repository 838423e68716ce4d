import type { DiaryContents } from "@meetup/model";
import { openRepository } from "@meetup/storage";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { backupOf } from "./memory-backups.ts";
import { fillSmallDiary } from "./small-diary.ts";
import { openTestDiary, type TestDiary } from "./test-diary.ts";

export type ZipFiles = Record<string, Uint8Array>;

export interface DiaryState extends DiaryContents {
  files: ZipFiles;
}

/** Every record and every photo file, for comparing two diaries. */
export async function stateOf({ connection, photoFiles, diary }: TestDiary): Promise<DiaryState> {
  await diary.reminders.settle();
  const repository = await openRepository(connection, new Date(0).toISOString());
  const files = [...photoFiles.files].map(([fileUri, { bytes }]) => [fileUri, bytes]);
  return { ...(await repository.contents.read()), files: Object.fromEntries(files) };
}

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
