import { isSameName } from "./known/names.ts";
import { compareKeys } from "./names.ts";
import { matchesSearch } from "./search/search.ts";
import { searchWords } from "./search/terms.ts";
import type { FriendFace, FriendOverview } from "./views.ts";

export const FRIEND_ORDERS = ["name", "lastMet", "mostMet"] as const;
export type FriendOrder = (typeof FRIEND_ORDERS)[number];

const latestFirst = (a: FriendOverview, b: FriendOverview): number =>
  compareKeys(b.lastMetAt ?? "", a.lastMetAt ?? "");

/** They come by name, and sorting is stable, so that is how ties end. */
export function orderFriends<Friend extends FriendOverview>(
  friendsByName: readonly Friend[],
  order: FriendOrder,
): readonly Friend[] {
  if (order === "name") return friendsByName;
  return [...friendsByName].sort(
    (a, b) => (order === "mostMet" ? b.meetupCount - a.meetupCount : 0) || latestFirst(a, b),
  );
}

/** Null if nothing is being searched for. An exact name comes first, and those who need `noteOf` last. */
export function findFriends<Friend extends FriendFace>(
  friends: readonly Friend[],
  search: string,
  noteOf?: (friend: Friend) => string,
): Friend[] | null {
  const words = searchWords(search);
  if (words.length === 0) return null;
  const named = friends.filter(({ name }) => matchesSearch(name, words));
  const exact = named.filter(({ name }) => isSameName(name, search));
  const noted = friends.filter(
    (friend) => noteOf && matchesSearch(`${friend.name}\n${noteOf(friend)}`, words),
  );
  return [...new Set([...exact, ...named, ...noted])];
}

export const isArchived = ({ archivedAt }: Pick<FriendOverview, "archivedAt">): boolean =>
  archivedAt !== null;
