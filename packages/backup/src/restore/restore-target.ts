import type { PhotoFiles } from "@meetup/files";
import type { Repository } from "@meetup/storage";

/** The open diary that a backup is restored into. */
export interface RestoreTarget {
  repository: Repository;
  photoFiles: PhotoFiles;
  photoRemover: { removeUnowned(fileUris: readonly string[]): Promise<void> };
  timestamp(): string;
  noting(during: string): (error: unknown) => null;
}
