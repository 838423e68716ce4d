import { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
import { setNotificationChannelAsync } from "expo-notifications/build/setNotificationChannelAsync";

const CHANNEL_ID = "memo-reminders";

/** Android 13 and later won't ask for permission until a channel exists. */
export async function openReminderChannel(name: string): Promise<string | undefined> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: AndroidImportance.DEFAULT,
  });
  return CHANNEL_ID;
}
