import { z } from "zod/mini";
import { purposeSchema, type Purpose } from "../records/purpose.ts";
import { caseless } from "../text.ts";
import { checkForm, type Checked } from "./check.ts";
import { LINE, type FieldRules } from "./field-rules.ts";

export type PurposeDraft = z.infer<typeof draftSchema>;

const draftSchema = z.omit(purposeSchema, { builtIn: true, sortOrder: true });

export const PURPOSE_FIELDS: FieldRules<PurposeDraft> = { label: LINE };

/** The other purpose that has this label, whatever the case. */
export function labelTwin(draft: PurposeDraft, purposes: readonly Purpose[]): Purpose | undefined {
  return purposes.find(
    ({ id, label }) => id !== draft.id && caseless(label) === caseless(draft.label),
  );
}

export function checkPurpose(
  draft: PurposeDraft,
  purposes: readonly Purpose[],
): Checked<PurposeDraft> {
  const checked = checkForm(draftSchema, draft);
  return checked.ok && labelTwin(checked.value, purposes)
    ? { ok: false, problems: { label: "duplicate" } }
    : checked;
}
