import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import type { CarouselPanGesture } from "react-native-reanimated-carousel";
import { scheduleOnRN } from "react-native-worklets";

export const TURN = { type: "timing", duration: 260, easing: Easing.out(Easing.cubic) } as const;

/** Points a second. Anything slower is a finger that was put to rest, not a flick. */
const LEAST_FLICK = 100;

interface CarouselPan {
  offset: SharedValue<number>;
  configurePan(gesture: CarouselPanGesture): void;
}

export function useCarouselPan(
  width: number,
  count: number,
  onSettle: (index: number) => void,
): CarouselPan {
  const offset = useSharedValue(0);

  // By itself the carousel turns only for a flick, however far the finger has come.
  function restOnNearest({ velocityX }: { velocityX: number }): void {
    "worklet";
    if (Math.abs(velocityX) >= LEAST_FLICK) return;
    const nearest = Math.min(Math.max(Math.round(-offset.get() / width), 0), count - 1);
    offset.set(
      withTiming(-nearest * width, TURN, (isFinished) => {
        "worklet";
        if (isFinished) scheduleOnRN(onSettle, nearest);
      }),
    );
  }

  return {
    offset,
    configurePan: (gesture) => {
      // A finger that sets off up or down is left to the page.
      gesture.activeOffsetX([-10, 10]);
      gesture.config.touchAction = "pan-y";
      gesture.onEnd(restOnNearest);
    },
  };
}
