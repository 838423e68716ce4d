import { FIRST_MONTH, LAST_MONTH, monthNumber } from "@meetup/model";
import { useLayoutEffect, useRef } from "react";
import type { PanGesture } from "react-native-gesture-handler";
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { usePanInPage } from "../../../components/hooks/use-pan-in-page";
import { dropClickAfterDrag } from "./drag-click";

const FIRST = monthNumber(FIRST_MONTH);
const LAST = monthNumber(LAST_MONTH);
const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
/** A page turns if the finger, carrying on for this long, would cross this share of the width. */
const COAST_SECONDS = 0.15;
const TURN_SHARE = 0.25;

interface Paging {
  /** The number of the month in view, with a fraction while it moves. */
  position: SharedValue<number>;
  swipe: PanGesture;
}

/** Follows a finger, or a change of `page` from elsewhere. All motion is on the UI thread. */
export function usePaging(page: number, width: number, onTurn: (page: number) => void): Paging {
  const position = useSharedValue(page);
  // Where the motion will end. Swipes count from here, so none is lost while React catches up.
  const target = useSharedValue(page);
  const grabbedAt = useSharedValue(page);
  const announced = useRef(page);

  useLayoutEffect(() => {
    if (announced.current === page) return;
    announced.current = page;
    target.set(page);
    // Only the neighbours are drawn, so a long jump slides in from next door.
    position.set(clamp(position.get(), page - 1, page + 1));
    position.set(withTiming(page, SLIDE));
  }, [page, position, target]);

  function announce(turnedTo: number): void {
    announced.current = turnedTo;
    onTurn(turnedTo);
  }

  const swipe = usePanInPage({
    testID: "month-swipe",
    activeOffsetX: [-10, 10],
    failOffsetY: [-24, 24],
    onActivate: () => {
      "worklet";
      grabbedAt.set(position.get());
    },
    onUpdate: ({ translationX }) => {
      "worklet";
      const [least, most] = [Math.max(FIRST, target.get() - 1), Math.min(LAST, target.get() + 1)];
      position.set(clamp(grabbedAt.get() - translationX / width, least, most));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      "worklet";
      scheduleOnRN(dropClickAfterDrag);
      const pull = -(translationX + velocityX * COAST_SECONDS) / width;
      // A flick back takes a drag back; it never turns the other way.
      const turns = !canceled && Math.abs(pull) > TURN_SHARE && pull * translationX < 0;
      const next = clamp(target.get() + (turns ? Math.sign(pull) : 0), FIRST, LAST);
      if (next !== target.get()) scheduleOnRN(announce, next);
      target.set(next);
      position.set(withTiming(next, SLIDE));
    },
  });

  return { position, swipe };
}
