import type { Diary } from "@meetup/diary";
import type { MeetupDraft } from "@meetup/model";

export interface DraftKeeper {
  /** The form as it stands now; null once it equals what is saved. */
  keep(draft: MeetupDraft | null): void;
  /** Writes at once what is waiting. */
  flush(): Promise<void>;
  /** Forgets what is waiting, so that no late write brings a finished draft back. */
  drop(): void;
  /** After a failed save, whose message a warning about the draft would replace. */
  stopWarning(): void;
}

const PAUSE_MS = 250;

/** Stores a change at once, and a burst of typing a few times a second. */
export function createDraftKeeper(
  drafts: Diary["drafts"],
  meetupId: string,
  onFailure: () => void,
): DraftKeeper {
  let waiting: MeetupDraft | null | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve();
  let hasWarned = false;

  function drop(): void {
    waiting = undefined;
    clearTimeout(pause);
    pause = undefined;
  }

  function flush(): Promise<void> {
    const draft = waiting;
    drop();
    if (draft === undefined) return lastWrite;
    pause = setTimeout(flush, PAUSE_MS);
    lastWrite = (draft ? drafts.save(draft) : drafts.discard(meetupId)).catch(() => {
      if (!hasWarned) onFailure();
      hasWarned = true;
    });
    return lastWrite;
  }

  return {
    keep: (draft) => {
      waiting = draft;
      if (pause === undefined) void flush();
    },
    flush,
    drop,
    stopWarning: () => void (hasWarned = true),
  };
}
