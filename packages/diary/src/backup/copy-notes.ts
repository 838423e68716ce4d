import { ledgerSchema, newLedger, type Ledger } from "@meetup/backup";
import { z } from "zod/mini";
import type { Device } from "../ports.ts";

const progressSchema = z.object({
  /** When the copy last held all of the diary, as an ISO timestamp. */
  currentAt: z.nullable(z.string()),
  problem: z.nullable(z.enum(["unreachable", "full", "damaged"])),
});

export type CopyProgress = z.infer<typeof progressSchema>;
export type CopyStatus = CopyProgress & { place: string };

export const NOT_STARTED: CopyProgress = { currentAt: null, problem: null };

interface Note<Value> {
  read(): Promise<Value>;
  write(value: Value): Promise<void>;
}

interface CopyNotes {
  installation: Note<string | null>;
  /** The path to show, from the picked folder down. Null while no copy is kept. */
  place: Note<string | null>;
  progress: Note<CopyProgress>;
  ledger: Note<Ledger>;
}

export function createCopyNotes({ copyStore, noting }: Device): CopyNotes {
  /** One that is missing or damaged reads as blank. */
  function note<Value>(
    name: string,
    schema: z.ZodMiniType<Value>,
    blank: () => Value,
  ): Note<Value> {
    const parse = async (text: string): Promise<Value> => schema.parse(JSON.parse(text));
    return {
      read: async () => {
        const text = await copyStore.read(name);
        return (text === null ? null : await parse(text).catch(noting("copy"))) ?? blank();
      },
      write: (value) => copyStore.write(name, JSON.stringify(value)),
    };
  }
  return {
    installation: note("installation", z.nullable(z.string()), () => null),
    place: note("place", z.nullable(z.string()), () => null),
    progress: note("progress", progressSchema, () => NOT_STARTED),
    ledger: note("ledger", ledgerSchema, newLedger),
  };
}
