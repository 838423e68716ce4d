// Friends who share a name, which `meetups.csv` tells apart by a number.

import {
  cleanName,
  createNameMatcher,
  groupBy,
  nameKey,
  spellingKey,
  type Friend,
} from "@meetup/model";

// No name in a diary has a line break.
const NUMBERED = /^(.+)\n(\d+)$/;
// People write a dash, a question mark or "N/A" for nobody.
const NOBODY = /^(?:[\s\-–—?.]*|n\/a)$/;

const NO_NAMES = [
  /^(?:me|myself|i|yo|나|저|본인)$/i,
  /^(?:\d|etc\.?|alone|nobody|everyone|nadie|todos|혼자|(?:외 ?)?\d+ ?명)$/i,
  /^(?:(?:\d+|a few|some|two|three) )?(?:others?|more|people|friends|más|otr[oa]s|amig[oa]s|친구들)$/i,
  /^(?:his|her|their|sus?) /,
];

/** Such as "me", "2 others" or "her mum". */
export const mayBeNoName = (text: string): boolean => NO_NAMES.some((each) => each.test(text));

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
    const isClear =
      alike.length === 1 && !NOBODY.test(folded) && !alike.some(({ name }) => mayBeNoName(name));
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
