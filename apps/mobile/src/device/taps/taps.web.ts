import type { GestureResponderEvent } from "react-native";
import { shieldSpot } from "./shield.web";

/** Every tap that arrives counts: the second half of a double tap lands on the shield instead. */
export function admitTap({ nativeEvent }: GestureResponderEvent, repeats: boolean): boolean {
  if (!repeats && nativeEvent instanceof MouseEvent) shieldSpot(nativeEvent);
  return true;
}
