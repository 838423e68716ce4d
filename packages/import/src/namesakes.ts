// Friends who share a name, which `meetups.csv` tells apart by a number.

import {
  cleanName,
  createNameMatcher,
  groupBy,
  nameKey,
  spellingKey,
  splitNames,
  type Friend,
} from "@meetup/model";

// No name in a diary has a line break.
const NUMBERED = /^(.+)\n(\d+)$/;
// People write a dash, a question mark or "N/A" for nobody.
const NOBODY = /^(?:[\s\-–—?.]*|n\/a)$/;

/** Whether a name is that of one of `friends`. It is only needed if one's name reads as a list. */
export function namesOneOf(friends: readonly Friend[]): ((name: string) => boolean) | undefined {
  if (friends.every(({ name }) => splitNames(name)[0] === name)) return undefined;
  const keys = new Set(friends.map(({ name }) => nameKey(name)));
  return (name) => keys.has(nameKey(name));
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

/** What the diary remembers a name by. */
export const originKeyOf = ({ written, number }: Omit<Spelling, "folded">): string =>
  number ? withNumber(written, number) : spellingKey(written);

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
  const friendCalled = createNameMatcher(friends);
  return {
    find: (name, number) => (number ? byName.get(name)?.[number - 1] : friendCalled(name)),
    needsSpelling: ({ written, folded }) =>
      byName.has(written) && byName.get(written)?.length !== byKey.get(folded)?.length,
  };
}
