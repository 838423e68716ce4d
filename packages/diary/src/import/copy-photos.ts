import { countSteps, FILE_LIMITS, type FileSource, type Task } from "@meetup/files";
import type { ImportRecords } from "@meetup/import";
import { photoFileUri, type Photo } from "@meetup/model";
import { WriteError } from "@meetup/storage";
import type { Context } from "../context.ts";
import type { PickedPhoto } from "../photos/photo-import.ts";
import { zippedFiles } from "./archive.ts";

/** Hands an image's bytes to the device, as if the user had picked it. */
export type PhotoIntake = (bytes: Uint8Array<ArrayBuffer>) => Promise<PickedPhoto>;

export interface PhotoSource {
  source: FileSource;
  intake: PhotoIntake;
}

/**
 * Resizes and stores one photo at a time, passing over any that can't be opened. It adds each to
 * `photos` before its file is written, so that after a failure the caller knows what to remove.
 */
export async function copyPhotos(
  { photoFiles, newId, noting }: Context,
  { source, intake }: PhotoSource,
  uses: ImportRecords["photoUses"],
  photos: Photo[],
  task: Task,
): Promise<void> {
  if (uses.size === 0) return;
  const step = countSteps(task, uses.size);
  const waiting = new Map(uses);
  for await (const { name, size, read } of zippedFiles(source)) {
    const places = waiting.get(name);
    if (!places) continue;
    waiting.delete(name);
    const bytes = size <= FILE_LIMITS.photoBytes ? await read().catch(noting("import")) : null;
    const picked = bytes && (await intake(bytes));
    const shrunk = await picked?.shrink().catch(noting("import"));
    picked?.release();
    if (shrunk === "unstored") throw new WriteError(new Error("A resized photo can't be saved"));
    if (shrunk) {
      for (const place of places) {
        const id = newId();
        const fileUri = photoFileUri(id, shrunk.format);
        photos.push({ id, fileUri, width: shrunk.width, height: shrunk.height, ...place });
        await photoFiles.write(fileUri, shrunk.bytes).catch((error: unknown) => {
          throw new WriteError(error);
        });
      }
    }
    step();
  }
}
