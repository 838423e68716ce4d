import { openSettings } from "expo-linking";

/** This app's page in the system's settings. */
export function openSystemSettings(): void {
  openSettings().catch(() => undefined);
}
