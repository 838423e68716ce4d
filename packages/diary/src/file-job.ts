import type { FileSink, Task } from "@meetup/files";
import type { Context } from "./context.ts";

/**
 * Runs `write` as a job, during which no photo is removed. Finishes the file that it fills, or
 * discards it if the job fails or is cancelled.
 */
export async function runFileJob<Result>(
  { jobs, photoRemover }: Context,
  sink: FileSink,
  callersTask: Task,
  write: (task: Task) => Promise<Result>,
): Promise<Result> {
  let discarding: Promise<void> | undefined;
  async function discard(error: unknown): Promise<never> {
    await (discarding ??= sink.discard().catch(() => undefined));
    throw error;
  }

  async function fill(task: Task): Promise<Result> {
    const result = await write(task);
    await sink.finish();
    return result;
  }

  // The job ends only once its file is gone. One that never gets its turn has a file too.
  return jobs
    .run(callersTask, (task) => photoRemover.holding(() => fill(task).catch(discard)))
    .catch(discard);
}
