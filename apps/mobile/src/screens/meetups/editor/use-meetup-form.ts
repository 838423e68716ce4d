import { checkMeetup, sameMeetupDraft, type MeetupDraft, type Problems } from "@meetup/model";
import { useEffect, useRef, useState } from "react";
import { onBackground } from "../../../device/foreground";
import { useAppDispatch, useDiary } from "../../../state/hooks";
import { showNotice } from "../../../state/notice";
import { discardDraft, saveMeetup } from "../../../state/writes";
import { editorText } from "../../../text/meetups";
import { createDraftKeeper } from "./draft-keeper";
import type { EditorStart } from "./use-editor-start";

export type Change = (
  edit: Partial<MeetupDraft> | ((draft: MeetupDraft) => Partial<MeetupDraft>),
) => void;

export interface MeetupFormState {
  draft: MeetupDraft;
  /** Empty until the first try at saving; from then on it follows every change. */
  problems: Problems<MeetupDraft>;
  isChanged: boolean;
  change: Change;
  /** Both resolve to whether the editor is done. */
  save(onRefused: (problems: Problems<MeetupDraft>) => void): Promise<boolean>;
  discard(): Promise<boolean>;
}

const isUntouched = (draft: MeetupDraft, { untouched }: EditorStart): boolean =>
  untouched !== null && sameMeetupDraft(draft, untouched);

export function useMeetupForm(start: EditorStart): MeetupFormState {
  const diary = useDiary();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(start.draft);
  const [wasRefused, setWasRefused] = useState(false);
  // Work that outlasts a render, such as a save, reads the form from here.
  const latest = useRef(start.draft);
  const isEnding = useRef(false);
  const [keeper] = useState(() =>
    createDraftKeeper(diary.drafts, start.draft.id, () =>
      dispatch(showNotice(editorText.draftFailed)),
    ),
  );

  useEffect(() => {
    // A stored draft can equal the meetup, once a friend whom it added has been deleted.
    if (start.draft !== start.untouched && isUntouched(start.draft, start)) keeper.keep(null);
    const stopListening = onBackground(keeper.flush);
    return () => {
      stopListening();
      void keeper.flush();
      keeper.drop();
    };
  }, [keeper, start]);

  const change: Change = (edit) => {
    const next = {
      ...latest.current,
      ...(typeof edit === "function" ? edit(latest.current) : edit),
    };
    latest.current = next;
    setDraft(next);
    if (!isEnding.current) keeper.keep(isUntouched(next, start) ? null : next);
  };

  /** The draft goes inside `write`'s own transaction, and is kept again if that fails. */
  async function end(write: () => Promise<boolean>): Promise<boolean> {
    isEnding.current = true;
    keeper.drop();
    const isDone = await write();
    if (!isDone) {
      isEnding.current = false;
      change({});
    }
    return isDone;
  }

  async function save(onRefused: (problems: Problems<MeetupDraft>) => void): Promise<boolean> {
    const checked = checkMeetup(latest.current);
    if (checked.ok) return end(() => dispatch(saveMeetup(checked.value)));
    setWasRefused(true);
    onRefused(checked.problems);
    return false;
  }

  const shown = wasRefused ? checkMeetup(draft) : null;
  return {
    draft,
    problems: shown && !shown.ok ? shown.problems : {},
    isChanged: !isUntouched(draft, start),
    change,
    save,
    discard: () => end(() => dispatch(discardDraft(start.draft.id))),
  };
}
