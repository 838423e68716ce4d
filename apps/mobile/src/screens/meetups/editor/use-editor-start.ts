import { blankMeetupDraft, draftOfMeetup, type MeetupDraft } from "@meetup/model";
import { useId, useState } from "react";
import { useStore } from "react-redux";
import { useMeetupWithDraftQuery } from "../../../state/queries/meetups";
import type { AppState } from "../../../state/store";
import type { StackRoutes } from "../../routes";

export interface EditorStart {
  draft: MeetupDraft;
  /** The form with nothing to lose. Null for a new meetup that came back from a draft. */
  untouched: MeetupDraft | null;
  isNew: boolean;
}

type Outcome = EditorStart | "gone" | undefined;

/** What the editor opens with, once it has been read. Later changes to the diary don't move it. */
export function useEditorStart({ meetupId, newOn, preset }: StackRoutes["MeetupEditor"]): Outcome {
  const store = useStore<AppState>();
  const [outcome, setOutcome] = useState<Outcome>(() => {
    if (newOn === undefined) return undefined;
    const draft = { ...blankMeetupDraft(meetupId, newOn, store.getState().now), ...preset };
    return { draft, untouched: draft, isNew: true };
  });

  const skip = outcome !== undefined;
  const { data } = useMeetupWithDraftQuery({ meetupId, openingId: useId() }, { skip });
  if (data && !skip) {
    const [meetup, kept] = data;
    const untouched = meetup && draftOfMeetup(meetup);
    const draft = kept ?? untouched;
    setOutcome(draft ? { draft, untouched, isNew: meetup === null } : "gone");
  }
  return outcome;
}
