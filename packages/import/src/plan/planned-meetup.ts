import type { CollectedEntry } from "./collect.ts";
import type { Person } from "./people.ts";
import type { PlannedPurpose } from "./purpose-words.ts";
import type { Recalled } from "./recall.ts";

export interface PlannedMeetup extends Recalled {
  entry: CollectedEntry;
  /** Those who are ticked, each once. */
  friends: Person[];
  purpose: PlannedPurpose;
}
