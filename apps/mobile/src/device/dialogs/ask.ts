import { Alert } from "react-native";
import type { Answer, Question } from "../../text/shapes";
import { DOUBLE_TAP_MS } from "../taps/double-tap";
import { holdTaps } from "../taps/taps";

export function ask(question: Question): Promise<Answer> {
  const { gentlerLabel } = question;
  const askedAt = performance.now();
  return new Promise((resolve) => {
    function answer(given: Answer): void {
      holdTaps();
      // An answer this soon is the second half of the tap that asked.
      resolve(performance.now() - askedAt < DOUBLE_TAP_MS ? ask(question) : given);
    }
    Alert.alert(
      question.title,
      question.message,
      [
        // Android sets the first of three buttons apart.
        ...(gentlerLabel ? [{ text: gentlerLabel, onPress: () => answer("gentler") }] : []),
        { text: question.cancelLabel, style: "cancel", onPress: () => answer("cancel") },
        { text: question.confirmLabel, style: "destructive", onPress: () => answer("confirm") },
      ],
      { cancelable: true, onDismiss: () => answer("cancel") },
    );
  });
}
