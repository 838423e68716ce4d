import { plural } from "./grammar";

export const settings = {
  reminders: "Reminders",
  reminderToggle: "Memo reminders",
  reminderHint: "A nudge after a meetup that has no memo yet.",
  delay: "How long after the meetup's time",
  hours: (hours: number): string => plural(hours, "1 hour", `${hours} hours`),
  needsOpenPage: "In a browser, reminders arrive only while this page is open on a computer.",
  remindersBlocked: "No reminder can arrive until you allow notifications, under Permissions.",
  memories: "Memories",
  memoryToggle: "On this day",
  memoryHint: "A meetup from this date in an earlier year, at the top of Meetups.",
};
