import { doubleNativeModule } from "../support/native";

export const haptics = {
  /** Oldest first: "impact light", "notification success", "selection". */
  played: [] as string[],
};

const play = (kind: string) => async (style?: string) => {
  haptics.played.push(style ? `${kind} ${style}` : kind);
};

doubleNativeModule("ExpoHaptics", {
  impactAsync: play("impact"),
  notificationAsync: play("notification"),
  selectionAsync: play("selection"),
  performHapticsAsync: play("android"),
});

beforeEach(() => void (haptics.played = []));
