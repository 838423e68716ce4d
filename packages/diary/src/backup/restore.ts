import {
  compareWithBackup,
  planRestore,
  type Comparison,
  type Photo,
  type Picks,
} from "@meetup/model";
import type { Context } from "../context.ts";
import type { FileSource } from "../ports.ts";
import { createSetAside } from "../recovery/set-aside.ts";
import type { Flaw } from "./flaws.ts";
import { openBackup } from "./open-backup.ts";
import { checkPhotos, copyPhotos, filesToCopy, readStock } from "./restore-photos.ts";
import {
  createReview,
  NO_PICKS,
  summarise,
  type RestoreReview,
  type RestoreSummary,
} from "./review.ts";
import type { Task } from "./task.ts";

export interface CheckedBackup {
  exportedAt: string;
  flaws: readonly Flaw[];
  /** What restoring with these picks will do. Cheap enough to call at each pick. */
  review(picks?: Picks): RestoreReview;
  /** All or nothing. The source must still be open. */
  restore(task?: Task, picks?: Picks): Promise<RestoreSummary>;
}

function photosOf(comparison: Comparison, picks: Picks): readonly Photo[] {
  return planRestore(comparison, picks).records.photos;
}

/** Not every repaired diary has the milestone, and the user can delete the one that was set aside. */
async function hasBeenRepaired(context: Context): Promise<boolean> {
  const repairedAt = await context.repository.milestones.get("repaired");
  return repairedAt !== null || createSetAside(context).exists();
}

/** Throws a `BackupError` for a file that can't be restored. Checking writes nothing. */
export async function checkBackup(
  context: Context,
  source: FileSource,
  checkTask: Task,
): Promise<CheckedBackup> {
  const { repository, photoRemover } = context;
  const backup = await openBackup(source);
  const stockAtCheck = await readStock(context);
  const checked = await checkPhotos(context, backup, stockAtCheck, checkTask);
  const wasRepaired = await hasBeenRepaired(context);
  const diary = await repository.contents.readHere(wasRepaired);
  const review = createReview(diary, backup.contents, checked, stockAtCheck);

  // Files first, then one transaction: until it commits, new files are strays that nothing shows.
  async function restore(task: Task = {}, picks = NO_PICKS): Promise<RestoreSummary> {
    const stock = await readStock(context);
    const forecast = compareWithBackup(
      await repository.contents.readHere(wasRepaired),
      backup.contents,
      picks,
    );
    const copies = filesToCopy(photosOf(forecast, picks), checked, stock);
    const { comparison, released } = await copyPhotos(context, backup, copies, task)
      .then(() => repository.contents.restore(backup, picks, context.timestamp(), wasRepaired))
      .catch(async (error: unknown) => {
        await photoRemover.removeUnowned(copies.filter((fileUri) => !stock.stored.has(fileUri)));
        throw error;
      });
    // A meetup that was deleted during the copying has come back as the backup has it.
    const copied = new Set(copies);
    const late = filesToCopy(photosOf(comparison, picks), checked, stock).filter(
      (uri) => !copied.has(uri),
    );
    await copyPhotos(context, backup, late, {}).catch(context.noting("restore"));
    await photoRemover.removeUnowned([...released, ...copies]);
    return summarise(comparison, picks, checked, stock);
  }

  return { exportedAt: backup.exportedAt, flaws: backup.flaws, review, restore };
}
