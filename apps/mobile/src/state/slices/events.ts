// What a write tells the slices.

import type { ValidMeetup } from "@meetup/model";
import { createAction } from "@reduxjs/toolkit";

export const meetupSaved = createAction<
  Pick<ValidMeetup, "id" | "startAt" | "friendIds"> & { isPlan: boolean }
>("meetupSaved");
