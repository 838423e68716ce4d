import type { ColumnRole } from "@meetup/import";
import type { FriendFace, Look, MonthKey, Purpose, WallTime } from "@meetup/model";

/** The words, dates and faces of a backup's readable files. They are the app's, in its language. */
export interface BookStyle {
  /** A BCP 47 tag. */
  language: string;
  title(ownerName: string): string;
  totals(meetups: number, friends: number): string;
  meetupCount(count: number): string;
  madeOn(day: WallTime): string;
  years: string;
  friends: string;
  friendRemoved: string;
  birthday: string;
  /** Spells `MM-DD`. */
  dayOfYear(birthday: string): string;
  photo(index: number, count: number): string;
  purposeName(purpose: Pick<Purpose, "id" | "label">): string;
  /** The heading of a meetup with no place. */
  untitled(purpose: Pick<Purpose, "id" | "label">, friends: FriendFace[]): string;
  /** Of `meetups.csv`. Each must be in the import's vocabulary. */
  headings: Record<ColumnRole, string>;
  month(month: MonthKey): string;
  weekday(time: WallTime): string;
  time(time: WallTime): string;
  /** SVG shapes in a box of 48 by 48. Null is the face of a removed friend. */
  drawFace(look: Look | null): string;
  /** Shapes in the same box. The hat reaches past it. */
  hat: string;
  cake: string;
}
