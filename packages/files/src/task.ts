/** How a caller follows and stops a long job. A cancelled job rejects with the signal's reason. */
export interface Task {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Call the result after each of `total` steps. It throws once the task is cancelled. */
export function countSteps({ signal, onProgress }: Task, total: number): () => void {
  let done = 0;
  return () => {
    done += 1;
    onProgress?.(done / total);
    signal?.throwIfAborted();
  };
}
