import type { DiaryRecords } from "@meetup/model";

export type RecordKind = Exclude<keyof DiaryRecords, "friendMerges"> | "profile";

/** Enough to find a record in `diary.json`. */
export interface RecordPlace {
  kind: RecordKind;
  /** From 1. */
  position: number;
  /** Its name, label, time or id, where it has a readable one. */
  title: string | null;
}

/** Why a file can't be restored. */
export type BackupProblem =
  | { cause: "unreadable" | "notZip" | "cutShort" | "locked" | "notDiary" | "severalDiaries" }
  | { cause: "notJson" | "newer" }
  | { cause: "damaged" | "unsupportedMethod"; entry: string }
  | { cause: "entryTooLarge"; entry: string; limit: number }
  | { cause: "archiveTooLarge" }
  | { cause: "missingSection"; section: string }
  | { cause: "invalidRecord" | "brokenLink"; record: RecordPlace; field: string | null }
  | { cause: "duplicateRecord" | "tooManyPhotos"; record: RecordPlace };

/** The file was refused, and the diary is as it was. */
export class BackupError extends Error {
  override name = "BackupError";
  readonly problem: BackupProblem;
  constructor(problem: BackupProblem, cause?: unknown) {
    super(`The backup can't be restored: ${JSON.stringify(problem)}`, { cause });
    this.problem = problem;
  }
}
