import { encodeDiary } from "../format/diary-json.ts";
import { addPhotos } from "./add-photos.ts";
import type { CopyJob, DiaryToCopy } from "./copy-job.ts";
import { openTree } from "./folder-tree.ts";
import type { Folder } from "./folder.ts";
import { holdEarlierRecords } from "./hold-records.ts";
import { findOrAddCopy, NO_MEDIA } from "./layout.ts";
import { listRecords, readRecords, recordsName } from "./records-files.ts";
import { removeOld } from "./remove-old.ts";

/** Reads back the records that are not known to be whole, and removes those that aren't. */
async function removeBrokenRecords({ tree, installation, ledger }: CopyJob): Promise<void> {
  for (const records of await listRecords(tree, installation)) {
    if (records.file.name === ledger.last?.name) return;
    if (!(await readRecords(records))) await tree.remove([installation], records.file.name);
  }
}

async function hasCurrentRecords(job: CopyJob): Promise<boolean> {
  const { tree, installation, contents, database } = job;
  const { last } = job.ledger;
  const [newest] = await listRecords(tree, installation);
  if (!newest || last?.database !== database) return false;
  const name = recordsName(last.madeAt, last.serial, contents, encodeDiary(contents, last.madeAt));
  return name === newest.file.name && (await readRecords(newest)) !== null;
}

async function addRecords(job: CopyJob, serial: number): Promise<void> {
  const { tree, ledger, installation, contents, madeAt, database, signal } = job;
  for (const { fileUri } of contents.photos) ledger.lastNamedIn[fileUri] = serial;
  await job.saveLedger();
  signal?.throwIfAborted();
  const bytes = encodeDiary(contents, madeAt);
  const name = recordsName(madeAt, serial, contents, bytes);
  await tree.write([installation], name, bytes);
  await removeBrokenRecords(job);
  if (!(await tree.find([installation], name))) throw new Error("The records didn't read back");
  await holdEarlierRecords(job, name, serial);
  ledger.last = { name, serial, madeAt, database };
  await job.saveLedger();
}

/**
 * Photos first, then new records, and only then is anything removed. So it can be stopped or killed
 * at any step, and the next update carries on.
 */
export async function updateCopy(diary: DiaryToCopy, picked: Folder): Promise<void> {
  const { ledger, installation, contents, signal } = diary;
  const tree = openTree(await findOrAddCopy(picked));
  const job = { ...diary, tree };
  if (!(await tree.find([], NO_MEDIA))) await tree.write([], NO_MEDIA, new Uint8Array());
  await removeBrokenRecords(job);
  const [newest] = await listRecords(tree, installation);
  const serial = 1 + Math.max(newest?.serial ?? 0, ledger.last?.serial ?? 0);
  for (const { fileUri } of contents.photos) ledger.lastNamedIn[fileUri] = serial - 1;
  try {
    await addPhotos(job);
    signal?.throwIfAborted();
    if (!(await hasCurrentRecords(job))) await addRecords(job, serial);
    await removeOld(job, serial);
  } finally {
    await diary.saveLedger();
  }
}
