import {
  compareWithBackup,
  photosOnlyIn,
  pickedSide,
  planRestore,
  type Comparison,
  type Difference,
  type Picks,
} from "@meetup/model";
import type { Context } from "../context.ts";
import type { BackupSource } from "../ports.ts";
import type { Flaw } from "./flaws.ts";
import { openBackup } from "./open-backup.ts";
import {
  checkPhotos,
  copyPhotos,
  filesToCopy,
  readStock,
  refillsOf,
  type PhotoStock,
} from "./restore-photos.ts";
import type { Task } from "./task.ts";

/** What a restore will do, or has done. The first four are what it adds. */
export interface RestoreSummary {
  friends: number;
  purposes: number;
  meetups: number;
  photos: number;
  /** Of those photos, the ones that the backup has no picture for. */
  photosWithoutFile: number;
  /** Photos already in the diary that get their lost picture back. */
  refilledPhotos: number;
  /** Meetups already in the diary that get a deleted friend or purpose back. */
  rejoinedMeetups: number;
  /** Of the records that differ, those that get the backup's version and those that don't. */
  taken: number;
  kept: number;
  /** The diary's photos that the versions taken lack. They are deleted. */
  droppedPhotos: number;
}

export interface RestoreReview {
  summary: RestoreSummary;
  differences: readonly Difference[];
}

export interface CheckedBackup {
  exportedAt: string;
  flaws: readonly Flaw[];
  /** What restoring with these picks will do. Cheap enough to call at each pick. */
  review(picks?: Picks): RestoreReview;
  /** All or nothing. The source must still be open. */
  restore(task?: Task, picks?: Picks): Promise<RestoreSummary>;
}

const NO_PICKS: Picks = new Map();

/** Throws a `BackupError` for a file that can't be restored. Checking writes nothing. */
export async function checkBackup(
  context: Context,
  source: BackupSource,
  checkTask: Task,
): Promise<CheckedBackup> {
  const { repository, photoRemover } = context;
  const backup = await openBackup(source);
  const stockAtCheck = await readStock(context);
  const checked = await checkPhotos(context, backup, stockAtCheck, checkTask);
  const diaryAtCheck = await repository.contents.readHere();

  function summarise(comparison: Comparison, picks: Picks, stock: PhotoStock): RestoreSummary {
    const photos = comparison.meetups.flatMap((whole) => whole.photos);
    const versions = comparison.differences.filter(({ kind }) => kind !== "namesake");
    const taken = versions.filter((difference) => pickedSide(difference, picks) === "backup");
    return {
      friends: comparison.friends.length,
      purposes: comparison.purposes.length,
      meetups: comparison.meetups.length,
      photos: photos.length,
      photosWithoutFile: photos.filter(({ fileUri }) => !checked.usable.has(fileUri)).length,
      refilledPhotos: refillsOf(checked, stock).length,
      rejoinedMeetups: comparison.rejoined.length,
      taken: taken.length,
      kept: versions.length - taken.length,
      droppedPhotos: taken.flatMap((one) =>
        one.kind === "meetup" ? photosOnlyIn(one.diary, one.backup) : [],
      ).length,
    };
  }

  let compared = {
    picks: NO_PICKS,
    comparison: compareWithBackup(diaryAtCheck, backup.contents, NO_PICKS),
  };
  function review(picks = NO_PICKS): RestoreReview {
    const isStale = compared.comparison.differences.some(
      (one) =>
        one.kind === "namesake" && pickedSide(one, picks) !== pickedSide(one, compared.picks),
    );
    if (isStale)
      compared = { picks, comparison: compareWithBackup(diaryAtCheck, backup.contents, picks) };
    const { comparison } = compared;
    return {
      summary: summarise(comparison, picks, stockAtCheck),
      differences: comparison.differences,
    };
  }

  const photosOf = (comparison: Comparison, picks: Picks) =>
    planRestore(comparison, picks).records.photos;

  // Files first, then one transaction: until it commits, new files are strays that nothing shows.
  async function restore(task: Task = {}, picks = NO_PICKS): Promise<RestoreSummary> {
    const stock = await readStock(context);
    const forecast = compareWithBackup(
      await repository.contents.readHere(),
      backup.contents,
      picks,
    );
    const copies = filesToCopy(photosOf(forecast, picks), checked, stock);
    const { comparison, released } = await copyPhotos(context, backup, copies, task)
      .then(() => repository.contents.restore(backup, picks, context.timestamp()))
      .catch(async (error: unknown) => {
        await photoRemover.removeUnowned(copies.filter((fileUri) => !stock.stored.has(fileUri)));
        throw error;
      });
    // A meetup that was deleted during the copying has come back as the backup has it.
    const copied = new Set(copies);
    const late = filesToCopy(photosOf(comparison, picks), checked, stock).filter(
      (uri) => !copied.has(uri),
    );
    await copyPhotos(context, backup, late, {}).catch(() => undefined);
    await photoRemover.removeUnowned([...released, ...copies]);
    return summarise(comparison, picks, stock);
  }

  return { exportedAt: backup.exportedAt, flaws: backup.flaws, review, restore };
}
