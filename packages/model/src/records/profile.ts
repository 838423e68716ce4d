import { z } from "zod/mini";
import { REMINDER_DELAYS } from "../limits.ts";
import { colorField, faceField, nameField, timestampField } from "./fields.ts";

export const profileSchema = z.object({
  id: z.string().check(z.minLength(1)),
  name: nameField,
  colorIndex: colorField,
  faceIndex: faceField,
  reminderEnabled: z.boolean(),
  reminderDelayHours: z.literal(REMINDER_DELAYS),
  /** Whether the list offers "On this day". */
  showsMemories: z.boolean(),
  createdAt: timestampField,
});

export const preferenceChangesSchema = z.partial(
  z.omit(profileSchema, { id: true, createdAt: true }),
);

export type Profile = z.infer<typeof profileSchema>;
/** The part of the profile that its owner chooses. */
export type Preferences = Omit<Profile, "id" | "createdAt">;
