// The system's half of expo-notifications. It outlives the app's process, as the real one does.
import { Platform } from "react-native";
import { doubleNativeModule, onAppKilled } from "../support/native";
import { settle } from "../support/settle";

type Status = "granted" | "denied" | "undetermined";
type Listener = (event: object) => void;

interface Request {
  identifier: string;
  content: { body: string };
  trigger: { timestamp: number; channelId?: string };
}

const IOS_LIMIT = 64;
const isAndroid = Platform.OS === "android";

const fresh = () => ({
  scheduled: [] as Request[],
  presented: [] as Request[],
  channels: new Map<string, string>(),
  lastTap: null as object | null,
});
let system = fresh();
const listeners = new Map<string, Set<Listener>>();

const events = {
  addListener(name: string, listener: Listener) {
    const set = listeners.get(name) ?? new Set();
    listeners.set(name, set.add(listener));
    return { remove: () => void set.delete(listener) };
  },
  emit(name: string, event: object) {
    for (const listener of listeners.get(name) ?? []) listener(event);
  },
};

const dueAt = (request: Request) => request.trigger.timestamp;
const without = (requests: Request[], id: string) =>
  requests.filter(({ identifier }) => identifier !== id);

/** Delivers what has come due, and returns the system as it then stands. */
function upToDate() {
  const lateness = notifications.minutesLate * 60_000;
  const due = system.scheduled.filter((request) => dueAt(request) + lateness <= Date.now());
  system.scheduled = system.scheduled.filter((request) => !due.includes(request));
  if (notifications.permission === "granted") system.presented.push(...due);
  return system;
}

const SETTINGS = {
  /** As the user has set it; "denied" is for good. */
  permission: "undetermined" as Status,
  /** What the user says when asked. */
  answer: "granted" as Status,
  timesAsked: 0,
  schedulingFails: false,
  /** Android may deliver some minutes after the time that was asked for. */
  minutesLate: 0,
};

export const notifications = {
  ...SETTINGS,
  /** Soonest first. */
  pending: () =>
    upToDate().scheduled.map((request) => ({ text: request.content.body, at: dueAt(request) })),
  showing: () => upToDate().presented.map((request) => request.content.body),
  /** The names of its categories, in Android's settings. */
  channels: () => [...system.channels.values()],
  /** Taps the oldest one that shows, whether or not the app is running. */
  tap() {
    const request = upToDate().presented.shift();
    if (!request) throw new Error("No notification is showing");
    const response = { notification: { request } };
    system.lastTap = response;
    return settle(() => events.emit("onDidReceiveNotificationResponse", response));
  },
  /** Schedules one that this diary did not ask for. */
  plant(identifier: string, body: string, timestamp: number) {
    system.scheduled.push({ identifier, content: { body }, trigger: { timestamp } });
  },
};

function permissions() {
  const { permission } = notifications;
  return {
    status: isAndroid && permission === "undetermined" ? "denied" : permission,
    granted: permission === "granted",
    canAskAgain: permission !== "denied",
  };
}

doubleNativeModule("ExpoNotificationPermissionsModule", {
  getPermissionsAsync: async () => permissions(),
  requestPermissionsAsync: async () => {
    const canAsk = !isAndroid || system.channels.size > 0;
    if (canAsk && notifications.permission === "undetermined") {
      notifications.timesAsked += 1;
      notifications.permission = notifications.answer;
    }
    return permissions();
  },
});

doubleNativeModule("ExpoNotificationChannelManager", {
  setNotificationChannelAsync: async (id: string, { name }) => void system.channels.set(id, name),
});

doubleNativeModule("ExpoNotificationScheduler", {
  scheduleNotificationAsync: async (
    identifier: string,
    content: Request["content"],
    trigger: Request["trigger"],
  ) => {
    if (notifications.schedulingFails) throw new Error("Failed to schedule the notification");
    if (isAndroid && !system.channels.has(trigger.channelId ?? "")) throw new Error("No channel");
    system.scheduled = [
      ...without(upToDate().scheduled, identifier),
      { identifier, content, trigger },
    ]
      .sort((a, b) => dueAt(a) - dueAt(b))
      .slice(0, isAndroid ? undefined : IOS_LIMIT);
    return identifier;
  },
  // Without its time, which iOS does not give back.
  getAllScheduledNotificationsAsync: async () =>
    upToDate().scheduled.map((request) => ({ ...request, trigger: { type: "timeInterval" } })),
  cancelScheduledNotificationAsync: async (id: string) => {
    system.scheduled = without(upToDate().scheduled, id);
  },
});

doubleNativeModule("ExpoNotificationPresenter", {
  getPresentedNotificationsAsync: async () => upToDate().presented.map((request) => ({ request })),
  dismissNotificationAsync: async (id: string) => {
    system.presented = without(upToDate().presented, id);
  },
});

doubleNativeModule("ExpoNotificationsEmitter", {
  ...events,
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
});

doubleNativeModule("ExpoNotificationsHandlerModule", events);

onAppKilled(() => listeners.clear());

beforeEach(() => {
  system = fresh();
  listeners.clear();
  Object.assign(notifications, SETTINGS);
});
