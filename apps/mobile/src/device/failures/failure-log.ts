import { describeFailure } from "@meetup/diary";
import { createQueue } from "@meetup/model";
import { readFailureFile, writeFailureFile } from "./failure-file";

const KEPT = 10;
const BETWEEN = "\n\n";

const inTurn = createQueue();
const listeners = new Set<(error: unknown) => void>();
/** A full disk is the failure most worth reading about, and it can't be written down. */
let unwritten: string[] = [];

function readStored(): string[] {
  try {
    return readFailureFile().split(BETWEEN).filter(Boolean);
  } catch {
    return [];
  }
}

/** An entry is its time on one line, and then what failed. */
const whatFailed = (entry: string): string => entry.slice(entry.indexOf("\n"));

/** The last few failures, newest first. One that repeats is kept once, with its latest time. */
export function recentFailures(): string[] {
  const entries = [...unwritten, ...readStored()];
  const causes = entries.map(whatFailed);
  return entries.filter((entry, at) => causes.indexOf(whatFailed(entry)) === at).slice(0, KEPT);
}

/** Keeps the cause of a failure for a bug report. `during` is a fixed word, such as "write". */
export function noteFailure(during: string, error: unknown): void {
  const entry = `${new Date().toISOString()}\n${during}: ${describeFailure(error)}`;
  unwritten = [entry, ...unwritten].slice(0, KEPT);
  inTurn(async () => {
    const written = unwritten;
    if (written.length === 0) return;
    await writeFailureFile(recentFailures().join(BETWEEN));
    unwritten = unwritten.filter((each) => !written.includes(each));
  }).catch(() => undefined);
  for (const listener of listeners) listener(error);
}

/** For `.catch`, where the app carries on without the result. */
export const noting =
  (during: string) =>
  (error: unknown): null => {
    noteFailure(during, error);
    return null;
  };

/** The listener gets each error that is noted, and null when all are forgotten. */
export function onFailure(listener: (error: unknown) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function forgetFailures(): Promise<void> {
  unwritten = [];
  await inTurn(() => writeFailureFile("")).catch(() => undefined);
  for (const listener of listeners) listener(null);
}
