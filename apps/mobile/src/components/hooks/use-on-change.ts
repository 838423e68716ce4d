import { useEffectEvent, useLayoutEffect, useRef } from "react";

/** Acts when the value changes, before that is painted, but not on the first render. */
export function useOnChange(value: unknown, act: () => void): void {
  const seen = useRef(value);
  const onChange = useEffectEvent(act);
  useLayoutEffect(() => {
    if (seen.current === value) return;
    seen.current = value;
    onChange();
  }, [value]);
}
