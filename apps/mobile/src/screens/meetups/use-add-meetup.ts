import type { DateKey, MeetupPreset } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import { useDiary } from "../../state/hooks";

/** Opens the editor on a new meetup, which has its id from now on. */
export function useAddMeetup(): (day: DateKey, preset?: MeetupPreset) => void {
  const navigation = useNavigation();
  const diary = useDiary();
  return (day, preset) =>
    navigation.navigate("MeetupEditor", { meetupId: diary.newId(), newOn: day, preset });
}
