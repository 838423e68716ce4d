import type { Permission, Reminders, SystemReminder } from "@meetup/diary";
import { abilities } from "../settings/abilities";

// A timer stops while the computer sleeps, and overflows after 24 days.
const LONGEST_WAIT_MS = 60_000;

const tapListeners = new Set<(meetupId: string) => void>();

interface Entry {
  reminder: SystemReminder;
  isShowing: boolean;
  stop(): void;
}

async function permission(): Promise<Permission> {
  if (!abilities.reminds) return "denied";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** A page can't schedule, so it keeps the time itself. Its reminders end with it. */
export function createReminders(scope: string): Reminders {
  const entries = new Map<string, Entry>();

  function cancel(reminderId: string): void {
    entries.get(reminderId)?.stop();
    entries.delete(reminderId);
  }
  const cancelAll = (): void => [...entries.keys()].forEach(cancel);
  window.addEventListener("pagehide", cancelAll);

  function show(reminder: SystemReminder): void {
    const { reminderId, meetupId, text } = reminder;
    entries.delete(reminderId);
    const notification = new Notification(document.title, { body: text, tag: reminderId });
    entries.set(reminderId, { reminder, isShowing: true, stop: () => notification.close() });
    notification.addEventListener("click", () => {
      cancel(reminderId);
      window.focus();
      for (const listener of tapListeners) listener(meetupId);
    });
  }

  function wait(reminder: SystemReminder): void {
    const left = reminder.fireAt - Date.now();
    if (left <= 0) return show(reminder);
    const timer = setTimeout(() => wait(reminder), Math.min(left, LONGEST_WAIT_MS));
    const stop = (): void => clearTimeout(timer);
    entries.set(reminder.reminderId, { reminder, isShowing: false, stop });
  }

  const list = async (isShowing: boolean): Promise<SystemReminder[]> =>
    [...entries.values()].flatMap((entry) => (entry.isShowing === isShowing ? entry.reminder : []));

  return {
    schedule: async (meetupId, fireAt, text) => {
      if ((await permission()) !== "granted") return null;
      const reminderId = `${scope}_${meetupId}`;
      cancel(reminderId);
      wait({ reminderId, meetupId, fireAt, text });
      return reminderId;
    },
    cancel: async (reminderId) => cancel(reminderId),
    cancelAll: async () => cancelAll(),
    permission,
    requestPermission: () => Notification.requestPermission().then(permission),
    pending: () => list(false),
    showing: () => list(true),
  };
}

/** A page holds one diary, so every tap is that diary's. */
export function onReminderTap(_scope: string, listener: (meetupId: string) => void): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
