import { use, type ReactNode } from "react";
import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { admitTap } from "../../device/taps/taps";
import { InFrontContext } from "./in-front";

export interface PressProps extends PressableProps {
  /** For a control that stays put and is tapped in quick runs, such as an arrow. */
  repeats?: boolean;
}

/** The app's only `Pressable`. A double tap presses once, and a screen that was left takes none. */
export function Press({ onPress, onPressIn, repeats = false, ...rest }: PressProps): ReactNode {
  const isInFront = use(InFrontContext);

  function press(event: GestureResponderEvent): void {
    if (isInFront() && admitTap(event, repeats)) onPress?.(event);
  }

  const touch = onPressIn && {
    onPressIn: (event: GestureResponderEvent) => isInFront() && onPressIn(event),
    // A browser's Pressable would report the finger 50 ms later than a phone's.
    delayPressIn: 0,
  };

  // oxlint-disable-next-line react/forbid-elements
  return <Pressable {...rest} {...touch} onPress={press} />;
}
