import { PHOTO_FOLDER } from "@meetup/model";
import { healthOf } from "../photo-health.ts";
import type { CopyJob } from "./copy-job.ts";
import { installationsIn, placeOfPhoto } from "./layout.ts";
import { findPhotoFiles, isBetter, readBest } from "./photo-files.ts";

/** After a kill, at most this many photos are looked up again. None is written again. */
const PHOTOS_PER_SAVE = 100;

/** The user may delete an old phone's folder, whose photos this one relies on. */
async function doubtRemovedPhotos({ tree, ledger }: CopyJob): Promise<string[]> {
  const holders: string[] = [];
  for (const installation of await installationsIn(tree)) {
    const { folders } = await tree.list([installation]);
    if (folders.some(({ name }) => name === PHOTO_FOLDER)) holders.push(installation);
  }
  if (ledger.holders.some((holder) => !holders.includes(holder))) ledger.copied = [];
  return holders;
}

function isSame(one: Uint8Array, other: Uint8Array): boolean {
  for (let at = 0; at < one.length; at += 1) if (one[at] !== other[at]) return false;
  return one.length === other.length;
}

/** It reads what a restore would get, since a file of the right size may hold anything. */
async function folderLacks(job: CopyJob, fileUri: string, ours: Uint8Array): Promise<boolean> {
  const files = await findPhotoFiles(job.tree, job.installation, fileUri);
  if (files.length === 0) return true;
  const theirs = await readBest(files).catch(job.noting("copy"));
  if (healthOf(ours) !== "sound") return theirs !== null && isBetter(ours, theirs);
  return theirs === null || !(isSame(ours, theirs) || isBetter(theirs, ours));
}

/** Writes the photos that the folder lacks. */
export async function addPhotos(job: CopyJob): Promise<void> {
  const { tree, ledger, contents, photoFiles, installation, signal } = job;
  ledger.holders = await doubtRemovedPhotos(job);
  const copied = new Set(ledger.copied);
  for (const { fileUri } of contents.photos) {
    if (copied.has(fileUri)) continue;
    signal?.throwIfAborted();
    const bytes = await photoFiles.read(fileUri).catch(job.noting("copy"));
    const health = bytes ? healthOf(bytes) : "blank";
    if (!bytes || health === "blank") continue;
    if (await folderLacks(job, fileUri, bytes)) {
      await tree.write(...placeOfPhoto(installation, fileUri), bytes);
      if (!ledger.holders.includes(installation)) ledger.holders.push(installation);
    }
    // A damaged one is looked at each time, as a restore may mend it.
    if (health !== "sound") continue;
    if (ledger.copied.push(fileUri) % PHOTOS_PER_SAVE === 0) await job.saveLedger();
  }
}
