import { Alert } from "react-native";
import { commonText } from "../text/common";
import type { Question } from "./question";

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
