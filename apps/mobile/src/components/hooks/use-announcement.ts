import { use, useEffect, useEffectEvent, useRef } from "react";
import type { ViewProps } from "react-native";
import { announce, LIVE_REGION } from "../../device/settings/screen-reader";
import { InFrontContext } from "../controls/in-front";

/**
 * Has a screen reader speak a message on the screen in front when it `appears`, or only when it
 * `changes`. One that is still loading is `undefined`. Spread the result on the element that shows it.
 */
export function useAnnouncement(
  message: string | undefined,
  when: "appears" | "changes",
): Pick<ViewProps, "role" | "aria-live"> {
  const isInFront = use(InFrontContext);
  const last = useRef<string>(undefined);
  const speak = useEffectEvent((words: string) => {
    if (isInFront() && (when === "appears" || last.current !== undefined)) announce(words);
  });
  useEffect(() => {
    if (message === undefined || message === last.current) return;
    if (message !== "") speak(message);
    last.current = message;
  }, [message]);
  return when === "appears" ? { role: "alert" } : LIVE_REGION;
}
