// The browser's history holds one entry for each step that Back can take inside the app. The
// address never changes, so nothing of the diary shows in the browser's history.

/** Screens, or a sheet. */
export interface BackLayer {
  /** How many times Back has something to do here. */
  steps(): number;
  goBack(): void;
}

/** Topmost first. */
const layers: BackLayer[] = [];
/** How many of our entries lie behind the current one. */
let position = 0;
/** Where the user's last Back came from, until the app has answered it. */
let cameFrom = 0;
/** Where our own `history.go` is heading. */
let destination: number | undefined;
let pendingSync: ReturnType<typeof setTimeout> | undefined;

/** A `<dialog>`, or else the React Native `Modal` that one would cover. */
const openDialog = (): Element | null =>
  document.querySelector("dialog[open]") ?? document.querySelector("[aria-modal=true]");

function storedPosition(): number {
  const state: unknown = history.state;
  return typeof state === "number" ? state : 0;
}

function travelTo(target: number): void {
  destination = target;
  history.go(target - position);
}

// Chrome's Back skips a page that adds an entry without a tap. So a Back that the app refused is
// undone by going forward, and a dialog, which Back itself may open, shares its screen's entry.
function sync(): void {
  if (destination !== undefined) return;
  const steps = layers.reduce((sum, layer) => sum + layer.steps(), 0);
  const wanted = Math.max(steps, openDialog() ? 1 : 0);
  const existing = Math.min(wanted, Math.max(position, cameFrom));
  cameFrom = 0;
  if (existing !== position) return travelTo(existing);
  while (position < wanted) history.pushState(++position, "");
}

/** To be called when a layer's steps change. One tap may change several, so it waits for them all. */
export function syncHistory(): void {
  clearTimeout(pendingSync);
  pendingSync = setTimeout(sync);
}

function goBack(): void {
  const dialog = openDialog();
  if (dialog instanceof HTMLDialogElement) dialog.close();
  // Escape is the only way to reach a Modal's `onRequestClose`.
  else if (dialog) document.dispatchEvent(new KeyboardEvent("keyup", { key: "Escape" }));
  else layers.find((layer) => layer.steps() > 0)?.goBack();
}

function onTravel(): void {
  const left = position;
  position = storedPosition();
  if (position !== destination && position < left) {
    cameFrom = left;
    goBack();
  }
  destination = undefined;
  syncHistory();
}

/** Makes the browser's Back, by button or by swipe, act like Android's. */
export function followHistory(): void {
  // A reload keeps the entries of the screens that were open.
  position = storedPosition();
  window.addEventListener("popstate", onTravel);
  new MutationObserver(syncHistory).observe(document.body, { childList: true });
  syncHistory();
}

/** Puts a layer on top. Returns the function that takes it off. */
export function addBackLayer(layer: BackLayer): () => void {
  layers.unshift(layer);
  syncHistory();
  return () => {
    layers.splice(layers.indexOf(layer), 1);
    syncHistory();
  };
}
