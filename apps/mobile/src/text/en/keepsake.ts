export const keepsake = {
  title: "Keepsake",
  year: (year: number): string => String(year),
  mostly: "Mostly",
  mostOften: "Most often",
  ourPlace: "Our place",
  usualPlace: "Most visited",
  busiestMonth: "Busiest month",
  /** `index` counts from 0. */
  changePhoto: (index: number): string => `Change photo ${index + 1}`,
  choosePhoto: "Choose a photo",
  pickPhoto: (index: number, title: string, day: string): string =>
    `Use photo ${index + 1}, ${title}, ${day}`,
  thisPhoto: "This one",
  inUse: "In use",
  swapHint: "Choose one in use to swap the two.",
  leaveOut: "Leave out",
  hint: "Tap a photo to change it. Memos are never in the picture.",
  hintWithoutPhotos: "Memos are never in the picture.",
  save: "Save picture",
  saving: "Saving…",
  saved: "Picture saved",
  empty: "Log a meetup in this year, and it will have a keepsake.",
};
