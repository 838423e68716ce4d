import { z } from "zod/mini";
import { purposeSchema, type Purpose } from "../records/purpose.ts";
import { caseless } from "../text.ts";
import { checkForm, type Checked } from "./check.ts";

export type PurposeDraft = Pick<Purpose, "id" | "label">;

const draftSchema = z.pick(purposeSchema, { id: true, label: true });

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
