// How text is written into a cell of `meetups.csv`, and read back.

import { MARKUP } from "../markup.ts";
import { plainText } from "../plain-text.ts";

// A spreadsheet takes these for the start of a formula.
const FORMULA = /^'*(?:\s*[=+\-@＝＋－＠]|\t)/;
// One that expects another separator than the comma ignores the quotes, and starts a cell at each of these.
const INNER_FORMULA = /([;|\t\n])('*)(?=(?:[^\S\t\n]|")*[=+\-@＝＋－＠])/g;

const needsGuard = (text: string): boolean => FORMULA.test(text) || MARKUP.test(text);

/** An apostrophe, wherever a cell may start, says that plain text follows: no formula, and no HTML. */
export function guardCell(text: string): string {
  const cell = text.replace(INNER_FORMULA, "$1'$2");
  return needsGuard(cell) ? `'${cell}` : cell;
}

export function textOfCell(cell: string): string {
  const text = cell.replace(
    INNER_FORMULA,
    (_, start: string, guards: string) => start + guards.slice(1),
  );
  if (cell.startsWith("'") && needsGuard(cell)) return text.slice(1);
  return MARKUP.test(text) ? plainText(text) : text;
}

export const quoted = (text: string): string => `"${text.replaceAll('"', '""')}"`;
