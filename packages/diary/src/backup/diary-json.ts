import {
  BUILT_IN_PURPOSES,
  dateKeyOf,
  friendMergeSchema,
  friendSchema,
  meetupFriendSchema,
  meetupSchema,
  PHOTO_LIMIT,
  photoFileUri,
  photoSchema,
  profileSchema,
  purposeSchema,
  timestampField,
  type DiaryContents,
  type DiaryRecords,
  type Photo,
} from "@meetup/model";
import { z } from "zod";
import { BackupError, type RecordKind, type RecordPlace } from "./problems.ts";
import { BACKUP_FORMAT, upgradeJson } from "./upgrades.ts";

export const DIARY_JSON = "diary.json";

export interface DiaryJson extends DiaryContents {
  exportedAt: string;
}

/** A photo's path in the archive, which is also where a restore writes it. */
export function pathOf({ id, fileUri }: Pick<Photo, "id" | "fileUri">): string {
  return photoFileUri(id, fileUri.endsWith(".png") ? "png" : "jpg");
}

export function encodeDiary(contents: DiaryContents, exportedAt: string): Uint8Array {
  const photos = contents.photos.map((photo) => ({ ...photo, fileUri: pathOf(photo) }));
  const json = { format: BACKUP_FORMAT, exportedAt, ...contents, photos };
  return new TextEncoder().encode(`${JSON.stringify(json, null, 2)}\n`);
}

const formatSchema = z.int().min(1);
const fieldsSchema = z.record(z.string(), z.unknown()).catch({});
const datedMeetupSchema = meetupSchema.refine((m) => m.dateKey === dateKeyOf(m.startAt), {
  path: ["dateKey"],
});
const archivedPhotoSchema = photoSchema.refine((photo) => photo.fileUri === pathOf(photo), {
  path: ["fileUri"],
});

function placeOf(kind: RecordKind, index: number, record: unknown): RecordPlace {
  const { name, label, startAt, id } = fieldsSchema.parse(record);
  const title = [name, label, startAt, id].find((text) => typeof text === "string" && text !== "");
  return {
    kind,
    position: index + 1,
    title: typeof title === "string" ? title.slice(0, 40) : null,
  };
}

function parseRecord<Item>(
  schema: z.ZodType<Item>,
  kind: RecordKind,
  index: number,
  value: unknown,
): Item {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join(".") || null;
  throw new BackupError({ cause: "invalidRecord", record: placeOf(kind, index, value), field });
}

/** Stops at the first record that is invalid or repeats a key. */
function parseList<Item>(
  json: Record<string, unknown>,
  kind: RecordKind,
  schema: z.ZodType<Item>,
  keyOf: (item: Item) => string,
): Item[] {
  const values = json[kind];
  if (!Array.isArray(values)) throw new BackupError({ cause: "missingSection", section: kind });
  const keys = new Set<string>();
  return values.map((value: unknown, index) => {
    const item = parseRecord(schema, kind, index, value);
    if (keys.has(keyOf(item))) {
      throw new BackupError({ cause: "duplicateRecord", record: placeOf(kind, index, item) });
    }
    keys.add(keyOf(item));
    return item;
  });
}

const idOf = ({ id }: { id: string }): string => id;

function checkLinks<Field extends string>(
  kind: RecordKind,
  records: readonly Record<Field, string>[],
  field: Field,
  targets: readonly { id: string }[],
): void {
  const ids = new Set(targets.map(idOf));
  const index = records.findIndex((record) => !ids.has(record[field]));
  if (index < 0) return;
  throw new BackupError({
    cause: "brokenLink",
    record: placeOf(kind, index, records[index]),
    field,
  });
}

function checkRelations({ friends, purposes, meetups, meetupFriends, photos }: DiaryRecords): void {
  checkLinks("meetups", meetups, "purposeId", [...BUILT_IN_PURPOSES, ...purposes]);
  checkLinks("meetupFriends", meetupFriends, "meetupId", meetups);
  checkLinks("meetupFriends", meetupFriends, "friendId", friends);
  checkLinks("photos", photos, "meetupId", meetups);

  const counts = new Map<string, number>();
  for (const { meetupId } of photos) counts.set(meetupId, (counts.get(meetupId) ?? 0) + 1);
  const index = meetups.findIndex(({ id }) => (counts.get(id) ?? 0) > PHOTO_LIMIT);
  if (index < 0) return;
  const record = placeOf("meetups", index, meetups[index]);
  throw new BackupError({ cause: "tooManyPhotos", record });
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // The decoder drops a byte-order mark.
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new BackupError({ cause: "notJson" }, error);
  }
}

/** Throws a `BackupError` unless every record is valid and every link leads somewhere. */
export function decodeDiary(bytes: Uint8Array): DiaryJson {
  const found = fieldsSchema.parse(parseJson(bytes));
  const { data: format } = formatSchema.safeParse(found.format);
  if (!format) {
    throw new BackupError(
      "meetups" in found ? { cause: "missingSection", section: "format" } : { cause: "notDiary" },
    );
  }
  if (format > BACKUP_FORMAT) throw new BackupError({ cause: "newer" });
  const json = upgradeJson(found, format);
  const { data: exportedAt } = timestampField.safeParse(json.exportedAt);
  if (!exportedAt) throw new BackupError({ cause: "missingSection", section: "exportedAt" });
  const { data: friendMerges } = z.array(friendMergeSchema).safeParse(json.friendMerges);
  if (!friendMerges) throw new BackupError({ cause: "missingSection", section: "friendMerges" });

  const diary: DiaryJson = {
    exportedAt,
    profile: parseRecord(profileSchema, "profile", 0, json.profile),
    friends: parseList(json, "friends", friendSchema, idOf),
    friendMerges,
    purposes: parseList(json, "purposes", purposeSchema, idOf),
    meetups: parseList(json, "meetups", datedMeetupSchema, idOf),
    meetupFriends: parseList(
      json,
      "meetupFriends",
      meetupFriendSchema,
      ({ meetupId, friendId }) => meetupId + friendId,
    ),
    photos: parseList(json, "photos", archivedPhotoSchema, idOf),
  };
  checkRelations(diary);
  return diary;
}
