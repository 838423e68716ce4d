import { dateKeyOf, metDays, monthKeyOf, type DateKey, type MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import {
  useBirthdays,
  useMonthMarks,
  useSpotlightId,
  useSteadyNow,
} from "../../state/queries/calendar";
import { usePassedPlans } from "../../state/queries/passed-plans";
import { openDay, selectDay, showMonth, touchDay } from "../../state/slices/calendar";
import { useAddMeetup } from "../meetups/use-add-meetup";
import { DayButtons } from "./grid/DayButtons";
import type { MonthContents } from "./grid/draw-month";
import type { Geometry } from "./grid/geometry";
import { MonthPager, type PageProps } from "./grid/MonthPager";
import { MonthPicture } from "./grid/MonthPicture";

const NO_DAYS: readonly DateKey[] = [];

function useMonthContents(month: MonthKey, spotlightId: string | null): MonthContents {
  const marks = useMonthMarks(month);
  const now = useSteadyNow(marks);
  const birthdays = useBirthdays(month);
  const asking = usePassedPlans().filter(({ startAt }) => monthKeyOf(startAt) === month);
  // Most months have none, and need not be drawn again when that is known.
  const passedPlanDays =
    asking.length > 0 ? asking.map(({ startAt }) => dateKeyOf(startAt)) : NO_DAYS;
  const days = metDays(marks ?? [], now, spotlightId);
  return { days, birthdays, passedPlanDays };
}

/** Blank for a day of another month, so that a page hears only of its own days. */
const within = (month: MonthKey, day: DateKey): DateKey => (monthKeyOf(day) === month ? day : "");

function MonthPage({ month, geometry }: PageProps): ReactNode {
  const spotlightId = useSpotlightId();
  const contents = useMonthContents(month, spotlightId);
  const showsPhotos = useAppSelector(({ calendar }) => calendar.showsPhotos);
  const today = useAppSelector(({ calendar }) => within(month, calendar.today));
  const selectedDay = useAppSelector(({ calendar }) => within(month, calendar.selectedDay));
  const arrival = useAppSelector(({ calendar }) =>
    calendar.month === month ? calendar.arrival : null,
  );
  return (
    <MonthPicture
      month={month}
      geometry={geometry}
      contents={contents}
      showsPhotos={showsPhotos}
      today={today}
      selectedDay={selectedDay}
      spotlightId={spotlightId}
      arrival={arrival}
    />
  );
}

function MonthButtons({ month, geometry }: PageProps): ReactNode {
  const dispatch = useAppDispatch();
  const addMeetup = useAddMeetup();
  const contents = useMonthContents(month, null);
  const today = useAppSelector(({ calendar }) => calendar.today);
  const selectedDay = useAppSelector(({ calendar }) => calendar.selectedDay);
  return (
    <DayButtons
      month={month}
      geometry={geometry}
      contents={contents}
      today={today}
      selectedDay={selectedDay}
      onPressIn={(day) => dispatch(touchDay(day))}
      onPress={(day) => dispatch(openDay(day))}
      onLongPress={(day) => {
        dispatch(selectDay(day));
        addMeetup(day);
      }}
    />
  );
}

/** The grid, drawn from the diary. */
export function Months({ geometry }: { geometry: Geometry }): ReactNode {
  const dispatch = useAppDispatch();
  const month = useAppSelector(({ calendar }) => calendar.month);
  return (
    <MonthPager
      month={month}
      geometry={geometry}
      Page={MonthPage}
      onTurn={(next) => dispatch(showMonth(next))}
    >
      <MonthButtons month={month} geometry={geometry} />
    </MonthPager>
  );
}
