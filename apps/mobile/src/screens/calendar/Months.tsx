import { metDays, monthKeyOf, type DateKey, type MetDays, type MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { useMonthMarks, useSpotlightId, useSteadyNow } from "../../state/queries/calendar";
import { openDay, selectDay, showMonth } from "../../state/slices/calendar";
import { useAddMeetup } from "../meetups/use-add-meetup";
import { DayButtons } from "./grid/DayButtons";
import type { Geometry } from "./grid/geometry";
import { MonthPager, type PageProps } from "./grid/MonthPager";
import { MonthPicture } from "./grid/MonthPicture";

function useMetDays(month: MonthKey): MetDays {
  const marks = useMonthMarks(month);
  const now = useSteadyNow(marks);
  return metDays(marks ?? [], now);
}

/** Blank for a day of another month, so that a page hears only of its own days. */
const within = (month: MonthKey, day: DateKey): DateKey => (monthKeyOf(day) === month ? day : "");

function MonthPage({ month, geometry }: PageProps): ReactNode {
  const days = useMetDays(month);
  const spotlightId = useSpotlightId();
  const today = useAppSelector(({ calendar }) => within(month, calendar.today));
  const selectedDay = useAppSelector(({ calendar }) => within(month, calendar.selectedDay));
  const arrival = useAppSelector(({ calendar }) =>
    calendar.month === month ? calendar.arrival : null,
  );
  return (
    <MonthPicture
      month={month}
      geometry={geometry}
      days={days}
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
  const days = useMetDays(month);
  const today = useAppSelector(({ calendar }) => calendar.today);
  const selectedDay = useAppSelector(({ calendar }) => calendar.selectedDay);
  return (
    <DayButtons
      month={month}
      geometry={geometry}
      days={days}
      today={today}
      selectedDay={selectedDay}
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
