import { addDays, foldText, type DateKey } from "@meetup/model";
import { dayKey } from "../day-key.ts";
import { wordLists } from "../vocabulary.ts";
import { namesHalfOfDay, timeOfFraction } from "./times.ts";

export const DAY_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

export interface WrittenDate {
  /** The day that it is under each order, where it is one. Most spellings give one day for all. */
  days: Record<DayOrder, DateKey | null>;
  /** What else the cell holds, which may be a time. */
  rest: string;
}

const MONTHS = new Map(
  wordLists((words) => words.months).flatMap((names) =>
    names
      .map(foldText)
      .flatMap((name, index) =>
        [...name].slice(2).map((_, extra) => [name.slice(0, 3 + extra), index + 1] as const),
      ),
  ),
);

const ISO = /^(\d{4})-(\d\d)-(\d\d)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:[t ](\d\d):?(\d\d)(?::?\d\d)?(z?))?$/;
const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const NUMERIC = /(?<![\d:])(\d{1,4})\s*([-./년年])\s*(\d{1,2})\s*[-./월月]\s*(\d{1,4})(?![\d:])/;
const CLOCK =
  /(?<!\d)\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?|(?=\s*[ap]\.?m\b))(?:\s*[ap]\.?\s?m\b)?(?:\s*\(?(?:z|utc|gmt)\b)?(?:\s*[+-]\d{1,2}(?::?\d\d)?)?/;
const SERIAL_ZERO = "1899-12-30";

function certain(day: DateKey | null, rest = ""): WrittenDate | null {
  return day ? { days: { dayFirst: day, monthFirst: day, yearFirst: day }, rest } : null;
}

function fullYear(digits: string): number {
  const year = Number(digits);
  return digits.length !== 2 ? year : year + (year < 70 ? 2000 : 1900);
}

function readNumeric(text: string): WrittenDate | null {
  const [whole, first = "", mark = "", middle, last = ""] = NUMERIC.exec(text) ?? [];
  if (whole === undefined) return null;
  const rest = text.replace(whole, " ");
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
  if (!month || !first || !second || third) return null;
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  const halves = words.filter((word) => word.length > 1 && namesHalfOfDay(word));
  return certain(dayKey(fullYear(year), month, Number(day)), clock && [clock, ...halves].join(" "));
}

/** A date as people and spreadsheets write it, or null. It needs a year. */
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
  return readNumeric(text) ?? readWithMonthName(text);
}
