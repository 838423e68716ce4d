import type { Diary } from "@meetup/diary";
import { blankMeetupDraft, draftOfMeetup, type DateKey, type MeetupDraft } from "@meetup/model";
import { useEffect, useState } from "react";
import { useStore } from "react-redux";
import { useDiary } from "../../../state/hooks";
import type { AppState } from "../../../state/store";

export interface EditorStart {
  draft: MeetupDraft;
  /** The form with nothing to lose. Null for a new meetup that came back from a draft. */
  untouched: MeetupDraft | null;
  isNew: boolean;
}

type Outcome = EditorStart | "loading" | "gone" | "failed";

async function readStart(diary: Diary, meetupId: string): Promise<Outcome> {
  const [meetup, kept] = await Promise.all([
    diary.meetups.get(meetupId),
    diary.drafts.get(meetupId),
  ]);
  const untouched = meetup && draftOfMeetup(meetup);
  const draft = kept ?? untouched;
  return draft ? { draft, untouched, isNew: meetup === null } : "gone";
}

/** What the editor opens with. It is read fresh, never from the cache. */
export function useEditorStart(meetupId: string, newOn: DateKey | undefined): Outcome {
  const diary = useDiary();
  const store = useStore<AppState>();
  const [outcome, setOutcome] = useState<Outcome>(() => {
    if (newOn === undefined) return "loading";
    const draft = blankMeetupDraft(meetupId, newOn, store.getState().now);
    return { draft, untouched: draft, isNew: true };
  });

  useEffect(() => {
    if (outcome === "loading")
      readStart(diary, meetupId).then(setOutcome, () => setOutcome("failed"));
  }, [diary, meetupId, outcome]);
  return outcome;
}
