import type { FriendMerge } from "../records/friend.ts";
import type { PhotoFile } from "../records/photo.ts";
import { applyEdit, type Edit } from "./edit.ts";
import { CHOICE, combineLists, LINE, LINES, type FieldRules } from "./field-rules.ts";
import { draftOfValidMeetup } from "./meetup-draft.ts";
import { checkMeetup, type MeetupDraft, type ValidMeetup } from "./meetup-form.ts";

const idOf = ({ id }: PhotoFile): string => id;

export const MEETUP_FIELDS: Required<FieldRules<MeetupDraft>> = {
  id: CHOICE,
  friendIds: {
    isSame: (a, b) => a.length === b.length && a.every((id) => b.includes(id)),
    combine: (base, typed, stored) => combineLists(base, typed, stored, String),
  },
  purposeId: CHOICE,
  date: CHOICE,
  time: CHOICE,
  place: LINE,
  photos: {
    isSame: (a, b) => CHOICE.isSame(a.map(idOf), b.map(idOf)),
    combine: (base, typed, stored) => combineLists(base, typed, stored, idOf),
  },
  awaitsPhotos: { isSame: (a, b) => !a === !b },
  memo: LINES,
};

/** The friends and purposes that a meetup can refer to. */
export interface MeetupChoices {
  friendIds: string[];
  merges: FriendMerge[];
  purposeIds: string[];
}

/** All that a meetup's editor follows. */
export interface EditedMeetup {
  /** Null if the diary has no such meetup. */
  stored: MeetupDraft | null;
  choices: MeetupChoices;
}

/** Ticks follow a merge, and go with a deletion. */
function withPresentFriends(draft: MeetupDraft, { friendIds, merges }: MeetupChoices): MeetupDraft {
  const exists = (id: string): boolean => friendIds.includes(id);
  if (draft.friendIds.every(exists)) return draft;
  const present = draft.friendIds.map((id) =>
    exists(id) ? id : (merges.find(({ friendId }) => friendId === id)?.intoId ?? id),
  );
  return { ...draft, friendIds: [...new Set(present)].filter(exists) };
}

/**
 * Like `applyEdit`, and leaves only friends and a purpose that exist. If one of `earlierMerges` has
 * been undone, the user who unticked the merged friend has unticked both.
 */
export function applyMeetupEdit(
  edit: Edit<MeetupDraft>,
  record: MeetupDraft,
  choices: MeetupChoices,
  earlierMerges: readonly FriendMerge[] = [],
): MeetupDraft {
  const form = withPresentFriends(edit.form, choices);
  const alsoUnticked = earlierMerges
    .filter(
      ({ intoId }) => edit.base?.friendIds.includes(intoId) && !form.friendIds.includes(intoId),
    )
    .map(({ friendId }) => friendId)
    .filter((id) => !form.friendIds.includes(id));
  const base =
    edit.base &&
    withPresentFriends(
      { ...edit.base, friendIds: [...new Set([...edit.base.friendIds, ...alsoUnticked])] },
      choices,
    );
  const result = applyEdit(MEETUP_FIELDS, { form, base }, withPresentFriends(record, choices));
  return choices.purposeIds.includes(result.purposeId) ? result : { ...result, purposeId: "" };
}

/** The stored meetup with what `meetup` changes of `base`. Null if it is gone, or they don't fit. */
export function changeStoredMeetup(
  meetup: ValidMeetup,
  base: MeetupDraft,
  { stored, choices }: EditedMeetup,
): ValidMeetup | null {
  if (!stored) return null;
  const draft = applyMeetupEdit({ form: draftOfValidMeetup(meetup), base }, stored, choices);
  const checked = checkMeetup(draft, { needsFriend: meetup.friendIds.length > 0 });
  return checked.ok ? checked.value : null;
}
