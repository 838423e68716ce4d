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
import { ShownDayContext } from "./shown-day";
import { Slide } from "./Slide";

const SLIDE = { duration: 240 };
const HEAD_STAYS = [0];

interface Props {
  /** Null while it waits, empty, below the screen. */
  day: DateKey | null;
  isOpen: boolean;
}

/** A day's meetups. It is as tall as they need, and scrolls when they need more than there is. */
export function DaySheet({ day, isOpen }: Props): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isInView = useIsFocused();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const today = useToday();
  const { dayTitle, fullDate } = useFormats();
  const { data, currentData, isStale, isError } = useDayMeetupsQuery(day ?? today, { skip: !day });
  const meetups = isError ? undefined : data;
  const sheetTop = useSharedValue(height);
  const cards = useRef<BottomSheetScrollViewMethods>(null);
  // It waits for each read, so as to go straight to its height, and to title the cards that it shows.
  const [shownDay, setShownDay] = useState<DateKey | null>(null);
  if (shownDay !== day && (!day || (currentData && !isStale) || isError)) setShownDay(day);

  const close = (): void => void dispatch(closeDay());

  useOnChange(shownDay, () => cards.current?.scrollTo({ y: 0, animated: false }));
  useEffect(
    () => (isOpen && isInView ? onDismissKey(() => dispatch(closeDay())) : undefined),
    [dispatch, isOpen, isInView],
  );

  const titleOf = (date: DateKey): string =>
    capitalised((yearOf(date) === yearOf(today) ? dayTitle : fullDate)(date));
  const shown = shownDay === null ? null : { day: shownDay, title: titleOf(shownDay), meetups };
  const margin = Math.max(0, (width - READING_WIDTH) / 2);
  return (
    <View
      role="dialog"
      aria-label={shown?.title}
      onAccessibilityEscape={close}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <ShownDayContext value={shown}>
        <BottomSheet
          index={-1}
          animationConfigs={SLIDE}
          enablePanDownToClose
          maxDynamicContentSize={height - top - TOUCH - SPACE.xl}
          animatedPosition={sheetTop}
          onClose={isOpen ? close : undefined}
          backdropComponent={Scrim}
          backgroundComponent={null}
          handleComponent={Grip}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={[styles.sheet, { marginHorizontal: margin }]}
        >
          <Slide to={isOpen ? (shownDay === day ? "up" : null) : "down"} />
          <BottomSheetScrollView ref={cards} stickyHeaderIndices={HEAD_STAYS}>
            <SheetHead onClose={close} />
            <DayCards />
          </BottomSheetScrollView>
        </BottomSheet>
      </ShownDayContext>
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
