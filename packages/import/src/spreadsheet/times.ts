import { twoDigits } from "../day-key.ts";
import { wordLists, type Vocabulary } from "../vocabulary.ts";

function meaning<Value>(value: Value, pick: (words: Vocabulary) => string): [string, Value][] {
  return wordLists(pick).flatMap((words) => words.map((word): [string, Value] => [word, value]));
}

/** The hour at which the twelve that a word stands for begin: "at night" is from 18:00 to 05:59. */
const HALVES_OF_DAY = new Map([
  ...meaning(0, (words) => words.beforeNoon),
  ...meaning(7, (words) => `${words.daytime}, ${words.noon}`),
  ...meaning(12, (words) => words.afterNoon),
  ...meaning(18, (words) => `${words.night}, ${words.midnight}`),
]);
const AROUND_TIME = new Set(wordLists((words) => words.aroundTime).flat());
const WEEKDAYS = wordLists((words) => words.weekdays).flat();
const NAMED_TIMES = new Map([
  ...meaning("12:00", (words) => words.noon),
  ...meaning("00:00", (words) => words.midnight),
]);

const PLAIN = /^([01]\d|2[0-3]):[0-5]\d$/;
const DAY_FRACTION = /^0?[.,]\d+$/;
const WITH_COLON = /(?<!\d)(\d{1,2}):(\d\d)(?!\d)/;
// 7 pm, 19.30, 19h30, 1930, 7시 30분
const WITHOUT_COLON = /^\D*(\d{1,2}?)(?:[.h시]?\s*(\d\d))?(?:\.\d\d)?\D*$/;
const HALF_PAST = /시\s*반/;
const RANGE = /\s*(?:[-–—~]|\b(?:to|till?|until|hasta)\b)\s*(?=\d)/;
const UTC = /\d\s*(?:[ap]m\s*)?\(?(?:z|utc|gmt)\b(?!\s*[+-]\d)/;
const ZONE = /^(?:t|z|utc|gmt|[a-z]{1,2}[sde]?t)$/;

export interface TimeOfDay {
  /** `HH:mm`. */
  time: string;
  isUtc: boolean;
}

/** As a spreadsheet stores a time. */
export function timeOfFraction(fraction: number): string {
  const minutes = Math.min(Math.round(fraction * 1440), 1439);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export const namesHalfOfDay = (word: string): boolean => HALVES_OF_DAY.has(word);

/** The hour at which its half of the day begins, or null where the text doesn't say. */
function halfOfDay(text: string): number | null {
  const words: string[] = text.replace(/(?<!\p{L})([ap])\.\s?m\b/u, "$1m").match(/\p{L}+/gu) ?? [];
  // A lone "a" or "p" counts only straight after the digits.
  const word = words
    .reverse()
    .find((each) => namesHalfOfDay(each) && (!/^[ap]$/.test(each) || /\d\s?[ap]$/.test(text)));
  return HALVES_OF_DAY.get(word ?? "") ?? null;
}

/** Such a word may be another language's "in the afternoon". A zone's long name is in brackets. */
function hasUnknownWord(text: string): boolean {
  const words: string[] = text.replace(/\(.*time\)/, "").match(/\p{L}+/gu) ?? [];
  return words.some(
    (word) =>
      !AROUND_TIME.has(word) && !ZONE.test(word) && !WEEKDAYS.some((day) => day.startsWith(word)),
  );
}

function hourAndMinute(text: string): [number, number] | null {
  const [, hour, minute] = WITH_COLON.exec(text) ?? WITHOUT_COLON.exec(text) ?? [];
  if (hour === undefined) return null;
  const half = halfOfDay(text);
  const hours = Number(hour);
  // A bare "7" could be either.
  if (half === null && hours <= 12 && (minute === undefined || hasUnknownWord(text))) return null;
  const ofDay = half === null || hours > 12 ? hours : (half + ((hours + 24 - half) % 12)) % 24;
  return [ofDay, Number(minute ?? 0)];
}

/** In "7-9 pm" the start has the end's half of the day, and in "11-1 pm" the other. */
function startOfRange(start: string, end: string): [number, number] | null {
  if (halfOfDay(start) !== null || halfOfDay(end) === null) return hourAndMinute(start);
  const [endHour = 0] = hourAndMinute(end) ?? [];
  const late = hourAndMinute(`${start} pm`);
  return late && late[0] > endHour && endHour >= 12 ? hourAndMinute(`${start} am`) : late;
}

/** A time as people write it, or null. An offset is passed over: a time stays in its own zone. */
export function readTime(cell: string): TimeOfDay | null {
  if (PLAIN.test(cell)) return { time: cell, isUtc: false };
  if (cell.length > 80) return null;
  const text = cell.normalize("NFKC").trim().toLowerCase().replace(HALF_PAST, "시 30");
  const named = DAY_FRACTION.test(text)
    ? timeOfFraction(Number(text.replace(",", ".")))
    : NAMED_TIMES.get(text);
  if (named) return { time: named, isUtc: false };

  const [start = "", end, more] = text.split(RANGE);
  const isRange = end !== undefined && more === undefined;
  const [hour = 24, minute = 0] = (isRange ? startOfRange(start, end) : hourAndMinute(text)) ?? [];
  if (hour > 23 || minute > 59) return null;
  return { time: `${twoDigits(hour)}:${twoDigits(minute)}`, isUtc: UTC.test(text) };
}
