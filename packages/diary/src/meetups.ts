import { meetupChangesSchema, type MeetupDraft, type ValidMeetup } from "@meetup/model";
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

export interface Drafts {
  get(meetupId: string): Promise<MeetupDraft | null>;
  latestId(): Promise<string | null>;
  save(draft: MeetupDraft): Promise<void>;
  discard(meetupId: string): Promise<void>;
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

export function createDrafts(context: Context): Drafts {
  const { drafts } = context.repository;
  return {
    get: drafts.get,
    latestId: drafts.latestId,
    save: async (draft) => context.photoRemover.remove(await drafts.save(draft)),
    discard: async (meetupId) => context.photoRemover.remove(await drafts.delete(meetupId)),
  };
}
