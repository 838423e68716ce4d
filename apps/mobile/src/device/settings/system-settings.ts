import { openSettings } from "expo-linking";
import { noting } from "../failures/failure-log";

/** This app's page in the system's settings. */
export function openSystemSettings(): void {
  openSettings().catch(noting("settings"));
}
