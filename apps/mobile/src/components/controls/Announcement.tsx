import type { ReactNode } from "react";
import { useAnnouncement } from "../hooks/use-announcement";
import { Text, type Tone } from "./Text";

interface Props {
  message: string;
  tone?: Tone;
  maxTextScale?: number;
}

/** Text that a screen reader speaks as soon as it appears. */
export function Announcement({ message, tone = "danger", maxTextScale }: Props): ReactNode {
  const spoken = useAnnouncement(message, "appears");
  return (
    <Text {...spoken} kind="caption" tone={tone} maxFontSizeMultiplier={maxTextScale}>
      {message}
    </Text>
  );
}
