import {
  createAccentKeys,
  createLookDealer,
  fitted,
  friendSchema,
  nameKey,
  recallAmong,
  shortened,
  TEXT_LIMITS,
  type Look,
  type Problem,
  type TakenLook,
} from "@meetup/model";
import {
  createFriendFinder,
  mayBeNoName,
  originKeyOf,
  withNumber,
  type Spelling,
} from "../namesakes.ts";
import { bareForms } from "../words.ts";
import { findCasts, type Casts } from "./casts.ts";
import type { CollectedEntry, ImportFile } from "./collect.ts";
import type { DiaryFacts } from "./facts.ts";
import type { PlannedPurpose } from "./purpose-words.ts";

/** What the user has said about a file. People go by `Person.key`. */
export interface Choices {
  /** Everybody else keeps their default. */
  ticks: ReadonlyMap<string, boolean>;
  /** For names that are too long. */
  edits: ReadonlyMap<string, string>;
  /** To look for in a calendar's titles. */
  added: readonly string[];
  /** By `Candidate.key`. Every other entry is ticked unless it is doubted. */
  entryTicks: ReadonlyMap<string, boolean>;
  /** A ticked person's birthday starts ticked. */
  birthdayTicks: ReadonlyMap<string, boolean>;
  /** By `PurposeWord.key`. Null makes a word no purpose. */
  purposeChoices: ReadonlyMap<string, PlannedPurpose | null>;
  /** By `CollectedEntry.identity`: whether it is the diary's meetup that it resembles. */
  pairings: ReadonlyMap<string, boolean>;
  /** By `CollectedEntry.identity`: whether it comes in again, though its meetup was deleted. */
  returns: ReadonlyMap<string, boolean>;
}

export const NO_CHOICES: Choices = {
  ticks: new Map(),
  edits: new Map(),
  added: [],
  entryTicks: new Map(),
  birthdayTicks: new Map(),
  purposeChoices: new Map(),
  pairings: new Map(),
  returns: new Map(),
};

/** Somebody who may have been there. */
export interface Person {
  key: string;
  /** As the file has it. */
  written: string;
  /** As the diary will have it. */
  name: string;
  /** Among namesakes, if the file tells them apart. */
  number: number | null;
  /** Equal for people who become the same friend. */
  identity: string;
  isTooLong: boolean;
  /** With the edited name. */
  problem: Problem | null;
  friendId: string | null;
  /** The friend whom the name was taken for last time. */
  formerId: string | null;
  /** A friend's, or the one that a new friend gets once ticked. */
  look: Look | null;
  isTicked: boolean;
  isTickedByDefault: boolean;
  /** A calendar has them as no event's guest. */
  isOnlyInTitles: boolean;
  /** The title of their group in the file. */
  group: string | null;
  entryCount: number;
}

export interface People extends Casts<Person> {
  /** Most often met first. */
  people: Person[];
}

const fittedName = (name: string): string | null =>
  fitted(name, friendSchema.shape.name, TEXT_LIMITS.name);

/** Two long names that start alike must stay two people. */
function nameShortener(taken: Iterable<string>): (name: string) => string {
  const keys = new Set(taken);
  const counts = new Map<string, number>();
  const cut = (name: string, ending: string): string =>
    shortened(name, ending, friendSchema.shape.name, TEXT_LIMITS.name);
  return (name) => {
    const start = cut(name, "");
    const key = nameKey(start);
    const count = (counts.get(key) ?? Number(keys.has(key))) + 1;
    counts.set(key, count);
    return count === 1 ? start : cut(name, ` ${count}`);
  };
}

/** `people` come most met first, so those are the easiest to tell apart. */
function giveLooks(people: readonly Person[], taken: readonly TakenLook[]): void {
  const deal = createLookDealer(taken);
  const looks = new Map<string, Look>();
  for (const person of people.filter(({ isTicked, look }) => isTicked && !look)) {
    person.look = looks.get(person.identity) ?? deal(person.entryCount);
    looks.set(person.identity, person.look);
  }
}

/** `titleNames` are looked for in a calendar's titles, as the friends' present names are. */
export function findPeople(
  file: ImportFile,
  { friends, origins, takenLooks = friends }: DiaryFacts,
  titleNames: Record<"former" | "suggested", readonly string[]>,
  choices: Choices,
): People {
  const friendsById = new Map(friends.map((friend) => [friend.id, friend]));
  const { find, needsSpelling } = createFriendFinder(friends);
  const isCalendar = file.kind === "calendar";
  const added = new Set(choices.added.map(nameKey));

  const sought = [
    ...friends.map(({ name }) => name),
    ...titleNames.suggested.filter((name) => !bareForms(name).some((form) => find(form, null))),
    ...titleNames.former.filter((name) => !find(name, null)),
    ...choices.added,
  ];
  const accentKeyOf = createAccentKeys([
    ...sought,
    ...[...file.spellings.values()].flatMap((spelling) => spelling?.written ?? []),
  ]);

  // The spellings of a name are one person.
  const keys = new Map<string, string>();
  const names = new Map<string, Spelling>();
  for (const [text, spelling] of file.spellings) {
    if (!spelling) continue;
    const { written, folded, number } = spelling;
    const isApart = !isCalendar && (number !== null || needsSpelling(spelling));
    const key = isApart ? withNumber(written, number ?? "") : (accentKeyOf(written) ?? folded);
    keys.set(text, key);
    if (!names.has(key)) names.set(key, spelling);
  }
  const shorten = nameShortener(names.keys());
  const inTitles = (isCalendar ? sought : []).map((written): [string, Spelling] => {
    const folded = nameKey(written);
    return [accentKeyOf(written) ?? folded, { written, folded, number: null }];
  });

  const byKey = new Map<string, Person>();
  for (const [key, { written, folded, number }] of new Map([...inTitles, ...names])) {
    const whole = fittedName(written);
    if (whole === "") continue;
    const short = whole ?? shorten(written);
    const wanted = choices.edits.get(key) ?? short;
    const valid = wanted === whole ? whole : fittedName(wanted);
    const former = recallAmong(origins, "friend", originKeyOf({ written, number }), friendsById);
    // A shortened name may be somebody else's by chance, and a namesake's number shifts.
    const usual =
      whole === null || number ? (former ?? find(short, number)) : (find(short, number) ?? former);
    const friend = valid && choices.edits.has(key) ? find(valid, number) : usual;
    const name = friend?.name ?? (valid || short);
    const isSheetName = file.kind === "spreadsheet" && (number !== null || !mayBeNoName(written));
    const isTickedByDefault = isSheetName || added.has(folded) || Boolean(usual);
    byKey.set(key, {
      key,
      written,
      name,
      number,
      identity: friend?.id ?? (number ? key : (accentKeyOf(name) ?? nameKey(name))),
      isTooLong: whole === null,
      problem: valid === null ? "tooLong" : valid === "" ? "required" : null,
      friendId: friend?.id ?? null,
      formerId: former?.id ?? null,
      look: friend ? { colorIndex: friend.colorIndex, faceIndex: friend.faceIndex } : null,
      isTicked: choices.ticks.get(key) ?? isTickedByDefault,
      isTickedByDefault,
      isOnlyInTitles: !names.has(key),
      group: file.groups.get(folded) ?? null,
      entryCount: 0,
    });
  }

  const everyone = [...byKey.values()];
  const listedIn = (entry: CollectedEntry): Person[] =>
    [...new Set(entry.names.map((text) => byKey.get(keys.get(text) ?? "")))].filter(
      (person) => person !== undefined,
    );
  const { casts, birthdays } = findCasts(file, everyone, listedIn);
  for (const cast of casts) for (const person of cast.people) person.entryCount += 1;
  const people = everyone
    .filter(({ written, entryCount }) => entryCount > 0 || added.has(nameKey(written)))
    .sort((a, b) => b.entryCount - a.entryCount);
  giveLooks(people, takenLooks);
  return { people, casts, birthdays };
}
