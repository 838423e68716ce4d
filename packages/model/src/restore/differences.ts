import type { Friend } from "../records/friend.ts";
import type { Meetup } from "../records/meetup.ts";
import type { Photo } from "../records/photo.ts";
import type { Preferences } from "../records/profile.ts";
import type { Purpose } from "../records/purpose.ts";

export type Side = "diary" | "backup";

/** A meetup with everything that is part of its version. */
export interface WholeMeetup {
  meetup: Meetup;
  purpose: Purpose;
  friends: Friend[];
  photos: Photo[];
}

interface Versions<Kind, Version> extends Record<Side, Version> {
  kind: Kind;
  /** It changes when the diary's version does, so a pick never overwrites a later edit. */
  key: string;
  byDefault: Side;
}

/** For a namesake, the diary's side is "the same person" and the backup's is "two people". */
export type Difference =
  | Versions<"character", Pick<Preferences, "name" | "colorIndex" | "faceIndex">>
  | Versions<"reminders", Pick<Preferences, "reminderEnabled" | "reminderDelayHours">>
  | Versions<"memories", Pick<Preferences, "showsMemories">>
  | Versions<"namesake", Friend>
  | Versions<"friend", Friend>
  | Versions<"purpose", Purpose>
  | Versions<"meetup", WholeMeetup>;

/** What the user chose in the review, by each difference's key. */
export type Picks = ReadonlyMap<string, Side>;

export function pickedSide({ key, byDefault }: Difference, picks: Picks): Side {
  return picks.get(key) ?? byDefault;
}

export function photosOnlyIn(version: WholeMeetup, other: WholeMeetup): Photo[] {
  return version.photos.filter(({ id }) => !other.photos.some((photo) => photo.id === id));
}

export function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** How one kind of the backup's records fits into the diary. */
export interface Match<Item> {
  added: Item[];
  /** What each of the backup's ids stands for after the restore. */
  resolved: Map<string, Item>;
  /** The resulting ids of those that the diary had deleted, or never had. */
  returning: Set<string>;
  differences: Difference[];
}
