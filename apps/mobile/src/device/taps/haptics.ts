import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

/** A device without a motor rejects, which is no reason to tell anyone. */
export function tapLightly(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
