export {
  OpenError,
  PAGE_SIZE,
  WriteError,
  type OpenFailure,
  type SqlConnection,
} from "@meetup/storage";
export { openDiary, type Diary } from "./diary.ts";
export type {
  Device,
  Permission,
  PhotoFiles,
  Reminders,
  StoredFile,
  SystemReminder,
} from "./ports.ts";
