import type { PhotoFile } from "./records/photo.ts";
import type { MeetupSummary } from "./views.ts";

/** A year's meetups that have begun: all of them, or those with one friend. */
export interface YearScope {
  year: number;
  friendId?: string;
}

/** All the photos of one friend or one year: the newest meetup's first, each in its own order. */
export type Album = { friendId: string; year?: undefined } | YearScope;

export interface AlbumPhoto
  extends
    PhotoFile,
    Pick<MeetupSummary, "startAt" | "place" | "purposeId" | "purposeLabel" | "friends"> {
  meetupId: string;
  /** Its place among that meetup's photos. */
  order: number;
}
