import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Text, type Tone } from "./Text";

/** Text that a screen reader speaks as soon as it appears. */
export function Announcement({
  message,
  tone = "danger",
}: {
  message: string;
  tone?: Tone;
}): ReactNode {
  // The role is enough for a browser; phones have to be told.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" kind="caption" tone={tone}>
      {message}
    </Text>
  );
}
