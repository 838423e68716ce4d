import { hasFired, wallTimeAt, wantedReminders, type ReminderRecord } from "@meetup/model";
import type { Context } from "../context.ts";
import type { SystemReminder } from "../ports.ts";

// Further back than the longest delay plus any clock change.
const LOOK_BACK_MS = 12 * 3_600_000;

/** The meetups that have a reminder or may be owed one, and those in `meetupIds`. */
export function listCandidates(
  { repository, clock, timeZone }: Context,
  meetupIds: readonly string[],
): Promise<ReminderRecord[]> {
  return repository.reminders.list(wallTimeAt(clock() - LOOK_BACK_MS, timeZone()), meetupIds);
}

/** Brings the system's reminders, and the diary's record of them, in line with the rules. */
export async function settleReminders(context: Context): Promise<void> {
  const { repository, reminders, reminderText, noting } = context;
  const { reminderEnabled, reminderDelayHours } = await repository.profile.get();
  const isOn = reminderEnabled && (await reminders.permission()) === "granted";
  const pending = await reminders.pending();
  const inSystem = [...pending, ...(await reminders.showing())];

  const now = context.clock();
  const zone = context.timeZone();
  const meetups = await listCandidates(
    context,
    inSystem.map((reminder) => reminder.meetupId),
  );
  const wanted = isOn ? wantedReminders(meetups, reminderDelayHours, now, zone) : [];

  function shouldStay(reminder: SystemReminder): boolean {
    const meetup = meetups.find(({ reminderId }) => reminderId === reminder.reminderId);
    if (!meetup || meetup.hasMemo) return false;
    const want = wanted.find((other) => other.meetup === meetup);
    if (want)
      return reminder.text === reminderText(meetup.place) && want.fireAt === reminder.fireAt;
    // One that has come due stays, since Android may be delivering it late.
    return hasFired(meetup, now) && (reminderEnabled || !pending.includes(reminder));
  }

  const staying = new Set(inSystem.filter(shouldStay).map((reminder) => reminder.reminderId));
  for (const { reminderId } of inSystem) {
    // If this fails, the reminder is found again next time.
    if (!staying.has(reminderId)) await reminders.cancel(reminderId).catch(noting("reminders"));
  }
  const isInPlace = ({ reminderId }: ReminderRecord): boolean =>
    reminderId !== null && staying.has(reminderId);

  const changed = new Map<string, ReminderRecord>();
  for (const meetup of meetups.filter(({ reminderState }) => reminderState === "scheduled")) {
    if (hasFired(meetup, now)) {
      changed.set(meetup.id, { ...meetup, reminderState: "fired" });
    } else if (!isInPlace(meetup)) {
      changed.set(meetup.id, {
        ...meetup,
        reminderState: "cancelled",
        reminderId: null,
        reminderAt: null,
      });
    }
  }
  for (const { meetup, fireAt } of wanted.filter((want) => !isInPlace(want.meetup))) {
    const reminderId = await reminders
      .schedule(meetup.id, fireAt, reminderText(meetup.place))
      .catch(noting("reminders"));
    if (reminderId === null) continue;
    changed.set(meetup.id, {
      ...meetup,
      reminderState: "scheduled",
      reminderId,
      reminderAt: fireAt,
    });
  }
  if (changed.size > 0) await repository.reminders.save([...changed.values()]);
}
