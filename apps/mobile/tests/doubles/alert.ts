import { act } from "@testing-library/react-native";
import { Alert, Platform } from "react-native";
import type { AlertButton, AlertOptions } from "react-native";
import { onAppKilled } from "../support/native";
import { settle } from "../support/settle";

interface ShownAlert {
  title: string;
  message?: string;
  buttons: AlertButton[];
  options?: AlertOptions;
}

let shown: ShownAlert[] = [];

Alert.alert = (title, message, buttons = [{ text: "OK" }], options) => {
  // Android shows one alert at a time, and drops any button after the third.
  if (Platform.OS === "android")
    shown = [{ title, message, buttons: buttons.slice(0, 3), options }];
  else shown.push({ title, message, buttons, options });
};

export const alerts = {
  /** The alert on top, if any. */
  current() {
    const top = shown.at(-1);
    return (
      top && {
        title: top.title,
        message: top.message,
        buttons: top.buttons.map(({ text }) => text),
      }
    );
  },

  /** `then` takes the place of the usual wait. */
  async press(text: string, then: () => unknown = () => settle()) {
    const button = shown.at(-1)?.buttons.find((candidate) => candidate.text === text);
    if (!button) throw new Error(`No "${text}" in the alert ${JSON.stringify(alerts.current())}`);
    shown.pop();
    await act(async () => button.onPress?.());
    await then();
  },

  /** A tap outside it, or Back. Only a cancelable alert on Android closes. */
  async dismiss() {
    if (Platform.OS !== "android" || !shown.at(-1)?.options?.cancelable) return;
    await settle(shown.pop()?.options?.onDismiss);
  },
};

const closeAll = () => void (shown = []);
beforeEach(closeAll);
onAppKilled(closeAll);
