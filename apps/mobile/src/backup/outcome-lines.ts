import type { Flaw, RestoreReview, RestoreSummary } from "@meetup/backup";
import type { Losses } from "@meetup/diary";
import { hasWarning, type Outcome } from "../state/slices/backup";
import type { Catalogue } from "../text/catalogue";

const FATES = ["missing", "damaged", "repaired", "leftOut"] as const;

export function flawLines(text: Catalogue, flaws: readonly Flaw[]): string[] {
  return FATES.flatMap((fate) => {
    const count = flaws.filter((flaw) => flaw.fate === fate).length;
    return count > 0 ? text.flaws.counts[fate](count) : [];
  });
}

const LOSSES = ["meetups", "memos", "friendNames", "purposeLabels", "photos"] as const;

export function lossLines({ repair }: Catalogue, losses: Losses): string[] {
  const lines = LOSSES.flatMap((kind) => (losses[kind] > 0 ? repair.lost[kind](losses[kind]) : []));
  if (losses.unusedNames) lines.push(repair.lostUnusedNames);
  if (losses.profile) lines.push(repair.lostProfile);
  if (losses.isCutShort) lines.push(repair.cutShort);
  return lines;
}

function changeLines(
  { backup }: Catalogue,
  summary: RestoreSummary,
  stage: "review" | "restored",
): string[] {
  const { meetups, friends, photos, purposes, refilledPhotos, rejoinedMeetups, photosWithoutFile } =
    summary;
  return [
    meetups + friends + photos + purposes > 0 && backup[stage].adds(summary),
    refilledPhotos > 0 && backup[stage].refills(refilledPhotos),
    rejoinedMeetups > 0 && backup[stage].rejoins(rejoinedMeetups),
    photosWithoutFile > 0 && backup.withoutFile(photosWithoutFile),
    summary.damagedPhotos > 0 && backup.damagedPhotos(summary.damagedPhotos),
  ].filter((line) => line !== false);
}

export function reviewLines(text: Catalogue, { summary, differences }: RestoreReview): string[] {
  const lines = changeLines(text, summary, "review");
  return lines.length + differences.length > 0 ? lines : [text.backup.nothingToAdd];
}

function restoredLines(text: Catalogue, summary: RestoreSummary): string[] {
  const lines = [
    ...changeLines(text, summary, "restored"),
    summary.taken > 0 && text.backup.took(summary.taken),
    summary.combined > 0 && text.backup.combined(summary.combined),
    summary.kept > 0 && text.backup.kept(summary.kept),
  ].filter((line) => line !== false);
  return lines.length > 0 ? lines : [text.backup.nothingToAdd];
}

export function outcomeLines(text: Catalogue, outcome: Outcome): string[] {
  const { backup } = text;
  switch (outcome.code) {
    case "backedUp": {
      const { report } = outcome;
      const advice = hasWarning(outcome) ? [text.flaws.keepEarlier] : [];
      const damage = report.losses
        ? [text.repair.backedUpFromDamage, ...lossLines(text, report.losses)]
        : [];
      return [backup.holds(report), ...damage, ...flawLines(text, report.flaws), ...advice];
    }
    case "restored":
      return restoredLines(text, outcome.summary).concat(
        outcome.isPartialCopy ? backup.copy.partial : [],
      );
    case "backupFailed":
      return [backup.notMade, backup.backupFaults[outcome.fault ?? "unknown"]];
    case "exported":
      return [text.setAside.exported];
    case "exportFailed":
      return [backup.backupFaults[outcome.fault ?? "unknown"]];
    case "restoreFailed": {
      const { problem, fault } = outcome;
      return [
        problem ? backup.cause(problem) : backup.restoreFaults[fault ?? "unknown"],
        backup.unchanged,
      ];
    }
  }
}
