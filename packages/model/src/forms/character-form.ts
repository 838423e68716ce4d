import { z } from "zod/mini";
import { detailsFrom } from "../friend-details.ts";
import {
  characterFields,
  friendDetailsSchema,
  type Friend,
  type FriendChanges,
  type FriendDetails,
} from "../records/friend.ts";
import { checkForm, type Checked } from "./check.ts";
import { applyEdit } from "./edit.ts";
import { LINE, LINES, type FieldRules } from "./field-rules.ts";
import { meetupDraftSchema } from "./meetup-form.ts";

// The diary's owner has no details.
const characterSchema = z.object({ ...characterFields, ...z.partial(friendDetailsSchema).shape });

// Text that is still being typed may break its rules.
const characterDraftSchema = z.extend(characterSchema, {
  name: z.string(),
  note: z.optional(z.string()),
});

/** A friend, or the diary's owner, in the editor. */
export type CharacterDraft = z.infer<typeof characterDraftSchema>;

export const CHARACTER_FIELDS: FieldRules<CharacterDraft> = { name: LINE, note: LINES };

/** A friend's editor as a `StoredEdit`, with the meetup's editor that it was opened from. */
export const friendDraftSchema = z.object({
  id: z.string(),
  form: z.partial(characterDraftSchema),
  base: z.nullish(z.partial(characterDraftSchema)),
  meetup: z.optional(
    z.object({
      meetupId: z.string(),
      newOn: z.optional(z.string()),
      preset: z.optional(
        z.partial(z.pick(meetupDraftSchema, { friendIds: true, purposeId: true, place: true })),
      ),
    }),
  ),
});

export type FriendDraft = z.infer<typeof friendDraftSchema>;

export function draftOfFriend(friend: CharacterDraft & FriendDetails): Required<CharacterDraft> {
  const { name, colorIndex, faceIndex } = friend;
  return { name, colorIndex, faceIndex, ...detailsFrom(() => friend) };
}

export function checkCharacter(draft: CharacterDraft): Checked<CharacterDraft> {
  return checkForm(characterSchema, draft);
}

/** The stored friend with what `friend` changes of `base`. Null if they are gone, or it doesn't fit. */
export function changeStoredFriend(
  friend: FriendChanges,
  base: CharacterDraft,
  stored: Friend | null,
): FriendChanges | null {
  if (!stored) return null;
  const checked = checkCharacter(applyEdit(CHARACTER_FIELDS, { form: friend, base }, stored));
  return checked.ok ? { ...friend, ...checked.value } : null;
}
