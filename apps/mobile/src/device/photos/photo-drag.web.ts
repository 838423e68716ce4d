import { useEffect, useEffectEvent } from "react";

export function useStillPage(isLifted: boolean): void {
  const holdStill = useEffectEvent((event: TouchEvent) => {
    if (isLifted && event.cancelable) event.preventDefault();
  });
  // A browser asks only those listeners that were there when the finger came down.
  useEffect(() => {
    const listener = (event: TouchEvent): void => holdStill(event);
    document.addEventListener("touchmove", listener, { passive: false });
    return () => document.removeEventListener("touchmove", listener);
  }, []);
}
