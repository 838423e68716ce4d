import type { Diary } from "@meetup/diary";
import { onIdle } from "../../device/lifecycle/idle";
import { tablesChanged } from "../cache/revisions";
import type { AppStore } from "../store";

/** Short enough that a visit of ten seconds makes progress. */
const UNTOUCHED_MS = 4000;
/** With no change, when to look at the folder again. */
const PAUSE_MS = { current: 3_600_000, failed: 60_000, interrupted: 0, off: Infinity };

/** Brings the kept copy up to date whenever nobody is waiting. Returns the function that stops it. */
export function copyWhenIdle(diary: Diary, store: AppStore): () => void {
  let idleSpell: AbortSignal | undefined;
  let tried = { revision: -1, at: 0, pause: 0 };

  function revisionNow(): number {
    const { profile, friends, purposes, meetups } = store.getState().revisions;
    return profile + friends + purposes + meetups;
  }

  async function update(signal: AbortSignal): Promise<void> {
    const attempt = { revision: revisionNow(), at: Date.now(), pause: 0 };
    tried = attempt;
    const outcome = await diary.backups.copy.update({ signal });
    attempt.pause = PAUSE_MS[outcome];
    if (outcome === "current" || outcome === "failed") store.dispatch(tablesChanged(["copy"]));
  }

  const stopWaiting = onIdle((signal) => {
    idleSpell = signal;
    const isDue =
      tried.revision !== revisionNow() || Math.abs(Date.now() - tried.at) >= tried.pause;
    if (isDue) void update(signal);
  }, UNTOUCHED_MS);
  // An import, or a save just before the app was left, may end after the spell has begun.
  const unsubscribe = store.subscribe(() => {
    if (idleSpell?.aborted === false && tried.revision !== revisionNow()) void update(idleSpell);
  });
  return () => {
    stopWaiting();
    unsubscribe();
  };
}
