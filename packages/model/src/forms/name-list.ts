import { nameField } from "../records/fields.ts";
import { foldText } from "../search/fold.ts";
import { cleanLine } from "../text.ts";

const LINE_BREAK = /[\n\r\u2028\u2029]/;
/** "- ", "• ", "1. ", "2) " or "[ ] ", as notes apps start a line. */
const BULLET = /^\s*(?:(?:[-–*•◦☐☑✓]|\d+[.)]|\[[ x]?\])(?:\s+|$))+/;
/** "Haddad, Noor; Vidal, Teo", as address books write a list. */
const SURNAMES_FIRST = /^[^,;"()]+,[^,;"()]+(?:;[^,;"()]+,[^,;"()]+)+;?$/;
/** Nothing between quotes or brackets separates names. */
const ENCLOSED = /"[^"]*"|“[^“”"]*”|[([（][^()[\]（）]*[)\]）]/;
/** Every 28th Korean syllable ends in a vowel. */
const OPEN_SYLLABLES = String.fromCharCode(
  ...Array.from({ length: 399 }, (_, at) => 0xac00 + at * 28),
);
const AFTER_CONSONANT = `(?<=[가-힣])(?<![${OPEN_SYLLABLES}])`;
/** The ending for "and" or "with", which suits the name's last sound. 수학과 is a department. */
export const KOREAN_AND = new RegExp(
  `(?=[이과랑와하])(?:${AFTER_CONSONANT}(?:이랑|이와|이?하고|(?<![학공문])과)|(?<=\\S[${OPEN_SYLLABLES}])(?:랑|와|하고)|(?<=[a-z])(?:이?랑|와|과|하고))`,
);
const SEPARATORS = [
  /[,;|&\t、，；]/,
  // Not that of "N/A", "c/o" or "</3".
  /(?<!(?:^|\s)[a-z]|<)\//,
  // Between other letters a dot is part of the name, as in Gal·la.
  /(?<=[가-힣\s])[·ㆍ・]/,
  /(?<=^|[\s,])and(?=\s)/,
  /(?<=\s)(?:y|\+|및|그리고)(?= +[^\s,;&(])/,
  /(?<=\s)e(?= h?[ií])/,
  // Not the end of the name in "김사랑 언니".
  new RegExp(
    `${KOREAN_AND.source}(?= +[^\\s,;&(])(?!(?<=[사하]랑) (?:언니|누나|선배|선생님|씨|님))`,
  ),
];
const ENCLOSED_OR_SEPARATOR = new RegExp(
  `(${ENCLOSED.source})|${SEPARATORS.map(({ source }) => source).join("|")}`,
  "gi",
);
const MOST_PARTS_IN_A_NAME = 4;

/** Whether somebody already has this name. */
type IsKnown = (name: string) => boolean;

function splitLine(line: string, isKnown: IsKnown): string[] {
  if (SURNAMES_FIRST.test(line)) return line.split(";");
  const [starts, ends] = [[0], new Array<number>()];
  // Not `matchAll`, which would copy the pattern for each of a sheet's thousands of cells.
  for (let found; (found = ENCLOSED_OR_SEPARATOR.exec(line));) {
    const [text, enclosed] = found;
    if (enclosed) continue;
    ends.push(found.index);
    starts.push(found.index + text.length);
  }
  const textOf = (first: number, last: number): string =>
    line.slice(starts[first], ends[last]).trim();
  function isOneName(first: number, last: number): boolean {
    const text = textOf(first, last);
    // Commas between people who are all known are a list, even if somebody is called just that.
    return isKnown(text) && !(text.includes(",") && text.split(",").every(isKnown));
  }

  const names: string[] = [];
  for (let first = 0; first < starts.length;) {
    let last = Math.min(first + MOST_PARTS_IN_A_NAME, starts.length) - 1;
    while (last > first && !isOneName(first, last)) last -= 1;
    names.push(textOf(first, last));
    first = last + 1;
  }
  return names;
}

/** The people in a list as somebody typed it. A known name stays whole, and so does one in quotes. */
export function splitNames(text: string, isKnown: IsKnown = () => false): string[] {
  return text
    .split(LINE_BREAK)
    .flatMap((line) => splitLine(line.replace(BULLET, ""), isKnown))
    .map((name) => name.replace(BULLET, ""))
    .filter((name) => name !== "");
}

/** The names that can be stored, and the text of those that can't. */
export function readNames(
  text: string,
  friends: readonly { name: string }[] = [],
): { names: string[]; rest: string } {
  const known = new Set(friends.map(({ name }) => foldText(name)));
  const parts = splitNames(text, (name) => known.has(foldText(cleanLine(name))))
    .map(cleanLine)
    .filter((part) => part !== "");
  // An iPhone curls the quotes as they are typed.
  const unquoted = (part: string): string => part.replace(/^["“]([^"“”]+)["”]$/, "$1");
  const fits = (part: string): boolean => nameField.safeParse(unquoted(part)).success;
  return {
    names: parts.filter(fits).map(unquoted),
    rest: parts.filter((part) => !fits(part)).join("\n"),
  };
}
