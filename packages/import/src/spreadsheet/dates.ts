import { addDays, foldText, toUtcDate, yearOf, type DateKey } from "@meetup/model";
import { dayKey } from "../day-key.ts";
import { DAY, endsOfRange, TO } from "./date-ranges.ts";
import { MONTHS } from "./months.ts";
import { namesHalfOfDay, timeOfFraction } from "./times.ts";

export const DAY_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

export interface WrittenDate {
  /** The day that it is under each order, where it is one. Most spellings give one day for all. */
  days: Record<DayOrder, DateKey | null>;
  /** What else the cell holds, which may be a time. */
  rest: string;
}

const ISO = /^(\d{4})-(\d\d)-(\d\d)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:[t ](\d\d):?(\d\d)(?::?\d\d)?(z?))?$/;
const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const NUMERIC = /(?<![\d:])(\d{1,4})\s*([-./년年])\s*(\d{1,2})\s*([-./월月])\s*(\d{1,4})(?![\d:])/;
const CLOCK =
  /(?<!\d)\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?|(?=\s*[ap]\.?m\b))(?:\s*[ap]\.?\s?m\b)?(?:\s*\(?(?:z|utc|gmt)\b)?(?:\s*[+-]\d{1,2}(?::?\d\d)?)?/;
// What follows a whole first day in "2026. 4. 3.(금) ~ 5" or "May 22, 2026 - May 24, 2026".
const GOES_ON = new RegExp(String.raw`^[일日.]?\s*(?:\(\p{L}+\))?(?:${TO}|/)\d`, "u");
const SECOND_DATE = new RegExp(String.raw`(?<=\d{4})${TO}.*\p{L}.*\b\d{4}$`, "u");
// The 24 of "May 22-24" is no year, though that of "May-22-24" is.
const TWO_DAYS = new RegExp(String.raw`(?<![-/\d])${DAY}(?:${TO}|/)\d{1,2}(?!\d)`);
const LONGEST_RANGE_MS = 100 * 86_400_000;
const SERIAL_ZERO = "1899-12-30";

function certain(day: DateKey | null, rest = ""): WrittenDate | null {
  return day ? { days: { dayFirst: day, monthFirst: day, yearFirst: day }, rest } : null;
}

function fullYear(digits: string): number {
  const year = Number(digits);
  return digits.length !== 2 ? year : year + (year < 70 ? 2000 : 1900);
}

function readNumeric(text: string): WrittenDate | null {
  const [whole, first = "", mark = "", middle, secondMark, last = ""] = NUMERIC.exec(text) ?? [];
  if (whole === undefined) return null;
  // "10/10-11" is two days with no year.
  if (mark !== secondMark && !/\d{4}|\p{L}/u.test(whole)) return null;
  const after = text.slice(text.indexOf(whole) + whole.length);
  const isRange =
    GOES_ON.test(after) && (NUMERIC.test(after) || (first.length > 2 && !/[:hm시]/.test(after)));
  const rest = isRange ? "" : text.replace(whole, " ");
  const yearFirst = dayKey(fullYear(first), Number(middle), Number(last));
  if (first.length > 2 || /\p{L}/u.test(mark)) return certain(yearFirst, rest);
  const dayFirst = dayKey(fullYear(last), Number(middle), Number(first));
  const monthFirst = dayKey(fullYear(last), Number(first), Number(middle));
  if (!dayFirst && !monthFirst) return certain(yearFirst, rest);
  return { days: { dayFirst, monthFirst, yearFirst }, rest };
}

function readWithMonthName(text: string): WrittenDate | null {
  const [clock = ""] = CLOCK.exec(text) ?? [];
  const date = text.replace(clock, " ");
  const words: string[] = date.match(/\p{L}+/gu) ?? [];
  // The last one, as the Spanish Tuesday is "mar" too.
  const month = words
    .map((word) => MONTHS.get(foldText(word)))
    .filter((number) => number !== undefined)
    .at(-1);
  const [first, second, third] = date.match(/\d+/g) ?? [];
  if (!month || !first || !second || third || TWO_DAYS.test(date)) return null;
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  const halves = words.filter((word) => word.length > 1 && namesHalfOfDay(word));
  return certain(dayKey(fullYear(year), month, Number(day)), clock && [clock, ...halves].join(" "));
}

const readDay = (text: string): WrittenDate | null =>
  readNumeric(text) ?? readWithMonthName(text.replace(SECOND_DATE, ""));

/** The first day, under the orders that make the range shortest: "3-5/04" is not March to May. */
function readRange(firstText: string, lastText: string): WrittenDate | null {
  const [first, last] = [readDay(firstText), readDay(lastText)];
  if (!first || !last) return null;
  const readings = DAY_ORDERS.flatMap((order) => {
    const [start, end] = [first.days[order], last.days[order]];
    if (!start || !end) return [];
    // The year is the last day's, and New Year may lie between.
    const day =
      start <= end
        ? start
        : dayKey(yearOf(start) - 1, Number(start.slice(5, 7)), Number(start.slice(8)));
    return day ? { order, day, ms: toUtcDate(end).getTime() - toUtcDate(day).getTime() } : [];
  });
  const shortest = Math.min(...readings.map(({ ms }) => ms));
  if (shortest > LONGEST_RANGE_MS) return null;
  const days: WrittenDate["days"] = { dayFirst: null, monthFirst: null, yearFirst: null };
  for (const { order, day, ms } of readings) if (ms === shortest) days[order] = day;
  return { days, rest: first.rest };
}

/** Whether a cell that is no date would be one with a year. */
export function lacksYear(cell: string): boolean {
  const withYear = [`${cell} 2000`, `${cell}/2000`, `2000년 ${cell}`];
  return !/\d{4}/.test(cell) && withYear.some((text) => readDate(text) !== null);
}

/** A date as people and spreadsheets write it, or null. It needs a year. A range is its first day. */
export function readDate(cell: string): WrittenDate | null {
  if (cell.length > 80) return null;
  const text = ISO.test(cell)
    ? cell
    : cell
        .normalize("NFKC")
        // Notion writes a span so.
        .replace(/→.*/, "")
        .trim()
        .toLowerCase()
        .replace(/[‐-―−]/g, "-");

  const [, year, month, day, hour, minute, utc] = ISO.exec(text) ?? COMPACT.exec(text) ?? [];
  if (year) {
    const time = hour ? `${hour}:${minute}${utc}` : "";
    return certain(dayKey(Number(year), Number(month), Number(day)), time);
  }
  const [, serial, fraction] = SERIAL.exec(text) ?? [];
  if (serial) {
    const time = fraction ? timeOfFraction(Number(`0.${fraction}`)) : "";
    const date = readDate(addDays(SERIAL_ZERO, Number(serial)));
    return date && { ...date, rest: time };
  }
  const ends = endsOfRange(text);
  return ends ? readRange(...ends) : readDay(text);
}
