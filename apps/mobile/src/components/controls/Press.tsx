import { NavigationContext } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { admitTap } from "../../device/taps/taps";

export interface PressProps extends PressableProps {
  /** For a control that stays put and is tapped in quick runs, such as an arrow. */
  repeats?: boolean;
}

/** The app's only `Pressable`. A double tap presses once, and a screen that was left takes none. */
export function Press({ onPress, repeats = false, ...rest }: PressProps): ReactNode {
  const screen = use(NavigationContext);

  function press(event: GestureResponderEvent): void {
    if (screen?.isFocused() !== false && admitTap(event, repeats)) onPress?.(event);
  }

  // oxlint-disable-next-line react/forbid-elements
  return <Pressable {...rest} onPress={press} />;
}
