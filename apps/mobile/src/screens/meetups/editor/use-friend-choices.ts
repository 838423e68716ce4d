import { findFriends, isArchived, type RecentFriend } from "@meetup/model";
import { useState } from "react";

const MORE_ROWS = 6;

export interface FriendChoices {
  shown: RecentFriend[];
  /** How many `showMore` would add. */
  moreCount: number;
  /** Whether some are not shown: there are too many, or they are archived. */
  needsFilter: boolean;
  filter: string;
  setFilter(filter: string): void;
  showMore(): void;
}

/** The most recently met friends, or those that match the filter, and always the chosen ones. */
export function useFriendChoices(
  friends: readonly RecentFriend[],
  chosenIds: readonly string[],
  columns: number,
): FriendChoices {
  const [filter, setFilter] = useState("");
  const [rows, setRows] = useState(2);
  // A tile stays after it is unticked, so that nothing moves under the finger.
  const [everChosen, setEverChosen] = useState(chosenIds);
  if (chosenIds.some((id) => !everChosen.includes(id)))
    setEverChosen([...new Set([...everChosen, ...chosenIds])]);

  // The last tile is "New friend".
  const isCrowded = friends.length >= columns * 3;
  const room = isCrowded ? rows * columns - 1 : friends.length;
  const matches =
    findFriends(friends, filter) ??
    friends.filter((friend) => !isArchived(friend) || everChosen.includes(friend.id));
  const within = (tiles: number): RecentFriend[] =>
    matches.filter(({ id }, rank) => rank < tiles || everChosen.includes(id));
  const shown = within(room);

  return {
    shown,
    moreCount: within(room + MORE_ROWS * columns).length - shown.length,
    needsFilter: isCrowded || friends.some(isArchived),
    filter,
    setFilter,
    showMore: () => setRows(rows + MORE_ROWS),
  };
}
