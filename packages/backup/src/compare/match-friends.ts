import { distinctNames, originKeyOf, spellingOf } from "@meetup/import";
import {
  createAccentKeys,
  groupBy,
  nameKey,
  recallAmong,
  type DiaryHere,
  type DiaryRecords,
  type Friend,
  type FriendMerge,
  type OriginIndex,
} from "@meetup/model";
import { fillFriendGaps } from "./after-repair.ts";
import { byId, offerVersions, type Match, type Picks } from "./differences.ts";
import { differ } from "./differing-fields.ts";
import { idKeyOf } from "./match-origins.ts";

/** As an import of the backup's table remembers them, so that either can follow the other. */
function createOriginKeys(friends: readonly Friend[]): (friend: Friend) => string {
  const names = distinctNames(friends);
  return ({ id, name }) =>
    originKeyOf(spellingOf(names.get(id) ?? name) ?? { written: name, number: null });
}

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

/** For each stranger whose name is theirs alone, the diary's only friend of that name. */
function findNamesakes(
  strangers: readonly Friend[],
  ours: readonly Friend[],
  inBackup: ReadonlySet<string | undefined>,
): Map<string, Friend> {
  const accentKeyOf = createAccentKeys([...ours, ...strangers].map(({ name }) => name));
  const nameOf = ({ name }: Friend): string => accentKeyOf(name) ?? nameKey(name);
  const oursByName = groupBy(ours, nameOf);
  const namesakes = new Map<string, Friend>();
  for (const [name, [stranger, ...otherStrangers]] of groupBy(strangers, nameOf)) {
    const [namesake, ...otherNamesakes] = oursByName.get(name) ?? [];
    const isClear = otherStrangers.length === 0 && otherNamesakes.length === 0;
    if (stranger && namesake && isClear && !inBackup.has(namesake.id)) {
      namesakes.set(stranger.id, namesake);
    }
  }
  return namesakes;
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
  const remaining = byId([...diary.friends, ...absent.filter(({ id }) => !wasMerged.has(id))]);
  // One who was merged into somebody whom neither side has returns, like a deleted friend.
  const isMergedAway = ({ id }: Friend): boolean =>
    !remaining.has(id) && mergedInto(id, merges, remaining) !== undefined;
  const mergedAway = absent.filter(isMergedAway);
  const inBackup = new Set([
    ...backup.friends.map(({ id }) => id),
    ...mergedAway.map(({ id }) => mergedInto(id, merges, ours)?.id),
  ]);
  const strangers = absent.filter((friend) => !isMergedAway(friend));
  const namesakes = findNamesakes(strangers, diary.friends, inBackup);
  const originKeyFor = createOriginKeys(backup.friends);
  const onlyHere = byId(diary.friends.filter(({ id }) => !inBackup.has(id)));
  const takenFor = (stranger: Friend): Friend | undefined =>
    recallAmong(origins, "friend", idKeyOf(stranger.id), ours) ??
    namesakes.get(stranger.id) ??
    recallAmong(origins, "friend", originKeyFor(stranger), onlyHere);

  const match: Match<Friend> = {
    added: [],
    resolved: new Map(),
    returning: new Set(),
    differences: [],
    origins: [],
  };
  // Several of the backup's friends may be one here, who is compared with only one of them.
  const compared = new Set([...inBackup, ...Array.from(namesakes.values(), ({ id }) => id)]);
  for (const theirs of backup.friends) {
    if (isMergedAway(theirs)) continue;
    const namesake = ours.has(theirs.id) ? undefined : takenFor(theirs);
    const key = `namesake ${theirs.id}`;
    if (namesake) {
      const versions = { diary: namesake, backup: theirs };
      match.differences.push({ kind: "namesake", key, ...versions, byDefault: "diary" });
    }
    const same = ours.get(theirs.id) ?? (picks.get(key) === "backup" ? undefined : namesake);
    match.resolved.set(theirs.id, same ?? theirs);
    if (!ours.has(theirs.id)) {
      const { id } = same ?? theirs;
      match.returning.add(id);
      const keys = [idKeyOf(theirs.id), originKeyFor(theirs)];
      match.origins.push(...keys.flatMap((each) => origins.note("friend", each, id)));
    }
    if (same && same.id !== theirs.id && same !== namesakes.get(theirs.id)) {
      if (compared.has(same.id)) continue;
      compared.add(same.id);
    }
    if (!same) {
      match.added.push(theirs);
    } else if (differ(same, theirs)) {
      const version = namesake ? { ...theirs, id: same.id, createdAt: same.createdAt } : theirs;
      const preferred = fillFriendGaps(same, version, diary.wasRepaired);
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
