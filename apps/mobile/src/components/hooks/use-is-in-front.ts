import { NavigationContext } from "@react-navigation/native";
import { use, useSyncExternalStore } from "react";

/**
 * Whether no other screen covers this one, and true where there is no navigator. A `Modal` needs it:
 * it lies over every screen, but its buttons work only while its own is in front.
 */
export function useIsInFront(): boolean {
  const screen = use(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const stops = [screen?.addListener("focus", onChange), screen?.addListener("blur", onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => screen?.isFocused() ?? true,
  );
}
