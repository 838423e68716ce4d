import { countSteps, createArchiveWriter, type FileSink, type Task } from "@meetup/files";
import type { Context } from "../context.ts";
import { runFileJob } from "../file-job.ts";
import { diaryStart, disownEarlierPhotos } from "../photos/photo-cleanup.ts";

/** Damaged databases that were set aside, and the photos that only they refer to. */
export interface SetAside {
  exists(): Promise<boolean>;
  /** One ZIP of the files as they are. Finishes the sink, or discards it on failure. */
  exportTo(sink: FileSink, task?: Task): Promise<void>;
  delete(): Promise<void>;
}

async function photosLeftBehind(context: Context): Promise<string[]> {
  const { repository, photoFiles } = context;
  const start = await diaryStart(context);
  const owned = new Set(await repository.photos.listFiles());
  return (await photoFiles.list())
    .filter(({ fileUri, writtenAt }) => writtenAt < start && !owned.has(fileUri))
    .map((file) => file.fileUri);
}

async function writeFiles(context: Context, sink: FileSink, task: Task): Promise<void> {
  const { setAsideFiles, photoFiles, clock } = context;
  const files = [
    ...(await setAsideFiles.list()).map((path) => ({ path, store: setAsideFiles })),
    ...(await photosLeftBehind(context)).map((path) => ({ path, store: photoFiles })),
  ];
  const archive = createArchiveWriter(sink, new Date(clock()));
  const step = countSteps(task, files.length);
  for (const { path, store } of files) {
    const bytes = await store.read(path);
    if (bytes) await archive.add(path, bytes, "stored");
    step();
  }
  await archive.finish();
}

export function createSetAside(context: Context): SetAside {
  const { setAsideFiles, photoRemover } = context;
  return {
    exists: async () => (await setAsideFiles.list()).length > 0,
    exportTo: (sink, callersTask = {}) =>
      runFileJob(context, sink, callersTask, (task) => writeFiles(context, sink, task)),
    delete: async () => {
      await photoRemover.removeUnowned(await photosLeftBehind(context));
      await setAsideFiles.clear();
      await disownEarlierPhotos(context).catch(context.noting("sweep"));
    },
  };
}
