import { useState } from "react";
import type { PanGesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useOnChange } from "../hooks/use-on-change";
import { usePanInPage } from "../hooks/use-pan-in-page";

const SLIDE = { duration: 160 };
/** The row settles on the side that the finger would reach if it carried on for this long. */
const COAST_SECONDS = 0.1;

interface RowSwipe {
  /** From 0, closed, to minus the width of what is behind the row. */
  offset: SharedValue<number>;
  swipe: PanGesture;
  /** From the start of a swipe until the row is back in its place. */
  isAside: boolean;
  close(): void;
  /** A press closes a row that is aside, and otherwise does `act`. */
  press(act: () => void): void;
}

/** The row that was swiped last, in any list. */
let latest: { offset: SharedValue<number>; close(): void } | undefined;

function takeTurn(row: typeof latest): void {
  if (latest?.offset !== row?.offset) latest?.close();
  latest = row;
}

/** One gesture and one value a row. Gesture Handler's Swipeable is far slower to draw. */
export function useRowSwipe(id: string, width: number, isEnabled: boolean): RowSwipe {
  const offset = useSharedValue(0);
  const wasDragged = useSharedValue(false);
  const [isAside, setIsAside] = useState(false);

  function slide(to: number): void {
    "worklet";
    offset.set(
      withTiming(to, SLIDE, (isFinished) => {
        if (isFinished && to === 0) scheduleOnRN(setIsAside, false);
      }),
    );
  }

  const close = (): void => slide(0);

  function comeAside(): void {
    takeTurn({ offset, close });
    setIsAside(true);
  }

  // A list hands the row on to another item, which starts closed.
  useOnChange(isEnabled && id, () => {
    if (!isAside) return;
    offset.set(0);
    close();
  });

  const swipe = usePanInPage({
    enabled: isEnabled,
    // A closed row leaves a swipe to the right alone, for the iPhone's way back.
    activeOffsetX: isAside ? [-10, 10] : -10,
    failOffsetY: [-16, 16],
    onBegin: () => {
      "worklet";
      wasDragged.set(false);
    },
    onActivate: () => {
      "worklet";
      wasDragged.set(true);
      scheduleOnRN(comeAside);
    },
    onUpdate: ({ changeX }) => {
      "worklet";
      offset.set(clamp(offset.get() + changeX, -width, 0));
    },
    onDeactivate: ({ velocityX }) => {
      "worklet";
      slide(offset.get() + velocityX * COAST_SECONDS < -width / 2 ? -width : 0);
    },
  });

  function press(act: () => void): void {
    // A mouse drag ends in a click, which is no press.
    if (wasDragged.get()) wasDragged.set(false);
    else if (isAside) close();
    else {
      takeTurn(undefined);
      act();
    }
  }

  return { offset, swipe, isAside, close, press };
}
