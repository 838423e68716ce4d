// A clear patch that covers a tapped spot for a moment. Being a real element, it also protects
// the browser's own controls, and a script that aims at the same spot waits and is not ignored.
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "./double-tap";

let shield: HTMLElement | undefined;

export function shieldSpot({ clientX, clientY, detail }: MouseEvent): void {
  // A click by keyboard, screen reader or script has no place.
  if (detail === 0) return;
  const patch = document.createElement("div");
  // Above a `Modal`, which is at 9999.
  patch.style.cssText = `position: fixed; z-index: 10000; cursor: pointer; padding: ${DOUBLE_TAP_REACH}px;
    left: ${clientX - DOUBLE_TAP_REACH}px; top: ${clientY - DOUBLE_TAP_REACH}px`;
  // The focus stays where it is, and a touch that outlasts the patch clicks nothing.
  for (const type of ["mousedown", "touchend"])
    patch.addEventListener(type, (event) => event.cancelable && event.preventDefault());
  shield?.remove();
  shield = document.body.appendChild(patch);
  setTimeout(() => patch.remove(), DOUBLE_TAP_MS);
}

/** A modal dialog lies above everything outside it. */
export function liftShieldInto(dialog: HTMLDialogElement): void {
  if (shield?.isConnected) dialog.append(shield);
}
