import { OpenError, type SqlConnection } from "@meetup/diary";
import { connectToSqlite } from "./sqlite";

// Long enough for the page that a reload replaces to let go.
const CLAIM_TIMEOUT_MS = 1500;

// A worker that was busy outlives its page, and the claim, by a few seconds.
const HELD_RETRIES = 50;
const HELD_PAUSE_MS = 100;

// Only the message of an error comes back from SQLite's worker.
const FILES_HELD = /another open Access Handle/;
// A host that answers every address with its front page causes the last of these.
const NOT_DOWNLOADED = /fetch|NetworkError|CompileError/;

let isClaimed = false;

/** SQLite's files can be open in one tab only. The claim lasts as long as this page. */
function claimFiles(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("diary-files", { signal: AbortSignal.timeout(CLAIM_TIMEOUT_MS) }, () => {
        isClaimed = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch((error: unknown) => reject(new OpenError("busy", error)));
  });
}

async function connectOnceFree(storageName: string, retries: number): Promise<SqlConnection> {
  try {
    return await connectToSqlite(storageName);
  } catch (error) {
    if (NOT_DOWNLOADED.test(String(error))) throw new OpenError("download", error);
    if (!FILES_HELD.test(String(error))) throw error;
    if (retries === 0) throw new OpenError("busy", error);
    await new Promise((resolve) => setTimeout(resolve, HELD_PAUSE_MS));
    return connectOnceFree(storageName, retries - 1);
  }
}

export async function connectToDatabase(storageName: string): Promise<SqlConnection> {
  if (!isClaimed) await claimFiles();
  // Asks the browser not to evict the diary when its disk runs low.
  void navigator.storage.persist();
  return connectOnceFree(storageName, HELD_RETRIES);
}
