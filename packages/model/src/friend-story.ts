import type { Friend } from "./records/friend.ts";
import type { Rhythm } from "./rhythm.ts";
import type { MonthCount } from "./stats.ts";
import type { FriendFace, MeetupSummary } from "./views.ts";
import type { WallTime } from "./wall-time.ts";

export type NextPlan = Pick<
  MeetupSummary,
  "id" | "startAt" | "place" | "purposeId" | "purposeLabel"
>;

export interface LastMemo extends Pick<MeetupSummary, "id" | "startAt" | "place"> {
  memo: string;
}

/** The top of a friend's page. Plans are counted nowhere in it. */
export interface FriendStory {
  friend: Friend;
  meetupCount: number;
  /** Null, like `rhythm`, until you have met. */
  firstMetAt: WallTime | null;
  rhythm: Rhythm | null;
  nextPlan: NextPlan | null;
  /** From the latest meetup that has one. */
  lastMemo: LastMemo | null;
  /** This month and the eleven before it. */
  months: MonthCount[];
}

/** Companions are counted in so many of the latest meetups, so that more cost nothing. */
export const COMPANION_MEETUPS = 500;

/** Someone who was there too. */
export interface Companion extends FriendFace {
  sharedCount: number;
}
