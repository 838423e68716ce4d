export {
  asOpenError,
  faultOf,
  OpenError,
  PAGE_SIZE,
  WriteError,
  type OpenFailure,
  type SqlConnection,
  type SqlValue,
} from "@meetup/storage";
export type { BackupReport } from "./backup/back-up.ts";
export { BackupError, type BackupProblem, type RecordPlace } from "./backup/problems.ts";
export type { CheckedBackup, RestoreSummary } from "./backup/restore.ts";
export type { Task } from "./backup/task.ts";
export { openDiary, type Diary } from "./diary.ts";
export type { PickedPhoto, ShrunkPhoto } from "./photo-import.ts";
export type { PhotoTray, TrayProblems, TrayState, TrayTile } from "./photo-tray.ts";
export type {
  BackupSink,
  BackupSource,
  Device,
  Permission,
  PhotoFiles,
  Reminders,
  StoredFile,
  SystemReminder,
} from "./ports.ts";
export { describeFailure } from "./recovery/describe-failure.ts";
