import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { yearOf, type DateKey } from "@meetup/model";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/Button";
import { EmptyNote } from "../../../components/EmptyNote";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { closeDay } from "../../../state/calendar";
import { useDayMeetupsQuery } from "../../../state/calendar-reads";
import { useToday } from "../../../state/clock";
import { useAppDispatch } from "../../../state/hooks";
import { calendarText } from "../../../text/calendar";
import { commonText } from "../../../text/common";
import { useFormats } from "../../../text/formats";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, READING_WIDTH, SPACE, TOUCH } from "../../../theme/tokens";
import { useAddMeetup } from "../../meetups/use-add-meetup";
import { DayCard } from "./DayCard";
import { onDismissKey } from "./dismiss-key";
import { Scrim } from "./Scrim";

const SLIDE = { duration: 240 };

/** A day's meetups. It is as tall as they need, and scrolls when they need more than there is. */
export function DaySheet({ day, isOpen }: { day: DateKey; isOpen: boolean }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const addMeetup = useAddMeetup();
  const isInView = useIsFocused();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { dayTitle, fullDate } = useFormats();
  const title = (yearOf(day) === yearOf(useToday()) ? dayTitle : fullDate)(day);
  const { data: meetups, isError, refetch } = useDayMeetupsQuery(day);
  const sheet = useRef<BottomSheet>(null);

  const close = (): void => void dispatch(closeDay());

  useEffect(() => (isOpen ? sheet.current?.expand() : sheet.current?.close()), [isOpen]);
  useEffect(
    () => (isOpen && isInView ? onDismissKey(() => dispatch(closeDay())) : undefined),
    [dispatch, isOpen, isInView],
  );

  // It waits for the read, so as to rise straight to its height.
  if (!meetups && !isError) return null;
  return (
    <BottomSheet
      ref={sheet}
      enablePanDownToClose
      maxDynamicContentSize={height - top - TOUCH - SPACE.xl}
      animationConfigs={SLIDE}
      onClose={close}
      backdropComponent={Scrim}
      backgroundComponent={null}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[styles.sheet, { marginHorizontal: Math.max(0, (width - READING_WIDTH) / 2) }]}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={close}
          style={[styles.content, { paddingBottom: bottom + SPACE.l }]}
        >
          <View style={styles.heading}>
            <Text role="heading" kind="section" style={styles.title}>
              {title}
            </Text>
            <IconButton label={calendarText.close} icon="close" tone="secondary" onPress={close} />
          </View>
          {meetups?.map((meetup) => (
            <DayCard key={meetup.id} meetup={meetup} />
          ))}
          {meetups?.length === 0 && <EmptyNote message={calendarText.emptyDay} />}
          {isError && <Button label={commonText.tryAgain} onPress={refetch} />}
          <View style={styles.add}>
            <Button
              look="filled"
              icon="plus"
              label={calendarText.addHere}
              onPress={() => addMeetup(day)}
            />
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  content: { gap: SPACE.s, paddingHorizontal: SPACE.l },
  heading: { flexDirection: "row", alignItems: "center", marginRight: -SPACE.m },
  title: { flex: 1, fontSize: 19 },
  add: { paddingTop: SPACE.xs },
}));
