// When two spellings are one name.

import { groupBy } from "../group-by.ts";
import { foldText } from "../search/fold.ts";
import { caseless, cleanLine } from "../text.ts";

// Nobody's name is longer, and cleaning a run of combining marks is slow.
const LONGEST_NAME = 300;

export const cleanName = (name: string): string => cleanLine(name.slice(0, LONGEST_NAME));

/** Equal for names that differ only in case and accents. */
export const nameKey = (name: string): string => foldText(cleanName(name));

/** The name without case, if it has accents. People leave accents off, but don't swap them. */
function accented(name: string): string | null {
  const spelled = caseless(cleanName(name));
  return /\p{M}|[đøł]/u.test(spelled.normalize("NFD")) && spelled !== nameKey(name)
    ? spelled
    : null;
}

/** Equal for names that differ only in case. An import or a restore remembers a name by it. */
export const spellingKey = (name: string): string => accented(name) ?? nameKey(name);

/** Gives a key of its own to each of `names` that only other accents tell from another of them. */
export function createAccentKeys(names: readonly string[]): (name: string) => string | null {
  const alike = groupBy([...new Set(names.flatMap((name) => accented(name) ?? []))], nameKey);
  return (name) => ((alike.get(nameKey(name))?.length ?? 0) > 1 ? accented(name) : null);
}

function accentsAgree(a: string, b: string): boolean {
  const [first, second] = [accented(a), accented(b)];
  return !first || !second || first === second;
}

export const isSameName = (a: string, b: string): boolean =>
  nameKey(a) === nameKey(b) && accentsAgree(a, b);

interface Named {
  name: string;
  archivedAt?: string | null;
}

/** Of namesakes it finds one who is spelled exactly so, and then one who is not archived. */
export function createNameMatcher<Person extends Named>(
  friends: readonly Person[],
): (name: string) => Person | undefined {
  const byKey = groupBy(friends, ({ name }) => nameKey(name));
  return (name) => {
    const alike = byKey.get(nameKey(name))?.filter((each) => accentsAgree(each.name, name)) ?? [];
    const exact = alike.filter((each) => each.name === name);
    const found = exact.length > 0 ? exact : alike;
    return found.find(({ archivedAt }) => !archivedAt) ?? found[0];
  };
}

export interface SortedNames<Person> {
  /** Each once, as first spelled. */
  newNames: string[];
  /** The friends whom the list names, each once. */
  known: Person[];
  /** The new names that the list has more than once. */
  repeated: string[];
}

/** A pasted list goes by present names alone. */
export function sortPastedNames<Person extends Named>(
  names: readonly string[],
  friends: readonly Person[],
): SortedNames<Person> {
  const friendCalled = createNameMatcher(friends);
  const strangers = names.filter((name) => !friendCalled(name));
  const accentKeyOf = createAccentKeys(strangers);
  const people = [...groupBy(strangers, (name) => accentKeyOf(name) ?? nameKey(name)).values()];
  return {
    newNames: people.flatMap((spellings) => spellings.slice(0, 1)),
    known: [...new Set(names.flatMap((name) => friendCalled(name) ?? []))],
    repeated: people.flatMap((spellings) => (spellings.length > 1 ? spellings.slice(0, 1) : [])),
  };
}
