import { AppState } from "react-native";

function onAppState(wantsActive: boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if ((state === "active") === wantsActive) listener();
  });
  return () => subscription.remove();
}

/** Each returns the function that stops listening. */
export const onForeground = (listener: () => void): (() => void) => onAppState(true, listener);
export const onBackground = (listener: () => void): (() => void) => onAppState(false, listener);
