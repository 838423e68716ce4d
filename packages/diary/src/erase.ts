import type { SqlConnection } from "@meetup/storage";
import type { Device } from "./ports.ts";

/**
 * Deletes all data, so that the next `openDiary` is a first launch. It never reads the database and
 * needs no room. If it fails or the app is killed, that `openDiary` finishes it.
 */
export async function eraseClosedDiary(device: Device): Promise<void> {
  const { databaseFiles, setAsideFiles, photoFiles, reminders, noting } = device;
  let isMarked = false;

  // A full disk may have no room for the mark until something has gone, so each step tries again.
  async function step<Result>(work: () => Promise<Result>): Promise<Result> {
    isMarked ||= await databaseFiles.eraseMark.set().then(
      () => true,
      () => false,
    );
    return work();
  }

  await step(device.copyStore.clear);
  for (const { fileUri } of await step(photoFiles.list))
    await step(() => photoFiles.remove(fileUri));
  await step(setAsideFiles.clear);
  // The next launch cancels any reminder that has no meetup.
  await step(reminders.cancelAll).catch(noting("erase"));
  // Last, so that nothing outlives the database even without the mark.
  await step(databaseFiles.remove);
  await databaseFiles.eraseMark.clear();
}

/** Null if it found a deletion of all data that was cut short, and finished that instead. */
export async function connectOrFinishErase(device: Device): Promise<SqlConnection | null> {
  // Connecting comes first, since in a browser another tab may own the files.
  const connection = await device.connect();
  const isMarked = await device.databaseFiles.eraseMark.isSet().catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  if (!isMarked) return connection;
  await connection.close();
  await eraseClosedDiary(device);
  return null;
}
