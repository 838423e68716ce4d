import type { PhotoFiles } from "@meetup/files";
import type { DiaryContents, TimeZone } from "@meetup/model";
import type { FolderTree } from "./folder-tree.ts";
import type { Ledger } from "./ledger.ts";

export interface DiaryToCopy {
  /** From a database that is known to be sound. */
  contents: DiaryContents;
  /** When they were read, as an ISO timestamp. */
  madeAt: string;
  /** It changes when the database is replaced, as by a repair. */
  database: string;
  photoFiles: Pick<PhotoFiles, "read">;
  timeZone: TimeZone;
  installation: string;
  /** An update changes it in place. */
  ledger: Ledger;
  saveLedger(): Promise<void>;
  signal?: AbortSignal;
  noting(during: string): (error: unknown) => null;
}

export interface CopyJob extends DiaryToCopy {
  tree: FolderTree;
}
