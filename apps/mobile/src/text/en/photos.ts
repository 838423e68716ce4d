import type { TrayProblems } from "@meetup/diary";
import { PHOTO_LIMIT } from "@meetup/model";
import { figure, plural } from "./grammar";

// Each `index` counts from 0.
export const photos = {
  field: "Photos",
  add: "Add photo",
  name: (index: number, count: number): string => `Photo ${figure(index + 1)} of ${figure(count)}`,
  unnamed: (index: number): string => `photo ${index + 1}`,
  position: (index: number, count: number): string => `${figure(index + 1)} / ${figure(count)}`,
  missing: "Photo missing",
  missingName: (name: string): string => `${name}, missing`,

  waiting: (index: number): string => `Photo ${index + 1} is waiting`,
  working: (index: number): string => `Adding photo ${index + 1}`,
  saveWaits: "Saving as soon as the photos are ready…",
  lost: "The app closed before your photos were added. Please choose them again.",

  cover: "Cover",
  arrange: (index: number, count: number): string => `Arrange photo ${index + 1} of ${count}`,
  arrangeHint: "Drag or tap a photo to move it.",
  moveEarlier: "Move earlier",
  moveLater: "Move later",
  moved: (index: number, count: number): string => `Now photo ${index + 1} of ${count}`,
  remove: (index: number): string => `Remove photo ${index + 1}`,

  denied: "Photo access is off. You can still save this meetup without photos.",
  takenOn: (date: string, time: string): string => `Taken ${date}\nat ${time}`,
  takeDate: "Use this date",

  open: (index: number, count: number): string => `Open photo ${index + 1} of ${count}`,
  previous: "Previous photo",
  next: "Next photo",

  /** A message for each kind of problem that a pick met. */
  problems: ({
    hasPickerFailed,
    leftOut,
    unreadable,
    unreadableHeic,
    unstored,
  }: TrayProblems): string[] =>
    [
      hasPickerFailed && "Couldn't get the photos from your library. Try again, or pick fewer.",
      leftOut > 0 &&
        plural(
          leftOut,
          `1 photo was left out: a meetup holds ${PHOTO_LIMIT}.`,
          `${leftOut} photos were left out: a meetup holds ${PHOTO_LIMIT}.`,
        ),
      unreadable.length > 0 && `Couldn't add ${unreadable.join(", ")}. Try another photo.`,
      unreadableHeic.length > 0 &&
        `Couldn't add ${unreadableHeic.join(", ")}: the HEIC format can't be opened here. Convert to JPEG and try again.`,
      unstored.length > 0 &&
        `Couldn't store ${unstored.join(", ")}. Free some space and try again.`,
    ].filter((message) => message !== false),
};
