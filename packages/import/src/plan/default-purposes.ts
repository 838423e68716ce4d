import {
  BUILT_IN_PURPOSES,
  fitted,
  purposeSchema,
  recallAmong,
  TEXT_LIMITS,
  type OriginIndex,
} from "@meetup/model";
import { meaningIn, meaningOf } from "../purposes/meanings.ts";
import type { Meaning } from "../purposes/usual-words.ts";
import { COLUMN_ROLES } from "../vocabulary.ts";
import type { ImportFile } from "./collect.ts";
import {
  comesWithPeople,
  type KnownPurpose,
  type PlannedPurpose,
  type Tally,
} from "./purpose-words.ts";

export interface PurposeSources {
  file: ImportFile;
  origins: OriginIndex;
  /** A purpose may be listed again under another label, such as its translation. */
  known: readonly KnownPurpose[];
}

const FREQUENT = 5;

/** Gives each word its default purpose. */
export function suggestPurposes(
  { file: { kind, sheet }, known, origins }: PurposeSources,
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
