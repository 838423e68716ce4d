import { isPlanned, monthKeyOf, type MeetupDraft, type ValidMeetup } from "@meetup/model";
import { useNavigation, type NavigationState } from "@react-navigation/native";
import { useStore } from "react-redux";
import { useAppDispatch } from "../../../state/hooks";
import { saveMeetup } from "../../../state/queries/meetups";
import { showMonth } from "../../../state/slices/calendar";
import { showNotice } from "../../../state/slices/notice";
import type { AppState } from "../../../state/store";

/** The tabs have no state until one is chosen, and the calendar is the first. */
const isOverCalendar = (stack?: NavigationState): boolean => !stack?.routes[0]?.state?.index;

const isOverMeetup = (stack?: NavigationState): boolean => stack?.routes.at(-2)?.name === "Meetup";

function isOverList(stack?: NavigationState): boolean {
  const tabs = stack?.routes.at(-2)?.state;
  return tabs?.routes[tabs.index ?? 0]?.name === "Meetups";
}

/** Saves, and lets whatever the user returns to show it. */
export function useSaveMeetup(
  isNew: boolean,
): (meetup: ValidMeetup, base: MeetupDraft | null) => Promise<boolean> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<AppState>();
  return async (meetup, base) => {
    if (!(await dispatch(saveMeetup(meetup, base)))) return false;
    const stack = navigation.getState();
    if (isOverCalendar(stack)) dispatch(showMonth(monthKeyOf(meetup.startAt)));
    const { browsing, now } = store.getState();
    const mayBeUnseen = browsing.isFarFromToday || isPlanned(meetup.startAt, now);
    // "Again" returns to the earlier meetup, where nothing has changed, and the list keeps its place.
    if (isNew && (isOverMeetup(stack) || (isOverList(stack) && mayBeUnseen)))
      dispatch(showNotice("meetupAdded"));
    return true;
  };
}
