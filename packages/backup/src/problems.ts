import { ZipError, type ZipProblem } from "@meetup/files";

/** Why a file or a folder can't be restored. */
export type BackupProblem =
  | ZipProblem
  | { cause: "notDiary" | "severalDiaries" | "notJson" | "newer" }
  | { cause: "noCopy" | "unreadableFolder" }
  | { cause: "entryTooLarge"; entry: string; limit: number }
  | { cause: "missingSection"; section: string };

/** The file was refused, and the diary is as it was. */
export class BackupError extends Error {
  override name = "BackupError";
  readonly problem: BackupProblem;
  constructor(problem: BackupProblem, cause?: unknown) {
    super(`The backup can't be restored: ${JSON.stringify(problem)}`, { cause });
    this.problem = problem;
  }
}

/** For `.catch`: a ZIP that can't be read is a backup that can't be restored. */
export function refuseBackup(error: unknown): never {
  throw error instanceof ZipError ? new BackupError(error.problem, error.cause) : error;
}
