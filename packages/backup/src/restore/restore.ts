import type { FileSource, Task } from "@meetup/files";
import type { DiaryHere, RestorePlan } from "@meetup/model";
import { compareWithBackup, type Comparison } from "../compare/compare.ts";
import type { Picks } from "../compare/differences.ts";
import { planRestore } from "../compare/plan.ts";
import type { KeptCopy } from "../copy/open-copy.ts";
import type { Flaw } from "../mend/flaws.ts";
import { openBackup, type OpenBackup } from "../open-backup.ts";
import { checkPhotos, copyPhotos, filesToCopy, readStock } from "./restore-photos.ts";
import type { RestoreTarget } from "./restore-target.ts";
import {
  createReview,
  NO_PICKS,
  summarise,
  type RestoreReview,
  type RestoreSummary,
} from "./review.ts";

export interface CheckedBackup extends Pick<OpenBackup, "exportedAt" | "insteadOf"> {
  /** It is from a folder that lacks something, which a sync app may yet bring. */
  isPartialCopy: boolean;
  flaws: readonly Flaw[];
  /** What restoring with these picks will do. Cheap enough to call at each pick. */
  review(picks?: Picks): RestoreReview;
  /** All or nothing. The source must still be open. */
  restore(task?: Task, picks?: Picks): Promise<RestoreSummary>;
}

/** Throws a `BackupError` for a file that can't be restored. Checking writes nothing. */
export async function checkBackup(
  target: RestoreTarget,
  source: FileSource | KeptCopy,
  wasRepaired: boolean,
  checkTask: Task,
): Promise<CheckedBackup> {
  const { repository, photoRemover } = target;
  const backup = await ("open" in source ? source.open() : openBackup(source));
  const stockAtCheck = await readStock(target);
  const checked = await checkPhotos(target, backup, stockAtCheck, checkTask);
  const diary = await repository.contents.readHere(wasRepaired);
  const review = createReview(diary, backup.contents, checked, stockAtCheck);

  // Files first, then one transaction: until it commits, new files are strays that nothing shows.
  async function restore(task: Task = {}, picks = NO_PICKS): Promise<RestoreSummary> {
    const stock = await readStock(target);
    const plan = (here: DiaryHere): RestorePlan & { comparison: Comparison } => {
      const comparison = compareWithBackup(here, backup.contents, picks);
      return { ...planRestore(comparison, picks), comparison };
    };
    const forecast = plan(await repository.contents.readHere(wasRepaired));
    const copies = filesToCopy(forecast.records.photos, checked, stock);
    const { comparison, records, released } = await copyPhotos(target, backup, copies, task)
      .then(() => repository.contents.restore(backup, plan, target.timestamp(), wasRepaired))
      .catch(async (error: unknown) => {
        await photoRemover.removeUnowned(copies.filter((fileUri) => !stock.stored.has(fileUri)));
        throw error;
      });
    // A meetup that was deleted during the copying has come back as the backup has it.
    const copied = new Set(copies);
    const late = filesToCopy(records.photos, checked, stock).filter((uri) => !copied.has(uri));
    await copyPhotos(target, backup, late, {}).catch(target.noting("restore"));
    await photoRemover.removeUnowned([...released, ...copies]);
    return summarise(comparison, picks, checked, stock);
  }

  const { exportedAt, insteadOf, flaws, contents } = backup;
  const lacksPhotos = checked.usable.size - checked.damaged.size < contents.photos.length;
  const isPartialCopy = "open" in source && (insteadOf !== undefined || lacksPhotos);
  return { exportedAt, insteadOf, isPartialCopy, flaws, review, restore };
}
