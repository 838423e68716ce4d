import { createQueue, reminderTime, wantedReminders, type Meetup } from "@meetup/model";
import type { Context } from "../context.ts";
import type { Permission } from "../ports.ts";
import { listCandidates, settleReminders } from "./settle-reminders.ts";

/** Nothing here throws or holds up a save: a reminder that fails is tried again at the next turn. */
export interface ReminderKeeper {
  permission(): Promise<Permission>;
  /** Asks the user, unless they have already answered. */
  requestPermission(): Promise<void>;
  /** For launch, the foreground and after every write that bears on a reminder. */
  settle(): Promise<void>;
  /** Also asks for permission, if this meetup is the first to need it. */
  settleAfterSaving(meetup: Pick<Meetup, "startAt" | "memo">): Promise<void>;
  /** Also asks for permission, if any meetup needs it: for the toggle, a restore or an import. */
  settleAndAsk(): Promise<void>;
}

export function createReminderKeeper(context: Context): ReminderKeeper {
  const { reminders, repository, jobs, clock, timeZone } = context;
  const inTurn = createQueue();
  const note = (error: unknown): void => void context.noting("reminders")(error);
  // A diary that is closing leaves this to the next launch.
  const settle = (): Promise<void> =>
    jobs.runAtOnce(() => inTurn(() => settleReminders(context)).catch(note)).catch(() => undefined);

  // Outside the queue, as the question can stay on screen for any length of time.
  async function ask(): Promise<void> {
    if ((await reminders.permission()) === "undetermined") await reminders.requestPermission();
    await settle();
  }

  /** Asks if any meetup, or the one given, is owed a reminder. */
  async function askIfOwed(saved?: Pick<Meetup, "startAt" | "memo">): Promise<void> {
    if (saved && saved.memo !== "") return;
    const { reminderEnabled, reminderDelayHours } = await repository.profile.get();
    if (!reminderEnabled) return;
    const [now, zone] = [clock(), timeZone()];
    const isOwed = saved
      ? reminderTime(saved.startAt, reminderDelayHours, zone) > now
      : wantedReminders(await listCandidates(context, []), reminderDelayHours, now, zone).length >
        0;
    if (isOwed) await ask();
  }

  async function settleAndAsk(saved?: Pick<Meetup, "startAt" | "memo">): Promise<void> {
    await Promise.all([settle(), askIfOwed(saved).catch(note)]);
  }

  return {
    permission: reminders.permission,
    requestPermission: () => ask().catch(note),
    settle,
    settleAfterSaving: settleAndAsk,
    settleAndAsk: () => settleAndAsk(),
  };
}
