// The shapes that screens read.

import type { Friend } from "./records/friend.ts";
import type { Meetup } from "./records/meetup.ts";
import type { PhotoFile } from "./records/photo.ts";
import type { WallSpan, WallTime } from "./wall-time.ts";

/** Which character to draw. */
export type Look = Pick<Friend, "colorIndex" | "faceIndex">;

export type FriendFace = Pick<Friend, "id" | "name" | "colorIndex" | "faceIndex">;

export interface RecentFriend extends FriendFace, Pick<Friend, "archivedAt"> {
  lastMetAt: WallTime | null;
}

export interface FriendOverview extends RecentFriend {
  meetupCount: number;
}

export interface ListedFriend extends FriendOverview, Pick<Friend, "note" | "birthday"> {
  nextPlanAt: WallTime | null;
  nextPlanPlace: string | null;
}

/** What the calendar needs of a meetup. Here and below, friends are in name order. */
export interface MeetupMark {
  startAt: WallTime;
  photoCount: number;
  /** Its first photo. */
  cover: PhotoFile | null;
  friends: FriendFace[];
}

/** A card or a list row. */
export interface MeetupSummary {
  id: string;
  startAt: WallTime;
  createdAt: string;
  place: string;
  purposeId: string;
  purposeLabel: string;
  memoLine: string;
  coverUri: string | null;
  friends: FriendFace[];
}

export interface MeetupDetail extends Meetup {
  purposeLabel: string;
  friends: FriendFace[];
  photos: PhotoFile[];
}

export type ListOrder = "newest" | "oldest";

export interface MeetupFilter {
  order: ListOrder;
  search?: string;
  friendId?: string;
  purposeId?: string;
  span?: WallSpan;
  /** Those that the last import added, or those that it changed. */
  lastImport?: "added" | "changed";
  /** Leaves out what is planned after this time, if there is enough of it to fold. */
  foldsPlansAt?: WallTime;
}

/** The last row of the page before. */
export type MeetupCursor = Pick<Meetup, "startAt" | "createdAt" | "id">;
