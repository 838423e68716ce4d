import type { WallTime } from "@meetup/model";

/** The first timestamp at which a meetup has begun in every zone, so that it is no passed plan. */
export const loggedAfter = (startAt: WallTime): string =>
  new Date(`${startAt}:00-12:00`).toISOString();
