import type { DateKey, MeetupSummary } from "@meetup/model";
import { createContext } from "react";

export interface ShownDay {
  day: DateKey;
  title: string;
  /** Undefined if they couldn't be read. */
  meetups: readonly MeetupSummary[] | undefined;
}

/** It goes around the sheet, not through it: each new child makes it set up its gestures again. */
export const ShownDayContext = createContext<ShownDay | null>(null);
