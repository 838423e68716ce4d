/** The longest texts, in characters as a person counts them. */
export const TEXT_LIMITS = {
  name: 20,
  label: 15,
  place: 50,
  note: 500,
  memo: 2000,
  search: 200,
} as const;

export const PHOTO_LIMIT = 10;
export const COLOR_COUNT = 12;
export const FACE_COUNT = 10;
export const REMINDER_DELAYS = [1, 3, 6] as const;
