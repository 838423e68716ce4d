import type { Task } from "@meetup/files";
import { recordsOf, type DiaryFacts, type ImportPlan } from "@meetup/import";
import { diaryRecordsSchema, type Photo, type Purpose } from "@meetup/model";
import type { Context } from "../context.ts";
import type { ReminderKeeper } from "../reminders/reminder-keeper.ts";
import type { Undo, UndoOffer } from "../undo.ts";
import { valid } from "../valid.ts";
import { copyPhotos, type PhotoSource } from "./copy-photos.ts";

export interface ImportTools {
  context: Context;
  undo: Undo;
  reminders: ReminderKeeper;
}

export interface ImportReport {
  offer: UndoOffer;
  meetups: number;
  /** The device could not open them. Their meetups came in all the same. */
  unreadPhotos: number;
}

interface Planned {
  plan: ImportPlan;
  facts: DiaryFacts;
  purposes: readonly Purpose[];
}

// Resizing a photo takes about as long as storing this many meetups.
const MEETUPS_PER_PHOTO = 1000;

/** Files first, then one transaction: until it commits, the files are strays that nothing shows. */
export async function writeImport(
  { context, undo, reminders }: ImportTools,
  { plan, facts, purposes }: Planned,
  photoSource: PhotoSource,
  { signal, onProgress }: Task,
): Promise<ImportReport> {
  const { repository, photoRemover, newId, clock } = context;
  const firstSortOrder = 1 + purposes.reduce((most, { sortOrder }) => Math.max(most, sortOrder), 0);
  const { records, photoUses, ...changes } = recordsOf(plan, facts, {
    newId,
    now: clock(),
    firstSortOrder,
  });
  const photoWork = photoUses.size * MEETUPS_PER_PHOTO;
  const photoShare = photoWork && photoWork / (photoWork + plan.meetups.length);
  const photos: Photo[] = [];

  // No photo file is removed while an offer's write runs.
  const offer = await undo.offer(async () => {
    try {
      await copyPhotos(context, photoSource, photoUses, photos, {
        signal,
        onProgress: (fraction) => onProgress?.(fraction * photoShare),
      });
      return await repository.imports.write(
        { ...changes, records: valid(diaryRecordsSchema, { ...records, photos }) },
        (fraction) => {
          onProgress?.(photoShare + fraction * (1 - photoShare));
          signal?.throwIfAborted();
        },
      );
    } catch (error) {
      await photoRemover.remove(photos.map(({ fileUri }) => fileUri));
      signal?.throwIfAborted();
      throw error;
    }
  });
  void reminders.settleAndAsk();
  return { offer, meetups: plan.meetups.length, unreadPhotos: plan.photoCount - photos.length };
}
