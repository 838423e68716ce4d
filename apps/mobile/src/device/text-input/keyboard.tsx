import type { ReactElement, ReactNode, Ref } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { SPACE } from "../../theme/tokens";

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

/** What a list scrolls in, so that its last rows can be brought above the keyboard. */
export function renderListScroll(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardScroll {...props} keyboardShouldPersistTaps="handled" />;
}
