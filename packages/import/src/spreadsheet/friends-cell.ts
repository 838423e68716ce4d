// How a meetup's friends are written into a cell of `meetups.csv`, and read from any sheet's.

import { nameKey, splitNames, type Friend } from "@meetup/model";
import { splitNumber, withNumber } from "../namesakes.ts";
import { quoted } from "./cells.ts";

// A name in double quotes is taken whole, and a namesake's has a number after it.
const QUOTED_NAME = /^"((?:[^"]|"")+)"(?: #(\d+))?$/;
// Notion writes the address of each person's page after their name.
const PAGE_LINK = / \((?:https?:[^\s()]*|[^\s()]*\.md)\)/g;
// Either would take in the names that follow.
const QUOTE_OR_OPEN_BRACKET = /["“]|[([（][^)\]）]*$/;
// What people write around a name. With a capital, Con is a name itself.
const BEFORE_NAME = /^(?:(?:[Ww]ith|con|[Mm]aybe) +|¿)(?=\S)/;
const AFTER_NAME =
  /(?<=\S)(?: ?(?:\?{1,3}|\(\?\)|\+\d|\(\+\d\)|외 ?\d+ ?명)| (?:etc\.?|et al\.?|외|등))$/;

const bareName = (text: string): string => text.replace(BEFORE_NAME, "").replace(AFTER_NAME, "");

/** The friends cell of a meetup whose friends were all removed. It belongs to no language. */
export const FRIENDS_REMOVED = "(—)";

export function namesInCell(cell: string, isKnown?: (name: string) => boolean): string[] {
  return splitNames(cell.replace(PAGE_LINK, ""), isKnown).map((part) => {
    const [, inQuotes, number] = QUOTED_NAME.exec(part) ?? [];
    const name = inQuotes?.replaceAll('""', '"') ?? (isKnown?.(part) ? part : bareName(part));
    return number ? withNumber(name, number) : name;
  });
}

/** Whether a name is that of one of `friends`. It is only needed if one's name would be misread. */
export function namesOneOf(friends: readonly Friend[]): ((name: string) => boolean) | undefined {
  if (friends.every(({ name }) => namesInCell(name)[0] === name)) return undefined;
  const keys = new Set(friends.map(({ name }) => nameKey(name)));
  return (name) => keys.has(nameKey(name));
}

function writtenInCell(text: string): string {
  const [name, number] = splitNumber(text);
  if (number) return `${quoted(name)} #${number}`;
  const needsQuotes =
    name === FRIENDS_REMOVED ||
    QUOTE_OR_OPEN_BRACKET.test(name) ||
    namesInCell(` ${name}`)[0] !== name;
  return needsQuotes ? quoted(name) : name;
}

export function joinNames(names: readonly string[]): string {
  if (names.length === 0) return FRIENDS_REMOVED;
  return names.map(writtenInCell).join(", ");
}
