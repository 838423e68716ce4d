import type { Difference, RestoreSummary, Side } from "@meetup/backup";
import type { FileSink, FileSource } from "@meetup/files";
import type { Diary } from "../src/index.ts";

export interface MemorySink extends FileSink {
  state: "open" | "finished" | "discarded";
  bytes(): Uint8Array<ArrayBuffer>;
}

export function createMemorySink(): MemorySink {
  const chunks: Uint8Array[] = [];
  const sink: MemorySink = {
    state: "open",
    bytes: () => new Uint8Array(Buffer.concat(chunks)),
    write: async (bytes) => void chunks.push(bytes.slice()),
    finish: async () => void (sink.state = "finished"),
    discard: async () => void (sink.state = "discarded"),
  };
  return sink;
}

export function memorySource(bytes: Uint8Array): FileSource {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => undefined,
  };
}

export async function backupOf(diary: Diary): Promise<Uint8Array<ArrayBuffer>> {
  const sink = createMemorySink();
  await diary.backups.backUp(sink);
  return sink.bytes();
}

/** `pick` gives the side to pick for a difference, or nothing to leave its default. */
export async function restoreInto(
  diary: Diary,
  backup: Uint8Array,
  pick: (difference: Difference) => Side | undefined = () => undefined,
): Promise<RestoreSummary> {
  const { review, restore } = await diary.backups.check(memorySource(backup));
  const { differences } = review();
  return restore({}, new Map(differences.map((one) => [one.key, pick(one) ?? one.byDefault])));
}
