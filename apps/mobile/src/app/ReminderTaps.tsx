import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { noting } from "../device/failures/failure-log";
import { onReminderTap } from "../device/reminders/reminders";
import { STORAGE } from "../device/storage/storage-place";
import { useAppDispatch, useAppSelector, useDiary } from "../state/hooks";
import { isUnconfirmedRestore } from "../state/slices/backup";
import { showNotice } from "../state/slices/notice";

/** Opens the meetup of a tapped reminder. To be mounted once navigation is ready. */
export function ReminderTaps(): null {
  const navigation = useNavigation();
  const diary = useDiary();
  const dispatch = useAppDispatch();
  // A restore's review would cover the editor, so a tap waits for the user's answer to it.
  const mustWait = useAppSelector((state) => isUnconfirmedRestore(state.backup.step));
  const [tappedId, setTappedId] = useState<string | null>(null);

  useEffect(() => onReminderTap(STORAGE.name, setTappedId), []);

  useEffect(() => {
    async function open(meetupId: string): Promise<void> {
      // If the read fails, the editor says so.
      const isGone = await diary.meetups.get(meetupId).then((meetup) => !meetup, noting("read"));
      setTappedId((latest) => (latest === meetupId ? null : latest));
      if (!isGone) {
        // Any other editor stays underneath. If this one is already open, it is returned to.
        navigation.navigate("MeetupEditor", { meetupId, focus: "memo" }, { pop: true });
        return;
      }
      dispatch(showNotice("meetupGone"));
      if (navigation.getState()?.routes.length === 1)
        navigation.navigate("Tabs", { screen: "Calendar" });
    }
    if (tappedId !== null && !mustWait) void open(tappedId);
  }, [diary, dispatch, mustWait, navigation, tappedId]);

  return null;
}
