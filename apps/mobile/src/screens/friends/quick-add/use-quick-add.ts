import { newCharacter, splitNames, type CharacterDraft, type FriendFace } from "@meetup/model";
import { useState } from "react";
import { useAppDispatch, useDiary } from "../../../state/hooks";
import { addFriends } from "../../../state/queries/friends";

export interface QuickAdd {
  /** Those who have been stored, in the order typed. */
  added: FriendFace[];
  /** It answers before the write does, so that typing can go on. `first` is the first one's look. */
  add(
    names: readonly string[],
    first?: CharacterDraft,
  ): { next: CharacterDraft; isSaved: Promise<boolean> };
}

/** Makes a character for each name, as unlike the others as it can be. */
export function useQuickAdd(everyone: readonly FriendFace[]): QuickAdd {
  const dispatch = useAppDispatch();
  const diary = useDiary();
  const [made, setMade] = useState<FriendFace[]>([]);
  const stored = new Set(everyone.map(({ id }) => id));

  return {
    added: made.filter(({ id }) => stored.has(id)),
    add: (names, first) => {
      const taken = [...everyone, ...made.filter(({ id }) => !stored.has(id))];
      const friends = names.map((name, index) => {
        const look = index === 0 && first ? first : newCharacter(taken);
        const friend = { ...look, name, id: diary.newId() };
        taken.push(friend);
        return friend;
      });
      setMade([...made, ...friends]);
      return { next: newCharacter(taken), isSaved: dispatch(addFriends(friends)) };
    },
  };
}

const asOneName = (name: string): string => (splitNames(name).length > 1 ? `"${name}"` : name);

/** The field's text after a failed write: the names again, ahead of what has been typed since. */
export const withNamesBack = (names: readonly string[], typed: string): string =>
  [...names.map(asOneName), typed].join("\n").trimEnd();
