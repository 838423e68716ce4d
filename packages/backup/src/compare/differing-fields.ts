// A restore compares every field of a record but these, so it can't overlook a new one.
const BOOKKEEPING = ["id", "createdAt", "updatedAt", "dateKey", "restedOn"] as const;

/** Only whether these are set matters, and not since when. */
const SET_OR_NOT = new Set<PropertyKey>(["archivedAt"]);

/** The fields that make one version of a record differ from another. */
export type ComparedField<Item> = Exclude<keyof Item, (typeof BOOKKEEPING)[number]>;

const isCompared = <Item>(field: keyof Item): field is ComparedField<Item> =>
  BOOKKEEPING.every((name) => name !== field);

export function differingFields<Item extends object>(a: Item, b: Item): ComparedField<Item>[] {
  const fields: ComparedField<Item>[] = [];
  for (const field in a) {
    const differs = SET_OR_NOT.has(field) ? !a[field] !== !b[field] : a[field] !== b[field];
    if (differs && isCompared<Item>(field)) fields.push(field);
  }
  return fields;
}

export const differ = <Item extends object>(a: Item, b: Item): boolean =>
  differingFields(a, b).length > 0;
