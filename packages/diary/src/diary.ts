import { createQueue, type DiaryRecords, type FriendFace, type PhotoFile } from "@meetup/model";
import { OpenError, openRepository, type Repository } from "@meetup/storage";
import { createBackups, type Backups } from "./backup/backups.ts";
import type { Context } from "./context.ts";
import { createDrafts, createMeetups, type Drafts, type Meetups } from "./meetups.ts";
import { removeFiles, sweepPhotos } from "./photo-cleanup.ts";
import { createPhotoImporter } from "./photo-import.ts";
import { createPhotoTray, type PhotoTray } from "./photo-tray.ts";
import type { Device } from "./ports.ts";
import { createReminderKeeper, type ReminderKeeper } from "./reminder-keeper.ts";

/** Everything a user can read or do. A write that fails throws a `WriteError` and changes nothing. */
export interface Diary {
  profile: Repository["profile"];
  friends: Omit<Repository["friends"], "save"> & { save(friend: FriendFace): Promise<void> };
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
    throw error instanceof OpenError ? error : new OpenError("unreadable", error);
  });
  const repository = await openRepository(connection, timestamp());
  const context: Context = { ...device, repository, timestamp };
  const reminders = createReminderKeeper(context);
  const withPhotos = createQueue();
  const importer = createPhotoImporter(context);

  return {
    profile: {
      get: repository.profile.get,
      save: async (changes) => {
        await repository.profile.save(changes);
        void reminders.settle();
      },
    },
    friends: {
      ...repository.friends,
      save: (friend) =>
        repository.friends.save({ ...friend, createdAt: timestamp(), updatedAt: timestamp() }),
    },
    purposes: repository.purposes,
    meetups: createMeetups(context, reminders),
    drafts: createDrafts(context),
    stats: repository.stats,
    reminders,
    backups: createBackups(context, reminders, withPhotos),
    newId: device.newId,
    addRecords: repository.addRecords,
    photoTray: (photos) => createPhotoTray(importer, device.newId, photos),
    sweepPhotos: () => withPhotos(() => sweepPhotos(context, launchedAt)),
    // It waits for a restore that is under way.
    erase: () =>
      withPhotos(async () => {
        // The first date is kept, so that a sweep still takes any file that is missed below.
        await repository.erase((await repository.milestones.get("created")) ?? timestamp());
        await reminders.clear();
        const files = await device.photoFiles.list().catch(() => []);
        await removeFiles(
          context,
          files.map((file) => file.fileUri),
        );
      }),
    close: repository.close,
  };
}
