/** Why a file can't be restored. */
export type BackupProblem =
  | { cause: "unreadable" | "notZip" | "cutShort" | "locked" | "notDiary" | "severalDiaries" }
  | { cause: "notJson" | "newer" }
  | { cause: "damaged" | "unsupportedMethod"; entry: string }
  | { cause: "entryTooLarge"; entry: string; limit: number }
  | { cause: "archiveTooLarge" }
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
