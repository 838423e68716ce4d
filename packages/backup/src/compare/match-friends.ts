import {
  isSameName,
  type DiaryHere,
  type DiaryRecords,
  type Friend,
  type FriendMerge,
  type OriginIndex,
} from "@meetup/model";
import { fillFriendGaps } from "./after-repair.ts";
import { byId, offerVersions, type Match, type Picks } from "./differences.ts";
import { differ } from "./differing-fields.ts";
import { createDetailFiller } from "./never-edited.ts";
import { findSamePeople } from "./same-people.ts";

/** Follows merges until it reaches somebody who is in `friends`. */
function mergedInto(
  id: string,
  merges: ReadonlyMap<string, string>,
  friends: ReadonlyMap<string, Friend>,
): Friend | undefined {
  let next = merges.get(id);
  // Two diaries can have merged the same friends in opposite directions.
  for (let steps = merges.size; next !== undefined && steps > 0; steps -= 1) {
    if (friends.has(next)) return friends.get(next);
    next = merges.get(next);
  }
  return undefined;
}

export function matchFriends(
  diary: DiaryHere,
  backup: DiaryRecords,
  picks: Picks,
  origins: OriginIndex,
): Match<Friend> & { merges: FriendMerge[] } {
  const ours = byId(diary.friends);
  const wasMerged = new Set(diary.friendMerges.map(({ friendId }) => friendId));
  const merges = new Map(
    [...backup.friendMerges, ...diary.friendMerges].map((merge) => [merge.friendId, merge.intoId]),
  );
  const absent = backup.friends.filter(({ id }) => !ours.has(id));
  // One who was merged into somebody since deleted returns, with their note and birthday.
  const isMergedAway = ({ id }: Friend): boolean =>
    wasMerged.has(id) && !ours.has(id) && mergedInto(id, merges, ours) !== undefined;
  const mergedAway = absent.filter(isMergedAway);
  const inBackup = new Set([
    ...backup.friends.map(({ id }) => id),
    ...mergedAway.map(({ id }) => mergedInto(id, merges, ours)?.id),
  ]);
  const strangers = absent.filter((friend) => !isMergedAway(friend));
  const people = { ours: diary.friends, theirs: backup.friends, strangers, inBackup };
  const namesakes = findSamePeople(people, origins);

  // Several of the backup's friends may be one here, who gets the version of at most one of them:
  // never of one who may have been merged into them.
  const compared = new Set(inBackup);
  const mergeTargets = new Set(diary.friendMerges.map(({ intoId }) => intoId));
  const isVersionOf = (same: Friend, theirs: Friend): boolean =>
    same.id === theirs.id ||
    (!compared.has(same.id) && (isSameName(same.name, theirs.name) || !mergeTargets.has(same.id)));

  const fillUnchosen = createDetailFiller(diary);
  const match: Match<Friend> = {
    added: [],
    resolved: new Map(),
    returning: new Set(),
    differences: [],
  };
  for (const theirs of backup.friends) {
    if (isMergedAway(theirs)) continue;
    const namesake = namesakes.get(theirs.id);
    const key = `namesake ${theirs.id}`;
    if (namesake) {
      const versions = { diary: namesake, backup: theirs };
      match.differences.push({ kind: "namesake", key, ...versions, byDefault: "diary" });
    }
    const same = ours.get(theirs.id) ?? (picks.get(key) === "backup" ? undefined : namesake);
    match.resolved.set(theirs.id, same ?? theirs);
    if (!ours.has(theirs.id)) match.returning.add((same ?? theirs).id);
    if (!same) {
      match.added.push(theirs);
    } else if (isVersionOf(same, theirs) && differ(same, theirs)) {
      compared.add(same.id);
      const version = namesake ? { ...theirs, id: same.id, createdAt: same.createdAt } : theirs;
      const preferred = fillFriendGaps(fillUnchosen(same, version), version, diary.wasRepaired);
      match.differences.push({
        kind: "friend",
        key: `friend ${same.id} ${same.updatedAt}`,
        ...offerVersions(differ, { diary: same, backup: version, preferred }),
      });
    }
  }

  const everyone = new Map([...ours, ...match.resolved]);
  for (const { id } of mergedAway) {
    const target = mergedInto(id, merges, everyone);
    if (target) match.resolved.set(id, target);
  }
  const newMerges = backup.friendMerges.filter(
    ({ friendId }) => !wasMerged.has(friendId) && !everyone.has(friendId),
  );
  return { ...match, merges: newMerges };
}
