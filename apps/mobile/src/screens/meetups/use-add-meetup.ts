import type { DateKey } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import { useDiary } from "../../state/hooks";

/** Opens the editor on a blank meetup, which has its id from now on. */
export function useAddMeetup(): (day: DateKey) => void {
  const navigation = useNavigation();
  const diary = useDiary();
  return (day) => navigation.navigate("MeetupEditor", { meetupId: diary.newId(), newOn: day });
}
