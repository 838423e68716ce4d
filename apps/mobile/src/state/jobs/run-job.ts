import type { Diary } from "@meetup/diary";
import type { Task } from "@meetup/files";
import type { AppThunk } from "../store";

/**
 * The user's side of a backup, a restore or an import, from the file picker to the outcome. It
 * outlives the screen that started it. The diary owns the work itself, and stops it when it closes.
 */
export interface Job {
  signal: AbortSignal;
  /** For one stage of the work. `show` is called at once, and then at most once for each percent. */
  track(show: (percent: number) => void): Task;
}

const running = new WeakMap<Diary, AbortController>();

export const isJobRunning = (diary: Diary): boolean => running.has(diary);

function jobOf({ signal }: AbortController): Job {
  return {
    signal,
    track: (show) => {
      let shown = 0;
      show(shown);
      function onProgress(fraction: number): void {
        const percent = Math.floor(fraction * 100);
        if (percent !== shown) show(percent);
        shown = percent;
      }
      return { signal, onProgress };
    },
  };
}

/** Does nothing while another job is running. */
export function runJob(work: (job: Job, diary: Diary) => Promise<void>): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, diary) => {
    if (running.has(diary)) return;
    const controller = new AbortController();
    running.set(diary, controller);
    await work(jobOf(controller), diary).finally(() => running.delete(diary));
  };
}

export const cancelJob = (): AppThunk<void> => (_dispatch, _getState, diary) =>
  running.get(diary)?.abort();
