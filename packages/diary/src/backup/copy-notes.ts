import { ledgerSchema, newLedger, type Ledger } from "@meetup/backup";
import { z } from "zod/mini";
import type { Device } from "../ports.ts";

const PROBLEMS = ["unreachable", "full", "damaged"] as const;

export interface CopyProgress {
  /** When the copy last held all of the diary, as an ISO timestamp. */
  currentAt: string | null;
  problem: (typeof PROBLEMS)[number] | null;
}

export type CopyStatus = CopyProgress & { place: string };

export const NOT_STARTED: CopyProgress = { currentAt: null, problem: null };

// Functions, so that a launch with no copy doesn't load the validator.
const textSchema = (): z.ZodMiniType<string | null> => z.nullable(z.string());
const progressSchema = (): z.ZodMiniType<CopyProgress> =>
  z.object({ currentAt: textSchema(), problem: z.nullable(z.enum(PROBLEMS)) });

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
    schema: () => z.ZodMiniType<Value>,
    blank: () => Value,
  ): Note<Value> {
    const parse = async (text: string): Promise<Value> => schema().parse(JSON.parse(text));
    return {
      read: async () => {
        const text = await copyStore.read(name);
        return (text === null ? null : await parse(text).catch(noting("copy"))) ?? blank();
      },
      write: (value) => copyStore.write(name, JSON.stringify(value)),
    };
  }
  return {
    installation: note("installation", textSchema, () => null),
    place: note("place", textSchema, () => null),
    progress: note("progress", progressSchema, () => NOT_STARTED),
    ledger: note(
      "ledger",
      () => ledgerSchema,
      () => newLedger(),
    ),
  };
}
