import type { GestureResponderEvent, NativeTouchEvent } from "react-native";
import { noteActivity } from "../lifecycle/idle";
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "./double-tap";

let first: NativeTouchEvent | null = null;
let answeredAt = 0;

// By the touches' own times, which a slow render between them doesn't stretch.
const follows = (tap: NativeTouchEvent, earlier: NativeTouchEvent): boolean =>
  Math.abs(tap.timestamp - earlier.timestamp) < DOUBLE_TAP_MS &&
  Math.abs(tap.pageX - earlier.pageX) <= DOUBLE_TAP_REACH &&
  Math.abs(tap.pageY - earlier.pageY) <= DOUBLE_TAP_REACH;

/** False for the second half of a double tap. After a tap that `repeats`, the next one counts too. */
export function admitTap({ nativeEvent: tap }: GestureResponderEvent, repeats: boolean): boolean {
  noteActivity();
  // A press by keyboard or screen reader has no place.
  if (!tap.pageX) return true;
  const isHeld = Math.abs(Date.now() - answeredAt) < DOUBLE_TAP_MS;
  if (isHeld || (first && follows(tap, first))) return false;
  first = repeats ? null : tap;
  return true;
}

/** After a tap in a system dialog, whose place the app is never told. */
export function holdTaps(): void {
  answeredAt = Date.now();
}
