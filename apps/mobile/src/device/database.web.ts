import { OpenError, type SqlConnection } from "@meetup/diary";
import { connectToSqlite } from "./sqlite";

// Long enough for the page that a reload replaces to let go.
const CLAIM_TIMEOUT_MS = 1500;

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

export async function connectToDatabase(storageName: string): Promise<SqlConnection> {
  if (!isClaimed) await claimFiles();
  // Asks the browser not to evict the diary when its disk runs low.
  void navigator.storage.persist();
  return connectToSqlite(storageName);
}
