import { z } from "zod/mini";
import { idField } from "./fields.ts";

/** What an import or a restore took a name, a label or an entry for. It holds none of their text. */
export const originSchema = z.object({
  /** A salt, then the salted digest of what came in. */
  digest: z.string().check(z.regex(/^[\da-f]{28}$/)),
  kind: z.enum(["friend", "purpose", "meetup"]),
  /** A meetup's origin outlives it, so that its entry is known to have been deleted. */
  recordId: idField,
  /** Those who came in with an entry, with commas between them. */
  friendIds: z.string(),
  /** The meetup's time is only a stand-in for as long as this is its `updatedAt`. */
  roughAsOf: z.nullable(z.string()),
  /** For an entry with no id: salted checksums of its names, place, label and memo, with commas. */
  gist: z.string(),
});

export type Origin = z.infer<typeof originSchema>;
