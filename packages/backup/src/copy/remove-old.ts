import { dateKeyOf, wallTimeAt } from "@meetup/model";
import type { CopyJob } from "./copy-job.ts";
import { fullestRecords, HOLD_MS, isHeld } from "./hold-records.ts";
import { installationsIn, placeOfPhoto } from "./layout.ts";
import { listRecords, readRecords } from "./records-files.ts";

const DAYS_KEPT = 7;
const FILE_URI = /"fileUri": "([^"]+)"/g;

/** Resolves to the serial of the oldest records that stay. */
async function removeOldRecords(job: CopyJob): Promise<number> {
  const { tree, ledger, installation, timeZone } = job;
  const days = new Set<string>();
  const fullest = fullestRecords(ledger);
  let oldest = 0;
  for (const { file, madeAt, serial } of await listRecords(tree, installation)) {
    const day = dateKeyOf(wallTimeAt(Date.parse(madeAt), timeZone));
    const isLastOfRecentDay = !days.has(day) && days.size < DAYS_KEPT;
    if (isLastOfRecentDay) days.add(day);
    if (isLastOfRecentDay || (file.name === fullest && days.has(day)) || isHeld(job, file.name)) {
      oldest = serial;
      continue;
    }
    await tree.remove([installation], file.name);
    delete ledger.sizes[file.name];
    delete ledger.heldUntil[file.name];
  }
  return oldest;
}

/**
 * The photos that other installations' records name, whatever format those have. Null while some
 * can't be read, and a sync app may still be bringing the rest.
 */
async function namedByOthers({
  tree,
  installation,
  madeAt,
  signal,
}: CopyJob): Promise<Set<string> | null> {
  const named = new Set<string>();
  for (const other of await installationsIn(tree)) {
    for (const records of other === installation ? [] : await listRecords(tree, other)) {
      signal?.throwIfAborted();
      const bytes = await readRecords(records);
      if (!bytes && Date.parse(madeAt) - Date.parse(records.madeAt) < HOLD_MS) return null;
      const json = bytes ? new TextDecoder().decode(bytes) : "";
      for (const [, fileUri = ""] of json.matchAll(FILE_URI)) named.add(fileUri);
    }
  }
  return named;
}

/** Only once the newest records have been read back. Photos go after the records that name them. */
export async function removeOld(job: CopyJob, newest: number): Promise<void> {
  const { tree, ledger, installation, signal } = job;
  const oldest = await removeOldRecords(job);
  const unnamed = new Set(
    Object.entries(ledger.lastNamedIn).flatMap(([uri, serial]) => (serial < oldest ? uri : [])),
  );
  if (unnamed.size === 0) return;
  // First, so that no kill leaves a removed photo counted as copied.
  ledger.copied = ledger.copied.filter((fileUri) => !unnamed.has(fileUri));
  await job.saveLedger();
  const named = await namedByOthers(job);
  for (const fileUri of unnamed) {
    signal?.throwIfAborted();
    if (!named || named.has(fileUri)) {
      // It is looked at again when today's records go.
      ledger.lastNamedIn[fileUri] = newest;
      continue;
    }
    await tree.remove(...placeOfPhoto(installation, fileUri));
    delete ledger.lastNamedIn[fileUri];
  }
}
