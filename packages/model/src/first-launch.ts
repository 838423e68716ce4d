import type { Preferences } from "./records/profile.ts";
import type { Purpose } from "./records/purpose.ts";

export const PROFILE_ID = "me";

export const DEFAULT_PREFERENCES: Preferences = {
  name: "Me",
  colorIndex: 1,
  faceIndex: 0,
  reminderEnabled: true,
  reminderDelayHours: 3,
  showsMemories: true,
};

// The ids are part of the stored format: any two diaries agree on them.
const builtInId = (sortOrder: number): string => `00000000-0000-4000-8000-00000000000${sortOrder}`;
const LABELS = ["Meal", "Coffee", "Drinks", "Study", "Hobby", "Travel", "Celebration", "Other"];

export const BUILT_IN_PURPOSES: readonly Purpose[] = LABELS.map((label, sortOrder) => ({
  id: builtInId(sortOrder),
  label,
  builtIn: true,
  sortOrder,
}));

/** Where the meetups of a deleted purpose go. */
export const OTHER_PURPOSE_ID = builtInId(LABELS.indexOf("Other"));
