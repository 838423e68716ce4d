import { followHistory } from "../back/history.web";
import { noteActivity } from "./idle";
import { keepForOffline, launchWaitingVersion } from "./offline.web";

const PRESSED_BY_SPACE = "[role=checkbox], [role=radio], [role=switch], [role=tab]";

/** React Native Web lets Space press buttons only. */
function pressOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== " " || !(target instanceof HTMLElement) || !target.matches(PRESSED_BY_SPACE)) return;
  event.preventDefault();
  target.click();
}

// Gesture Handler marks the views that it listens on with this style.
const SWIPEABLE = '[style*="touch-action"]';
const SWIPE_SLOP = 8;

/** Unless a sideways swipe is claimed, Chromium runs an unseen fling that swallows the next tap. */
function keepTapsAfterSwipes(): void {
  let start: Touch | undefined;
  document.addEventListener("touchstart", (event) => (start = event.touches[0]), true);
  document.addEventListener(
    "touchmove",
    (event) => {
      const [touch] = event.touches;
      const { cancelable, target } = event;
      if (!cancelable || !start || !touch || !(target instanceof Element)) return;
      const across = Math.abs(touch.clientX - start.clientX);
      const isSideways = across > Math.max(SWIPE_SLOP, Math.abs(touch.clientY - start.clientY));
      if (isSideways && target.closest(SWIPEABLE)) event.preventDefault();
    },
    { passive: false, capture: true },
  );
}

/** A browser scrolls even a clipping view to show the focus, and nobody could scroll it back. */
function keepClippedInPlace({ target }: Event): void {
  if (!(target instanceof HTMLDivElement) || target.scrollTop === 0) return;
  if (getComputedStyle(target).overflowY === "hidden") target.scrollTop = 0;
}

let versionChosen: Promise<void> | undefined;

export function prepareHost(): void {
  document.addEventListener("keydown", pressOnSpace);
  document.addEventListener("scroll", keepClippedInPlace, true);
  for (const type of ["pointerdown", "click", "keydown", "input", "wheel"])
    document.addEventListener(type, noteActivity, { capture: true, passive: true });
  keepTapsAfterSwipes();
  followHistory();
  versionChosen = launchWaitingVersion().catch(() => undefined);
}

/** A download while a new version is taking over makes Chromium put that off, to mid-session. */
export async function untilHostIsReady(): Promise<void> {
  await versionChosen;
}

/** A page has no splash screen to take down, but this is when work for later may start. */
export function revealApp(): void {
  keepForOffline();
}
