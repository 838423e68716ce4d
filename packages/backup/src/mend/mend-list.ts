import { z } from "zod/mini";
import type { Fields, Fallbacks } from "./fallbacks.ts";
import type { Flaw } from "./flaws.ts";

export interface Rules<Item> {
  schema: z.ZodMiniType<Item>;
  fallbacks?: Fallbacks<NoInfer<Item>>;
  /** Fields that must agree, and are replaced together if they don't. */
  pair?: { fields: (keyof NoInfer<Item> & string)[]; agrees(item: NoInfer<Item>): boolean };
  keyOf(item: NoInfer<Item>): string;
  /** Whether what it refers to exists. */
  fits?(item: Item): boolean;
}

/** Anything but an object has no fields. */
export const fieldsSchema = z.catch(z.record(z.string(), z.unknown()), {});

function repaired<Item>(
  { schema, fallbacks, pair }: Rules<Item>,
  value: unknown,
  now: string,
): Item | undefined {
  const fields = fieldsSchema.parse(value);
  const fallback: Fields = fallbacks?.(fields, now) ?? {};
  const withFallbacks = (base: Fields, names: readonly string[]): Fields => ({
    ...base,
    ...Object.fromEntries(names.map((name) => [name, fallback[name]])),
  });
  const issues = schema.safeParse(fields).error?.issues ?? [];
  const patched = withFallbacks(
    fields,
    issues.map(({ path }) => String(path[0])),
  );
  const { data } = schema.safeParse(patched);
  if (!data || !pair || pair.agrees(data)) return data;
  return schema.safeParse(withFallbacks(patched, pair.fields)).data;
}

/** The records that keep the rules, or can be made to. `note` hears of each that did not. */
export function mendList<Item>(
  values: readonly unknown[],
  rules: Rules<Item>,
  now: string,
  note: (fate: Flaw["fate"], record: unknown) => void,
): Item[] {
  const items = new Map<string, Item>();
  for (const value of values) {
    const { data } = rules.schema.safeParse(value);
    const isSound = data !== undefined && rules.pair?.agrees(data) !== false;
    const item = isSound ? data : repaired(rules, value, now);
    if (item === undefined || items.has(rules.keyOf(item)) || rules.fits?.(item) === false) {
      note("leftOut", value);
      continue;
    }
    if (!isSound) note("repaired", item);
    items.set(rules.keyOf(item), item);
  }
  return [...items.values()];
}
