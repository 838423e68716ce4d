import type { Permission, Reminders, SystemReminder } from "../src/index.ts";

/** A reminder fires, and starts showing, once the clock passes its time. */
export interface MemoryReminders extends Reminders {
  state: {
    permission: Permission;
    /** What the user says when asked. */
    answer: Permission;
    timesAsked: number;
    schedulingFails: boolean;
    cancelled: string[];
  };
}

export function createMemoryReminders(clock: () => number): MemoryReminders {
  const items = new Map<string, SystemReminder>();
  let issued = 0;
  const state: MemoryReminders["state"] = {
    permission: "granted",
    answer: "granted",
    timesAsked: 0,
    schedulingFails: false,
    cancelled: [],
  };

  function cancel(reminderId: string): void {
    if (items.delete(reminderId)) state.cancelled.push(reminderId);
  }

  return {
    state,
    schedule: async (meetupId, fireAt, text) => {
      if (state.schedulingFails) throw new Error("Scheduling failed");
      if (state.permission !== "granted") return null;
      const reminderId = `reminder-${++issued}`;
      items.set(reminderId, { reminderId, meetupId, fireAt, text });
      return reminderId;
    },
    cancel: async (reminderId) => cancel(reminderId),
    cancelAll: async () => [...items.keys()].forEach(cancel),
    permission: async () => state.permission,
    requestPermission: async () => {
      state.timesAsked += 1;
      return (state.permission = state.answer);
    },
    pending: async () => [...items.values()].filter(({ fireAt }) => fireAt > clock()),
    showing: async () => [...items.values()].filter(({ fireAt }) => fireAt <= clock()),
  };
}
