import {
  COLOR_COUNT,
  FACE_COUNT,
  friendSchema,
  newCharacter,
  TEXT_LIMITS,
  type Friend,
  type Look,
  type Problem,
} from "@meetup/model";
import { createPhraseFinder } from "../words.ts";
import { nameKey, type CollectedEntry, type ImportFile } from "./collect.ts";
import { fitted, shortened } from "./fit.ts";

/** What the user has said about the people of a file. The keys are `Person.key`. */
export interface Choices {
  /** In the order given. Everybody else keeps their default. */
  ticks: ReadonlyMap<string, boolean>;
  /** For names that are too long. */
  edits: ReadonlyMap<string, string>;
  /** To look for in a calendar's titles. */
  added: readonly string[];
}

export const NO_CHOICES: Choices = { ticks: new Map(), edits: new Map(), added: [] };

/** Somebody who may have been there. */
export interface Person {
  key: string;
  /** As the file has it. */
  written: string;
  /** As the diary will have it. */
  name: string;
  /** Equal for people who become the same friend. */
  identity: string;
  isTooLong: boolean;
  /** With the edited name. */
  problem: Problem | null;
  friendId: string | null;
  /** A friend's, or the one that a new friend gets once ticked. */
  look: Look | null;
  isTicked: boolean;
  isTickedByDefault: boolean;
  /** The title of their group in the file. */
  group: string | null;
  entryCount: number;
}

export interface People {
  /** Most often met first. */
  people: Person[];
  /** For each entry, ticked or not. */
  casts: Person[][];
}

const fittedName = (name: string): string | null =>
  fitted(name, friendSchema.shape.name, TEXT_LIMITS.name);

/** Of namesakes, one who is not archived, and then the one spelled exactly so. */
function friendFinder(friends: readonly Friend[]): (name: string) => Friend | undefined {
  const ordered = [...friends]
    .reverse()
    .sort((a, b) => Number(!a.archivedAt) - Number(!b.archivedAt));
  const byName = new Map(ordered.map((friend) => [friend.name, friend]));
  const byKey = new Map(ordered.map((friend) => [nameKey(friend.name), friend]));
  return (name) => byName.get(name) ?? byKey.get(nameKey(name));
}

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

/** In the order ticked, so that ticking one more changes nobody else's. */
function giveLooks(people: readonly Person[], friends: readonly Look[], { ticks }: Choices): void {
  const turns = new Map([...ticks.keys()].map((key, turn) => [key, turn]));
  const turnOf = ({ key }: Person): number => turns.get(key) ?? -1;
  const given: Look[] = [];
  const looks = new Map<string, Look | undefined>();
  const newcomers = people.filter(({ isTicked, look }) => isTicked && !look);
  for (const person of newcomers.sort((a, b) => turnOf(a) - turnOf(b))) {
    if (!looks.has(person.identity)) {
      if (given.length < COLOR_COUNT * FACE_COUNT) {
        const { colorIndex, faceIndex } = newCharacter([...friends, ...given]);
        given.push({ colorIndex, faceIndex });
      }
      looks.set(person.identity, given[looks.size % given.length]);
    }
    person.look = looks.get(person.identity) ?? null;
  }
}

export function findPeople(file: ImportFile, friends: readonly Friend[], choices: Choices): People {
  const findFriend = friendFinder(friends);
  const shorten = nameShortener(file.names.keys());
  const added = new Set(choices.added.map(nameKey));
  const inTitles =
    file.kind === "calendar" ? [...friends.map(({ name }) => name), ...choices.added] : [];
  const names = new Map([...inTitles.map((name) => [nameKey(name), name] as const), ...file.names]);

  const byKey = new Map<string, Person>();
  for (const [key, written] of names) {
    const whole = fittedName(written);
    if (whole === "") continue;
    const short = whole ?? shorten(written);
    const wanted = choices.edits.get(key) ?? short;
    const valid = wanted === whole ? whole : fittedName(wanted);
    const friend = findFriend(valid || short);
    const name = friend?.name ?? (valid || short);
    const isTickedByDefault =
      file.kind === "spreadsheet" || added.has(key) || Boolean(findFriend(short));
    byKey.set(key, {
      key,
      written,
      name,
      identity: nameKey(name),
      isTooLong: whole === null,
      problem: valid === null ? "tooLong" : valid === "" ? "required" : null,
      friendId: friend?.id ?? null,
      look: friend ? { colorIndex: friend.colorIndex, faceIndex: friend.faceIndex } : null,
      isTicked: choices.ticks.get(key) ?? isTickedByDefault,
      isTickedByDefault,
      group: file.groups.get(key) ?? null,
      entryCount: 0,
    });
  }

  // Attendees are looked for too. They are friends after one import, and a second must agree.
  const everyone = [...byKey.values()];
  const findInTitle = createPhraseFinder(
    file.kind !== "calendar"
      ? []
      : (["written", "name"] as const).flatMap((form) =>
          everyone.map((each) => [each[form], each] as const),
        ),
  );
  function castOf({ names: keys, titleWords }: CollectedEntry): Person[] {
    const listed = keys.map((key) => byKey.get(key)).filter((person) => person !== undefined);
    const cast =
      titleWords.length > 0 ? [...new Set([...listed, ...findInTitle(titleWords)])] : listed;
    for (const person of cast) person.entryCount += 1;
    return cast;
  }
  const casts = file.entries.map(castOf);
  const people = everyone
    .filter(({ key, entryCount }) => entryCount > 0 || added.has(key))
    .sort((a, b) => b.entryCount - a.entryCount);
  giveLooks(people, friends, choices);
  return { people, casts };
}
