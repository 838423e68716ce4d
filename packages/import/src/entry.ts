// What every reader yields, whatever the format.

import type { DateKey, WallTime } from "@meetup/model";
import type { Sheet } from "./spreadsheet/layout.ts";

export type ImportKind = "spreadsheet" | "daylio" | "calendar";

/** For an entry that has a day and no time. */
export const USUAL_TIME = "18:00";

/** Why an entry gives no meetup. */
export type Omission =
  | "nobody"
  | "alreadyHere"
  // It came in before, and its meetup gains newly ticked people or its photos.
  | "extended"
  | "birthday"
  | "noDate"
  | "noYear"
  | "extraCells"
  | "cancelled"
  | "declined"
  | "revised"
  | "notYetBegun"
  | "unreadable";

/** How a meetup differs from its entry. */
export type Change =
  | "unreadTime"
  | "unreadRule"
  | "longPlace"
  | "longMemo"
  | "longLabel"
  | "manyPhotos"
  | "missingPhoto";

/** Enough for the user to find an entry in their file. */
export interface Mention {
  /** In a spreadsheet, from 1. */
  row: number | null;
  startAt: WallTime | null;
  memo: string;
}

export interface Entry extends Mention {
  startAt: WallTime;
  /** False for the stand-in, and for Daylio's, which is when the entry was written. */
  hasExactTime: boolean;
  /** A calendar's UID, with the day that an occurrence has in its series. */
  idInFile: string | null;
  /** Equal for the occurrences of one repeating event, moved ones too. */
  series: string | null;
  /** Who may have been there: friends, activities or attendees. */
  names: readonly string[];
  /** It is a meetup even with nobody in it, as its friends were removed from a diary. */
  friendsRemoved: boolean;
  /** An event's title, in which people and purposes are looked for. */
  title: string;
  /** What may be its purpose, likeliest first. */
  labels: readonly string[];
  place: string;
  /** Names of files in the same archive. */
  photos: readonly string[];
  changes: readonly Change[];
}

export interface LeftOut extends Mention {
  omission: Omission;
  /** `MM-DD`, for a birthday that is on the same day each year. `memo` is its title. */
  birthday?: string;
}

/** One format. It yields entries, and does nothing else. */
export interface Reader {
  kind: ImportKind;
  /** Null is only a chance for the caller to pause, during work that yields nothing yet. */
  read(): Iterable<Entry | LeftOut | null>;
  /** The groups that the file sorts its names into. */
  groups?: readonly { title: string; names: readonly string[] }[];
  sheet?: Sheet;
}

/** The device's own time, which only the diary knows. */
export interface Present {
  today: DateKey;
  /** The device's time for one in UTC. */
  fromUtc(time: WallTime): WallTime;
}

export const BLANK_ENTRY: Omit<Entry, "startAt"> = {
  row: null,
  hasExactTime: false,
  idInFile: null,
  series: null,
  memo: "",
  names: [],
  friendsRemoved: false,
  title: "",
  labels: [],
  place: "",
  photos: [],
  changes: [],
};

export const joinLines = (...lines: string[]): string =>
  lines.filter((line) => line.trim() !== "").join("\n");
