import type { MeetupSummary } from "@meetup/model";
import { createContext } from "react";

interface ShownMeetups {
  meetups: readonly MeetupSummary[] | undefined;
  isError: boolean;
}

/** They go around the sheet, not through it: each new child makes it set up its gestures again. */
export const ShownMeetupsContext = createContext<ShownMeetups>({
  meetups: undefined,
  isError: false,
});
