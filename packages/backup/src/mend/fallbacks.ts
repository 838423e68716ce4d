// What stands in for a field that breaks its rules. A record with no fallback for one is left out.

import { crc32 } from "@meetup/files";
import {
  dateKeyOf,
  DEFAULT_PREFERENCES,
  friendSchema,
  meetupSchema,
  NEW_FRIEND,
  NEW_MEETUP,
  OTHER_PURPOSE_ID,
  PHOTO_LONG_EDGE,
  photoFileUri,
  PROFILE_ID,
  purposeSchema,
  shortened,
  TEXT_LIMITS,
  type Friend,
  type Meetup,
  type MeetupFriend,
  type Photo,
  type Profile,
  type Purpose,
} from "@meetup/model";
import type { z } from "zod/mini";

export type Fields = Record<string, unknown>;
export type Fallbacks<Item> = (fields: Fields, now: string) => Record<keyof Item, unknown>;

const NAMELESS = "?";

const passes = (rule: z.ZodMiniType, value: unknown): boolean => rule.safeParse(value).success;

/** As much of the text as the rule allows. */
function kept(value: unknown, rule: z.ZodMiniType<string>, limit: number): string {
  return typeof value === "string" ? shortened(value, "", rule, limit) : "";
}

/** The same for the same bad id, so that links still lead to it and a second restore adds nothing. */
function fallbackId(id: unknown): string | undefined {
  if (typeof id !== "string") return undefined;
  const digits = crc32(new TextEncoder().encode(id)).toString(16).padStart(8, "0");
  return `${digits}-0000-4000-8000-ffffffffffff`;
}

export const profileFallbacks: Fallbacks<Profile> = ({ name }, now) => ({
  ...DEFAULT_PREFERENCES,
  id: PROFILE_ID,
  name: kept(name, friendSchema.shape.name, TEXT_LIMITS.name) || DEFAULT_PREFERENCES.name,
  createdAt: now,
});

export const friendFallbacks: Fallbacks<Friend> = ({ id, name, note }, now) => ({
  ...NEW_FRIEND,
  id: fallbackId(id),
  name: kept(name, friendSchema.shape.name, TEXT_LIMITS.name) || NAMELESS,
  colorIndex: 0,
  faceIndex: 0,
  note: kept(note, friendSchema.shape.note, TEXT_LIMITS.note),
  createdAt: now,
  updatedAt: now,
});

export const purposeFallbacks: Fallbacks<Purpose> = ({ id, label }) => ({
  id: fallbackId(id),
  label: kept(label, purposeSchema.shape.label, TEXT_LIMITS.label) || NAMELESS,
  builtIn: false,
  sortOrder: 0,
});

export const meetupFallbacks: Fallbacks<Meetup> = (fields, now) => {
  const { shape } = meetupSchema;
  // Its own day if that can be read, or else the day on which it was logged.
  const startAt = [fields.startAt, fields.dateKey, fields.createdAt, now]
    .flatMap((time) => (typeof time === "string" ? [time, `${dateKeyOf(time)}T18:00`] : []))
    .find((time) => passes(shape.startAt, time));
  return {
    ...NEW_MEETUP,
    id: fallbackId(fields.id),
    startAt,
    dateKey: startAt && dateKeyOf(startAt),
    place: kept(fields.place, shape.place, TEXT_LIMITS.place),
    purposeId: OTHER_PURPOSE_ID,
    memo: kept(fields.memo, shape.memo, TEXT_LIMITS.memo),
    createdAt: now,
    updatedAt: now,
  };
};

export const linkFallbacks: Fallbacks<MeetupFriend> = ({ meetupId, friendId }) => ({
  meetupId: fallbackId(meetupId),
  friendId: fallbackId(friendId),
});

/** Nothing refers to a photo's id, so where the two disagree, the name of its file decides. */
export const photoFallbacks: Fallbacks<Photo> = (fields) => {
  const [, named, format] =
    /([\da-f-]{36})\.(jpg|png)$/.exec(typeof fields.fileUri === "string" ? fields.fileUri : "") ??
    [];
  const id = [named, fields.id].find((candidate) => passes(meetupSchema.shape.id, candidate));
  return {
    id,
    meetupId: fallbackId(fields.meetupId),
    fileUri: photoFileUri(String(id), format === "png" ? "png" : "jpg"),
    width: PHOTO_LONG_EDGE,
    height: PHOTO_LONG_EDGE,
    order: 0,
  };
};
