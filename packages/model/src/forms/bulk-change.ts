import { z } from "zod/mini";
import { idField, placeField, required } from "../records/fields.ts";
import { checkForm, type Checked } from "./check.ts";

const purposeChange = z.object({
  kind: z.literal("purpose"),
  purposeId: z.string().check(required),
});
const placeChange = z.object({ kind: z.literal("place"), place: placeField });
const friendsChange = z.object({
  kind: z.enum(["addFriends", "removeFriends"]),
  friendIds: z.array(idField).check(required),
});

export const bulkChangeSchema = z.discriminatedUnion("kind", [
  purposeChange,
  placeChange,
  friendsChange,
]);

/** One change to every selected meetup. */
export type BulkChange = z.infer<typeof bulkChangeSchema>;

/** Its form. Only the field that `kind` names is read. */
export interface BulkDraft {
  kind: BulkChange["kind"];
  purposeId: string;
  place: string;
  friendIds: string[];
}

/** What some meetups have between them. */
export interface SelectionContents {
  /** Each with its meetups, the most used first. Two spellings are two places, and one may be blank. */
  places: { place: string; ids: string[] }[];
  friendIds: string[];
}

/** A blank place is refused, so that saving an untouched form doesn't erase every place. */
export function checkBulkChange(draft: BulkDraft): Checked<BulkDraft, BulkChange> {
  const checked = checkForm(bulkChangeSchema, draft);
  const isBlank = checked.ok && checked.value.kind === "place" && checked.value.place === "";
  return isBlank ? { ok: false, problems: { place: "required" } } : checked;
}
