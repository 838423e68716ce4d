import { AccessibilityInfo } from "react-native";

export const screenReader = {
  /** Oldest first. As on an iPhone, `aria-live` and `role="alert"` say nothing. */
  spoken: [] as string[],
};

// Unless it is queued, VoiceOver cuts it off to read the control that was just used.
AccessibilityInfo.announceForAccessibilityWithOptions = (message, { queue }) => {
  if (queue) screenReader.spoken.push(message);
};

beforeEach(() => void (screenReader.spoken = []));
