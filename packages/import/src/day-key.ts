import { FIRST_YEAR, LAST_YEAR, type DateKey } from "@meetup/model";

export const twoDigits = (number: number): string => String(number).padStart(2, "0");

/** Null for a day that no calendar has, or that a diary can't hold. January is 1. */
export function dayKey(year: number, month: number, day: number): DateKey | null {
  if (!(year >= FIRST_YEAR && year <= LAST_YEAR && month >= 1 && month <= 12 && day >= 1))
    return null;
  if (day > 28 && new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== day) return null;
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}
