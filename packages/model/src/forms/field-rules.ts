/** How one field of a form is compared, and what it holds when the diary has changed it too. */
export interface FieldRule<Value> {
  isSame(a: Value, b: Value): boolean;
  /** For when `typed` and `stored` differ from each other, and from the `base` that both began as. */
  combine?(base: Value, typed: Value, stored: Value): Value;
}

/** A field that is not listed is a `CHOICE`, so a new one is compared and followed too. */
export type FieldRules<Draft> = { [Field in keyof Draft]?: FieldRule<Draft[Field]> };

/** One value at a time. If both sides have changed it, the user's stays. */
export const CHOICE = {
  isSame: (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b),
};

export function ruleFor<Draft, Field extends keyof Draft>(
  rules: FieldRules<Draft>,
  field: Field,
): FieldRule<Draft[Field]> {
  return rules[field] ?? CHOICE;
}

/** The user's list, without what the diary has removed and with what it has added. */
export function combineLists<Item>(
  base: readonly Item[],
  typed: readonly Item[],
  stored: readonly Item[],
  keyOf: (item: Item) => string,
): Item[] {
  const before = new Set(base.map(keyOf));
  const after = new Set(stored.map(keyOf));
  const items = typed.filter((item) => after.has(keyOf(item)) || !before.has(keyOf(item)));
  // From the end, so that an addition goes in ahead of whatever follows it in the diary.
  let place = items.length;
  for (const item of [...stored].reverse()) {
    const found = items.findIndex((other) => keyOf(other) === keyOf(item));
    if (found >= 0) place = found;
    else if (!before.has(keyOf(item))) items.splice(place, 0, item);
  }
  return items;
}

/** A name, a label or a place. */
export const LINE: FieldRule<string> = {
  isSame: Object.is,
  combine: (_base, typed, stored) =>
    [...new Set([typed.trim(), stored])].filter(Boolean).join(" / "),
};

/** Each line that says something, with the white space that comes before it. */
const linesOf = (text: string): string[] => text.trimEnd().match(/\s*\S[^\n]*/g) ?? [];

/** A memo or a note, which is combined line by line. */
export const LINES = {
  isSame: Object.is,
  combine: (base = "", typed = "", stored = ""): string =>
    combineLists(linesOf(base), linesOf(typed), linesOf(stored), (line) => line.trim())
      .map((line) => (line.startsWith("\n") ? line : `\n\n${line}`))
      .join("")
      .replace(/^\n+/, ""),
};
