import { caseless, foldText, OTHER_PURPOSE_ID, remember, type Purpose } from "@meetup/model";
import type { ImportKind } from "../entry.ts";
import { createPhraseLocator } from "../words.ts";
import type { CollectedEntry } from "./collect.ts";

export interface PlannedPurpose {
  /** Null for one that the import adds. */
  id: string | null;
  label: string;
}

export type KnownPurpose = Pick<Purpose, "id" | "label">;

/** A purpose may be listed again under another label, such as its translation. */
export function createPurposeChooser(
  kind: ImportKind,
  purposes: readonly KnownPurpose[],
  isPerson: (label: string) => boolean,
): (entry: CollectedEntry) => PlannedPurpose {
  const other = purposes.find(({ id }) => id === OTHER_PURPOSE_ID) ?? {
    id: OTHER_PURPOSE_ID,
    label: "",
  };
  const firstLast = [...purposes].reverse();
  const exact = new Map<string, PlannedPurpose>(
    firstLast.map((each) => [caseless(each.label), each]),
  );
  const folded = new Map(firstLast.map((each) => [foldText(each.label), each]));
  const findInTitle = createPhraseLocator(
    purposes.filter(({ id }) => id !== other.id).map((each) => [each.label, each] as const),
  );

  const purposeCalled = remember((label: string): PlannedPurpose | undefined => {
    const known = exact.get(caseless(label)) ?? folded.get(foldText(label));
    if (kind !== "spreadsheet") return isPerson(label) ? undefined : known;
    const purpose = known ?? { id: null, label };
    exact.set(caseless(label), purpose);
    return purpose;
  });

  return ({ labels, titleWords }) => {
    for (const label of labels) {
      const purpose = purposeCalled(label);
      if (purpose) return purpose;
    }
    return findInTitle(titleWords).find(({ value }) => !isPerson(value.label))?.value ?? other;
  };
}
