import { dateKeyOf, wallTimeAt } from "@meetup/model";
import type { CopyJob } from "./copy-job.ts";
import { installationsIn, placeOfPhoto } from "./layout.ts";
import { listRecords, readRecords } from "./records-files.ts";

const DAYS_KEPT = 7;
const HOLD_MS = 30 * 24 * 3_600_000;
/** A deletion is large if it takes this many records, or this share of them. */
const LARGE_DELETION = { records: 20, share: 0.25 };
const FILE_URI = /"fileUri": "([^"]+)"/g;

/** For new records called `name`: keeps the ones from before a repair or a large deletion. */
export function holdEarlierRecords(job: CopyJob, name: string): void {
  const { ledger, database, madeAt, contents } = job;
  const { friends, meetups, meetupFriends, photos } = contents;
  const size = friends.length + meetups.length + meetupFriends.length + photos.length;
  const [larger] =
    Object.entries(ledger.sizes)
      .filter(
        ([, was]) => was - size >= Math.min(LARGE_DELETION.records, was * LARGE_DELETION.share),
      )
      .at(-1) ?? [];
  const held = ledger.last && ledger.last.database !== database ? ledger.last.name : larger;
  if (held) {
    ledger.heldUntil[held] = Date.parse(madeAt) + HOLD_MS;
    ledger.sizes = {};
  }
  ledger.sizes[name] = size;
}

/** Resolves to the serial of the oldest records that stay. */
async function removeOldRecords(job: CopyJob): Promise<number> {
  const { tree, ledger, installation, timeZone } = job;
  const days = new Set<string>();
  let oldest = 0;
  for (const { file, madeAt, serial } of await listRecords(tree, installation)) {
    const day = dateKeyOf(wallTimeAt(Date.parse(madeAt), timeZone));
    const isLastOfRecentDay = !days.has(day) && days.size < DAYS_KEPT;
    days.add(day);
    if (isLastOfRecentDay || (ledger.heldUntil[file.name] ?? 0) > Date.parse(job.madeAt)) {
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
