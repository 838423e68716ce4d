import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from "react-native-gesture-handler";

/**
 * A pan that a browser can still scroll the page from. The detector's prop for this is not enough,
 * as each change to the gesture resets it. Callbacks need their own "worklet" directive.
 */
export function usePanInPage(config: PanGestureConfig): PanGesture {
  // The worklets plugin refuses a spread here.
  return usePanGesture(Object.assign({ touchAction: "pan-y" }, config));
}
