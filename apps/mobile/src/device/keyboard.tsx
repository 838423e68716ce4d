import type { ReactNode, Ref } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { SPACE } from "../theme/tokens";

export { KeyboardProvider } from "react-native-keyboard-controller";

export type ScrollHandle = KeyboardAwareScrollViewRef;

/** Keeps the caret above the keyboard, which no longer resizes an edge-to-edge Android window. */
export function KeyboardScroll(props: ScrollViewProps & { ref?: Ref<ScrollHandle> }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACE.xl * 4}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
