import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef } from "react";
import type { ViewProps } from "react-native";
import { announce, LIVE_REGION } from "../../device/settings/screen-reader";

/**
 * Has a screen reader speak a message when it `appears`, or only when it `changes` on the screen in
 * front. One that is still loading is `undefined`. Spread the result on the element that shows it.
 */
export function useAnnouncement(
  message: string | undefined,
  when: "appears" | "changes",
): Pick<ViewProps, "role" | "aria-live"> {
  const navigation = use(NavigationContext);
  const last = useRef<string>(undefined);
  const speak = useEffectEvent((words: string) => {
    const isInFront = navigation?.isFocused() ?? true;
    if (when === "appears" || (last.current !== undefined && isInFront)) announce(words);
  });
  useEffect(() => {
    if (message === undefined || message === last.current) return;
    if (message !== "") speak(message);
    last.current = message;
  }, [message]);
  return when === "appears" ? { role: "alert" } : LIVE_REGION;
}
