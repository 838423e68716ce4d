import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { yearOf, type DateKey } from "@meetup/model";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnChange } from "../../../components/hooks/use-on-change";
import { onDismissKey } from "../../../device/dialogs/dismiss-key";
import { useAppDispatch, useToday } from "../../../state/hooks";
import { useDayMeetupsQuery } from "../../../state/queries/calendar";
import { closeDay } from "../../../state/slices/calendar";
import { useFormats } from "../../../text/formats";
import { capitalised } from "../../../text/wording";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, READING_WIDTH, SPACE, TOUCH } from "../../../theme/tokens";
import { DayCards } from "./DayCards";
import { Scrim } from "./Scrim";
import { SheetFoot } from "./SheetFoot";
import { Grip, SheetHead } from "./SheetHead";
import { ShownMeetupsContext } from "./shown-meetups";

const SLIDE = { duration: 240 };
const HEAD_STAYS = [0];

/** A day's meetups. It is as tall as they need, and scrolls when they need more than there is. */
export function DaySheet({ day, isOpen }: { day: DateKey; isOpen: boolean }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isInView = useIsFocused();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const today = useToday();
  const { dayTitle, fullDate } = useFormats();
  const { data, currentData, isError } = useDayMeetupsQuery(day);
  const meetups = isError ? undefined : data;
  const sheet = useRef<BottomSheet>(null);
  const sheetTop = useSharedValue(height);
  const cards = useRef<BottomSheetScrollViewMethods>(null);
  // It waits for each read, so as to go straight to its height, and to title the cards that it shows.
  const [shownDay, setShownDay] = useState<DateKey | null>(null);
  if (shownDay !== day && (currentData || isError)) setShownDay(day);

  const close = (): void => void dispatch(closeDay());

  useOnChange(shownDay ?? day, () => cards.current?.scrollTo({ y: 0, animated: false }));
  useEffect(() => (isOpen ? undefined : sheet.current?.close()), [isOpen]);
  useEffect(
    () => (isOpen && isInView ? onDismissKey(() => dispatch(closeDay())) : undefined),
    [dispatch, isOpen, isInView],
  );

  if (shownDay === null) return null;
  const title = capitalised((yearOf(shownDay) === yearOf(today) ? dayTitle : fullDate)(shownDay));
  const margin = Math.max(0, (width - READING_WIDTH) / 2);
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={close}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <ShownMeetupsContext value={{ meetups, isError }}>
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          maxDynamicContentSize={height - top - TOUCH - SPACE.xl}
          animatedPosition={sheetTop}
          animationConfigs={SLIDE}
          onClose={isOpen ? close : undefined}
          backdropComponent={Scrim}
          backgroundComponent={null}
          handleComponent={Grip}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={[styles.sheet, { marginHorizontal: margin }]}
        >
          <BottomSheetScrollView ref={cards} stickyHeaderIndices={HEAD_STAYS}>
            <SheetHead title={title} onClose={close} />
            <DayCards day={shownDay} />
          </BottomSheetScrollView>
        </BottomSheet>
      </ShownMeetupsContext>
      <SheetFoot sheetTop={sheetTop} margin={margin} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.page,
  },
}));
