import { BackHandler } from "react-native";

/** Listens for Android's Back. Returns the function that stops listening. */
export function onDismissKey(dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}
