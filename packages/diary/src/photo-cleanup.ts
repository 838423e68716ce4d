import type { Context } from "./context.ts";

/** For files whose rows are already gone. One that won't go is left for the next sweep. */
export async function removeFiles(
  { photoFiles }: Context,
  fileUris: readonly string[],
): Promise<void> {
  for (const fileUri of fileUris) await photoFiles.remove(fileUri).catch(() => undefined);
}

/**
 * Removes files that no meetup or draft refers to. A file from this launch may be on its way into
 * a draft, and one older than the database belongs to a diary that came before it: both stay.
 */
export async function sweepPhotos(context: Context, launchedAt: number): Promise<void> {
  const { repository, photoFiles } = context;
  const createdAt = Date.parse((await repository.milestones.get("created")) ?? "");
  const files = await photoFiles.list();
  const owned = new Set(await repository.photos.listFiles());
  const strays = files.filter(
    ({ fileUri, writtenAt }) =>
      !owned.has(fileUri) && writtenAt >= createdAt && writtenAt < launchedAt,
  );
  await removeFiles(
    context,
    strays.map((file) => file.fileUri),
  );
}
