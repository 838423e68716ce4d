import { createContext, use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { Press } from "../controls/Press";
import { Text } from "../controls/Text";
import { TickBox } from "../controls/TickBox";
import { Touch } from "../controls/Touch";
import { useRowSwipe } from "./use-row-swipe";

interface Props {
  /** Of what it shows. */
  id: string;
  label: string;
  onPress(): void;
  onDelete(): void;
  /** For a long press, which a screen reader offers as an action too. */
  onSelect?(): void;
  /** Makes it a checkbox, which doesn't slide. */
  isTicked?: boolean;
  /** A control of its own at the row's end. It acts through `press`, so that a swipe is no tap. */
  beside?(press: (act: () => void) => void): ReactNode;
  children: ReactNode;
}

const ACTION_WIDTH = 96;

/** A recycled row's new content passes by the gesture's and the animation's views, which are slow to redraw. */
const SidesContext = createContext<Record<"back" | "front", ReactNode>>({
  back: null,
  front: null,
});
const Back = (): ReactNode => use(SidesContext).back;
const Front = (): ReactNode => use(SidesContext).front;

/** A list row that slides left to show Delete, which a screen reader offers as an action. */
export function SwipeRow(props: Props): ReactNode {
  const { id, label, onPress, onDelete, onSelect, isTicked, beside, children } = props;
  const hasTick = isTicked !== undefined;
  // In a browser another role is another element, which would never hear the finger lift.
  const [isHeld, setIsHeld] = useState(false);
  const isButton = !hasTick || isHeld;
  const styles = useStyles();
  const text = useText();
  const { offset, swipe, isAside, close, press } = useRowSwipe(id, ACTION_WIDTH, !hasTick);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function askToDelete(): void {
    close();
    onDelete();
  }

  function hold(): void {
    setIsHeld(!hasTick);
    onSelect?.();
  }

  const actions = [{ name: "delete", label: text.common.delete }];
  if (onSelect) actions.push({ name: "select", label: text.selecting.start });

  const back = isAside && (
    <Touch label={text.common.delete} onPress={askToDelete} style={styles.delete}>
      <Text kind="strong" tone="onAccent" numberOfLines={1} adjustsFontSizeToFit>
        {text.common.delete}
      </Text>
    </Touch>
  );
  const front = (
    <>
      {isTicked && <View style={styles.ticked} />}
      {/* Gesture Handler's Pressable fires so early that a browser's click hits the next screen. */}
      <Press
        role={isButton ? "button" : "checkbox"}
        aria-checked={isButton ? undefined : isTicked}
        aria-label={label}
        accessibilityActions={isButton ? actions : []}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "select" ? onSelect?.() : onDelete()
        }
        onLongPress={onSelect && hold}
        onPressOut={() => setIsHeld(false)}
        onPress={() => press(onPress)}
        style={({ pressed }) => [
          styles.row,
          beside !== undefined && styles.shortened,
          pressed && styles.pressed,
        ]}
      >
        {hasTick && (
          <View style={styles.tick}>
            <TickBox isTicked={isTicked} />
          </View>
        )}
        {children}
      </Press>
      {beside !== undefined && <View style={styles.beside}>{beside(press)}</View>}
    </>
  );

  return (
    <SidesContext value={{ back, front }}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.window}>
          <Back />
          <Animated.View style={[styles.slider, slide]}>
            <Front />
          </Animated.View>
        </View>
      </GestureDetector>
    </SidesContext>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { overflow: "hidden" },
  slider: { flexDirection: "row", backgroundColor: palette.page },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    marginHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  shortened: { marginRight: 0 },
  beside: {
    marginRight: SPACE.l,
    paddingLeft: SPACE.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  tick: { alignSelf: "flex-start", paddingTop: SPACE.m },
  ticked: { position: "absolute", inset: 0, backgroundColor: palette.selection },
  pressed: { opacity: 0.55 },
  delete: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.danger,
  },
}));
