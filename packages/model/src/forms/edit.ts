import { ruleFor, type FieldRules } from "./field-rules.ts";

/** What the user has changed is the difference between `base` and `form`. */
export interface Edit<Draft> {
  form: Draft;
  /** The record as it was when they made each change. Null for a new record. */
  base: Draft | null;
}

/** An edit from storage. It lacks any field that the app has gained since. */
export interface StoredEdit<Draft> {
  form: Partial<Draft>;
  base?: Partial<Draft> | null;
}

/** `start` is the record, or a blank form. It supplies whatever `unfinished` lacks. */
export function openEdit<Draft>(
  start: Draft,
  isStored: boolean,
  unfinished?: StoredEdit<Draft>,
): Edit<Draft> {
  return {
    form: { ...start, ...unfinished?.form },
    base: isStored || unfinished?.base ? { ...start, ...unfinished?.base } : null,
  };
}

/** Only the changed fields take `record` as their base, so an Undo leaves the others as they were. */
export function withChanges<Draft>(
  edit: Edit<Draft>,
  changes: Partial<Draft>,
  record: Draft,
): Edit<Draft> {
  const base = edit.base && { ...edit.base };
  if (base) for (const field in changes) Object.assign(base, { [field]: record[field] });
  return { form: { ...edit.form, ...changes }, base };
}

/** The fields of `form` that differ from `base`. */
export function changedFields<Draft>(
  rules: FieldRules<Draft>,
  base: Draft,
  form: Draft,
): Partial<Draft> {
  const changes: Partial<Draft> = {};
  let field: keyof Draft;
  for (field in { ...base, ...form }) {
    if (!ruleFor(rules, field).isSame(base[field], form[field])) changes[field] = form[field];
  }
  return changes;
}

export const isSameForm = <Draft>(rules: FieldRules<Draft>, a: Draft, b: Draft): boolean =>
  Object.keys(changedFields(rules, a, b)).length === 0;

/** The record as it is now, with what the user has changed. */
export function applyEdit<Draft>(
  rules: FieldRules<Draft>,
  { form, base }: Edit<Draft>,
  record: Draft,
): Draft {
  if (!base) return form;
  const result = { ...form };
  let field: keyof Draft;
  for (field in changedFields(rules, base, record)) {
    const rule = ruleFor(rules, field);
    if (rule.isSame(form[field], base[field])) result[field] = record[field];
    else if (rule.combine && !rule.isSame(form[field], record[field])) {
      result[field] = rule.combine(base[field], form[field], record[field]);
    }
  }
  return result;
}
