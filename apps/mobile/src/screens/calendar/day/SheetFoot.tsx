import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/controls/Button";
import { IconButton } from "../../../components/controls/IconButton";
import { useAppDispatch } from "../../../state/hooks";
import { stepDay } from "../../../state/slices/calendar";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../../theme/tokens";
import { usePreparedEditor } from "../../meetups/use-add-meetup";

/** Large text may take two lines. */
export function useFootHeight(): number {
  const { fontScale } = useWindowDimensions();
  return (fontScale > 1 ? 96 : 76) + useSafeAreaInsets().bottom;
}

interface Props {
  sheetTop: SharedValue<number>;
  margin: number;
}

/**
 * The arrows are here because the head moves with the sheet's height, and the foot never does.
 * It lies over the sheet: inside, it is clipped as the height changes, and a tap hits the scrim.
 */
export function SheetFoot({ sheetTop, margin }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const editor = usePreparedEditor();
  const height = useFootHeight();
  const { bottom } = useSafeAreaInsets();
  const restingTop = useWindowDimensions().height - height;
  const pushedDown = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, sheetTop.get() + RADIUS.card - restingTop) }],
  }));
  const box = { height, left: margin, right: margin, paddingBottom: bottom + SPACE.xs };
  return (
    <Animated.View style={[styles.foot, box, pushedDown]}>
      <IconButton
        label={text.calendar.previousDay}
        icon="left"
        repeats
        onPress={() => dispatch(stepDay(-1))}
      />
      <View style={styles.add}>
        <Button
          look="filled"
          icon="plus"
          label={text.calendar.addHere}
          maxTextScale={BAR_TEXT_SCALE}
          {...editor}
        />
      </View>
      <IconButton
        label={text.calendar.nextDay}
        icon="right"
        repeats
        onPress={() => dispatch(stepDay(1))}
      />
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: {
    position: "absolute",
    bottom: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    backgroundColor: palette.page,
  },
  add: { flex: 1 },
}));
