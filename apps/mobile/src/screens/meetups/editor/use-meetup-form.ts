import type { PhotoTray } from "@meetup/diary";
import {
  checkMeetup,
  sameMeetupDraft,
  type MeetupDraft,
  type PhotoFile,
  type Problems,
  type ValidMeetup,
} from "@meetup/model";
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from "react";
import { onBackground } from "../../../device/foreground";
import { useAppDispatch, useDiary } from "../../../state/hooks";
import { showNotice } from "../../../state/notice";
import { discardDraft, saveMeetup } from "../../../state/queries/meetups";
import { createDraftKeeper } from "./draft-keeper";
import type { EditorStart } from "./use-editor-start";

export type Change = (
  edit: Partial<MeetupDraft> | ((draft: MeetupDraft) => Partial<MeetupDraft>),
) => void;

type OnRefused = (problems: Problems<MeetupDraft>) => void;

export interface MeetupFormState {
  draft: MeetupDraft;
  /** Empty until the first try at saving; from then on it follows every change. */
  problems: Problems<MeetupDraft>;
  isChanged: boolean;
  change: Change;
  /** Changes the draft's photos. */
  tray: PhotoTray;
  /** The meetup that the form holds, if it is a valid one. */
  check(onRefused: OnRefused): ValidMeetup | null;
  /** Both resolve to whether the editor is done. */
  save(onRefused: OnRefused): Promise<boolean>;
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
    createDraftKeeper(diary.drafts, start.draft.id, () => dispatch(showNotice("draftFailed"))),
  );
  const [tray] = useState(() => diary.photoTray(start.draft.photos));
  const arePhotosComing = useSyncExternalStore(tray.subscribe, () => tray.state().isBusy);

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
    // Behind the picker even an untouched form is stored, for the photos to come back to.
    const isWorthKeeping = tray.state().isPicking || !isUntouched(next, start);
    if (!isEnding.current) keeper.keep(isWorthKeeping ? next : null);
  };

  // At once, so that each new file has an owner, and each removed one goes.
  const keepPhotos = useEffectEvent((photos: PhotoFile[]) => {
    change({ photos });
    return keeper.flush();
  });
  // After the effect above: the last draft is written before the tray drops what has no owner.
  useEffect(() => {
    const close = tray.open((photos) => keepPhotos(photos));
    return () => void close();
  }, [tray]);

  /** The draft goes inside `write`'s own transaction, and is kept again if that fails. */
  async function end(write: () => Promise<boolean>): Promise<boolean> {
    isEnding.current = true;
    keeper.drop();
    const isDone = await write();
    if (!isDone) {
      isEnding.current = false;
      keeper.stopWarning();
      change({});
    }
    return isDone;
  }

  function check(onRefused: OnRefused): ValidMeetup | null {
    const checked = checkMeetup(latest.current);
    if (checked.ok) return checked.value;
    setWasRefused(true);
    onRefused(checked.problems);
    return null;
  }

  async function save(onRefused: OnRefused): Promise<boolean> {
    const meetup = check(onRefused);
    return meetup !== null && end(() => dispatch(saveMeetup(meetup)));
  }

  const shown = wasRefused ? checkMeetup(draft) : null;
  return {
    draft,
    problems: shown && !shown.ok ? shown.problems : {},
    isChanged: arePhotosComing || !isUntouched(draft, start),
    change,
    tray,
    check,
    save,
    discard: () => end(() => dispatch(discardDraft(start.draft.id))),
  };
}
