import type { DatabaseImage } from "@meetup/storage";
import type { DatabaseFiles } from "../ports.ts";

/** Keeps a database's files open for as long as `work` takes. */
export async function withDatabaseFiles<Result>(
  open: DatabaseFiles["open"],
  work: (image: DatabaseImage) => Promise<Result>,
): Promise<Result> {
  const main = await open("main");
  try {
    const log = await open("log");
    return await work({ main, log }).finally(() => log?.close());
  } finally {
    await main?.close();
  }
}
