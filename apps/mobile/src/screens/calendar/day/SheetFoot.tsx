import { BottomSheetFooter, type BottomSheetFooterProps } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { stepDay } from "../../../state/calendar";
import { useAppDispatch, useAppSelector } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { BAR_TEXT_SCALE, SPACE } from "../../../theme/tokens";
import { useAddMeetup } from "../../meetups/use-add-meetup";

/** Large text may take two lines. */
export function useFootHeight(): number {
  const { fontScale } = useWindowDimensions();
  return (fontScale > 1 ? 96 : 76) + useSafeAreaInsets().bottom;
}

/** The arrows are here because the head moves with the sheet's height, and the foot never does. */
export function SheetFoot(props: BottomSheetFooterProps): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const addMeetup = useAddMeetup();
  const day = useAppSelector(({ calendar }) => calendar.openDay);
  const height = useFootHeight();
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View style={[styles.foot, { height, paddingBottom: bottom + SPACE.xs }]}>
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
            onPress={() => day !== null && addMeetup(day)}
          />
        </View>
        <IconButton
          label={text.calendar.nextDay}
          icon="right"
          repeats
          onPress={() => dispatch(stepDay(1))}
        />
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    backgroundColor: palette.page,
  },
  add: { flex: 1 },
}));
