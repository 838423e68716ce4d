import type { Task } from "@meetup/files";
import type { Photo } from "@meetup/model";
import type { OpenBackup } from "../open-backup.ts";
import { healthOf, isMendedBy } from "../photo-health.ts";
import type { RestoreTarget } from "./restore-target.ts";

/** Each set holds `fileUri`s. */
export interface CheckedPhotos {
  /** The backup has a picture for these. */
  usable: ReadonlySet<string>;
  /** Of those, the ones that lack a part. */
  damaged: ReadonlySet<string>;
  /** Our file of these is damaged, and the backup's mends it. */
  worn: ReadonlySet<string>;
}

export interface PhotoStock {
  stored: ReadonlySet<string>;
  /** By a meetup or a draft. */
  inUse: ReadonlySet<string>;
}

export async function readStock({ photoFiles, repository }: RestoreTarget): Promise<PhotoStock> {
  return {
    stored: new Set((await photoFiles.list()).map(({ fileUri }) => fileUri)),
    inUse: new Set(await repository.photos.listFiles()),
  };
}

/** Checksums every photo, so that a damaged backup is found before anything is written. */
export async function checkPhotos(
  { photoFiles }: RestoreTarget,
  backup: OpenBackup,
  { stored }: PhotoStock,
  task: Task,
): Promise<CheckedPhotos> {
  const usable = new Set<string>();
  const damaged = new Set<string>();
  const worn = new Set<string>();
  await backup.visitPhotos(
    () => true,
    task,
    async ({ fileUri }, file) => {
      const theirs = await file.read();
      const health = healthOf(theirs);
      if (health === "blank") return;
      if (health === "damaged") damaged.add(fileUri);
      usable.add(fileUri);
      if (!stored.has(fileUri)) return;
      const ours = await photoFiles.read(fileUri).catch(() => null);
      if (!ours || isMendedBy(ours, theirs)) worn.add(fileUri);
    },
  );
  return { usable, damaged, worn };
}

/** The diary's photos that get their picture back. */
export function refillsOf(
  { usable, worn }: CheckedPhotos,
  { stored, inUse }: PhotoStock,
): string[] {
  return [...inUse].filter((uri) => usable.has(uri) && (worn.has(uri) || !stored.has(uri)));
}

/** A sound file that is in use is never written over. A stray is, since it may be unfinished. */
export function filesToCopy(
  photos: readonly Photo[],
  checked: CheckedPhotos,
  stock: PhotoStock,
): string[] {
  const added = photos
    .map(({ fileUri }) => fileUri)
    .filter((fileUri) => checked.usable.has(fileUri) && !stock.inUse.has(fileUri));
  return [...added, ...refillsOf(checked, stock)];
}

export function copyPhotos(
  { photoFiles }: RestoreTarget,
  backup: OpenBackup,
  fileUris: readonly string[],
  task: Task,
): Promise<void> {
  const wanted = new Set(fileUris);
  return backup.visitPhotos(
    ({ fileUri }) => wanted.has(fileUri),
    task,
    async ({ fileUri }, file) => photoFiles.write(fileUri, await file.readAgain()),
  );
}
