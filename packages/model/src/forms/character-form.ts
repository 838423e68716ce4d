import { z } from "zod/mini";
import { COLOR_COUNT, FACE_COUNT } from "../limits.ts";
import { colorField, faceField } from "../records/fields.ts";
import { friendSchema } from "../records/friend.ts";
import type { Look } from "../views.ts";
import { checkForm, type Checked } from "./check.ts";
import { meetupDraftSchema } from "./meetup-form.ts";

const characterDraftSchema = z.object({
  name: z.string(),
  colorIndex: colorField,
  faceIndex: faceField,
  /** Only a friend has one. */
  note: z.optional(z.string()),
});

/** A friend, or the diary's owner, in the editor. */
export type CharacterDraft = z.infer<typeof characterDraftSchema>;

/** A friend's editor as it is stored, with the meetup's editor that it was opened from. */
export const friendDraftSchema = z.object({
  id: z.string(),
  form: characterDraftSchema,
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

const characterSchema = z.partial(
  z.pick(friendSchema, { name: true, colorIndex: true, faceIndex: true, note: true }),
  { note: true },
);

export function checkCharacter(draft: CharacterDraft): Checked<CharacterDraft> {
  return checkForm(characterSchema, draft);
}

function leastUsed(choices: number, used: readonly number[]): number {
  const counts = Array.from({ length: choices }, (_, i) => used.filter((n) => n === i).length);
  return counts.indexOf(Math.min(...counts));
}

/** A new friend starts with the colour and the face that fewest others have. */
export function newCharacter(others: readonly Look[]): CharacterDraft {
  return {
    name: "",
    colorIndex: leastUsed(
      COLOR_COUNT,
      others.map((other) => other.colorIndex),
    ),
    faceIndex: leastUsed(
      FACE_COUNT,
      others.map((other) => other.faceIndex),
    ),
  };
}
