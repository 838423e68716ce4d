import {
  createLookDealer,
  readNames,
  sortPastedNames,
  splitNames,
  type CharacterDraft,
  type FriendFace,
  type FriendOverview,
  type Look,
} from "@meetup/model";
import { useState } from "react";
import { useAppDispatch, useDiary } from "../../../state/hooks";
import { addFriends } from "../../../state/queries/friends";

/** The names in the last list that made no new friend. */
export interface Skipped {
  known: string[];
  repeated: string[];
}

interface Adding {
  /** The character for whoever is typed next. */
  next: Look;
  isFirstAdded: boolean;
  isAnySkipped: boolean;
  isSaved: Promise<boolean>;
}

export interface QuickAdd {
  /** Those who have been stored, in the order typed. */
  added: FriendFace[];
  skipped: Skipped;
  /** It answers before the write does, so that typing can go on. `first` is the first name's form. */
  add(typed: string, first?: CharacterDraft): Adding;
}

/** Makes a character for each name. A list doubles nobody, but a name typed alone may be a namesake. */
export function useQuickAdd(everyone: readonly FriendOverview[], owner: Look): QuickAdd {
  const dispatch = useAppDispatch();
  const diary = useDiary();
  const [made, setMade] = useState<FriendFace[]>([]);
  const [skipped, setSkipped] = useState<Skipped>({ known: [], repeated: [] });
  const stored = new Set(everyone.map(({ id }) => id));

  function add(typed: string, first?: CharacterDraft): Adding {
    const { names } = readNames(typed, everyone);
    const isList = names.length > 1 || typed.includes("\n");
    const { newNames, known, repeated } = sortPastedNames(names, isList ? everyone : []);
    const isFirstAdded = newNames[0] === names[0];
    const chosen = first && isFirstAdded ? [first] : [];
    const unstored = made.filter(({ id }) => !stored.has(id));
    const deal = createLookDealer([owner, ...everyone, ...unstored, ...chosen]);
    const friends = newNames.map((name, index) => ({
      ...(chosen[index] ?? deal()),
      name,
      id: diary.newId(),
    }));
    setMade([...made, ...friends]);
    setSkipped({ known: known.map(({ name }) => name), repeated });
    return {
      next: deal(),
      isFirstAdded,
      isAnySkipped: newNames.length < names.length,
      isSaved: dispatch(addFriends(friends, isList)),
    };
  }

  return { added: made.filter(({ id }) => stored.has(id)), skipped, add };
}

const asOneName = (name: string): string => (splitNames(name).length > 1 ? `"${name}"` : name);

/** The field's text after a failed write: the names again, ahead of what has been typed since. */
export const withNamesBack = (names: readonly string[], typed: string): string =>
  [...names.map(asOneName), typed].join("\n").trimEnd();
