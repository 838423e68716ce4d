import {
  dateKeyOf,
  friendChangesSchema,
  friendSchema,
  mergeSchema,
  NEW_FRIEND,
  wallTimeAt,
  type CharacterDraft,
  type FriendChanges,
  type Merge,
} from "@meetup/model";
import type { Repository } from "@meetup/storage";
import type { Context } from "./context.ts";
import type { Undo, UndoOffer } from "./undo.ts";
import { valid } from "./valid.ts";

export interface Friends extends Omit<Repository["friends"], "save" | "rest" | "delete" | "merge"> {
  /** With `base`, only what differs from that is saved. */
  save(friend: FriendChanges, base?: CharacterDraft | null): Promise<void>;
  /** All or none. */
  addAll(friends: readonly FriendChanges[]): Promise<UndoOffer>;
  /** Saves them too. */
  archive(friend: FriendChanges, base?: CharacterDraft | null): Promise<void>;
  /** Takes them out of "It's been a while" for 30 days. */
  rest(id: string): Promise<UndoOffer>;
  delete(id: string): Promise<UndoOffer>;
  merge(merge: Merge): Promise<UndoOffer>;
}

const NO_RECORDS = { friendMerges: [], purposes: [], meetups: [], meetupFriends: [], photos: [] };

export function createFriends(
  { repository: { friends, imports }, timestamp, clock, timeZone }: Context,
  undo: Undo,
): Friends {
  const save: Friends["save"] = async (friend, base) =>
    friends.save(valid(friendChangesSchema, friend), timestamp(), base);

  return {
    ...friends,
    save,
    addAll: async (list) => {
      const now = timestamp();
      const added = list.map((friend) =>
        valid(friendSchema, { ...NEW_FRIEND, ...friend, createdAt: now, updatedAt: now }),
      );
      return undo.offer(() => imports.add({ ...NO_RECORDS, friends: added }, () => undefined));
    },
    archive: (friend, base) => save({ ...friend, archivedAt: timestamp() }, base),
    rest: (id) => undo.offer(() => friends.rest(id, dateKeyOf(wallTimeAt(clock(), timeZone())))),
    delete: (id) => undo.offer(() => friends.delete(id)),
    merge: (merge) => undo.offer(async () => friends.merge(valid(mergeSchema, merge), timestamp())),
  };
}
