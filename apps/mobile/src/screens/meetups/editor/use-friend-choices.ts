import { byName, findFriends, isArchived, isSameName, type RecentFriend } from "@meetup/model";
import { useState } from "react";
import { useCircleQuery } from "../../../state/queries/suggestions";

const FIRST_ROWS = 2;

export interface FriendChoices {
  shown: RecentFriend[];
  /** Those often met with the chosen ones, apart from any in `shown`. */
  circle: RecentFriend[];
  /** The only friend that the filter finds, or the only one with exactly that name. */
  loneMatch: RecentFriend | undefined;
  /** How many `showAll` would add. */
  moreCount: number;
  /** Whether some are not shown: there are too many, or they are archived. */
  needsFilter: boolean;
  filter: string;
  setFilter(filter: string): void;
  showAll(): void;
  /** After a tick: clears the filter, and starts offering the circle. */
  noteTick(id: string): void;
}

/** Whether there are too many to show them all. The last tile is "New friend". */
export const isCrowd = (friends: readonly RecentFriend[], columns: number): boolean =>
  friends.length >= columns * (FIRST_ROWS + 1);

/** In the order of the ids. */
export const friendsWithIds = (
  friends: readonly RecentFriend[],
  ids: readonly string[],
): RecentFriend[] => ids.flatMap((id) => friends.find((friend) => friend.id === id) ?? []);

/**
 * The likeliest friends and the chosen ones, or those that match the filter. A tick only ever adds
 * tiles at the end, and an unticked one stays, so that nothing moves under the finger.
 */
export function useFriendChoices(
  friends: readonly RecentFriend[],
  chosenIds: readonly string[],
  columns: number,
): FriendChoices {
  const [filter, setFilter] = useState("");
  const [showsAll, setShowsAll] = useState(false);
  const [everChosen, setEverChosen] = useState(chosenIds);
  if (chosenIds.some((id) => !everChosen.includes(id)))
    setEverChosen([...new Set([...everChosen, ...chosenIds])]);

  const isFolded = isCrowd(friends, columns) && !showsAll;
  const room = isFolded ? FIRST_ROWS * columns - 1 : friends.length;
  const active = friends.filter((friend) => !isArchived(friend));
  const atHand = [...new Set([...active.slice(0, room), ...friendsWithIds(friends, everChosen)])];

  // Null until the first tick, so that opening the editor reads nothing for it.
  const [offeredIds, setOfferedIds] = useState<string[] | null>(null);
  const skip = !offeredIds || !isFolded;
  const { currentData: circleIds = [] } = useCircleQuery(chosenIds, { skip, isOptional: true });
  const unoffered = friendsWithIds(active, circleIds)
    .filter((friend) => !atHand.includes(friend))
    .slice(0, columns)
    .flatMap(({ id }) => (offeredIds?.includes(id) ? [] : id));
  if (offeredIds && unoffered.length > 0) setOfferedIds([...offeredIds, ...unoffered]);

  const inOrder = (some: readonly RecentFriend[]): RecentFriend[] =>
    showsAll ? [...some].sort(byName) : [...some];
  const found = findFriends(inOrder(friends), filter);
  const [first, second] = found ?? [];
  const isExact = (friend?: RecentFriend): boolean => !!friend && isSameName(friend.name, filter);
  const circle = found || skip ? [] : friendsWithIds(friends, offeredIds);
  const shown =
    found?.slice(0, room) ?? inOrder(atHand).filter((friend) => !circle.includes(friend));
  return {
    shown,
    circle,
    loneMatch: !second || (isExact(first) && !isExact(second)) ? first : undefined,
    moreCount: (found ?? active).filter((one) => !shown.includes(one)).length,
    needsFilter: isCrowd(friends, columns) || friends.some(isArchived),
    filter,
    setFilter,
    showAll: () => setShowsAll(true),
    noteTick: (id) => {
      // Leaving a search redraws the tiles anyway, so earlier offers can go.
      if (found || !offeredIds) setOfferedIds([]);
      // Starting over with someone else: their circle would be out of sight behind the last one.
      else if (chosenIds.length === 0 && !offeredIds.includes(id))
        setOfferedIds(offeredIds.filter((offered) => everChosen.includes(offered)));
      setFilter("");
    },
  };
}
