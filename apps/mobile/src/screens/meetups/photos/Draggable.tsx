import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  type PanGestureConfig,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { usePanInPage } from "../../../components/hooks/use-pan-in-page";
import { cornerOf, placeAt, type Grid, type Point } from "./grid";

interface Props {
  grid: Grid;
  /** Where a drag starts from. */
  index: number;
  /** Where it rests, which differs while a drag is under way. */
  place: number;
  onHover(place: number): void;
  onDrop(place: number): void;
  children: ReactNode;
}

const HOLD_MS = 250;
const SIDEWAYS = 10;
const GLIDE = { duration: 180 };

/** Lifts when held, or when pulled sideways. A finger that sets off up or down scrolls the page. */
export function Draggable({ grid, index, place, onHover, onDrop, children }: Props): ReactNode {
  const start = cornerOf(index, grid);
  const rest = cornerOf(place, grid);
  const finger = useSharedValue<Point | null>(null);
  const target = useSharedValue(index);

  const drag: PanGestureConfig = {
    enabled: grid.count > 1,
    onActivate: () => {
      "worklet";
      finger.set(start);
      target.set(index);
      scheduleOnRN(onHover, index);
    },
    onUpdate: ({ translationX, translationY }) => {
      "worklet";
      const corner = { x: start.x + translationX, y: start.y + translationY };
      const nearest = placeAt(corner, grid);
      finger.set(corner);
      if (nearest === target.get()) return;
      target.set(nearest);
      scheduleOnRN(onHover, nearest);
    },
    onDeactivate: ({ canceled }) => {
      "worklet";
      finger.set(null);
      scheduleOnRN(onDrop, canceled ? index : target.get());
    },
  };
  const gesture = useCompetingGestures(
    usePanInPage({ ...drag, activateAfterLongPress: HOLD_MS }),
    usePanInPage({ ...drag, activeOffsetX: [-SIDEWAYS, SIDEWAYS] }),
  );

  const motion = useAnimatedStyle(() => {
    const held = finger.get();
    return {
      zIndex: held ? 1 : 0,
      transform: [
        { translateX: held ? held.x : withTiming(rest.x, GLIDE) },
        { translateY: held ? held.y : withTiming(rest.y, GLIDE) },
        { scale: withTiming(held ? 1.1 : 1, GLIDE) },
      ],
    };
  });

  // The transform is outside the detector, as Android hit-tests the detector where it was laid out.
  return (
    <Animated.View style={[styles.tile, motion]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ width: grid.size, height: grid.size }}>
          {children}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ tile: { position: "absolute", left: 0, top: 0 } });
