export {
  asOpenError,
  faultOf,
  NoSpaceError,
  OpenError,
  PAGE_SIZE,
  WriteError,
  type Fault,
  type Losses,
  type OpenFailure,
  type SqlConnection,
  type SqlValue,
} from "@meetup/storage";
export type { BackupReport } from "./backup/archive.ts";
export type { Flaw } from "./backup/flaws.ts";
export { BackupError, type BackupProblem } from "./backup/problems.ts";
export type { CheckedBackup } from "./backup/restore.ts";
export type { RestoreReview, RestoreSummary } from "./backup/review.ts";
export type { BookStyle } from "./backup/readable/book-style.ts";
export type { Task } from "./backup/task.ts";
export { openDiary, type Diary } from "./diary.ts";
export type { ImportAids, OpenImport } from "./import/open-import.ts";
export type { ImportReport } from "./import/write-import.ts";
export { eraseClosedDiary } from "./erase.ts";
export { isCompletePhoto } from "./backup/photo-health.ts";
export { formatToStore, IMAGE_HEAD_BYTES } from "./photo-format.ts";
export type { PickedPhoto, ShrunkPhoto } from "./photo-import.ts";
export type { PhotoTray, TrayProblems, TrayTile } from "./photo-tray.ts";
export type { FileSink, FileSource, PhotoFiles } from "./backup/files.ts";
export type {
  DatabaseFiles,
  Device,
  Permission,
  Reminders,
  SetAsideFiles,
  SystemReminder,
} from "./ports.ts";
export { describeFailure } from "./recovery/describe-failure.ts";
export type { UndoOffer } from "./undo.ts";
export { setDiaryAside, type RepairReport } from "./recovery/repair.ts";
