import type { DiaryContents, DiaryHere } from "@meetup/model";
import { compareWithBackup, type Comparison } from "../compare/compare.ts";
import {
  photosOnlyIn,
  pickedSide,
  type Difference,
  type Picks,
  type Side,
} from "../compare/differences.ts";
import { refillsOf, type CheckedPhotos, type PhotoStock } from "./restore-photos.ts";

/** What a restore will do, or has done. The first four are what it adds. */
export interface RestoreSummary {
  friends: number;
  purposes: number;
  meetups: number;
  photos: number;
  /** Of those photos, the ones that the backup has no picture for. */
  photosWithoutFile: number;
  /** And the ones whose picture lacks a part. */
  damagedPhotos: number;
  /** Photos already in the diary that get their lost picture back. */
  refilledPhotos: number;
  /** Meetups already in the diary that get a deleted friend or purpose back. */
  rejoinedMeetups: number;
  /** Of the records that differ, those that get the backup's version, keep the diary's, or combine the two. */
  taken: number;
  kept: number;
  combined: number;
  /** The diary's photos that the versions taken lack. They are deleted. */
  droppedPhotos: number;
}

export interface RestoreReview {
  summary: RestoreSummary;
  added: Pick<Comparison, "friends" | "purposes" | "meetups">;
  differences: readonly Difference[];
}

export const NO_PICKS: Picks = new Map();

export function summarise(
  comparison: Comparison,
  picks: Picks,
  checked: CheckedPhotos,
  stock: PhotoStock,
): RestoreSummary {
  const versions = comparison.differences.filter(({ kind }) => kind !== "namesake");
  const picked = (side: Side): Difference[] =>
    versions.filter((difference) => pickedSide(difference, picks) === side);
  const taken = picked("backup");
  const keptApart = picked("both").flatMap((one) => (one.kind === "meetup" && one.both) || []);
  const meetups = [...comparison.meetups, ...keptApart];
  const photos = meetups.flatMap((whole) => whole.photos);
  return {
    friends: comparison.friends.length,
    purposes: comparison.purposes.length,
    meetups: meetups.length,
    photos: photos.length,
    photosWithoutFile: photos.filter(({ fileUri }) => !checked.usable.has(fileUri)).length,
    damagedPhotos: photos.filter(({ fileUri }) => checked.damaged.has(fileUri)).length,
    refilledPhotos: refillsOf(checked, stock).length,
    rejoinedMeetups: comparison.rejoined.length,
    taken: taken.length,
    kept: picked("diary").length + keptApart.length,
    combined: picked("combined").length,
    droppedPhotos: taken.flatMap((one) =>
      one.kind === "meetup" ? photosOnlyIn(one.diary, one.backup) : [],
    ).length,
  };
}

/** It compares the diaries again only when a namesake's pick changes, as no other alters the list. */
export function createReview(
  diary: DiaryHere,
  backup: DiaryContents,
  checked: CheckedPhotos,
  stock: PhotoStock,
): (picks?: Picks) => RestoreReview {
  let comparedWith = NO_PICKS;
  let comparison = compareWithBackup(diary, backup, comparedWith);
  return (picks = NO_PICKS) => {
    const isStale = comparison.differences.some(
      (one) => one.kind === "namesake" && pickedSide(one, picks) !== pickedSide(one, comparedWith),
    );
    if (isStale) comparison = compareWithBackup(diary, backup, picks);
    comparedWith = picks;
    return {
      summary: summarise(comparison, picks, checked, stock),
      added: comparison,
      differences: comparison.differences,
    };
  };
}
