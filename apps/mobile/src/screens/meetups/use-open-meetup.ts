import { StackActions, useNavigation } from "@react-navigation/native";

/** Opens a meetup above whatever is open, even another meetup. */
export function useOpenMeetup(): (meetupId: string, photoIndex?: number) => void {
  const navigation = useNavigation();
  return (meetupId, photoIndex) =>
    navigation.dispatch(StackActions.push("Meetup", { meetupId, photoIndex }));
}
