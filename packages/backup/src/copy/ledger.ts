import { z } from "zod/mini";

/**
 * What an installation remembers of its copy, so that an update need not list every photo. Losing
 * it loses nothing in the folder that the diary has: the next update looks each photo up again.
 */
export const ledgerSchema = z.object({
  /** The latest records that were written and read back, and the database that they came from. */
  last: z.nullable(
    z.object({ name: z.string(), serial: z.int(), madeAt: z.string(), database: z.string() }),
  ),
  /** The photos known to be in the folder… */
  copied: z.array(z.string()),
  /** …for as long as these installations have photos there. */
  holders: z.array(z.string()),
  /** For each photo, the highest serial of the records that may name it. */
  lastNamedIn: z.record(z.string(), z.int()),
  /** How many records each file holds, for those since the last large deletion. */
  sizes: z.record(z.string(), z.int()),
  /** The files from before a repair or a large deletion, and until when they stay. */
  heldUntil: z.record(z.string(), z.number()),
  /** The file from before the latest deletion of any size, which the user may yet undo. */
  undoable: z.optional(z.object({ name: z.string(), until: z.number() })),
});

export type Ledger = z.infer<typeof ledgerSchema>;

export const newLedger = (): Ledger => ({
  last: null,
  copied: [],
  holders: [],
  lastNamedIn: {},
  sizes: {},
  heldUntil: {},
});
