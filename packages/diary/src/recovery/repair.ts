import { mendContents, type Flaw } from "@meetup/backup";
import {
  NoSpaceError,
  OpenError,
  type ByteSource,
  type DatabaseImage,
  type Losses,
} from "@meetup/storage";
import type { Context } from "../context.ts";
import type { Device } from "../ports.ts";
import { withDatabaseFiles } from "./database-files.ts";
import { salvageWithPhotos } from "./salvage.ts";

/** What a repaired diary has, and what it lacks. */
export interface RepairReport {
  friends: number;
  meetups: number;
  photos: number;
  flaws: Flaw[];
  losses: Losses;
}

/** The user's answer about a repair that keeps stopping. Skipping it keeps what it has saved. */
export type RepairChoice = "retry" | "skip";

/**
 * A file that exists from when a diary is set aside until it is repaired. Its two bytes are the
 * number of that diary's folder, and how often the repair has started.
 */
export const UNFINISHED_REPAIR = "unfinished";

/** After this many, a launch asks first, in case the repair is what kills the app. */
const MOST_ATTEMPTS = 2;
const COPY_BYTES = 1 << 20;

const pathOf = (folder: number, file: keyof DatabaseImage): string =>
  `${folder}/diary.db${file === "log" ? "-wal" : ""}`;

async function copyAside({ setAsideFiles }: Device, file: ByteSource, path: string): Promise<void> {
  const sink = await setAsideFiles.create(path);
  try {
    for (let at = 0; at < file.size; at += COPY_BYTES) {
      await sink.write(await file.read(at, Math.min(COPY_BYTES, file.size - at)));
    }
    await sink.finish();
  } catch (error) {
    await sink.discard();
    throw error;
  }
  const copy = await setAsideFiles.open(path);
  await copy?.close();
  if (copy?.size !== file.size) throw new NoSpaceError();
}

/**
 * Moves a closed database aside, and the next `openDiary` repairs it. Photos stay in place.
 * The app may be killed at any step: the database goes only once its copy is known to be whole.
 */
export async function setDiaryAside(device: Device): Promise<void> {
  const { databaseFiles, setAsideFiles } = device;
  const taken = await setAsideFiles.list();
  let folder = 1;
  while (taken.includes(pathOf(folder, "main"))) folder += 1;
  async function removeCopies(): Promise<void> {
    await setAsideFiles.remove(pathOf(folder, "main"));
    await setAsideFiles.remove(pathOf(folder, "log"));
  }

  // The log of an attempt that was killed would take this database back to that day.
  await removeCopies();
  try {
    await withDatabaseFiles(databaseFiles.open, async ({ main, log }) => {
      if (!main) throw new Error("There is no database to set aside");
      if (log?.size) await copyAside(device, log, pathOf(folder, "log"));
      await copyAside(device, main, pathOf(folder, "main"));
    });
    await setAsideFiles.write(UNFINISHED_REPAIR, Uint8Array.of(folder, 0));
  } catch (error) {
    await removeCopies();
    throw error;
  }
  await databaseFiles.remove();
}

/** Each batch is a transaction, which keeps the log short. Writing one twice changes nothing. */
async function fillFrom(context: Context, image: DatabaseImage): Promise<RepairReport> {
  const { repository } = context;
  const now = context.timestamp();
  const { withoutMeetups, deviceRows, readMeetups } = await salvageWithPhotos(context, image);
  const { contents, flaws } = mendContents(
    { ...withoutMeetups, meetups: [], meetupFriends: [], photos: [] },
    now,
  );
  await repository.milestones.save("repaired", now);
  await repository.refill(contents, deviceRows);
  const report = { friends: contents.friends.length, meetups: 0, photos: 0, flaws };
  const losses = await readMeetups(async (batch) => {
    const mended = mendContents({ ...contents, origins: [], ...batch }, now);
    await repository.addRecords(mended.contents);
    report.meetups += mended.contents.meetups.length;
    report.photos += mended.contents.photos.length;
    flaws.push(...mended.flaws);
  });
  return { ...report, losses };
}

/** Fills the new database from the one that was set aside. Null if it is skipped. */
export async function finishRepair(
  context: Context,
  [folder = 1, attempts = 0]: Uint8Array,
  choice?: RepairChoice,
): Promise<RepairReport | null> {
  const { repository, setAsideFiles } = context;
  // A kill may have left the damaged database in place.
  await repository.checkIntegrity();
  if (choice === "skip") return setAsideFiles.remove(UNFINISHED_REPAIR).then(() => null);
  if (attempts >= MOST_ATTEMPTS && choice !== "retry") throw new OpenError("unrepaired");
  await setAsideFiles.write(UNFINISHED_REPAIR, Uint8Array.of(folder, attempts + 1));
  const report = await withDatabaseFiles(
    (file) => setAsideFiles.open(pathOf(folder, file)),
    (image) => fillFrom(context, image),
  );
  await setAsideFiles.remove(UNFINISHED_REPAIR);
  return report;
}
