import type { FriendDraft, StoredMeetupDraft } from "@meetup/model";
import type { Context } from "./context.ts";

/** Unfinished editors. Saving or deleting a meetup or a friend also deletes its draft. */
export interface Drafts {
  get(meetupId: string): Promise<StoredMeetupDraft | null>;
  /** Of a meetup. */
  latestId(): Promise<string | null>;
  latestFriend(): Promise<FriendDraft | null>;
  save(draft: StoredMeetupDraft): Promise<void>;
  saveFriend(draft: FriendDraft): Promise<void>;
  /** If it fails, the draft is hidden until `retryDiscards` can delete it. */
  discard(id: string): Promise<void>;
  retryDiscards(): Promise<void>;
}

export function createDrafts({ repository: { drafts }, photoRemover }: Context): Drafts {
  const discarded = new Set<string>();

  async function discard(id: string): Promise<void> {
    discarded.add(id);
    const released = await drafts.delete(id);
    discarded.delete(id);
    await photoRemover.remove(released);
  }

  return {
    get: async (meetupId) => (discarded.has(meetupId) ? null : drafts.get(meetupId)),
    latestId: drafts.latestId,
    latestFriend: drafts.latestFriend,
    save: async (draft) => {
      discarded.delete(draft.id);
      await photoRemover.remove(await drafts.save(draft));
    },
    saveFriend: (draft) => {
      discarded.delete(draft.id);
      return drafts.saveFriend(draft);
    },
    discard,
    retryDiscards: async () => void (await Promise.allSettled([...discarded].map(discard))),
  };
}
