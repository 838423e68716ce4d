// Which purpose each activity, title word or label stands for.

import {
  BUILT_IN_PURPOSES,
  caseless,
  fitted,
  foldText,
  nameKey,
  OTHER_PURPOSE_ID,
  purposeSchema,
  recallAmong,
  remember,
  TEXT_LIMITS,
  type OriginIndex,
  type Purpose,
} from "@meetup/model";
import { likelyNamesAmong, meaningIn, meaningOf } from "../purposes/meanings.ts";
import { createTopicFinder } from "../purposes/topics.ts";
import type { Meaning } from "../purposes/usual-words.ts";
import { cuesOf } from "../titles/cues.ts";
import { COLUMN_ROLES } from "../vocabulary.ts";
import type { Cast } from "./casts.ts";
import type { CollectedEntry, ImportFile } from "./collect.ts";

interface Named {
  written: string;
  name: string;
  isTicked: boolean;
}

export interface PlannedPurpose {
  /** Null for one that the import adds. */
  id: string | null;
  label: string;
}

export type KnownPurpose = Pick<Purpose, "id" | "label">;

/** An activity, a title's word or a label. */
export interface PurposeWord {
  /** For `Choices.purposeChoices`. */
  key: string;
  written: string;
  /** How many of the ticked entries have it. */
  meetupCount: number;
  /** Null if it is no purpose. */
  purpose: PlannedPurpose | null;
  /** The new purpose that it could be, unless the diary has one of that name or it is too long. */
  asNew: PlannedPurpose | null;
}

export interface Purposes {
  /** Those of the ticked entries. Of a Daylio entry's activities, the first here is its purpose. */
  words: PurposeWord[];
  /** What a word can be given: the diary's purposes, and the new ones. One may be listed twice. */
  offered: PlannedPurpose[];
  purposeOf(entry: CollectedEntry): PlannedPurpose;
}

interface Tally extends PurposeWord {
  /** In the whole file. */
  entryCount: number;
  /** How many of those seem to have people in them, ticked or not. */
  companyCount: number;
  /** A calendar's category, such as "Blue", seldom says what was done. */
  isCategory: boolean;
  rank: number;
}

const FREQUENT = 5;
const NEARLY_ALWAYS = 0.8;
const MOST_DAYS = 2 / 3;

const comesWithPeople = ({ companyCount, entryCount }: Tally): boolean =>
  companyCount >= entryCount * NEARLY_ALWAYS;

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

function createWordFinder(
  { kind }: ImportFile,
  known: readonly KnownPurpose[],
  people: readonly Named[],
): (entry: CollectedEntry) => Tally[] {
  const isCalendar = kind === "calendar";
  const blank = {
    meetupCount: 0,
    entryCount: 0,
    companyCount: 0,
    purpose: null,
    asNew: null,
    rank: 0,
  };
  const tallyOf = remember(
    (written: string): Tally => ({ ...blank, key: caseless(written), written, isCategory: false }),
    caseless,
  );
  const ticked = people.filter(({ isTicked }) => isTicked && kind !== "spreadsheet");
  const tickedKeys = new Set(ticked.map(({ written }) => nameKey(written)));
  const inLabel = remember((label: string): Tally[] =>
    tickedKeys.has(nameKey(label))
      ? []
      : [Object.assign(tallyOf(label), { isCategory: isCalendar })],
  );
  if (!isCalendar) return ({ labels }) => labels.flatMap(inLabel);

  const topicsOf = createTopicFinder(
    people.flatMap(({ written, name }) => [written, name]),
    known.filter(({ id }) => id !== OTHER_PURPOSE_ID).map(({ label }) => label),
  );
  const inTopic = remember(tallyOf);
  const inTitle = remember(
    ({ title, titleWords }: CollectedEntry) => topicsOf(title, titleWords).map(inTopic),
    ({ title }) => title,
  );
  return (entry) => [...new Set([...entry.labels.flatMap(inLabel), ...inTitle(entry)])];
}

/** Gives each word its default purpose. */
function suggest(
  { file: { kind, sheet }, known, origins }: Sources,
  words: readonly Tally[],
  names: ReadonlySet<string>,
  purposeCalled: (label: string) => PlannedPurpose,
): void {
  function builtIn(meaning: Meaning | undefined): KnownPurpose | null {
    const id = BUILT_IN_PURPOSES.find(({ label }) => label === meaning)?.id;
    return known.find((each) => each.id === id) ?? null;
  }
  // The columns of `meetups.csv`, whose labels were purposes in a diary.
  const isOurTable = sheet?.columns.join() === COLUMN_ROLES.join();
  const isOwn = ({ id }: KnownPurpose): boolean =>
    !BUILT_IN_PURPOSES.some((each) => each.id === id);
  const recallable = new Map(
    (isOurTable ? known.filter(isOwn) : [...known]).reverse().map((each) => [each.id, each]),
  );

  function forLabel({ written, asNew }: Tally): PlannedPurpose | null {
    const meaning = meaningOf(written);
    return (!isOurTable && meaning !== "Hobby" && builtIn(meaning)) || asNew;
  }
  function forActivity(word: Tally): PlannedPurpose | null {
    if (names.has(word.written)) return null;
    if (kind === "daylio" && !comesWithPeople(word)) {
      // The day's walk or film may well have been alone, but a meal with company in it was shared.
      const meaning = meaningOf(word.written);
      return meaning === "Hobby" ? null : builtIn(meaning);
    }
    const meaning = meaningIn(word.written);
    const standsAlone = word.companyCount >= FREQUENT && comesWithPeople(word) && !word.isCategory;
    return (standsAlone && (meaning ?? "Hobby") === "Hobby" && word.asNew) || builtIn(meaning);
  }

  for (const word of words) {
    const label = sheet
      ? word.written
      : word.written.replace(/^./u, (first) => first.toUpperCase());
    const fits = sheet || fitted(label, purposeSchema.shape.label, TEXT_LIMITS.label);
    const named = fits ? purposeCalled(label) : null;
    word.asNew = named?.id ? null : named;
    word.purpose = named?.id
      ? named
      : (recallAmong(origins, "purpose", word.key, recallable) ??
        (sheet ? forLabel(word) : forActivity(word)));
  }
}

interface Sources {
  file: ImportFile;
  /** The entries that are ticked. */
  entries: readonly CollectedEntry[];
  people: readonly Named[];
  /** One for each of the file's entries. */
  casts: readonly Cast<Named>[];
  origins: OriginIndex;
  /** A purpose may be listed again under another label, such as its translation. */
  known: readonly KnownPurpose[];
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
  suggest(sources, words, names, purposeCalled);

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
