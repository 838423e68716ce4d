import { planMerge, type Merge } from "@meetup/model";
import type { Context } from "../context.ts";
import type { BackupSource } from "../ports.ts";
import { openBackup, type OpenBackup } from "./open-backup.ts";
import type { Task } from "./task.ts";

/** What a restore will add, or has added. */
export interface RestoreSummary {
  exportedAt: string;
  friends: number;
  purposes: number;
  meetups: number;
  photos: number;
  /** Of those photos, the ones that the backup has no file for. */
  photosWithoutFile: number;
  /** Photos already in the diary that get their lost file back. */
  refilledPhotos: number;
  takesProfile: boolean;
  /** Records that both sides have in different versions. The diary keeps its own. */
  differing: number;
}

export interface CheckedBackup {
  summary: RestoreSummary;
  /** All or nothing. The source must still be open. */
  restore(task?: Task): Promise<RestoreSummary>;
}

/** Where each photo's file has to be written, by photo id. */
type Copies = ReadonlyMap<string, string>;

async function storedFiles({ photoFiles }: Context): Promise<Set<string>> {
  return new Set((await photoFiles.list()).map(({ fileUri }) => fileUri));
}

/**
 * Reads every photo, so that a damaged one is found before anything is written. Returns our files
 * that a power cut left as only the start of the backup's: replacing those loses nothing.
 */
async function checkPhotos(context: Context, backup: OpenBackup, task: Task): Promise<Set<string>> {
  const stored = await storedFiles(context);
  const fileUris = new Map(backup.diary.photos.map(({ id, fileUri }) => [id, fileUri]));
  const cutShort = new Set<string>();
  await backup.readPhotos(backup.photoIds, task, async (id, bytes) => {
    const fileUri = fileUris.get(id);
    if (fileUri === undefined || !stored.has(fileUri)) return;
    const ours = await context.photoFiles.read(fileUri).catch(() => null);
    if (ours && ours.length < bytes.length && ours.every((byte, at) => byte === bytes[at])) {
      cutShort.add(fileUri);
    }
  });
  return cutShort;
}

/** A file that is in use and sound is never written over. A stray is, or the sweep could take it. */
async function planCopies(
  context: Context,
  backup: OpenBackup,
  { additions, sharedPhotos }: Merge,
  cutShort: ReadonlySet<string>,
): Promise<Copies> {
  const stored = await storedFiles(context);
  const inUse = await context.repository.photos.listFiles();
  const sound = new Set(inUse.filter((fileUri) => stored.has(fileUri) && !cutShort.has(fileUri)));
  return new Map(
    [...additions.photos, ...sharedPhotos]
      .filter(({ id, fileUri }) => backup.photoIds.has(id) && !sound.has(fileUri))
      .map(({ id, fileUri }) => [id, fileUri]),
  );
}

function copyPhotos(
  context: Context,
  backup: OpenBackup,
  copies: Copies,
  task: Task,
): Promise<void> {
  return backup.readPhotos(new Set(copies.keys()), task, async (id, bytes) => {
    const fileUri = copies.get(id);
    if (fileUri !== undefined) await context.photoFiles.write(fileUri, bytes);
  });
}

function summarise(backup: OpenBackup, merge: Merge, copies: Copies): RestoreSummary {
  const { friends, purposes, meetups, photos } = merge.additions;
  return {
    exportedAt: backup.diary.exportedAt,
    friends: friends.length,
    purposes: purposes.length,
    meetups: meetups.length,
    photos: photos.length,
    photosWithoutFile: photos.filter(({ id }) => !backup.photoIds.has(id)).length,
    refilledPhotos: merge.sharedPhotos.filter(({ id }) => copies.has(id)).length,
    takesProfile: merge.changesProfile,
    differing: merge.differing,
  };
}

/** Throws a `BackupError` for a file that can't be restored. Checking writes nothing. */
export async function checkBackup(
  context: Context,
  source: BackupSource,
  checkTask: Task,
): Promise<CheckedBackup> {
  const { contents } = context.repository;
  const backup = await openBackup(source);
  const cutShort = await checkPhotos(context, backup, checkTask);

  async function forecast(): Promise<{ merge: Merge; copies: Copies }> {
    const merge = planMerge(await contents.read(), backup.diary);
    return { merge, copies: await planCopies(context, backup, merge, cutShort) };
  }

  // Files first, then one transaction: until it commits, new files are strays that nothing shows.
  async function restore(task: Task = {}): Promise<RestoreSummary> {
    const { copies } = await forecast();
    const storedBefore = await storedFiles(context);
    const merge = await copyPhotos(context, backup, copies, task)
      .then(() => contents.merge(backup.diary))
      .catch(async (error: unknown) => {
        const created = [...copies.values()].filter((fileUri) => !storedBefore.has(fileUri));
        await context.photoRemover.remove(created);
        throw error;
      });
    cutShort.clear();
    // A meetup that was deleted during the copying has just come back, and needs its files too.
    await planCopies(context, backup, merge, cutShort)
      .then((late) => copyPhotos(context, backup, late, {}))
      .catch(() => undefined);
    return summarise(backup, merge, copies);
  }

  const { merge, copies } = await forecast();
  return { summary: summarise(backup, merge, copies), restore };
}
