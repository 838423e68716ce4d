import type { DateKey } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import { useDiary } from "../../state/hooks";

/** Opens the editor on a blank meetup, which has its id from now on. */
export function useAddMeetup(): (day: DateKey) => void {
  const navigation = useNavigation();
  const diary = useDiary();
  return (day) => {
    // A second tap finds the editor already on top, and must not stack another.
    if (navigation.isFocused())
      navigation.navigate("MeetupEditor", { meetupId: diary.newId(), newOn: day });
  };
}
