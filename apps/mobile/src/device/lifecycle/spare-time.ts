import { onIdle } from "./idle";

/** Long enough for what a tap or the last piece of work began to have been read and drawn. */
const PAUSE_MS = 300;

const waiting = new Set<() => void>();
let stopWatching: (() => void) | undefined;

function waitForPause(): void {
  stopWatching?.();
  stopWatching = waiting.size > 0 ? onIdle(runNext, PAUSE_MS) : undefined;
}

function runNext(): void {
  const [work] = waiting;
  if (!work) return;
  waiting.delete(work);
  waitForPause();
  work();
}

/**
 * For work that saves a later wait. One piece runs in each pause between touches, in the order in
 * which they were asked for. Returns the function that calls it off.
 */
export function inSpareTime(work: () => void): () => void {
  waiting.add(work);
  waitForPause();
  return () => {
    if (waiting.delete(work)) waitForPause();
  };
}
