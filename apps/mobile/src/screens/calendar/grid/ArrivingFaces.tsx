import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";
import { Character } from "../../../components/diary/Character";
import { Prop } from "../../../components/diary/Prop";
import { useAppDispatch } from "../../../state/hooks";
import { endArrival } from "../../../state/slices/calendar";
import { HAT } from "../../../theme/prop-art";
import type { ArrivingFace } from "./draw-month";

// The editor is still sliding away.
const WAIT_MS = 200;
const LANDING = { duration: 450, dampingRatio: 0.6 };
const DROP = 12;
const OVER_MS = 1200;

function Landing({ face, isInView }: { face: ArrivingFace; isInView: boolean }): ReactNode {
  const { x, y, size, friend, opacity, hasHat } = face;
  const height = useSharedValue(useReducedMotion() ? 0 : 1);
  const fall = useAnimatedStyle(() => ({
    opacity: opacity * Math.min(1, 1 - height.get()),
    transform: [{ translateY: -DROP * height.get() }],
  }));
  useEffect(() => {
    if (isInView) height.set(withDelay(WAIT_MS, withSpring(0, LANDING)));
  }, [height, isInView]);
  return (
    <Animated.View testID="arriving-face" style={[styles.face, { left: x, top: y }, fall]}>
      <Prop art={hasHat ? HAT : []} size={size}>
        <Character look={friend} size={size} />
      </Prop>
    </Animated.View>
  );
}

/** A saved meetup's faces land once the calendar is in view, and then rejoin its drawing. */
export function ArrivingFaces({ faces }: { faces: readonly ArrivingFace[] }): ReactNode {
  const dispatch = useAppDispatch();
  const isInView = useIsFocused();
  useEffect(() => {
    if (!isInView) return undefined;
    const timer = setTimeout(() => dispatch(endArrival()), OVER_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isInView]);

  return faces.map((face) => <Landing key={face.friend.id} face={face} isInView={isInView} />);
}

const styles = StyleSheet.create({ face: { position: "absolute" } });
