import { faultOf, salvage, type DatabaseImage, type Losses, type Salvage } from "@meetup/storage";
import type { Flaw } from "../backup/flaws.ts";
import { mendContents, type RawContents } from "../backup/mend.ts";
import type { Context } from "../context.ts";
import type { Device } from "../ports.ts";
import { sizeOf } from "./photo-size.ts";

/** What a repaired diary has, and what it lacks. */
export interface RepairReport {
  friends: number;
  meetups: number;
  photos: number;
  flaws: Flaw[];
  losses: Losses;
}

/** A file that exists from when a diary is set aside until it is repaired. It holds the folder's number. */
export const UNFINISHED_REPAIR = "unfinished";

const mainIn = (folder: number): string => `${folder}/diary.db`;
const logIn = (folder: number): string => `${mainIn(folder)}-wal`;

const SQUARE = { width: 1, height: 1 };

async function salvageFrom(context: Context, image: DatabaseImage): Promise<Salvage> {
  const { photoFiles, timestamp, noting } = context;
  const fileUris = (await photoFiles.list()).map((file) => file.fileUri);
  const found = salvage(image, fileUris, timestamp());
  for (const photo of found.contents.photos.filter(({ width }) => width === undefined)) {
    const bytes = await photoFiles.read(`${photo.fileUri}`).catch(noting("photos"));
    Object.assign(photo, (bytes && sizeOf(bytes)) ?? SQUARE);
  }
  return found;
}

/** The whole diary, or as much of it as a damaged file still holds. */
export async function readOrSalvage(
  context: Context,
): Promise<{ contents: RawContents; losses?: Losses }> {
  const { repository, databaseFiles, noting } = context;
  try {
    await repository.checkIntegrity();
    return { contents: await repository.contents.read() };
  } catch (error) {
    if (faultOf(error) !== "damaged") throw error;
    noting("backup")(error);
    return salvageFrom(context, await repository.whileIdle(databaseFiles.read));
  }
}

/**
 * Moves a closed database aside, and the next `openDiary` repairs it. Photos stay in place.
 * The app may be killed at any step: the database goes only once its copy is known to be whole.
 */
export async function setDiaryAside({ databaseFiles, setAsideFiles }: Device): Promise<void> {
  const { main, log } = await databaseFiles.read();
  const taken = await setAsideFiles.list();
  let folder = 1;
  while (taken.includes(mainIn(folder))) folder += 1;
  // The log of an attempt that failed would take this database back to that day.
  await (log?.length
    ? setAsideFiles.write(logIn(folder), log)
    : setAsideFiles.remove(logIn(folder)));
  await setAsideFiles.write(mainIn(folder), main);
  await setAsideFiles.write(UNFINISHED_REPAIR, Uint8Array.of(folder));
  await databaseFiles.remove();
}

/** Fills a new database from the one that was just set aside, in one transaction. */
export async function finishRepair(
  context: Context,
  unfinished: Uint8Array,
): Promise<RepairReport> {
  const [folder = 1] = unfinished;
  const { repository, setAsideFiles, timestamp } = context;
  const main = (await setAsideFiles.read(mainIn(folder))) ?? new Uint8Array();
  const found = await salvageFrom(context, { main, log: await setAsideFiles.read(logIn(folder)) });
  const { contents, flaws } = mendContents(found.contents, timestamp());
  await repository.refill(contents, found.deviceRows);
  await setAsideFiles.remove(UNFINISHED_REPAIR);
  const { friends, meetups, photos } = contents;
  return {
    friends: friends.length,
    meetups: meetups.length,
    photos: photos.length,
    flaws,
    losses: found.losses,
  };
}
