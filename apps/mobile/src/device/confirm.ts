import { Alert } from "react-native";
import type { Question } from "../text/shapes";
import { DOUBLE_TAP_MS } from "./taps/double-tap";
import { holdTaps } from "./taps/taps";

export function confirm(question: Question): Promise<boolean> {
  const askedAt = performance.now();
  return new Promise((resolve) => {
    function answer(isConfirmed: boolean): void {
      holdTaps();
      // An answer this soon is the second half of the tap that asked.
      resolve(performance.now() - askedAt < DOUBLE_TAP_MS ? confirm(question) : isConfirmed);
    }
    Alert.alert(
      question.title,
      question.message,
      [
        { text: question.cancelLabel, style: "cancel", onPress: () => answer(false) },
        { text: question.confirmLabel, style: "destructive", onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}
