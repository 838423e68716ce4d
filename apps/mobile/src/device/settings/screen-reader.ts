import { AccessibilityInfo } from "react-native";

export const isScreenReaderOn = (): Promise<boolean> => AccessibilityInfo.isScreenReaderEnabled();

/** Queued, or VoiceOver would cut it off to read the control that was just used. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** iOS has no live regions, and on Android one would repeat what `announce` says. */
export const LIVE_REGION: { "aria-live"?: "polite" } = {};
