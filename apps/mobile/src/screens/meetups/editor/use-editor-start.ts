import {
  blankMeetupDraft,
  dateKeyOf,
  type EditedMeetup,
  type MeetupDraft,
  type StoredEdit,
} from "@meetup/model";
import { useId, useState } from "react";
import { useStore } from "react-redux";
import { useMeetupDraftQuery } from "../../../state/queries/meetups";
import type { AppState } from "../../../state/store";
import type { StackRoutes } from "../../routes";

export interface EditorStart {
  /** The form of a meetup that the diary doesn't have. */
  blank: MeetupDraft;
  unfinished?: StoredEdit<MeetupDraft>;
  /** The diary when the editor opened. A new meetup's editor doesn't wait for it. */
  opened?: EditedMeetup;
}

type Outcome = EditorStart | "gone" | undefined;

/** What the editor opens with, once it has been read. */
export function useEditorStart(
  { meetupId, newOn, preset }: StackRoutes["MeetupEditor"],
  edited: EditedMeetup | undefined,
): Outcome {
  const store = useStore<AppState>();
  const [blank] = useState(() => {
    const { now } = store.getState();
    return { ...blankMeetupDraft(meetupId, newOn ?? dateKeyOf(now), now), ...preset };
  });
  const [outcome, setOutcome] = useState<Outcome>(newOn === undefined ? undefined : { blank });

  const skip = outcome !== undefined;
  const { data: draft } = useMeetupDraftQuery({ meetupId, openingId: useId() }, { skip });
  if (!skip && edited && draft !== undefined) {
    if (draft) {
      const { base, ...form } = draft;
      setOutcome({ blank, opened: edited, unfinished: { base, form } });
    } else setOutcome(edited.stored ? { blank, opened: edited } : "gone");
  }
  return outcome;
}
