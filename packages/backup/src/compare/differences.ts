import type { Friend, Meetup, Photo, Preferences, Purpose } from "@meetup/model";

/**
 * `combined` is the diary's version, with something that it lacks added from the backup's.
 * `both` keeps the diary's meetup, and adds the backup's as another.
 */
export type Side = "diary" | "backup" | "combined" | "both";

/** A meetup with everything that is part of its version. */
export interface WholeMeetup {
  meetup: Meetup;
  purpose: Purpose;
  friends: Friend[];
  photos: Photo[];
}

export function withPurpose(whole: WholeMeetup, purpose: Purpose): WholeMeetup {
  return { ...whole, meetup: { ...whole.meetup, purposeId: purpose.id }, purpose };
}

interface Offer<Version> {
  diary: Version;
  backup: Version;
  combined?: Version;
  both?: Version;
  byDefault: Side;
}

interface Versions<Kind, Version> extends Offer<Version> {
  kind: Kind;
  /** It changes when the diary's version does, so a pick never overwrites a later edit. */
  key: string;
}

interface Candidates<Version> extends Pick<Offer<Version>, "diary" | "backup"> {
  /** What the restore gives unless the user picks another. */
  preferred: Version;
  alternatives?: Version[];
}

/** The first candidate that is neither the diary's nor the backup's is offered as `combined`. */
export function offerVersions<Version>(
  differ: (a: Version, b: Version) => boolean,
  { diary, backup, preferred, alternatives = [] }: Candidates<Version>,
): Offer<Version> {
  function sideOf(version: Version): Side {
    if (!differ(version, diary)) return "diary";
    return differ(version, backup) ? "combined" : "backup";
  }
  const combined = [preferred, ...alternatives].find((version) => sideOf(version) === "combined");
  return { diary, backup, combined, byDefault: sideOf(preferred) };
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

/** A combined version may be gone by the time of the restore, if the diary has changed meanwhile. */
export function pickedSide(difference: Difference, picks: Picks): Side {
  const side = picks.get(difference.key);
  return side && difference[side] ? side : difference.byDefault;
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
