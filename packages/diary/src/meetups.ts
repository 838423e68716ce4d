import { meetupChangesSchema, type ValidMeetup } from "@meetup/model";
import type { MeetupReads } from "@meetup/storage";
import type { Context } from "./context.ts";
import type { ReminderKeeper } from "./reminder-keeper.ts";
import type { Undo, UndoOffer } from "./undo.ts";
import { valid } from "./valid.ts";

// Rows commit first. Only then do files and reminders go.

export interface Meetups extends MeetupReads {
  /** Its photo files must already be written. */
  save(meetup: ValidMeetup): Promise<void>;
  delete(id: string): Promise<UndoOffer>;
}

export function createMeetups(context: Context, reminders: ReminderKeeper, undo: Undo): Meetups {
  const { meetups } = context.repository;
  return {
    ...meetups,
    save: async (changes) => {
      const meetup = valid(meetupChangesSchema, changes);
      const released = await meetups.save(meetup, context.timestamp());
      void reminders.settleAfterSaving(meetup);
      await context.photoRemover.remove(released);
    },
    delete: (id) => undo.offer(() => meetups.delete(id)),
  };
}
