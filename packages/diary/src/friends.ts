import { friendChangesSchema, type FriendChanges } from "@meetup/model";
import type { Repository } from "@meetup/storage";
import type { Context } from "./context.ts";
import type { Undo, UndoOffer } from "./undo.ts";
import { valid } from "./valid.ts";

export interface Friends extends Omit<Repository["friends"], "save" | "delete"> {
  save(friend: FriendChanges): Promise<void>;
  delete(id: string): Promise<UndoOffer>;
}

export function createFriends(
  { repository: { friends }, timestamp }: Context,
  undo: Undo,
): Friends {
  return {
    ...friends,
    save: async (friend) => friends.save(valid(friendChangesSchema, friend), timestamp()),
    delete: (id) => undo.offer(() => friends.delete(id)),
  };
}
