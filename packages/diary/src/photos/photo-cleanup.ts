import type { Context } from "../context.ts";

/** A file that was written before this instant belongs to a diary that came before this one. */
export async function diaryStart({ repository: { milestones } }: Context): Promise<number> {
  if (await milestones.get("earlierDiaryDeleted")) return 0;
  return Date.parse((await milestones.get("created")) ?? "");
}

/** For when the user deletes any earlier diary: from now on a sweep takes its files too. */
export async function disownEarlierPhotos(context: Context): Promise<void> {
  const { repository, photoFiles, timestamp } = context;
  const start = await diaryStart(context);
  if ((await photoFiles.list()).some(({ writtenAt }) => writtenAt < start)) {
    await repository.milestones.save("earlierDiaryDeleted", timestamp());
  }
}

/**
 * Removes files that no meetup or draft refers to. A file from this launch may be on its way into
 * a draft, and an earlier diary's may be its only copy: both stay.
 */
export async function sweepPhotos(context: Context, launchedAt: number): Promise<void> {
  const start = await diaryStart(context);
  const files = await context.photoFiles.list();
  await context.photoRemover.removeUnowned(
    files
      .filter(({ writtenAt }) => writtenAt >= start && writtenAt < launchedAt)
      .map((file) => file.fileUri),
  );
}
