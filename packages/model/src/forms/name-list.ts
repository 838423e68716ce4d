import { nameField } from "../records/fields.ts";
import { cleanLine } from "../text.ts";

const LINE_BREAK = /[\n\r\u2028\u2029]/;
const SEPARATOR = /[,;\t、，；]/;
/** "- ", "• ", "1. ", "2) " or "[ ] ", as notes apps start a line. */
const BULLET = /^(?:(?:[-–*•◦☐☑✓]|\d+[.)]|\[[ x]?\])(?: |$))+/;

function tidy(parts: readonly string[]): string[] {
  return parts.map((part) => cleanLine(part).replace(BULLET, "")).filter((part) => part !== "");
}

/** One to a line, or else on one line with commas. So a list of lines may have "Kim, Mina". */
export function splitNames(text: string): string[] {
  const lines = tidy(text.split(LINE_BREAK));
  return lines.length > 1 ? lines : tidy(text.split(SEPARATOR));
}

/** The names that can be stored, and the text of those that can't. */
export function readNames(text: string): { names: string[]; rest: string } {
  const parts = splitNames(text);
  const fits = (part: string): boolean => nameField.safeParse(part).success;
  return { names: parts.filter(fits), rest: parts.filter((part) => !fits(part)).join("\n") };
}
