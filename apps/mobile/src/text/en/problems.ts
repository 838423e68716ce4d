import { FIRST_YEAR, LAST_YEAR, PHOTO_LIMIT, TEXT_LIMITS } from "@meetup/model";

/** Why each field can be refused. */
export const problems = {
  name: {
    required: "Name is required",
    tooLong: `Name can have at most ${TEXT_LIMITS.name} characters`,
    invalid: "Name is not valid",
  },
  note: {
    tooLong: `Note can have at most ${TEXT_LIMITS.note} characters`,
    invalid: "Note is not valid",
  },
  label: {
    required: "Label is required",
    tooLong: `Label can have at most ${TEXT_LIMITS.label} characters`,
    duplicate: "Label is already in use",
    invalid: "Label is not valid",
  },
  place: {
    required: "Type a place, or choose one",
    tooLong: `Place can have at most ${TEXT_LIMITS.place} characters`,
    invalid: "Place is not valid",
  },
  memo: {
    tooLong: `Memo can have at most ${TEXT_LIMITS.memo} characters`,
    invalid: "Memo is not valid",
  },
  purpose: {
    required: "Purpose is required",
    invalid: "Purpose is not valid",
  },
  date: {
    required: "Date is required",
    outOfRange: `Date must be between ${FIRST_YEAR} and ${LAST_YEAR}`,
    invalid: "Date is not valid",
  },
  time: {
    required: "Time is required",
    invalid: "Time is not valid",
  },
  friends: { required: "At least one friend is required" },
  photos: { tooMany: `A meetup can have at most ${PHOTO_LIMIT} photos` },
  search: { tooLong: `Search can have at most ${TEXT_LIMITS.search} characters` },
};
