import {
  countSteps,
  createArchiveWriter,
  FILE_LIMITS,
  type FileSink,
  type PhotoFiles,
  type Task,
} from "@meetup/files";
import { wallTimeAt, type TimeZone } from "@meetup/model";
import type { Losses } from "@meetup/storage";
import { DIARY_JSON, encodeDiary } from "./format/diary-json.ts";
import type { Flaw } from "./mend/flaws.ts";
import { mendContents, type RawContents } from "./mend/mend.ts";
import { healthOf } from "./photo-health.ts";
import type { BookStyle } from "./readable/book-style.ts";
import { readableFiles } from "./readable/readable-files.ts";

export interface BackupReport {
  friends: number;
  meetups: number;
  /** With a file in the backup. */
  photos: number;
  flaws: Flaw[];
  /** Only if the database is damaged. */
  losses?: Losses;
}

interface DiaryToArchive {
  contents: RawContents;
  photoFiles: Pick<PhotoFiles, "read">;
  exportedAt: string;
  bookStyle(): BookStyle;
  timeZone(): TimeZone;
  noting(during: string): (error: unknown) => null;
}

/** Writes only what a restore accepts, and reports the rest. The caller finishes the sink. */
export async function writeArchive(
  { contents: raw, photoFiles, exportedAt, bookStyle, timeZone, noting }: DiaryToArchive,
  sink: FileSink,
  task: Task,
): Promise<BackupReport> {
  const { contents, flaws } = mendContents(raw, exportedAt);
  const archive = createArchiveWriter(sink, new Date(exportedAt));
  const step = countSteps(task, 1 + contents.photos.length);

  const json = encodeDiary(contents, exportedAt);
  if (json.length > FILE_LIMITS.jsonBytes) throw new Error("The diary is too large to restore");
  await archive.add(DIARY_JSON, json, "deflated");
  step();

  const meetups = new Map(contents.meetups.map((meetup) => [meetup.id, meetup]));
  const carried = new Set<string>();
  for (const { fileUri, meetupId } of contents.photos) {
    const bytes = await photoFiles.read(fileUri).catch(noting("backup"));
    const health = bytes && bytes.length <= FILE_LIMITS.photoBytes ? healthOf(bytes) : "blank";
    if (bytes && health !== "blank") {
      await archive.add(fileUri, bytes, "stored");
      carried.add(fileUri);
    }
    if (health !== "sound") {
      const { place = "", startAt = null } = meetups.get(meetupId) ?? {};
      const fate = health === "blank" ? "missing" : "damaged";
      flaws.push({ kind: "photos", fate, name: place, startAt });
    }
    step();
  }
  const photos = contents.photos.filter(({ fileUri }) => carried.has(fileUri));
  const madeAt = wallTimeAt(Date.parse(exportedAt), timeZone());
  // Deflating them would take longer than writing them.
  for (const [name, bytes] of readableFiles({ ...contents, photos }, madeAt, bookStyle())) {
    await archive.add(name, bytes, "stored");
  }
  await archive.finish();
  return { friends: contents.friends.length, meetups: meetups.size, photos: carried.size, flaws };
}
