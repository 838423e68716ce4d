import { ANIMATION_SOURCE, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { useAnimatedReaction } from "react-native-reanimated";

/**
 * Moves the sheet that it is in. The library's `snapToIndex` is ignored until the sheet has been
 * measured, and closes it if its height changes while the call crosses to the UI thread.
 */
export function Slide({ to }: { to: "up" | "down" | null }): null {
  const { animatedDetentsState, animatedPosition, animateToPosition, stopAnimation } =
    useBottomSheetInternal();
  const { USER } = ANIMATION_SOURCE;
  useAnimatedReaction(
    () => (animatedDetentsState.get().detents ? to : null),
    (goal, before) => {
      const { highestDetentPosition, closedDetentPosition } = animatedDetentsState.get();
      const position = goal === "up" ? highestDetentPosition : closedDetentPosition;
      if (goal === null || goal === before || position === undefined) return;
      stopAnimation();
      if (goal === "up" || animatedPosition.get() < position) animateToPosition(position, USER);
    },
  );
  return null;
}
