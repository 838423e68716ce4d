import { randomUUID } from "node:crypto";
import {
  BUILT_IN_PURPOSES,
  NEW_MEETUP,
  OTHER_PURPOSE_ID,
  type FriendFace,
  type ValidMeetup,
} from "@meetup/model";
import { connectToSqlite, type TestConnection } from "@meetup/storage/testing";
import { openDiary, type Device, type Diary } from "../src/index.ts";
import { createMemorySetAsideFiles, databaseFilesAt } from "./database-files.ts";
import { createMemoryCopyStore, type MemoryCopyStore } from "./memory-card.ts";
import { createMemoryPhotoFiles, type MemoryPhotoFiles } from "./memory-photo-files.ts";
import { createMemoryReminders, type MemoryReminders } from "./memory-reminders.ts";
import { PLAIN_BOOK } from "./plain-book.ts";
import { createTestClock, type TestClock } from "./test-clock.ts";

export interface TestDiary {
  diary: Diary;
  /** `openDiary(device)` is a second launch over the same database, files and reminders. */
  device: Device;
  connection: TestConnection;
  photoFiles: MemoryPhotoFiles;
  reminders: MemoryReminders;
  copyStore: MemoryCopyStore;
  clock: TestClock;
  addFriend(name: string, fields?: Partial<FriendFace>): Promise<FriendFace>;
  addMeetup(
    startAt: string,
    friends: FriendFace[],
    fields?: Partial<ValidMeetup>,
  ): Promise<ValidMeetup>;
}

export function purposeId(label: string): string {
  return BUILT_IN_PURPOSES.find((purpose) => purpose.label === label)?.id ?? OTHER_PURPOSE_ID;
}

/** A real diary on a device that lives in memory, or with its database in the file at `path`. */
export async function openTestDiary({
  now = "2027-01-21T12:00",
  path = ":memory:",
  builtInNames = [] as string[],
  newId = (): string => randomUUID(),
} = {}): Promise<TestDiary> {
  const clock = createTestClock(now);
  const connection = connectToSqlite(path);
  const photoFiles = createMemoryPhotoFiles(clock.now);
  const reminders = createMemoryReminders(clock.now);
  const copyStore = createMemoryCopyStore();
  const device: Device = {
    connect: async () => connection,
    databaseFiles: databaseFilesAt(path),
    copyStore,
    setAsideFiles: createMemorySetAsideFiles(),
    photoFiles,
    reminders,
    reminderText: (place) => `Memo for ${place}`,
    builtInNames: () => builtInNames,
    bookStyle: () => PLAIN_BOOK,
    clock: clock.now,
    timeZone: clock.zone,
    newId,
    noting: () => () => null,
  };
  const diary = await openDiary(device);

  return {
    diary,
    device,
    connection,
    photoFiles,
    reminders,
    copyStore,
    clock,
    addFriend: async (name, fields) => {
      const friend = { id: randomUUID(), name, colorIndex: 0, faceIndex: 0, ...fields };
      await diary.friends.save(friend);
      return friend;
    },
    addMeetup: async (startAt, friends, fields) => {
      const friendIds = friends.map((friend) => friend.id);
      const blank = { ...NEW_MEETUP, purposeId: purposeId("Meal"), photos: [] };
      const meetup = { id: randomUUID(), startAt, friendIds, ...blank, ...fields };
      await diary.meetups.save(meetup);
      return meetup;
    },
  };
}
