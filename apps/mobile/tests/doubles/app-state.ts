import { AppState, Platform } from "react-native";
import type { AppStateStatus } from "react-native";
import { onAppKilled } from "../support/native";
import { settle } from "../support/settle";

const listeners = new Set<(state: AppStateStatus) => void>();

AppState.addEventListener = (type, listener) => {
  if (type === "change") listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
};

/** For a double that opens another app's screen. */
export function reportAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const listener of listeners) listener(state);
}

const enter = (...states: AppStateStatus[]) => settle(() => states.forEach(reportAppState));

export const appState = {
  background: () => (Platform.OS === "ios" ? enter("inactive", "background") : enter("background")),
  foreground: () => enter("active"),
};

const activate = () => void (AppState.currentState = "active");
beforeEach(activate);
onAppKilled(activate);
