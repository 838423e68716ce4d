// A date is read into pieces of a time such as 2026-12-20T19:00: "2026-", "-12-" or "-12-20T".

import { DAY_UNIT, MONTH_NAMES, MONTH_UNIT, WEEKDAY_NAMES, YEAR_UNIT } from "./vocabulary.ts";

const DAY_NUMBER = /^(0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th)?$/;

const monthPiece = (month: string): string => `-${month.padStart(2, "0")}-`;
const dayPiece = (day: string): string => `${day.padStart(2, "0")}T`;
const isYear = (piece: string): boolean => /^\d{4}-$/.test(piece);
const isMonth = (piece: string): boolean => /^-\d\d-$/.test(piece);

/** "2026", "12월", "20일", "2026-12" or "12/2026". Of "3/4", either number may be the month. */
function inNumbers(word: string): string[] {
  const [, number = "", unit = ""] = /^(\d+)(\D*)$/.exec(word) ?? [];
  if (number.length === 4 && YEAR_UNIT.startsWith(unit)) return [`${number}-`];
  if (unit) {
    return [
      ...(MONTH_UNIT.startsWith(unit) ? [monthPiece(number)] : []),
      ...(DAY_UNIT.startsWith(unit) ? [dayPiece(number)] : []),
    ];
  }
  if (!/^\d+([-/.]\d+){1,2}$/.test(word)) return [];
  const parts = word.split(/\D/);
  const year = parts.find(({ length }) => length === 4) ?? "";
  const [first, second, third] = parts.filter((part) => part !== year);
  // With no year, "9-5" and "4.5" are more likely a score or a price.
  if (!first || !(year || third || word.includes("/"))) return [];
  if (!second) return [year + monthPiece(first)];
  const on = (month: string, day: string): string =>
    (third ?? year) + monthPiece(month) + dayPiece(day);
  return parts[0] === year ? [on(first, second)] : [on(first, second), on(second, first)];
}

function namedMonth(word: string, mayBeShort: boolean): string[] {
  const isNamed = (name: string): boolean =>
    mayBeShort && word.length >= 3 ? name.startsWith(word) : name === word;
  const month = Math.max(...MONTH_NAMES.map((names) => names.findIndex(isNamed))) + 1;
  return month > 0 ? [monthPiece(String(month))] : [];
}

/** "Mar" is a month only with a year or a day, as it may start "Maria". "20" needs its month. */
export function datesIn(words: readonly string[]): Map<string, string[]> {
  const hasYear = words.flatMap(inNumbers).some(isYear);
  return new Map(
    words.map((word, index) => {
      const beside = [words[index - 1] ?? "", words[index + 1] ?? ""];
      const [, day] = DAY_NUMBER.exec(word) ?? [];
      if (day && beside.some((other) => namedMonth(other, true).length > 0)) {
        return [word, [dayPiece(day)]];
      }
      const mayBeShort = hasYear || beside.some((other) => DAY_NUMBER.test(other));
      return [word, [...inNumbers(word), ...namedMonth(word, mayBeShort)]];
    }),
  );
}

/** A weekday adds nothing to a month and a day. Spanish's "mar" may itself be that month. */
export function isSpareWeekday(word: string, dates: ReadonlyMap<string, string[]>): boolean {
  if (!WEEKDAY_NAMES.has(word)) return false;
  const others = [...dates].flatMap(([other, pieces]) => (other === word ? [] : pieces));
  return others.some(isMonth) && others.some((piece) => piece.endsWith("T"));
}
