import type { FriendFace, ListOrder, MeetupCursor } from "./views.ts";
import type { MonthKey } from "./wall-time.ts";

/** More plans than this fold into "Coming up". */
export const MOST_UNFOLDED_PLANS = 3;

export interface Plans {
  count: number;
  /** Of the first few plans, the soonest first. */
  friends: FriendFace[];
}

export const otherOrder = (order: ListOrder): ListOrder =>
  order === "newest" ? "oldest" : "newest";

/** The gap at which a month begins in a list, to be read on from in either order. */
export function cursorAtMonth(month: MonthKey, order: ListOrder): MeetupCursor {
  return { startAt: order === "newest" ? `${month}-32` : month, createdAt: "", id: "" };
}
