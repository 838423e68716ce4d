import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Press } from "../../../components/controls/Press";
import { useAppDispatch } from "../../../state/hooks";
import { closeDay } from "../../../state/slices/calendar";
import { usePalette } from "../../../theme/theme";

/** Darkens as the sheet rises, and closes it when tapped. A screen reader has the Close button. */
export function Scrim({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const dispatch = useAppDispatch();
  const { scrim } = usePalette();
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[style, { backgroundColor: scrim }, fade]}>
      <Press
        testID="scrim"
        accessible={false}
        tabIndex={-1}
        onPress={() => dispatch(closeDay())}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
