import { noteFailure, noting } from "../../device/failures/failure-log";

/** Where a form is stored as it changes, so that it survives a restart. */
export interface DraftPlace<Draft> {
  save(draft: Draft): Promise<void>;
  discard(): Promise<void>;
}

export interface DraftKeeper<Draft> {
  keep(draft: Draft): void;
  /** Writes at once what is waiting. */
  flush(): Promise<void>;
  /** Writes nothing while `finish` runs, nor after it succeeds, so no finished draft comes back. */
  endWith(finish: () => Promise<boolean>): Promise<boolean>;
  /** For a form that has ended and is edited all the same. */
  resume(): void;
}

const PAUSE_MS = 250;

/** Stores a change at once, and a burst of typing a few times a second. It warns only once. */
export function createDraftKeeper<Draft>(
  write: (draft: Draft) => Promise<void>,
  warn: () => void,
): DraftKeeper<Draft> {
  let waiting: Draft | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve();
  let isEnding = false;
  let mayWarn = true;

  function flush(): Promise<void> {
    clearTimeout(pause);
    pause = undefined;
    if (waiting === undefined || isEnding) return lastWrite;
    pause = setTimeout(flush, PAUSE_MS);
    lastWrite = write(waiting).catch((error: unknown) => {
      noteFailure("drafts", error);
      if (mayWarn && !isEnding) warn();
      mayWarn = false;
    });
    waiting = undefined;
    return lastWrite;
  }

  return {
    keep: (draft) => {
      waiting = draft;
      if (pause === undefined) void flush();
    },
    flush,
    endWith: async (finish) => {
      isEnding = true;
      isEnding = (await finish().catch(noting("form"))) ?? false;
      // A warning would replace the message about the failure.
      if (waiting !== undefined) mayWarn = false;
      void flush();
      return isEnding;
    },
    resume: () => void (isEnding = false),
  };
}
