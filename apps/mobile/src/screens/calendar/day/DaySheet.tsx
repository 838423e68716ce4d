import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { yearOf, type DateKey } from "@meetup/model";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyNote } from "../../../components/EmptyNote";
import { ReadFailure } from "../../../components/ReadFailure";
import { onDismissKey } from "../../../device/dismiss-key";
import { closeDay } from "../../../state/calendar";
import { useAppDispatch, useToday } from "../../../state/hooks";
import { useDayMeetupsQuery } from "../../../state/queries/calendar";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, READING_WIDTH, SPACE, TOUCH } from "../../../theme/tokens";
import { DayCard } from "./DayCard";
import { Scrim } from "./Scrim";
import { FOOT_HEIGHT, Grip, SheetFoot, SheetHead } from "./SheetEdges";

const SLIDE = { duration: 240 };
const HEAD_STAYS = [0];

/** A day's meetups. It is as tall as they need, and scrolls when they need more than there is. */
export function DaySheet({ day, isOpen }: { day: DateKey; isOpen: boolean }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const isInView = useIsFocused();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { dayTitle, fullDate } = useFormats();
  const title = (yearOf(day) === yearOf(useToday()) ? dayTitle : fullDate)(day);
  const { data, isError } = useDayMeetupsQuery(day);
  const meetups = isError ? undefined : data;
  const sheet = useRef<BottomSheet>(null);

  const close = (): void => void dispatch(closeDay());
  const footer = (props: BottomSheetFooterProps): ReactNode => (
    <BottomSheetFooter {...props}>
      <SheetFoot day={day} />
    </BottomSheetFooter>
  );

  useEffect(() => (isOpen ? sheet.current?.expand() : sheet.current?.close()), [isOpen]);
  useEffect(
    () => (isOpen && isInView ? onDismissKey(() => dispatch(closeDay())) : undefined),
    [dispatch, isOpen, isInView],
  );

  // It waits for the read, so as to rise straight to its height.
  const [hasRisen, setHasRisen] = useState(false);
  if (!hasRisen && (data || isError)) setHasRisen(true);
  if (!hasRisen) return null;
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={close}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheet}
        enablePanDownToClose
        maxDynamicContentSize={height - top - TOUCH - SPACE.xl}
        animationConfigs={SLIDE}
        onClose={close}
        backdropComponent={Scrim}
        backgroundComponent={null}
        handleComponent={Grip}
        footerComponent={footer}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[styles.sheet, { marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }]}
      >
        <BottomSheetScrollView stickyHeaderIndices={HEAD_STAYS}>
          <SheetHead title={title} onClose={close} />
          <View style={[styles.cards, { paddingBottom: FOOT_HEIGHT + bottom }]}>
            {meetups?.map((meetup) => (
              <DayCard key={meetup.id} meetup={meetup} />
            ))}
            {meetups?.length === 0 && <EmptyNote message={text.calendar.emptyDay} />}
            {isError && <ReadFailure />}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.page,
  },
  cards: { gap: SPACE.s, paddingHorizontal: SPACE.l },
}));
