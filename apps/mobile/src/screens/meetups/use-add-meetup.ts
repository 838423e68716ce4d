import type { DateKey, MeetupPreset } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import { useAppSelector, useDiary } from "../../state/hooks";
import { usePreparedScreen, type PreparedScreen } from "../use-prepared-screen";

/** Opens the editor on a new meetup, which has its id from now on. */
export function useAddMeetup(): (day: DateKey, preset?: MeetupPreset) => void {
  const navigation = useNavigation();
  const diary = useDiary();
  return (day, preset) =>
    navigation.navigate("MeetupEditor", { meetupId: diary.newId(), newOn: day, preset });
}

/** The same, for the calendar's selected day. */
export function usePreparedEditor(): PreparedScreen {
  const diary = useDiary();
  const newOn = useAppSelector(({ calendar }) => calendar.selectedDay);
  return usePreparedScreen("MeetupEditor", () => ({ meetupId: diary.newId(), newOn }));
}
