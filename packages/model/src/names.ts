// Slow to build on a phone, so it is built once, on first use.
let collator: Intl.Collator | undefined;

/** The device's order for names, ignoring case and accents. */
export function compareNames(a: string, b: string): number {
  collator ??= new Intl.Collator(undefined, { sensitivity: "base" });
  return collator.compare(a, b);
}

/** For ids and wall times, which sort as plain text. */
export const compareKeys = (a: string, b: string): number => Number(a > b) - Number(a < b);

interface Named {
  id: string;
  name: string;
}

/** Namesakes fall back on their ids, so that they never swap places. */
export function byName(a: Named, b: Named): number {
  return compareNames(a.name, b.name) || compareKeys(a.id, b.id);
}
