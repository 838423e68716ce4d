import type { Context } from "../context.ts";
import type { BackupSink } from "../ports.ts";
import { DIARY_JSON, encodeDiary, pathOf } from "./diary-json.ts";
import { countSteps, type Task } from "./task.ts";
import { createArchiveWriter } from "./zip-writer.ts";

export interface BackupReport {
  friends: number;
  meetups: number;
  photos: number;
  /** Photos whose file could not be read. Their records are in the backup all the same. */
  missingPhotos: number;
}

async function writeArchive(
  { repository, photoFiles }: Context,
  sink: BackupSink,
  exportedAt: string,
  task: Task,
): Promise<BackupReport> {
  const contents = await repository.contents.read();
  const { friends, meetups, photos } = contents;
  const archive = createArchiveWriter(sink, new Date(exportedAt));
  const step = countSteps(task, 1 + photos.length);

  await archive.add(DIARY_JSON, encodeDiary(contents, exportedAt), "deflated");
  step();
  let missingPhotos = 0;
  for (const photo of photos) {
    const bytes = await photoFiles.read(photo.fileUri).catch(() => null);
    if (bytes?.length) await archive.add(pathOf(photo), bytes, "stored");
    else missingPhotos += 1;
    step();
  }
  await archive.finish();
  return {
    friends: friends.length,
    meetups: meetups.length,
    photos: photos.length - missingPhotos,
    missingPhotos,
  };
}

export async function backUp(
  context: Context,
  sink: BackupSink,
  task: Task,
): Promise<BackupReport> {
  const exportedAt = context.timestamp();
  try {
    const report = await writeArchive(context, sink, exportedAt, task);
    await sink.finish();
    // The file is good even if a full disk keeps its date from being noted.
    await context.repository.milestones.save("lastBackup", exportedAt).catch(() => undefined);
    return report;
  } catch (error) {
    await sink.discard().catch(() => undefined);
    throw error;
  }
}
