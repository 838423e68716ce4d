import type { FileSource, Task } from "@meetup/files";
import {
  diaryRecordsSchema,
  preferenceChangesSchema,
  type DiaryRecords,
  type PhotoFile,
  type Preferences,
  type Profile,
} from "@meetup/model";
import { asOpenError, OpenError, openRepository, type Repository } from "@meetup/storage";
import { createBackups, type Backups } from "./backup/backups.ts";
import type { Context } from "./context.ts";
import { createDrafts, type Drafts } from "./drafts.ts";
import { connectOrFinishErase } from "./erase.ts";
import { createFriends, type Friends } from "./friends.ts";
import { openImport, type ImportAids, type OpenImport } from "./import/open-import.ts";
import { createJobs } from "./jobs.ts";
import { createMeetups, type Meetups } from "./meetups.ts";
import { sweepPhotos } from "./photos/photo-cleanup.ts";
import { createPhotoImporter } from "./photos/photo-import.ts";
import { createPhotoRemover } from "./photos/photo-remover.ts";
import { createPhotoTray, type PhotoTray } from "./photos/photo-tray.ts";
import type { Device } from "./ports.ts";
import { createPurposes, type Purposes } from "./purposes.ts";
import { isDatabaseEmptied } from "./recovery/emptied-database.ts";
import {
  finishRepair,
  UNFINISHED_REPAIR,
  type RepairChoice,
  type RepairReport,
} from "./recovery/repair.ts";
import { createSetAside, type SetAside } from "./recovery/set-aside.ts";
import { createReminderKeeper, type ReminderKeeper } from "./reminders/reminder-keeper.ts";
import { createUndo } from "./undo.ts";
import { valid } from "./valid.ts";

/**
 * Everything a user can read or do. A write that fails, or breaks a record's rules, throws a
 * `WriteError` and changes nothing.
 */
export interface Diary {
  profile: { get(): Promise<Profile>; save(changes: Partial<Preferences>): Promise<void> };
  friends: Friends;
  purposes: Purposes;
  meetups: Meetups;
  drafts: Drafts;
  albums: Repository["albums"];
  keepsakes: Repository["keepsakes"];
  stats: Repository["stats"];
  year: Repository["year"];
  reminders: Pick<ReminderKeeper, "permission" | "requestPermission" | "settle">;
  backups: Backups;
  /** Null for one of our own backups. Throws an `ImportError` for a file that it can't read. */
  openImport(source: FileSource, aids: ImportAids, task?: Task): Promise<OpenImport | null>;
  newId(): string;
  addRecords(records: DiaryRecords): Promise<void>;
  /** For an editor that starts with these photos. */
  photoTray(photos: readonly PhotoFile[]): PhotoTray;
  /** Does what a kill kept an Undo offer from doing, and removes stray photo files. It can wait. */
  sweep(): Promise<void>;
  /** Removes the last traces of deleted text, which holds up every read. It never throws. */
  scrub(task?: Task): Promise<void>;
  setAside: SetAside;
  /** If opening it finished a repair. */
  repair: RepairReport | null;
  /** Cancels every job and waits for it first. An open offer can't be undone afterwards. */
  close(): Promise<void>;
}

/** Throws an `OpenError` if the database can't be used. */
export async function openDiary(device: Device, repairChoice?: RepairChoice): Promise<Diary> {
  const launchedAt = device.clock();
  const timestamp = (): string => new Date(device.clock()).toISOString();
  const [connection, unfinished] = await Promise.all([
    connectOrFinishErase(device).catch((error: unknown) => {
      throw asOpenError(error);
    }),
    device.setAsideFiles.read(UNFINISHED_REPAIR).catch(device.noting("launch")),
  ]);
  if (!connection) return openDiary(device);
  if (!unfinished && (await isDatabaseEmptied(device).catch(device.noting("launch")))) {
    await connection.close();
    throw new OpenError("damaged", new Error("Its file has been emptied"));
  }
  const repository = await openRepository(connection, timestamp(), undefined, device.builtInNames);
  const photoRemover = createPhotoRemover(repository, device);
  const jobs = createJobs();
  const context: Context = { ...device, repository, jobs, photoRemover, timestamp };
  const repair =
    unfinished &&
    (await finishRepair(context, unfinished, repairChoice).catch(async (error: unknown) => {
      await repository.close();
      throw asOpenError(error);
    }));
  const reminders = createReminderKeeper(context);
  const undo = createUndo(context, reminders);
  const importer = createPhotoImporter(context);

  return {
    profile: {
      get: repository.profile.get,
      save: async (changes) => {
        await repository.profile.save(valid(preferenceChangesSchema, changes), timestamp());
        const mayNeedPermission = changes.reminderEnabled || "reminderDelayHours" in changes;
        void (mayNeedPermission ? reminders.settleAndAsk() : reminders.settle());
      },
    },
    friends: createFriends(context, undo),
    purposes: createPurposes(context, undo),
    meetups: createMeetups(context, reminders, undo),
    drafts: createDrafts(context),
    albums: repository.albums,
    keepsakes: repository.keepsakes,
    stats: repository.stats,
    year: repository.year,
    reminders,
    backups: createBackups(context, reminders),
    openImport: (source, aids, task = {}) =>
      openImport({ context, undo, reminders }, source, aids, task),
    newId: device.newId,
    addRecords: async (records) => repository.addRecords(valid(diaryRecordsSchema, records)),
    photoTray: (photos) => createPhotoTray(importer, device, photos),
    sweep: () =>
      jobs.runAtOnce(() => sweepPhotos(context, launchedAt).finally(repository.emptyLog)),
    // What is cancelled, or refused by a full disk, stays owed.
    scrub: (task = {}) =>
      jobs
        .runWhenFree(
          task,
          async () => void (await repository.scrub().catch(device.noting("scrub"))),
        )
        .catch(() => undefined),
    setAside: createSetAside(context),
    repair,
    close: () => jobs.stop().then(repository.close),
  };
}
