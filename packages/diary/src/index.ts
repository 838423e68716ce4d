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
export type { CopyStatus } from "./backup/copy-notes.ts";
export { openDiary, type Diary } from "./diary.ts";
export type { ImportAids, OpenImport } from "./import/open-import.ts";
export type { ImportReport } from "./import/write-import.ts";
export { eraseClosedDiary } from "./erase.ts";
export { formatToStore, IMAGE_HEAD_BYTES } from "./photos/photo-format.ts";
export type { PickedPhoto, ShrunkPhoto } from "./photos/photo-import.ts";
export type { PhotoTray, TrayProblems, TrayTile } from "./photos/photo-tray.ts";
export type {
  CopyStore,
  DatabaseFiles,
  Device,
  Permission,
  PickedFolder,
  Reminders,
  SetAsideFiles,
  SystemReminder,
} from "./ports.ts";
export { describeFailure } from "./recovery/describe-failure.ts";
export type { UndoOffer } from "./undo.ts";
export { setDiaryAside, type RepairReport } from "./recovery/repair.ts";
