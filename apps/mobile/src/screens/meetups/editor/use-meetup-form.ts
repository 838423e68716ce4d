import type { PhotoTray } from "@meetup/diary";
import {
  applyMeetupEdit,
  checkMeetup,
  MEETUP_FIELDS,
  type EditedMeetup,
  type MeetupDraft,
  type PhotoFile,
} from "@meetup/model";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, type Form } from "../../../components/form/use-form";
import { useOnChange } from "../../../components/hooks/use-on-change";
import { useDiary } from "../../../state/hooks";
import type { EditorStart } from "./use-editor-start";
import { useSaveMeetup } from "./use-save-meetup";

export type Change = Form<MeetupDraft>["change"];

/** The form, and the tray that changes its photos. */
export function useMeetupForm(
  { blank, unfinished, opened }: EditorStart,
  edited: EditedMeetup | undefined,
): [Form<MeetupDraft>, PhotoTray] {
  const diary = useDiary();
  const stored = edited?.stored ?? null;
  const save = useSaveMeetup(stored === null);
  const needsFriend = stored === null || opened?.stored?.friendIds.length !== 0;
  const form = useForm({
    fields: MEETUP_FIELDS,
    start: stored ?? blank,
    isStored: stored !== null,
    unfinished,
    apply:
      edited &&
      ((edit, record) => applyMeetupEdit(edit, record, edited.choices, opened?.choices.merges)),
    place: {
      save: (edit) => diary.drafts.save({ ...edit.form, base: edit.base }),
      discard: () => diary.drafts.discard(blank.id),
    },
    check: (draft) => checkMeetup(draft, { needsFriend }),
    save,
  });
  const [tray] = useState(() => diary.photoTray(form.draft.photos));
  useOnChange(stored?.photos, () => tray.follow(form.draft.photos));

  // At once, so that each new file has an owner, and each removed one goes.
  const keepPhotos = useEffectEvent((photos: PhotoFile[]) => {
    form.change({ photos, awaitsPhotos: tray.state().isBusy });
    return form.flush();
  });
  // After the form's own effect: the last draft is written before the tray drops what has no owner.
  useEffect(() => {
    const close = tray.open((photos) => keepPhotos(photos));
    return () => void close();
  }, [tray]);

  return [form, tray];
}
