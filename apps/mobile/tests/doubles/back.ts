import { screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Platform } from "react-native";
import { settle } from "../support/settle";
import { alerts } from "./alert";
import { isInStack } from "./native-stack";

let leftApp = false;

Object.assign(BackHandler, { exitApp: () => void (leftApp = true) });

function swipeRight(isFromEdge: boolean) {
  const screens = screen.container
    .queryAll(({ props }) => "onNativeDismissCancelled" in props)
    .filter(isInStack);
  const { props } = screens.at(-1) ?? {};
  if (!props || screens.length < 2 || props.gestureEnabled === false) return;
  // Since iOS 26 a swipe from anywhere goes back, unless the screen says otherwise.
  if (!isFromEdge && props.fullScreenSwipeEnabled === "false") return;
  const event = { nativeEvent: { dismissCount: 1 } };
  if (props.preventNativeDismiss) props.onNativeDismissCancelled(event);
  else props.onDismissed(event);
}

export const back = {
  /** The system's way back: the Back button on Android, the swipe from the edge on iOS. */
  async go() {
    if (alerts.current()) await alerts.dismiss();
    else if (Platform.OS === "ios") await settle(() => swipeRight(true));
    else await settle(() => DeviceEventEmitter.emit("hardwareBackPress"));
  },

  /** What the system makes of a swipe to the right across the middle of the screen. */
  swipeAcross: () => settle(() => Platform.OS === "ios" && swipeRight(false)),

  /** Whether a press of Back went unhandled, so that Android left the app. */
  leftApp: () => leftApp,
};

beforeEach(() => void (leftApp = false));
