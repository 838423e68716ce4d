// Each table's columns, listed once. The schema itself is built by the migrations.

import {
  NEW_FRIEND,
  NEW_MEETUP,
  searchable,
  type DiaryRecords,
  type Friend,
  type FriendMerge,
  type Meetup,
  type MeetupFriend,
  type Origin,
  type Photo,
  type Profile,
  type Purpose,
} from "@meetup/model";
import type { Sql } from "./sql.ts";
import { defineTable, type Table } from "./table.ts";

export const profileTable = defineTable<Profile>({
  name: "profile",
  columns: {
    id: "key",
    name: "value",
    colorIndex: "value",
    faceIndex: "value",
    reminderEnabled: "flag",
    reminderDelayHours: "value",
    showsMemories: "flag",
    createdAt: "value",
  },
});

export const friendTable = defineTable<Friend, keyof typeof NEW_FRIEND>({
  name: "friends",
  columns: {
    id: "key",
    name: "value",
    colorIndex: "value",
    faceIndex: "value",
    createdAt: "value",
    updatedAt: "value",
  },
  optional: NEW_FRIEND,
  derived: { foldedName: ({ name }) => searchable(name) },
});

export const friendMergeTable = defineTable<FriendMerge>({
  name: "friendMerges",
  columns: { friendId: "key", intoId: "value" },
});

export const purposeTable = defineTable<Purpose>({
  name: "purposes",
  columns: { id: "key", label: "value", builtIn: "flag", sortOrder: "once" },
  derived: { foldedLabel: ({ label }) => searchable(label) },
});

export const meetupTable = defineTable<Meetup, keyof typeof NEW_MEETUP>({
  name: "meetups",
  columns: {
    id: "key",
    startAt: "value",
    dateKey: "generated",
    purposeId: "value",
    createdAt: "once",
    updatedAt: "value",
  },
  optional: NEW_MEETUP,
  derived: {
    foldedPlace: ({ place }) => searchable(place),
    foldedMemo: ({ memo }) => searchable(memo),
  },
});

export const linkTable = defineTable<MeetupFriend>({
  name: "meetupFriends",
  columns: { meetupId: "key", friendId: "key" },
  lookedUp: { startAt: (field) => `(SELECT startAt FROM meetups WHERE id = ${field("meetupId")})` },
});

export const photoTable = defineTable<Photo>({
  name: "photos",
  columns: {
    id: "key",
    meetupId: "value",
    fileUri: "value",
    width: "value",
    height: "value",
    order: "value",
  },
});

export const originTable = defineTable<Origin>({
  name: "origins",
  columns: {
    digest: "key",
    kind: "value",
    recordId: "value",
    friendIds: "value",
    roughAsOf: "value",
    gist: "value",
  },
});

type RecordKind = keyof DiaryRecords;
type RecordOf<Kind extends RecordKind> = DiaryRecords[Kind][number];

/** A table comes after those that it refers to. */
const RECORD_TABLES: { [Kind in RecordKind]: Table<RecordOf<Kind>> } = {
  friends: friendTable,
  friendMerges: friendMergeTable,
  purposes: purposeTable,
  meetups: meetupTable,
  meetupFriends: linkTable,
  photos: photoTable,
  origins: originTable,
};

function putKind<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  items: readonly RecordOf<Kind>[],
): Promise<void> {
  return RECORD_TABLES[kind].put(sql, items);
}

export async function putRecords(sql: Sql, records: Partial<DiaryRecords>): Promise<void> {
  let kind: RecordKind;
  for (kind in RECORD_TABLES) await putKind(sql, kind, records[kind] ?? []);
}
