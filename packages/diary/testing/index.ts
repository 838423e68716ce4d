export { backupOf, createMemorySink, memorySource, restoreInto } from "./memory-backups.ts";
export { createMemoryPhotoFiles } from "./memory-photo-files.ts";
export { createMemoryReminders } from "./memory-reminders.ts";
export { openTestDiary, purposeId, type TestDiary } from "./test-diary.ts";
