import {
  BUILT_IN_PURPOSES,
  dateKeyOf,
  DEFAULT_PREFERENCES,
  friendMergeSchema,
  friendSchema,
  groupBy,
  isNamedById,
  meetupFriendSchema,
  meetupSchema,
  originSchema,
  OTHER_PURPOSE_ID,
  PHOTO_LIMIT,
  photoSchema,
  PROFILE_ID,
  profileSchema,
  purposeSchema,
  TEXT_LIMITS,
  type DiaryContents,
  type DiaryRecords,
  type Meetup,
} from "@meetup/model";
import {
  friendFallbacks,
  linkFallbacks,
  meetupFallbacks,
  photoFallbacks,
  profileFallbacks,
  purposeFallbacks,
  type Fields,
} from "./fallbacks.ts";
import type { Flaw, RecordKind } from "./flaws.ts";
import { fieldsSchema, mendList, type Rules } from "./mend-list.ts";

/** Records as a damaged database, or an edited `diary.json`, may hold them. */
export type RawContents = Record<keyof DiaryRecords, readonly unknown[]> & { profile: unknown };

export interface MendedContents {
  contents: DiaryContents;
  flaws: Flaw[];
}

const idOf = ({ id }: { id: string }): string => id;

function nameOf(text: unknown): string {
  const letters = typeof text === "string" ? Array.from(text.slice(0, 2 * TEXT_LIMITS.place)) : [];
  return letters.slice(0, TEXT_LIMITS.place).join("");
}

/** Whatever the records are, the result restores. Sound ones pass unchanged, and in their order. */
export function mendContents(raw: RawContents, now: string): MendedContents {
  const flaws: Flaw[] = [];
  const meetupsById = new Map<unknown, Meetup>();

  function note(kind: RecordKind, fate: Flaw["fate"], record: unknown): void {
    const own = fieldsSchema.parse(record);
    const { name, label, place, startAt }: Fields = meetupsById.get(own.meetupId) ?? own;
    flaws.push({
      kind,
      fate,
      name: nameOf(name ?? label ?? place),
      startAt: meetupSchema.shape.startAt.safeParse(startAt).data ?? null,
    });
  }

  function mend<Item>(kind: RecordKind, values: readonly unknown[], rules: Rules<Item>): Item[] {
    return mendList(values, rules, now, (fate, record) => note(kind, fate, record));
  }

  const [profile = { ...DEFAULT_PREFERENCES, id: PROFILE_ID, createdAt: now }] = mend(
    "profile",
    [raw.profile],
    { schema: profileSchema, fallbacks: profileFallbacks, keyOf: idOf },
  );
  const friends = mend("friends", raw.friends, {
    schema: friendSchema,
    fallbacks: friendFallbacks,
    keyOf: idOf,
  });
  const friendIds = new Set(friends.map(idOf));
  const friendMerges = mend("friendMerges", raw.friendMerges, {
    schema: friendMergeSchema,
    keyOf: ({ friendId }) => friendId,
  });
  const purposes = mend("purposes", raw.purposes, {
    schema: purposeSchema,
    fallbacks: purposeFallbacks,
    keyOf: idOf,
  });
  const purposeIds = new Set([...BUILT_IN_PURPOSES, ...purposes].map(idOf));
  const meetups = mend("meetups", raw.meetups, {
    schema: meetupSchema,
    fallbacks: meetupFallbacks,
    pair: { fields: ["dateKey"], agrees: ({ dateKey, startAt }) => dateKey === dateKeyOf(startAt) },
    keyOf: idOf,
  });
  for (const meetup of meetups) {
    meetupsById.set(meetup.id, meetup);
    if (purposeIds.has(meetup.purposeId)) continue;
    meetup.purposeId = OTHER_PURPOSE_ID;
    note("meetups", "repaired", meetup);
  }
  const meetupFriends = mend("meetupFriends", raw.meetupFriends, {
    schema: meetupFriendSchema,
    fallbacks: linkFallbacks,
    keyOf: ({ meetupId, friendId }) => meetupId + friendId,
    fits: ({ meetupId, friendId }) => meetupsById.has(meetupId) && friendIds.has(friendId),
  });
  const allPhotos = mend("photos", raw.photos, {
    schema: photoSchema,
    fallbacks: photoFallbacks,
    pair: { fields: ["id", "fileUri"], agrees: isNamedById },
    keyOf: idOf,
    fits: ({ meetupId }) => meetupsById.has(meetupId),
  });
  const albums = [...groupBy(allPhotos, ({ meetupId }) => meetupId).values()];
  for (const extra of albums.flatMap((album) => album.slice(PHOTO_LIMIT)))
    note("photos", "leftOut", extra);
  const photos = albums.flatMap((album) => album.slice(0, PHOTO_LIMIT));
  // Nobody could recognise one, so the loss of an origin is not reported.
  const origins = raw.origins
    .flatMap((origin) => originSchema.safeParse(origin).data ?? [])
    .filter(
      ({ kind, recordId }) =>
        kind === "meetup" || friendIds.has(recordId) || purposeIds.has(recordId),
    );

  return {
    contents: { profile, friends, friendMerges, purposes, meetups, meetupFriends, photos, origins },
    flaws,
  };
}
