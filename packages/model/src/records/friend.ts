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

export const friendSchema = z.object({
  id: idField,
  name: nameField,
  colorIndex: colorField,
  faceIndex: faceField,
  note: noteField,
  archivedAt: z.nullable(timestampField),
  /** The day on which "It's been a while" was last dismissed for them. */
  restedOn: z.nullable(dateField),
  createdAt: timestampField,
  updatedAt: timestampField,
});

/** What a save is given. A field that it leaves out stays as it is. */
export const friendChangesSchema = z.partial(
  z.omit(friendSchema, { createdAt: true, updatedAt: true }),
  { note: true, archivedAt: true, restedOn: true },
);

/** A friend who was merged away, kept so that no restore brings them back. */
export const friendMergeSchema = z.object({ friendId: idField, intoId: idField });

export type Friend = z.infer<typeof friendSchema>;
export type FriendChanges = z.infer<typeof friendChangesSchema>;
export type FriendMerge = z.infer<typeof friendMergeSchema>;
