// Who is in each entry of a file.

import { caseless, groupBy, nameKey, remember } from "@meetup/model";
import { readTitle, whoseBirthday, type Doubt } from "../titles/read-title.ts";
import { createPhraseLocator, titleWordsOf, writtenWordsOf, type Located } from "../words.ts";
import type { CollectedEntry, ImportFile } from "./collect.ts";

export interface Cast<Person> {
  /** Ticked or not. */
  people: Person[];
  /** Null if the entry reads as meeting them. Only a calendar's events are doubted. */
  doubt: Doubt | null;
}

export interface Casts<Person> {
  /** One for each entry. */
  casts: Cast<Person>[];
  /** `MM-DD`, from a calendar's yearly events. */
  birthdays: Map<Person, string>;
}

interface Named {
  written: string;
  name: string;
}

const spelled = (text: string, from?: number, to?: number): string =>
  caseless(
    writtenWordsOf(text)
      .slice(from, to)
      .map(({ word }) => word)
      .join(" "),
  );

function createNameLocator<Person extends Named>(
  everyone: readonly Person[],
): (title: string, words: readonly string[]) => Located<Person>[] {
  const locate = createPhraseLocator(
    (["written", "name"] as const).flatMap((form) =>
      everyone.map((each) => [each[form], each] as const),
    ),
  );
  const byKey = groupBy(everyone, ({ written }) => nameKey(written));
  const alikeOf = remember(({ written }: Person) => byKey.get(nameKey(written)) ?? []);
  return (title, words) =>
    locate(words).map((found) => {
      // The words are folded, so only the title itself tells Hùng from Hưng.
      const alike = alikeOf(found.value);
      if (alike.length < 2) return found;
      const inTitle = spelled(title, found.from, found.to);
      const exact = alike.find(({ written }) => spelled(written) === inTitle);
      return { ...found, value: exact ?? found.value };
    });
}

/** `listedIn` gives the people of an entry's own list of names, each once. */
export function findCasts<Person extends Named>(
  { kind, entries, leftOut }: ImportFile,
  everyone: readonly Person[],
  listedIn: (entry: CollectedEntry) => Person[],
): Casts<Person> {
  const birthdays = new Map<Person, string>();
  if (kind !== "calendar") {
    return { casts: entries.map((entry) => ({ people: listedIn(entry), doubt: null })), birthdays };
  }

  // Guests are looked for too. They are friends after one import, and a second must agree.
  const namesIn = createNameLocator(everyone);
  const titleReader = (hasGuests: boolean): ((entry: CollectedEntry) => Cast<Person>) =>
    remember(
      ({ title, titleWords }) => {
        const names = namesIn(title, titleWords);
        if (names.length === 0 && !hasGuests) return { people: [], doubt: null };
        return readTitle(title, titleWords, names, hasGuests);
      },
      ({ title }) => title,
    );
  const [readWithGuests, readAlone] = [titleReader(true), titleReader(false)];
  const casts = entries.map((entry): Cast<Person> => {
    const guests = listedIn(entry);
    const { people, doubt } = guests.length > 0 ? readWithGuests(entry) : readAlone(entry);
    return {
      people: people.every((each) => guests.includes(each))
        ? guests
        : [...new Set([...guests, ...people])],
      doubt: entry.isOnline ? "call" : doubt,
    };
  });

  for (const { birthday, memo: title } of leftOut) {
    if (!birthday) continue;
    const words = titleWordsOf(title);
    const person = whoseBirthday(words, namesIn(title, words));
    if (person && !birthdays.has(person)) birthdays.set(person, birthday);
  }
  return { casts, birthdays };
}
