import { asOpenError, faultOf } from "@meetup/storage";
import type { Context } from "./context.ts";
import { disownEarlierPhotos } from "./photo-cleanup.ts";
import type { Device } from "./ports.ts";
import type { ReminderKeeper } from "./reminder-keeper.ts";
import type { Undo } from "./undo.ts";

/** Resolves to whether it did. Deleting rows reads them and needs room, so a fault prevents it. */
async function eraseRows({ repository, timestamp, noting }: Context): Promise<boolean> {
  try {
    // The first date is kept, so that a sweep still takes any photo that is missed now.
    await repository.erase((await repository.milestones.get("created")) ?? timestamp());
    return true;
  } catch (error) {
    if (faultOf(error) === null) throw error;
    noting("erase")(error);
    return false;
  }
}

async function eraseFiles(context: Context): Promise<void> {
  const { setAsideFiles, photoFiles, photoRemover, noting } = context;
  await disownEarlierPhotos(context).catch(noting("erase"));
  await setAsideFiles.clear().catch(noting("erase"));
  const files = (await photoFiles.list().catch(noting("erase"))) ?? [];
  await photoRemover.remove(files.map((file) => file.fileUri));
}

/** After an `OpenError` the diary is closed. After any other error nothing was deleted. */
export async function eraseDiary(
  context: Context,
  reminders: ReminderKeeper,
  undo: Undo,
): Promise<void> {
  const { repository, databaseFiles, connect, timestamp } = context;
  let isErased = await eraseRows(context);
  try {
    if (isErased) return;
    await repository.startOver(async () => {
      await databaseFiles.remove();
      isErased = true;
      return connect();
    }, timestamp());
  } catch (error) {
    throw asOpenError(error);
  } finally {
    if (isErased) {
      await undo.withdraw();
      await reminders.clear();
      await eraseFiles(context);
    }
  }
}

/** For a diary that won't open. The next `openDiary` is a first launch. */
export async function eraseClosedDiary(device: Device): Promise<void> {
  const { databaseFiles, setAsideFiles, photoFiles, reminders, noting } = device;
  await databaseFiles.remove();
  await setAsideFiles.clear();
  for (const { fileUri } of await photoFiles.list()) await photoFiles.remove(fileUri);
  await reminders.cancelAll().catch(noting("erase"));
}
