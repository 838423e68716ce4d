import type { PhotoTray } from "@meetup/diary";
import { checkMeetup, sameMeetupDraft, type MeetupDraft, type PhotoFile } from "@meetup/model";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, type Form } from "../../../components/form/use-form";
import { useDiary } from "../../../state/hooks";
import type { EditorStart } from "./use-editor-start";
import { useSaveMeetup } from "./use-save-meetup";

export type Change = Form<MeetupDraft>["change"];

/** The form, and the tray that changes its photos. */
export function useMeetupForm({
  draft: start,
  untouched,
  isNew,
}: EditorStart): [Form<MeetupDraft>, PhotoTray] {
  const diary = useDiary();
  const save = useSaveMeetup(isNew);
  const [tray] = useState(() => diary.photoTray(start.photos));
  const form = useForm({
    start,
    untouched,
    isSame: sameMeetupDraft,
    place: {
      save: diary.drafts.save,
      discard: () => diary.drafts.discard(start.id),
    },
    // Naming it here would build its schema, and all of zod, before anything is to be checked.
    check: (draft) => checkMeetup(draft),
    save,
  });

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
