import { AppState } from "react-native";

const UNTOUCHED_MS = 60_000;

const watchers = new Set<() => void>();

/** For each touch, key or press by a screen reader. */
export function noteActivity(): void {
  for (const watcher of watchers) watcher();
}

/**
 * For slow work that nobody should wait for. Calls the listener once each time the app is left, or
 * has lain untouched, by default for a minute. Its signal aborts when the user is back. Returns the
 * function that stops listening.
 */
export function onIdle(
  listener: (signal: AbortSignal) => void,
  untouchedMs = UNTOUCHED_MS,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let idleSpell: AbortController | undefined;

  function beginSpell(): void {
    if (idleSpell) return;
    idleSpell = new AbortController();
    listener(idleSpell.signal);
  }

  function endSpell(): void {
    clearTimeout(timer);
    idleSpell?.abort();
    idleSpell = undefined;
  }

  function waitAgain(): void {
    endSpell();
    timer = setTimeout(beginSpell, untouchedMs);
  }

  waitAgain();
  watchers.add(waitAgain);
  // iOS is "inactive" under a system dialog or Control Centre, where the user has not left.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background") beginSpell();
    else if (state === "active") waitAgain();
  });
  return () => {
    endSpell();
    watchers.delete(waitAgain);
    subscription.remove();
  };
}
