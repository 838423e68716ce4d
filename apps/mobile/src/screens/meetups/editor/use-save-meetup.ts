import { monthKeyOf, type MeetupDraft, type ValidMeetup } from "@meetup/model";
import { useNavigation, type NavigationState } from "@react-navigation/native";
import { useAppDispatch } from "../../../state/hooks";
import { saveMeetup } from "../../../state/queries/meetups";
import { showMonth } from "../../../state/slices/calendar";
import { showNotice } from "../../../state/slices/notice";

/** The tabs have no state until one is chosen, and the calendar is the first. */
const isOverCalendar = (stack?: NavigationState): boolean => !stack?.routes[0]?.state?.index;

const isOverMeetup = (stack?: NavigationState): boolean => stack?.routes.at(-2)?.name === "Meetup";

/** Saves, and lets whatever the user returns to show it. */
export function useSaveMeetup(
  isNew: boolean,
): (meetup: ValidMeetup, base: MeetupDraft | null) => Promise<boolean> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return async (meetup, base) => {
    if (!(await dispatch(saveMeetup(meetup, base)))) return false;
    const stack = navigation.getState();
    if (isOverCalendar(stack)) dispatch(showMonth(monthKeyOf(meetup.startAt)));
    // "Again" returns to the earlier meetup, where nothing has changed.
    if (isNew && isOverMeetup(stack)) dispatch(showNotice("meetupAdded"));
    return true;
  };
}
