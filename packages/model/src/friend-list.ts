import { compareKeys } from "./names.ts";
import { matchesSearch, searchWords } from "./search/search.ts";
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

/** Null if nothing is being searched for. */
export function findFriends<Friend extends FriendFace>(
  friends: readonly Friend[],
  search: string,
): Friend[] | null {
  const words = searchWords(search);
  return words.length === 0 ? null : friends.filter(({ name }) => matchesSearch(name, words));
}

export const isArchived = ({ archivedAt }: Pick<FriendOverview, "archivedAt">): boolean =>
  archivedAt !== null;
