import { caseless, recallAmong, type OriginIndex, type Purpose } from "@meetup/model";
import { isStandInName } from "./after-repair.ts";
import { byId, type Match } from "./differences.ts";
import { recallIds } from "./match-origins.ts";

/**
 * No two purposes share a label. So a new one whose label is taken becomes the purpose that has
 * it, and an earlier label is not offered once another purpose has it.
 */
export function matchPurposes(
  diary: readonly Purpose[],
  backup: readonly Purpose[],
  origins: OriginIndex,
): Match<Purpose> {
  const ours = byId(diary);
  const inBackup = byId(backup);
  const onlyHere = byId(diary.filter(({ id }) => !inBackup.has(id)));
  const absent = backup.filter(({ id }) => !ours.has(id));
  const recalled = recallIds(origins, "purpose", absent, ours);
  const byLabel = new Map(diary.map((purpose) => [caseless(purpose.label), purpose]));
  const match: Match<Purpose> = {
    added: [],
    resolved: byId(diary),
    returning: new Set(),
    differences: [],
  };
  let sortOrder = diary.reduce((last, purpose) => Math.max(last, purpose.sortOrder), 0);

  for (const theirs of [...backup].sort((a, b) => a.sortOrder - b.sortOrder)) {
    const label = caseless(theirs.label);
    const twin = byLabel.get(label);
    const same = ours.get(theirs.id);
    if (!same) {
      const known =
        recalled.get(theirs.id) ?? twin ?? recallAmong(origins, "purpose", label, onlyHere);
      sortOrder = known ? sortOrder : Math.max(sortOrder + 1, theirs.sortOrder);
      const purpose = known ?? { ...theirs, builtIn: false, sortOrder };
      if (!known) {
        match.added.push(purpose);
        byLabel.set(label, purpose);
      }
      match.resolved.set(theirs.id, purpose);
      match.returning.add(purpose.id);
    } else if (!same.builtIn && same.label !== theirs.label && (twin ?? same) === same) {
      byLabel.set(label, same);
      match.differences.push({
        kind: "purpose",
        key: `purpose ${same.id} ${same.label}`,
        diary: same,
        backup: { ...same, label: theirs.label },
        byDefault: isStandInName(same.label) ? "backup" : "diary",
      });
    }
  }
  return match;
}
