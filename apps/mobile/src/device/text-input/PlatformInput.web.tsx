import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { TextInput } from "react-native";
import type { PlatformInputProps } from "./PlatformInput";

// With dir="auto", Chromium's time grows with the square of the lines. The page's own style sheet
// gives each line its direction instead.
const MULTILINE = { dir: "ltr" };

export function PlatformInput({ accepts, onChangeText, ...input }: PlatformInputProps): ReactNode {
  const wrapper = useRef<HTMLDivElement>(null);

  // Taking in a huge text is itself what stalls a browser, so it is stopped before the change.
  const checkInsertion = useEffectEvent((event: InputEvent) => {
    const { target, data } = event;
    const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    if (!isField || data === null) return;
    const { value, selectionStart, selectionEnd } = target;
    const edited = value.slice(0, selectionStart ?? 0) + data + value.slice(selectionEnd ?? 0);
    if (!accepts(edited)) event.preventDefault();
  });
  useEffect(() => {
    const node = wrapper.current;
    const listener = (event: InputEvent): void => checkInsertion(event);
    node?.addEventListener("beforeinput", listener);
    return () => node?.removeEventListener("beforeinput", listener);
  }, []);

  return (
    <div ref={wrapper} style={{ display: "contents" }}>
      <TextInput
        {...input}
        {...(input.multiline && MULTILINE)}
        // react-native-web knows `submitBehavior` only by its older name.
        blurOnSubmit={input.submitBehavior === "submit" ? false : undefined}
        // An input method's text can't be stopped beforehand.
        onChangeText={(text) => accepts(text) && onChangeText?.(text)}
      />
    </div>
  );
}
