import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";
import { Character } from "../../../components/diary/Character";
import { useAppDispatch } from "../../../state/hooks";
import { endArrival } from "../../../state/slices/calendar";
import type { ArrivingFace } from "./draw-month";

// The editor is still sliding away.
const WAIT_MS = 200;
const STAGGER_MS = 70;
const POP = { duration: 450, dampingRatio: 0.5 };
const OVER_MS = 1200;

function Popping({ face, delay }: { face: ArrivingFace; delay: number | null }): ReactNode {
  const { x, y, size, friend, opacity } = face;
  const scale = useSharedValue(0);
  const growth = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (delay !== null) scale.set(withDelay(delay, withSpring(1, POP)));
  }, [delay, scale]);
  return (
    <Animated.View
      testID="arriving-face"
      style={[styles.face, { left: x, top: y, opacity }, growth]}
    >
      <Character look={friend} size={size} />
    </Animated.View>
  );
}

/** A saved meetup's faces pop in once the calendar is in view, and then rejoin its drawing. */
export function ArrivingFaces({ faces }: { faces: readonly ArrivingFace[] }): ReactNode {
  const dispatch = useAppDispatch();
  const isInView = useIsFocused();
  useEffect(() => {
    if (!isInView) return undefined;
    const timer = setTimeout(() => dispatch(endArrival()), OVER_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isInView]);

  return faces.map((face, index) => (
    <Popping
      key={face.friend.id}
      face={face}
      delay={isInView ? WAIT_MS + index * STAGGER_MS : null}
    />
  ));
}

const styles = StyleSheet.create({ face: { position: "absolute" } });
