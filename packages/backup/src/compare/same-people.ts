// Which of the backup's friends the diary has under another id.

import {
  createAccentKeys,
  groupBy,
  nameKey,
  recallAmong,
  type Friend,
  type OriginIndex,
} from "@meetup/model";
import { byId } from "./differences.ts";
import { createNameKeys, recallIds } from "./match-origins.ts";

interface People {
  ours: readonly Friend[];
  theirs: readonly Friend[];
  /** Those of theirs whose ids the diary neither has nor has merged away. */
  strangers: readonly Friend[];
  /** The ids of ours who are in the backup, as themselves or as somebody merged into them. */
  inBackup: ReadonlySet<string | undefined>;
}

/** For each stranger whose name is theirs alone, the diary's only friend of that name. */
function findNamesakes(strangers: readonly Friend[], ours: readonly Friend[]): Map<string, Friend> {
  const accentKeyOf = createAccentKeys([...ours, ...strangers].map(({ name }) => name));
  const nameOf = ({ name }: Friend): string => accentKeyOf(name) ?? nameKey(name);
  const oursByName = groupBy(ours, nameOf);
  const namesakes = new Map<string, Friend>();
  for (const [name, [stranger, ...otherStrangers]] of groupBy(strangers, nameOf)) {
    const [namesake, ...otherNamesakes] = oursByName.get(name) ?? [];
    const isClear = otherStrangers.length === 0 && otherNamesakes.length === 0;
    if (stranger && namesake && isClear) namesakes.set(stranger.id, namesake);
  }
  return namesakes;
}

/** By the stranger's id. A remembered id outranks a name, as an equal id does. */
export function findSamePeople(
  { ours, theirs, strangers, inBackup }: People,
  origins: OriginIndex,
): Map<string, Friend> {
  const same = recallIds(origins, "friend", strangers, byId(ours));
  const recalled = new Set(same.values());
  const onlyHere = byId(ours.filter((friend) => !inBackup.has(friend.id) && !recalled.has(friend)));
  const unknown = strangers.filter(({ id }) => !same.has(id));
  const namesakes = findNamesakes(unknown, ours);
  const nameKeyOf = createNameKeys(theirs);
  for (const stranger of unknown) {
    const friend =
      onlyHere.get(namesakes.get(stranger.id)?.id ?? "") ??
      recallAmong(origins, "friend", nameKeyOf(stranger), onlyHere);
    if (friend) same.set(stranger.id, friend);
  }
  return same;
}
