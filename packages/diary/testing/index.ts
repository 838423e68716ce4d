export { backupOf, createMemorySink, memorySource, restoreInto } from "./memory-backups.ts";
export { openTestDiary, purposeId, type TestDiary } from "./test-diary.ts";
