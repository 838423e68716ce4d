// Which purpose each activity, title word or label stands for.

import { caseless, foldText, OTHER_PURPOSE_ID, remember } from "@meetup/model";
import { likelyNamesAmong } from "../purposes/meanings.ts";
import { cuesOf } from "../titles/cues.ts";
import type { Cast } from "./casts.ts";
import type { CollectedEntry } from "./collect.ts";
import { suggestPurposes, type PurposeSources } from "./default-purposes.ts";
import {
  comesWithPeople,
  createWordFinder,
  type KnownPurpose,
  type Named,
  type PlannedPurpose,
  type PurposeWord,
  type Tally,
} from "./purpose-words.ts";

export interface Purposes {
  /** Those of the ticked entries. Of a Daylio entry's activities, the first here is its purpose. */
  words: PurposeWord[];
  /** What a word can be given: the diary's purposes, and the new ones. One may be listed twice. */
  offered: PlannedPurpose[];
  purposeOf(entry: CollectedEntry): PlannedPurpose;
}

const MOST_DAYS = 2 / 3;

/** The diary's purpose of that name, or else a new one, which is the same object each time. */
function createPurposeFinder(known: readonly KnownPurpose[]): (label: string) => PlannedPurpose {
  const firstLast = [...known].reverse();
  const exact = new Map(firstLast.map((each) => [caseless(each.label), each]));
  const folded = new Map(firstLast.map((each) => [foldText(each.label), each]));
  return remember(
    (label: string): PlannedPurpose =>
      exact.get(caseless(label)) ?? folded.get(foldText(label)) ?? { id: null, label },
    caseless,
  );
}

interface Sources extends PurposeSources {
  /** The entries that are ticked. */
  entries: readonly CollectedEntry[];
  people: readonly Named[];
  /** One for each of the file's entries. */
  casts: readonly Cast<Named>[];
  chosen: ReadonlyMap<string, PlannedPurpose | null>;
}

/** Which entries seem to have people, ticked or not. So ticking them in a later import gives the same purposes. */
function findCompany({ file, casts }: Sources, likelyNames: ReadonlySet<string>): boolean[] {
  if (file.kind !== "daylio") {
    const saysWith = remember((words: readonly string[]) => cuesOf(words).includes("with"));
    return casts.map(
      ({ people, doubt }, at) =>
        (people.length > 0 && !doubt) || saysWith(file.entries[at]?.titleWords ?? []),
    );
  }
  const found = casts.map(({ people }) => people.some(({ written }) => likelyNames.has(written)));
  // If most days have one, some of the likely names are daily habits.
  return found.filter(Boolean).length > casts.length * MOST_DAYS ? [] : found;
}

export function choosePurposes(sources: Sources): Purposes {
  const { file, entries, people, known, chosen } = sources;
  const wordsIn = remember(createWordFinder(file, known, people));
  const purposeCalled = createPurposeFinder(known);

  const names = likelyNamesAmong(
    file.kind === "daylio" ? people.map(({ written }) => written) : [],
  );
  const seemsShared = findCompany(sources, names);
  const ticked = new Set(entries);
  const inCompany: Tally[] = [];
  file.entries.forEach((entry, at) => {
    const isTicked = ticked.has(entry);
    const hasCompany = isTicked || seemsShared[at];
    for (const word of wordsIn(entry)) {
      word.entryCount += 1;
      if (isTicked) word.meetupCount += 1;
      if (hasCompany && (word.companyCount += 1) === 1) inCompany.push(word);
    }
  });
  const words = inCompany.filter(({ meetupCount }) => meetupCount > 0);
  suggestPurposes(sources, words, names, purposeCalled);

  // By the defaults alone, so that a choice moves no row.
  const tierOf = (word: Tally): number => (word.purpose ? 0 : 2) + (comesWithPeople(word) ? 0 : 1);
  words.sort((a, b) => tierOf(a) - tierOf(b) || b.companyCount - a.companyCount);
  words.forEach((word, at) => {
    // What is done with people wins over a daily habit, whoever made it a purpose.
    word.rank = comesWithPeople(word) ? at : at + words.length;
    const choice = chosen.get(word.key);
    if (choice === undefined) return;
    word.purpose =
      choice && (known.find(({ id }) => id === choice.id) ?? purposeCalled(choice.label));
  });

  const other = known.find(({ id }) => id === OTHER_PURPOSE_ID) ?? {
    id: OTHER_PURPOSE_ID,
    label: "",
  };
  return {
    words,
    offered: [...known, ...words.flatMap(({ purpose }) => purpose ?? [])],
    purposeOf: (entry) => {
      const mapped = wordsIn(entry).filter(({ purpose }) => purpose);
      if (file.kind === "daylio") mapped.sort((a, b) => a.rank - b.rank);
      return mapped[0]?.purpose ?? other;
    },
  };
}
