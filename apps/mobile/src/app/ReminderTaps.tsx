import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { noting } from "../device/failures/failure-log";
import { onReminderTap } from "../device/reminders/reminders";
import { STORAGE } from "../device/storage-place";
import { useAppDispatch, useDiary } from "../state/hooks";
import { showNotice } from "../state/notice";

/** Opens the meetup of a tapped reminder. To be mounted once navigation is ready. */
export function ReminderTaps(): null {
  const navigation = useNavigation();
  const diary = useDiary();
  const dispatch = useAppDispatch();

  useEffect(() => {
    async function open(meetupId: string): Promise<void> {
      // If the read fails, the editor says so.
      const isGone = await diary.meetups.get(meetupId).then((meetup) => !meetup, noting("read"));
      if (!isGone) {
        // Any other editor stays underneath. If this one is already open, it is returned to.
        navigation.navigate("MeetupEditor", { meetupId, focus: "memo" }, { pop: true });
        return;
      }
      dispatch(showNotice("meetupGone"));
      if (navigation.getState()?.routes.length === 1)
        navigation.navigate("Tabs", { screen: "Calendar" });
    }
    return onReminderTap(STORAGE.name, (meetupId) => void open(meetupId));
  }, [diary, dispatch, navigation]);

  return null;
}
