import { findFriends, searchWords, type FriendFace } from "@meetup/model";
import { useDeferredValue, useState, type ReactNode } from "react";
import { SearchBox } from "../../components/form/SearchBox";
import { useText } from "../../text/catalogue";

const SCREENFUL = 8;

interface FriendSearch<Friend> {
  /** Nothing, for a list that fits the screen. */
  box: ReactNode;
  /** Null while nothing is being searched for. */
  found: Friend[] | null;
  words: string[];
}

export function useFriendSearch<Friend extends FriendFace>(
  friends: readonly Friend[],
  noteOf?: (friend: Friend) => string,
): FriendSearch<Friend> {
  const text = useText();
  const [typed, setTyped] = useState("");
  // Typing stays ahead of drawing the results.
  const search = useDeferredValue(typed);
  const found = findFriends(friends, search, noteOf);
  // A search that would hide a friend who has just been added is cleared.
  const [counts, setCounts] = useState({ all: friends.length, hidden: 0 });
  const hidden = friends.length - (found ?? friends).length;
  if (friends.length !== counts.all || hidden !== counts.hidden) {
    if (friends.length > counts.all && hidden > counts.hidden) setTyped("");
    setCounts({ all: friends.length, hidden });
  }
  const isWanted = friends.length > SCREENFUL || typed !== "";
  return {
    box: isWanted && <SearchBox hint={text.editor.findFriend} value={typed} onChange={setTyped} />,
    found,
    words: searchWords(search),
  };
}
