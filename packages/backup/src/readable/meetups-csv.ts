import { COLUMN_ROLES, distinctNames, guardCell, joinNames, quoted } from "@meetup/import";
import { timeOfDayOf, type Friend } from "@meetup/model";
import type { BookStyle } from "./book-style.ts";
import type { Page } from "./pages.ts";

export const MEETUPS_CSV = "meetups.csv";

// Excel reads a file without it in a local encoding.
const BYTE_ORDER_MARK = "\ufeff";

const cellOf = (text: string): string => text && quoted(guardCell(text));

/** Dates are ISO and purposes are as stored, so that it imports alike in every language. */
export function meetupsCsv(
  everyone: readonly Friend[],
  pages: readonly Page[],
  { headings }: BookStyle,
): string {
  const nameOf = distinctNames(everyone);
  const lines = pages.map(({ meetup: { dateKey, startAt, place, memo }, friends, purpose }) => {
    const names = cellOf(joinNames(friends.map(({ id, name }) => nameOf.get(id) ?? name)));
    return `${dateKey},${timeOfDayOf(startAt)},${names},${cellOf(place)},${cellOf(purpose.label)},${cellOf(memo)}\r\n`;
  });
  return `${BYTE_ORDER_MARK}${COLUMN_ROLES.map((role) => headings[role]).join(",")}\r\n${lines.join("")}`;
}
