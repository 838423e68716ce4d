import { groupBy } from "@meetup/model";

/** A misspelling leaves one half of an id as it was. */
export const halvesOf = (id: string): string[] => [id.slice(0, 18), id.slice(18)];

const differByOneLetter = (one: string, other: string): boolean =>
  one.length === other.length &&
  one.split("").filter((letter, at) => letter !== other[at]).length === 1;

/**
 * Ids are random, so two that differ by one letter are one id and a damaged copy, and not two
 * records. Gives a function that spells any id right. `mentions` counts the references to each.
 */
export function createIdSpeller(
  recordIds: ReadonlySet<string>,
  mentions: ReadonlyMap<string, number>,
): (id: unknown) => string {
  const unknownByHalf = groupBy(
    [...mentions.keys()]
      .filter((id) => !recordIds.has(id))
      .flatMap((id) => halvesOf(id).map((half) => ({ id, half }))),
    ({ half }) => half,
  );
  const corrections = new Map<unknown, string>();
  for (const recordId of recordIds) {
    for (const { id } of halvesOf(recordId).flatMap((half) => unknownByHalf.get(half) ?? [])) {
      if (!differByOneLetter(id, recordId)) continue;
      // Every reference is stored twice, in its table and in an index, so a lone one is the wrong one.
      if (mentions.get(id) === 1) corrections.set(id, recordId);
      else if (!mentions.has(recordId)) corrections.set(recordId, id);
    }
  }
  return (id) => corrections.get(id) ?? String(id);
}
