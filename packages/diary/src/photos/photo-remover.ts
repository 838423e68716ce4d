import { createQueue } from "@meetup/model";
import type { Repository } from "@meetup/storage";
import type { Device } from "../ports.ts";

/** The only way that a photo's file is deleted. Nothing here throws: a sweep takes what is left. */
export interface PhotoRemover {
  /** For files whose rows are already gone. */
  remove(fileUris: readonly string[]): Promise<void>;
  /** For files that a meetup or a draft may still refer to. */
  removeUnowned(fileUris: readonly string[]): Promise<void>;
  /** No file that it covers goes until the result is called, and then only if it has no owner. */
  hold(covers: (fileUri: string) => boolean): Promise<() => Promise<void>>;
  /** Holds every file for the length of `work`. */
  holding<Result>(work: () => Promise<Result>): Promise<Result>;
}

export function createPhotoRemover(
  repository: Repository,
  { photoFiles, noting }: Device,
): PhotoRemover {
  const inTurn = createQueue();
  const holds = new Set<(fileUri: string) => boolean>();
  const waiting = new Set<string>();

  async function removeNow(fileUris: readonly string[]): Promise<void> {
    for (const fileUri of fileUris) {
      if ([...holds].some((covers) => covers(fileUri))) waiting.add(fileUri);
      else await photoFiles.remove(fileUri).catch(noting("photos"));
    }
  }

  async function removeUnowned(fileUris: readonly string[]): Promise<void> {
    if (fileUris.length === 0) return;
    await inTurn(async () => {
      // If the database can't say, the files stay.
      const owned = new Set(
        (await repository.photos.listFiles().catch(noting("photos"))) ?? fileUris,
      );
      await removeNow(fileUris.filter((fileUri) => !owned.has(fileUri)));
    });
  }

  async function hold(covers: (fileUri: string) => boolean): Promise<() => Promise<void>> {
    holds.add(covers);
    // A file that is going at this moment must be gone before the holder writes it anew.
    await inTurn(async () => undefined);
    return async () => {
      holds.delete(covers);
      const fileUris = [...waiting];
      waiting.clear();
      await removeUnowned(fileUris);
    };
  }

  return {
    remove: (fileUris) => inTurn(() => removeNow(fileUris)),
    removeUnowned,
    hold,
    holding: async (work) => {
      const letGo = await hold(() => true);
      return work().finally(letGo);
    },
  };
}
