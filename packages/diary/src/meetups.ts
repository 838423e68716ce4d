import {
  bulkChangeSchema,
  addDays,
  dateKeyOf,
  meetupChangesSchema,
  PASSED_PLAN_DAYS,
  spanOfDays,
  suggestionsFrom,
  type DateKey,
  type BulkChange,
  type MeetupDraft,
  type MeetupSummary,
  type SavedMeetup,
  type Suggestions,
  type WallTime,
  wallTimeAt,
  type ValidMeetup,
} from "@meetup/model";
import type { BulkOutcome, MeetupReads } from "@meetup/storage";
import type { Context } from "./context.ts";
import type { ReminderKeeper } from "./reminders/reminder-keeper.ts";
import type { Undo, UndoOffer } from "./undo.ts";
import { valid } from "./valid.ts";

// Rows commit first. Only then do files and reminders go.

export interface Meetups extends Omit<MeetupReads, "possiblePlans"> {
  /** Every meetup that could be a passed plan at some time of this day. */
  possiblePlans(today: DateKey): Promise<(MeetupSummary & SavedMeetup)[]>;
  /** Says that a passed plan happened. */
  confirm(id: string): Promise<void>;
  suggestions(now: WallTime): Promise<Suggestions>;
  /** Its photo files must already be written. With `base`, only what differs from that is saved. */
  save(meetup: ValidMeetup, base?: MeetupDraft | null): Promise<void>;
  delete(id: string): Promise<UndoOffer>;
  deleteAll(ids: readonly string[]): Promise<UndoOffer>;
  changeAll(ids: readonly string[], change: BulkChange): Promise<UndoOffer & BulkOutcome>;
  /** Until tomorrow, `memory` finds none. */
  hideMemory(): Promise<void>;
}

export function createMeetups(context: Context, reminders: ReminderKeeper, undo: Undo): Meetups {
  const { meetups, friends, milestones } = context.repository;
  return {
    ...meetups,
    suggestions: async (now) => {
      const [everyone, latest] = await Promise.all([friends.listRecent(now), meetups.latest(now)]);
      return suggestionsFrom(everyone, latest, dateKeyOf(now));
    },
    save: async (changes, base) => {
      const meetup = valid(meetupChangesSchema, changes);
      const released = await meetups.save(meetup, context.timestamp(), base, context.timeZone());
      void reminders.settleAfterSaving(meetup);
      await context.photoRemover.remove(released);
    },
    delete: (id) => undo.offer(() => meetups.deleteAll([id])),
    deleteAll: (ids) => undo.offer(() => meetups.deleteAll(ids)),
    changeAll: async (ids, typed) => {
      const change = valid(bulkChangeSchema, typed);
      let outcome: BulkOutcome = { changedCount: 0, sparedCount: 0 };
      const offer = await undo.offer(async () => {
        const { released, reverse, ...counts } = await meetups.changeAll(
          ids,
          change,
          context.timestamp(),
        );
        outcome = counts;
        return { released, reverse };
      });
      return { ...offer, ...outcome };
    },
    possiblePlans: (today) =>
      meetups.possiblePlans(
        spanOfDays(addDays(today, -PASSED_PLAN_DAYS), today),
        context.timeZone(),
      ),
    confirm: (id) => meetups.touch(id, context.timestamp(), context.timeZone()),
    memory: async (today) => {
      const hiddenAt = await milestones.get("memoryHidden");
      const hiddenOn = hiddenAt && dateKeyOf(wallTimeAt(Date.parse(hiddenAt), context.timeZone()));
      return hiddenOn === today ? null : meetups.memory(today);
    },
    hideMemory: () => milestones.save("memoryHidden", context.timestamp()),
  };
}
