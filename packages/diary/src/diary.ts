import {
  createQueue,
  diaryRecordsSchema,
  friendChangesSchema,
  preferenceChangesSchema,
  purposeSchema,
  type DiaryRecords,
  type FriendChanges,
  type PhotoFile,
  type Preferences,
  type Profile,
} from "@meetup/model";
import { asOpenError, openRepository, type Repository } from "@meetup/storage";
import { createBackups, type Backups } from "./backup/backups.ts";
import type { Context } from "./context.ts";
import { createDrafts, createMeetups, type Drafts, type Meetups } from "./meetups.ts";
import { sweepPhotos } from "./photo-cleanup.ts";
import { createPhotoImporter } from "./photo-import.ts";
import { createPhotoRemover } from "./photo-remover.ts";
import { createPhotoTray, type PhotoTray } from "./photo-tray.ts";
import type { Device } from "./ports.ts";
import { createReminderKeeper, type ReminderKeeper } from "./reminder-keeper.ts";
import { valid } from "./valid.ts";

/**
 * Everything a user can read or do. A write that fails, or breaks a record's rules, throws a
 * `WriteError` and changes nothing.
 */
export interface Diary {
  profile: { get(): Promise<Profile>; save(changes: Partial<Preferences>): Promise<void> };
  friends: Omit<Repository["friends"], "save"> & { save(friend: FriendChanges): Promise<void> };
  purposes: Repository["purposes"];
  meetups: Meetups;
  drafts: Drafts;
  stats: Repository["stats"];
  reminders: Pick<ReminderKeeper, "permission" | "requestPermission" | "settle">;
  backups: Backups;
  newId(): string;
  addRecords(records: DiaryRecords): Promise<void>;
  /** For an editor that starts with these photos. */
  photoTray(photos: readonly PhotoFile[]): PhotoTray;
  /** Removes stray photo files. It can wait until the first screen is up. */
  sweepPhotos(): Promise<void>;
  /** Leaves exactly a first launch. */
  erase(): Promise<void>;
  close(): Promise<void>;
}

/** Throws an `OpenError` if the database can't be used. */
export async function openDiary({ connect, ...device }: Device): Promise<Diary> {
  const launchedAt = device.clock();
  const timestamp = (): string => new Date(device.clock()).toISOString();
  const connection = await connect().catch((error: unknown) => {
    throw asOpenError(error);
  });
  const repository = await openRepository(connection, timestamp());
  const photoRemover = createPhotoRemover(repository, device.photoFiles);
  const context: Context = { ...device, repository, photoRemover, timestamp };
  const reminders = createReminderKeeper(context);
  const inTurn = createQueue();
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
    friends: {
      ...repository.friends,
      save: async (friend) =>
        repository.friends.save(valid(friendChangesSchema, friend), timestamp()),
    },
    purposes: {
      ...repository.purposes,
      save: async (purpose) =>
        repository.purposes.save(valid(purposeSchema.pick({ id: true, label: true }), purpose)),
    },
    meetups: createMeetups(context, reminders),
    drafts: createDrafts(context),
    stats: repository.stats,
    reminders,
    backups: createBackups(context, reminders, inTurn),
    newId: device.newId,
    addRecords: async (records) => repository.addRecords(valid(diaryRecordsSchema, records)),
    photoTray: (photos) => createPhotoTray(importer, device.newId, photos),
    sweepPhotos: () => sweepPhotos(context, launchedAt),
    // It waits for a restore that is under way.
    erase: () =>
      inTurn(async () => {
        // The first date is kept, so that a sweep still takes any file that is missed below.
        await repository.erase((await repository.milestones.get("created")) ?? timestamp());
        await reminders.clear();
        const files = await device.photoFiles.list().catch(() => []);
        await photoRemover.remove(files.map((file) => file.fileUri));
      }),
    close: repository.close,
  };
}
