// Friends who share a name, which `meetups.csv` tells apart by a number.

import { caseless, cleanLine, foldText, groupBy, splitNames, type Friend } from "@meetup/model";

// Nobody's name is longer, and cleaning a run of combining marks is slow.
const LONGEST_NAME = 300;
// No name in a diary has a line break.
const NUMBERED = /^(.+)\n(\d+)$/;
// People write a dash, a question mark or "N/A" for nobody.
const NOBODY = /^(?:[\s\-–—?.]*|n\/a)$/;

const cleanName = (name: string): string => cleanLine(name.slice(0, LONGEST_NAME));

/** Equal for names that differ only in case and accents. */
export const nameKey = (name: string): string => foldText(cleanName(name));

/** Whether a name is that of one of `friends`. It is only needed if one's name reads as a list. */
export function namesOneOf(friends: readonly Friend[]): ((name: string) => boolean) | undefined {
  if (friends.every(({ name }) => splitNames(name)[0] === name)) return undefined;
  const keys = new Set(friends.map(({ name }) => nameKey(name)));
  return (name) => keys.has(nameKey(name));
}

/** The name without case, if it has accents. People leave accents off, but don't swap them. */
function accented(name: string): string | null {
  const spelled = caseless(cleanName(name));
  return /\p{M}|[đøł]/u.test(spelled.normalize("NFD")) && spelled !== nameKey(name)
    ? spelled
    : null;
}

/** Gives a key of its own to each of `names` that only other accents tell from another of them. */
export function createAccentKeys(names: readonly string[]): (name: string) => string | null {
  const alike = groupBy([...new Set(names.flatMap((name) => accented(name) ?? []))], nameKey);
  return (name) => ((alike.get(nameKey(name))?.length ?? 0) > 1 ? accented(name) : null);
}

function accentsAgree(a: string, b: string): boolean {
  const [first, second] = [accented(a), accented(b)];
  return !first || !second || first === second;
}

/** A name as a file has it. */
export interface Spelling {
  written: string;
  /** Its `nameKey`. */
  folded: string;
  /** It stands for the nth friend who is spelled exactly so. */
  number: number | null;
}

export const withNumber = (name: string, number: number | string): string => `${name}\n${number}`;

export function splitNumber(text: string): [name: string, number: number | null] {
  const [, name = text, number] = NUMBERED.exec(text) ?? [];
  return [name, number ? Number(number) : null];
}

/** Null for what stands for nobody. */
export function spellingOf(text: string): Spelling | null {
  const [name, number] = splitNumber(text);
  const folded = nameKey(name);
  return !number && NOBODY.test(folded) ? null : { written: cleanName(name), folded, number };
}

/** Each friend's name by id, numbered if it could be misread. `friends` are oldest first. */
export function distinctNames(friends: readonly Friend[]): Map<string, string> {
  const names = new Map<string, string>();
  for (const [folded, alike] of groupBy(friends, ({ name }) => nameKey(name))) {
    const isClear = alike.length === 1 && !NOBODY.test(folded);
    for (const same of groupBy(alike, ({ name }) => name).values()) {
      same.forEach(({ id, name }, at) => names.set(id, isClear ? name : withNumber(name, at + 1)));
    }
  }
  return names;
}

export interface FriendFinder {
  /** Of namesakes with no number: one who is spelled exactly so, and then who is not archived. */
  find(name: string, number: number | null): Friend | undefined;
  /** Whether only its spelling tells this name from another friend's, as with Hùng and Hưng. */
  needsSpelling(name: Spelling): boolean;
}

/** `friends` are oldest first. */
export function createFriendFinder(friends: readonly Friend[]): FriendFinder {
  const byName = groupBy(friends, ({ name }) => name);
  const byKey = groupBy(friends, ({ name }) => nameKey(name));
  return {
    find: (name, number) => {
      if (number) return byName.get(name)?.[number - 1];
      const found =
        byName.get(name) ??
        byKey.get(nameKey(name))?.filter((each) => accentsAgree(each.name, name));
      return found?.find(({ archivedAt }) => !archivedAt) ?? found?.[0];
    },
    needsSpelling: ({ written, folded }) =>
      byName.has(written) && byName.get(written)?.length !== byKey.get(folded)?.length,
  };
}
