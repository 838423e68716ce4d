import { z } from "zod/mini";
import { noteField } from "../records/fields.ts";
import { friendMergeSchema } from "../records/friend.ts";
import { checkForm, type Checked } from "./check.ts";
import { LINES, type FieldRules } from "./field-rules.ts";

/** `friendId` becomes part of `intoId`, whose note is then `note`. */
export const mergeSchema = z
  .extend(friendMergeSchema, { note: noteField })
  .check(z.refine(({ friendId, intoId }) => friendId !== intoId));

export type Merge = z.infer<typeof mergeSchema>;

export const MERGE_FIELDS: FieldRules<Merge> = { note: LINES };

export const checkMerge = (draft: Merge): Checked<Merge> => checkForm(mergeSchema, draft);

/** Both, whatever their length: the user shortens what doesn't fit. */
export function joinNotes(kept: string, added: string): string {
  if (added === "" || added.trim() === kept.trim()) return kept;
  return kept === "" ? added : `${kept.trimEnd()}\n\n${added.trimStart()}`;
}
