// The activities, title words and labels of an entry, which may stand for a purpose.

import { caseless, nameKey, OTHER_PURPOSE_ID, remember, type Purpose } from "@meetup/model";
import { createTopicFinder } from "../purposes/topics.ts";
import type { CollectedEntry, ImportFile } from "./collect.ts";

export interface Named {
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

export interface Tally extends PurposeWord {
  /** In the whole file. */
  entryCount: number;
  /** How many of those seem to have people in them, ticked or not. */
  companyCount: number;
  /** A calendar's category, such as "Blue", seldom says what was done. */
  isCategory: boolean;
  rank: number;
}

const NEARLY_ALWAYS = 0.8;

export const comesWithPeople = ({ companyCount, entryCount }: Tally): boolean =>
  companyCount >= entryCount * NEARLY_ALWAYS;

export function createWordFinder(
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
