import { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
import { setNotificationChannelAsync } from "expo-notifications/build/setNotificationChannelAsync";
import { reminderText } from "../../text/reminders";

const CHANNEL_ID = "memo-reminders";

/** Android 13 and later won't ask for permission until a channel exists. */
export async function openReminderChannel(): Promise<string | undefined> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: reminderText.channel,
    importance: AndroidImportance.DEFAULT,
  });
  return CHANNEL_ID;
}
