import type { DiaryRecords, WallTime } from "@meetup/model";

export type RecordKind = Exclude<keyof DiaryRecords, "origins"> | "profile";

/** A record that could not be carried as it was, named as its owner would know it. */
export interface Flaw {
  kind: RecordKind;
  /** The last two are for a photo's file. Its record is kept, and so is a damaged file. */
  fate: "repaired" | "leftOut" | "missing" | "damaged";
  /** A name, a label or a place. Empty if there is none. */
  name: string;
  /** Of the meetup that it is or belongs to. */
  startAt: WallTime | null;
}
