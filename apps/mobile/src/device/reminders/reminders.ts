// The library's index also starts push-token registration, and holds code that calls Expo's
// servers. Taking its modules one by one leaves all of that out of the app.

import type { Permission, Reminders, SystemReminder } from "@meetup/diary";
import { cancelScheduledNotificationAsync } from "expo-notifications/build/cancelScheduledNotificationAsync";
import { dismissNotificationAsync } from "expo-notifications/build/dismissNotificationAsync";
import { getAllScheduledNotificationsAsync } from "expo-notifications/build/getAllScheduledNotificationsAsync";
import { getPresentedNotificationsAsync } from "expo-notifications/build/getPresentedNotificationsAsync";
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-notifications/build/NotificationPermissions";
import {
  SchedulableTriggerInputTypes,
  type NotificationRequest,
} from "expo-notifications/build/Notifications.types";
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from "expo-notifications/build/NotificationsEmitter";
import { setNotificationHandler } from "expo-notifications/build/NotificationsHandler";
import { scheduleNotificationAsync } from "expo-notifications/build/scheduleNotificationAsync";
import { openReminderChannel } from "./reminder-channel";

/** The id holds the time as well, because iOS reports a date trigger only as an interval. */
const idOf = (scope: string, meetupId: string, fireAt: number): string =>
  [scope, meetupId, fireAt].join("_");

/** Nothing, for a notification of another diary. */
function read(scope: string, { identifier, content }: NotificationRequest): SystemReminder[] {
  const [owner, meetupId, fireAt] = identifier.split("_");
  if (owner !== scope || meetupId === undefined) return [];
  return [{ reminderId: identifier, meetupId, fireAt: Number(fireAt), text: content.body ?? "" }];
}

async function permission(): Promise<Permission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  // Android 13 and later say "denied" before they have ever asked.
  return status === "denied" && canAskAgain && !granted ? "undetermined" : status;
}

async function cancel(reminderId: string): Promise<void> {
  await cancelScheduledNotificationAsync(reminderId);
  await dismissNotificationAsync(reminderId);
}

/** The system keeps one list for the whole app, so each diary marks its own with `scope`. */
export function createReminders(scope: string, channelName: () => string): Reminders {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const pending = async (): Promise<SystemReminder[]> =>
    (await getAllScheduledNotificationsAsync()).flatMap((request) => read(scope, request));
  const showing = async (): Promise<SystemReminder[]> =>
    (await getPresentedNotificationsAsync()).flatMap(({ request }) => read(scope, request));

  return {
    schedule: async (meetupId, fireAt, text) => {
      if ((await permission()) !== "granted") return null;
      const channelId = await openReminderChannel(channelName());
      return scheduleNotificationAsync({
        identifier: idOf(scope, meetupId, fireAt),
        content: { body: text, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
      });
    },
    cancel,
    cancelAll: async () => {
      const all = [...(await pending()), ...(await showing())];
      await Promise.all(all.map(({ reminderId }) => cancel(reminderId)));
    },
    permission,
    requestPermission: async () => {
      await openReminderChannel(channelName());
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return permission();
    },
    pending,
    showing,
  };
}

/** Reports each tap once, starting with one that came before anybody listened. */
export function onReminderTap(scope: string, listener: (meetupId: string) => void): () => void {
  // The system holds the last tap until it is cleared, so taking every tap from there also
  // covers the one that launches the app and then arrives as an event.
  function takeTap(): void {
    const response = getLastNotificationResponse();
    if (!response) return;
    clearLastNotificationResponse();
    for (const { meetupId } of read(scope, response.notification.request)) listener(meetupId);
  }
  const subscription = addNotificationResponseReceivedListener(takeTap);
  takeTap();
  return () => subscription.remove();
}
