import { z } from "zod/mini";
import {
  colorField,
  dateField,
  faceField,
  idField,
  nameField,
  noteField,
  timestampField,
} from "./fields.ts";

export const characterFields = { name: nameField, colorIndex: colorField, faceIndex: faceField };

/** `MM-DD`. It is checked in a leap year, so that 29 February is one. */
const birthdayField = z
  .string()
  .check(z.refine((day) => dateField.safeParse(`2000-${day}`).success, "invalid"));

/** What the user may add about a friend in the editor. A merge fills in those that are blank. */
export const friendDetailsSchema = z.object({
  note: noteField,
  birthday: z.nullable(birthdayField),
});

const statusSchema = z.object({
  archivedAt: z.nullable(timestampField),
  /** The day on which "It's been a while" was last dismissed for them. */
  restedOn: z.nullable(dateField),
});

export const friendSchema = z.object({
  id: idField,
  ...characterFields,
  ...friendDetailsSchema.shape,
  ...statusSchema.shape,
  createdAt: timestampField,
  updatedAt: timestampField,
});

/** What a save is given. A field that it leaves out stays as it is. */
export const friendChangesSchema = z.object({
  id: idField,
  ...characterFields,
  ...z.partial(friendDetailsSchema).shape,
  ...z.partial(statusSchema).shape,
});

/** A friend who was merged away, kept so that no restore brings them back. */
export const friendMergeSchema = z.object({ friendId: idField, intoId: idField });

export type Friend = z.infer<typeof friendSchema>;
export type FriendDetails = z.infer<typeof friendDetailsSchema>;
export type FriendStatus = z.infer<typeof statusSchema>;
export type FriendChanges = z.infer<typeof friendChangesSchema>;
export type FriendMerge = z.infer<typeof friendMergeSchema>;
