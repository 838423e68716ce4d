import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Text, type Tone } from "./Text";

interface Props {
  message: string;
  tone?: Tone;
  maxTextScale?: number;
}

/** Text that a screen reader speaks as soon as it appears. */
export function Announcement({ message, tone = "danger", maxTextScale }: Props): ReactNode {
  // The role is enough for a browser; phones have to be told.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" kind="caption" tone={tone} maxFontSizeMultiplier={maxTextScale}>
      {message}
    </Text>
  );
}
