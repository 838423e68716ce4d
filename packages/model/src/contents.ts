import type { DiaryRecords } from "./records/diary-records.ts";
import type { Friend } from "./records/friend.ts";
import type { Meetup } from "./records/meetup.ts";
import type { Preferences, Profile } from "./records/profile.ts";

/** All of a diary that travels between devices. Drafts and reminders stay behind. */
export interface DiaryContents extends DiaryRecords {
  profile: Profile;
}

/** The diary that is restored into, with what has happened to it on this device. */
export interface DiaryHere extends DiaryContents {
  /** When the user last set or restored each, if ever. */
  characterSetAt: string | null;
  remindersSetAt: string | null;
  wasRepaired: boolean;
  /** A repair had to make the profile up. */
  hasStandInProfile: boolean;
}

/** Everything that a restore writes. */
export interface RestorePlan {
  /** New ones, and new versions of the diary's. */
  records: DiaryRecords;
  /** The diary's meetups among them, whose links and photos make way. */
  replaced: Meetup[];
  preferences: Partial<Preferences>;
}

/** A meetup of the diary's, as an import compares it. */
export interface KnownMeetup extends Meetup {
  friendIds: readonly string[];
  photoCount: number;
}

export interface Revision<Item> {
  before: Item;
  after: Item;
}

/** Everything that an import writes. */
export interface ImportWrite {
  /** New ones only. Some links and photos belong to the meetups below. */
  records: DiaryRecords;
  changedMeetups: Revision<Meetup>[];
  changedFriends: Revision<Friend>[];
}
