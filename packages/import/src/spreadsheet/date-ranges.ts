// Ranges whose two days share a year, which is written once.

import { MONTHS } from "./months.ts";

/** What stands between the two ends of a range. */
export const TO = String.raw`\s*(?:[-~&]|\b(?:to|and|until|through|al?|y|hasta)\b)\s*`;

const FIGURE = String.raw`\d{1,2}`;
export const DAY = `${FIGURE}(?:st|nd|rd|th)?`;
const MONTH = String.raw`\b(?:${[...MONTHS.keys()].join("|")})\b\.?`;
const DAY_AND_MONTH = `${MONTH} ${DAY}|${DAY} (?:de )?${MONTH}`;
const YEAR = String.raw`,? (?:del? )?\d{4}`;

/** Each is what both ends start with, what differs, and what both end with. */
const RANGES = [
  // 30/12-2/1/2026
  ["", `${FIGURE}[./]${FIGURE}`, String.raw`[./]\d{2,4}`],
  // 3-5/04/2026
  ["", FIGURE, String.raw`[./]${FIGURE}[./]\d{2,4}`],
  // 10/10-11/2026
  [`${FIGURE}[./]`, FIGURE, String.raw`[./]\d{4}`],
  // Dec 30 - Jan 2, 2026
  ["", DAY_AND_MONTH, YEAR],
  // 5-7 March 2026
  ["", DAY, ` (?:de )?${MONTH}${YEAR}`],
  // May 22-24, 2026
  [`${MONTH} `, DAY, YEAR],
].map(
  ([before, own, after]) =>
    new RegExp(String.raw`(?<![\d./:-])(${before})(${own})\.?${TO}(${own})(${after})`, "u"),
);

/** The first and last days of such a range, each written out in full. */
export function endsOfRange(text: string): [first: string, last: string] | null {
  const range = RANGES.find((pattern) => pattern.test(text));
  return range ? [text.replace(range, "$1$2$4"), text.replace(range, "$1$3$4")] : null;
}
