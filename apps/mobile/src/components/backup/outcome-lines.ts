import type { RestoreSummary } from "@meetup/diary";
import type { Outcome } from "../../state/backup";
import type { Catalogue } from "../../text/catalogue";

export function summaryLines(
  { backup }: Catalogue,
  summary: RestoreSummary,
  stage: "review" | "restored",
): string[] {
  const { meetups, friends, photos, purposes, photosWithoutFile, differing } = summary;
  const adds = meetups + friends + photos + purposes > 0;
  const repairs = summary.refilledPhotos > 0 || summary.takesProfile;
  return [
    adds && backup[stage].adds(summary),
    repairs && backup[stage].repairs(summary),
    !adds && !repairs && backup.nothingToAdd,
    photosWithoutFile > 0 && backup.withoutFile(photosWithoutFile),
    differing > 0 && backup.differing(differing),
  ].filter((line) => line !== false);
}

export function outcomeLines(text: Catalogue, outcome: Outcome): string[] {
  const { backup } = text;
  switch (outcome.code) {
    case "backedUp": {
      const { report } = outcome;
      const missing = report.missingPhotos > 0 ? [backup.missingPhotos(report.missingPhotos)] : [];
      return [backup.holds(report), ...missing];
    }
    case "restored":
      return summaryLines(text, outcome.summary, "restored");
    case "backupFailed":
      return [backup.notMade];
    case "restoreFailed":
      return [
        outcome.problem ? backup.cause(outcome.problem) : backup.deviceFault,
        backup.unchanged,
      ];
  }
}
