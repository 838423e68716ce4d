import type { Context } from "./context.ts";

/**
 * Removes files that no meetup or draft refers to. A file from this launch may be on its way into
 * a draft, and one older than the database belongs to a diary that came before it: both stay.
 */
export async function sweepPhotos(context: Context, launchedAt: number): Promise<void> {
  const { repository, photoFiles, photoRemover } = context;
  const createdAt = Date.parse((await repository.milestones.get("created")) ?? "");
  const files = await photoFiles.list();
  await photoRemover.removeUnowned(
    files
      .filter(({ writtenAt }) => writtenAt >= createdAt && writtenAt < launchedAt)
      .map((file) => file.fileUri),
  );
}
