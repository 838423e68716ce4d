import { BackupError } from "@meetup/backup";
import { expect, test } from "vitest";
import { openTestDiary } from "../../testing/index.ts";
import { describeFailure, faultOf, WriteError } from "../index.ts";

// As expo-sqlite, expo-file-system and the browsers word them.
test.each([
  ["damaged", "Error code 11: database disk image is malformed"],
  ["damaged", "SQLiteErrorException: Error code 26: file is not a database (at ExpoSQLite)"],
  [
    "damaged",
    "Call to function 'NativeStatement.runAsync' has been rejected.\n→ Caused by: Error code 11: malformed database schema (friends)",
  ],
  ["damaged", "SQLiteErrorException: database disk image is malformed (at ExpoSQLite)"],
  ["damaged", "malformed database schema (friends)"],
  ["damaged", "file is not a database"],
  ["damaged", "attempt to write a readonly database"],
  ["damaged", "Error code 1: malformed JSON"],
  ["damaged", "Error code 1: unsupported file format"],
  ["full", "Error code 13: database or disk is full"],
  [
    "full",
    "Call to function 'NativeDatabase.execAsync' has been rejected.\n→ Caused by: database or disk is full",
  ],
  ["full", "java.io.IOException: write failed: ENOSPC (No space left on device)"],
  ["full", "Failed to execute 'write' on 'FileSystemSyncAccessHandle': No space available"],
  [
    "full",
    "The operation failed because it would cause the application to exceed its storage quota.",
  ],
  ["full", "You can’t save the file “a.jpg” because the volume “User” is out of space."],
  [null, "Error code 1: no such column: memo"],
  [null, "Error code 10: disk I/O error"],
  [null, "Error code 19: FOREIGN KEY constraint failed"],
])("the fault is %s when the cause is: %s", (fault, message) => {
  expect(faultOf(new WriteError(new Error(message)))).toBe(fault);
});

test("a browser's quota error is known by its name, as it may have no message", () => {
  expect(faultOf(new DOMException("", "QuotaExceededError"))).toBe("full");
});

test("a description has every cause", () => {
  expect(describeFailure(new WriteError(new Error("Error code 10: disk I/O error")))).toBe(
    "WriteError: The diary could not be written\nError: Error code 10: disk I/O error",
  );
});

test("a description has none of the user's words", async () => {
  const { addFriend } = await openTestDiary();
  const errors = [
    await addFriend("Mina".repeat(9)).catch((error) => error),
    await Promise.try(JSON.parse, '{"memo": Mina').catch((error) => error),
    new BackupError({ cause: "damaged", entry: "Mina's trip/diary.json" }),
    new Error("The file “Mina’s party.zip” couldn’t be opened."),
    new Error("Can't open content://media/Trip with Mina.jpg"),
    new TypeError("Cannot read property 'Mina' of undefined"),
    new Error("Mina party.HEIC: open failed: EACCES"),
    new Error('Unexpected value "We met Mina at the'),
    new Error("Invalid input `Mina`"),
    "Mina",
  ];
  const descriptions = errors.map(describeFailure);
  expect(descriptions.join()).not.toMatch(/Mina|party|trip/i);
  expect(descriptions[0]).toContain("Invalid name");
  expect(descriptions[2]).toContain("BackupError damaged");
  expect(descriptions[6]).toContain("open failed: EACCES");
  expect(descriptions[3]).toContain("couldn’t be opened");
});
