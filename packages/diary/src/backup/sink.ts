import type { BackupSink } from "../ports.ts";

/** Finishes the file that `write` fills, or discards it if that fails or is cancelled. */
export async function finishOrDiscard<Result>(
  sink: BackupSink,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    const result = await write();
    await sink.finish();
    return result;
  } catch (error) {
    await sink.discard().catch(() => undefined);
    throw error;
  }
}
