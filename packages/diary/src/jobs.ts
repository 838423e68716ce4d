import type { Task } from "@meetup/files";
import { createQueue } from "@meetup/model";

/** The one owner of work that takes several steps, so that none outlives the open diary. */
export interface Jobs {
  /**
   * Runs long work, one job at a time. The task that `work` gets is cancelled with the caller's, and
   * by `stop`. A job that is cancelled before its turn rejects without starting.
   */
  run<Result>(task: Task, work: (task: Task) => Promise<Result>): Promise<Result>;
  /** The same, for work that nobody waits for. It is also cancelled by any later `run`. */
  runWhenFree<Result>(task: Task, work: (task: Task) => Promise<Result>): Promise<Result>;
  /** For one transaction and its tidying, such as an Undo, which must not wait for a backup. */
  runAtOnce<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Cancels every job, refuses new ones, and resolves once all have ended. */
  stop(): Promise<void>;
}

export function createJobs(): Jobs {
  const inTurn = createQueue();
  const stopping = new AbortController();
  let givingWay = new AbortController();
  const unfinished = new Set<Promise<unknown>>();

  async function runAtOnce<Result>(work: () => Promise<Result>): Promise<Result> {
    stopping.signal.throwIfAborted();
    const job = work();
    unfinished.add(job);
    return job.finally(() => unfinished.delete(job));
  }

  function enqueue<Result>(
    task: Task,
    work: (task: Task) => Promise<Result>,
    alsoCancelledBy?: AbortSignal,
  ): Promise<Result> {
    return runAtOnce(async () => {
      task.signal?.throwIfAborted();
      const own = new AbortController();
      const cancel = (): void => own.abort(task.signal?.reason);
      const causes = [task.signal, stopping.signal, alsoCancelledBy];
      for (const cause of causes) cause?.addEventListener("abort", cancel);
      return inTurn(async () => {
        own.signal.throwIfAborted();
        return work({ ...task, signal: own.signal });
      }).finally(() => {
        for (const cause of causes) cause?.removeEventListener("abort", cancel);
      });
    });
  }

  return {
    run: (task, work) => {
      givingWay.abort();
      givingWay = new AbortController();
      return enqueue(task, work);
    },
    runWhenFree: (task, work) => enqueue(task, work, givingWay.signal),
    runAtOnce,
    stop: async () => {
      stopping.abort();
      await Promise.allSettled(unfinished);
    },
  };
}
