import {
  createQueue,
  photoFileUri,
  type PhotoFile,
  type PhotoFormat,
  type WallTime,
} from "@meetup/model";
import type { Context } from "../context.ts";
import type { PhotoRemover } from "./photo-remover.ts";

export interface ShrunkPhoto {
  bytes: Uint8Array<ArrayBuffer>;
  format: PhotoFormat;
  width: number;
  height: number;
}

/** A file that the user picked, of which the device holds a copy. */
export interface PickedPhoto {
  name: string;
  takenAt: WallTime | null;
  /** Upright, within the size limit and without metadata. It rejects if the file can't be read. */
  shrink(): Promise<ShrunkPhoto | "unstored">;
  /** Deletes the copy, which still says where it was taken. It never throws. */
  release(): void;
}

/**
 * `unreadable`: it is no image that the device can open. `unreadableHeic`: the same of an iPhone's
 * format, which most browsers and older Android phones lack. `unstored`: its file can't be written.
 */
export type ImportFailure = "unreadable" | "unreadableHeic" | "unstored";

// By name, as a browser that lacks the format may not know its type either.
const HEIC = /\.hei[cf]$/i;

export interface ImportJob {
  id: string;
  picked: PickedPhoto;
  /** Asked between the steps. A photo that is no longer wanted leaves nothing behind. */
  isWanted(): boolean;
  onStart(): void;
  onEnd(outcome: PhotoFile | ImportFailure): void;
}

export interface PhotoImporter extends Pick<PhotoRemover, "hold" | "removeUnowned"> {
  /** One photo is decoded at a time, in the order queued. */
  enqueue(job: ImportJob): void;
}

export function createPhotoImporter(context: Context): PhotoImporter {
  const inTurn = createQueue();

  async function run({ id, picked, isWanted, onStart, onEnd }: ImportJob): Promise<void> {
    // Only this waits its turn: the next photo is decoded while this one is written.
    const shrunk = await inTurn(async () => {
      if (!isWanted()) return null;
      onStart();
      return picked.shrink();
    }).catch(context.noting("photos"));
    picked.release();
    if (!isWanted()) return;
    if (!shrunk) return onEnd(HEIC.test(picked.name) ? "unreadableHeic" : "unreadable");
    if (shrunk === "unstored") return onEnd(shrunk);

    const { bytes, format, width, height } = shrunk;
    const fileUri = photoFileUri(id, format);
    const outcome = await context.photoFiles.write(fileUri, bytes).then(
      () => ({ id, fileUri, width, height }),
      () => "unstored" as const,
    );
    if (isWanted()) onEnd(outcome);
    else await context.photoRemover.remove([fileUri]);
  }

  return {
    enqueue: (job) => void run(job),
    hold: context.photoRemover.hold,
    removeUnowned: context.photoRemover.removeUnowned,
  };
}
